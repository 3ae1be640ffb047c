import { LINK_MINUTES, LINK_PATH, type SignInMethods } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import type { Request } from 'express';
import { isLoopback, listeningUrl, type Config } from '../platform/config';
import type { Context } from '../platform/context';
import { sendMail } from '../platform/mail';
import { wordingFor } from '../platform/wording';
import { storeProof, type Proven } from './proofs';
import { newToken } from './sessions';

export type LinkPurpose = 'sign_in' | 'confirm';

/** Off this computer, a link needs both an address to lead to and a way to be sent. */
export function linkDelivery({ HOST, PUBLIC_URL, SMTP_URL }: Config): SignInMethods['emailLink'] {
  const isLocal = isLoopback(HOST) && !PUBLIC_URL;
  if (SMTP_URL) return isLocal || PUBLIC_URL ? 'mail' : null;
  return isLocal ? 'console' : null;
}

/** Built from the settings alone: the Host header is the caller's to choose. */
export async function issueLink(
  store: Pick<Context, 'config' | 'db' | 'now'>,
  proven: Proven,
  port = store.config.PORT,
): Promise<string> {
  const { PUBLIC_URL, HOST } = store.config;
  const code = newToken();
  await storeProof(store, code, proven);
  return `${PUBLIC_URL ?? listeningUrl(HOST, port)}${LINK_PATH}?code=${code}`;
}

/** Looks at no account, so that neither its answer nor its timing tells which addresses exist. */
export async function mailLink(
  context: Context,
  request: Request,
  email: string,
  purpose: LinkPurpose,
): Promise<void> {
  if (!linkDelivery(context.config)) throw new Refusal(403, 'link_not_offered');
  const word = wordingFor(request);
  const link = await issueLink(context, { email }, request.socket.localPort);
  await sendMail(context.config, {
    to: email,
    subject: word(`mail_${purpose}_subject`),
    text: word(`mail_${purpose}_text`, { link, minutes: LINK_MINUTES }),
  }).catch((error: unknown) => {
    context.log.error({ error }, 'sending mail failed');
    throw new Refusal(424, 'mail_failed');
  });
}
