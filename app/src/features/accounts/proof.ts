import { accountRoutes, type ProofAnswers, type Session } from '@dive/core/accounts';
import { ApiError, call } from '@/lib/api';
import { adoptSession } from './session';

/** Sends a link's or an issuer's code. It stays good until it has given a session. */
export type Redeem = (answers: ProofAnswers) => Promise<Session>;

/** What the server must know before it can tell which account a code leads to. */
export interface Question {
  redeem: Redeem;
  /** Another account gave the address, and never confirmed it. */
  isContested: boolean;
  message: string;
}
export type Ask = (question: Question) => void;

export function redeemLink(code: string): Redeem {
  return (answers) =>
    call(accountRoutes.emailLink, { body: { code, ...answers } }) as Promise<Session>;
}

/** Never starts an account unasked. */
export async function signInOrAsk(redeem: Redeem, ask: Ask): Promise<void> {
  try {
    await adoptSession(await redeem({ ask: true }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isContested = error.code === 'address_unproven';
    if (!isContested && error.code !== 'account_needed') throw error;
    ask({ redeem, isContested, message: error.message });
  }
}
