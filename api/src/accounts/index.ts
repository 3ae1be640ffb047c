import { accountRoutes, LINK_MINUTES } from '@dive/core/accounts';
import { MINUTE_MS } from '@dive/core/time';
import type { Request } from 'express';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { callerAddress, createLimiter } from '../platform/http/limiter';
import { changeAddress, changePassword, readStatus, revokeAccess } from './credentials';
import { deleteAccount } from './deletion';
import { linkDelivery, mailLink, type LinkPurpose } from './links';
import { createIssuer } from './oauth';
import { sweepProofs } from './proofs';
import { redeem } from './redeem';
import { readUser, signIn, signUp } from './service';
import { endSession } from './sessions';

export function accountsFeature(context: Context): Feature {
  const { config, db, log } = context;
  const issuer = createIssuer(context);
  const methods = {
    emailLink: linkDelivery(config),
    oauthName: config.OIDC_ISSUER ? (config.OIDC_NAME ?? new URL(config.OIDC_ISSUER).host) : null,
  };
  if (config.SMTP_URL && !methods.emailLink) log.warn('no links are sent until PUBLIC_URL is set');

  // A whole club may share one address, so the tight limit is per account at that address.
  const signUpsByAddress = createLimiter({ attempts: 1000, minutes: 60 });
  const missesByAddress = createLimiter({ attempts: 300, minutes: 15 });
  const missesByAccount = createLimiter({ attempts: 10, minutes: 15 });
  const linksByAddress = createLimiter({ attempts: 200, minutes: 60 });
  const linksByMailbox = createLimiter({ attempts: 5, minutes: 15 });

  /** Counts the attempt against the caller unless it succeeds. */
  async function limitingMisses<Result>(
    request: Request,
    target: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    const address = callerAddress(request);
    const account = `${address} ${target}`;
    await missesByAccount.take(account);
    await missesByAddress.take(address);
    const result = await attempt();
    await Promise.all([missesByAccount.giveBack(account), missesByAddress.giveBack(address)]);
    return result;
  }

  async function sendLink(request: Request, email: string, purpose: LinkPurpose): Promise<void> {
    await linksByAddress.take(callerAddress(request));
    await linksByMailbox.take(email);
    await mailLink(context, request, email, purpose);
  }

  return {
    endpoints: [
      endpoint(accountRoutes.methods, () => methods),
      endpoint(accountRoutes.signUp, async ({ body, request }) => {
        await signUpsByAddress.take(callerAddress(request));
        const session = await signUp(db, body);
        // The account works without it, and Settings offers another.
        if (methods.emailLink === 'mail')
          sendLink(request, body.email, 'confirm').catch(() => undefined);
        return session;
      }),
      endpoint(accountRoutes.signIn, ({ body, request }) =>
        limitingMisses(request, body.email, () => signIn(db, body)),
      ),
      endpoint(
        accountRoutes.emailLink,
        async ({ body: { email, code, ...answers }, request, viewer }) => {
          if (code)
            return limitingMisses(request, code, () => redeem(context, code, answers, viewer?.id));
          if (email) await sendLink(request, email, 'sign_in');
          return { expiresInMinutes: LINK_MINUTES };
        },
      ),
      endpoint(accountRoutes.oauthClient, issuer.describe),
      endpoint(accountRoutes.oauth, ({ body, request, viewer }) =>
        limitingMisses(request, body.codeVerifier, async () =>
          redeem(context, await issuer.prove(body), body, viewer?.id),
        ),
      ),
      endpoint(accountRoutes.signOut, ({ viewer }) => endSession(db, viewer.sessionId)),
      endpoint(accountRoutes.signOutEverywhere, ({ viewer }) => revokeAccess(db, viewer.id)),
      endpoint(accountRoutes.me, ({ viewer }) => readUser(db, viewer.id)),
      endpoint(accountRoutes.status, ({ viewer }) => readStatus(context, viewer)),
      endpoint(accountRoutes.changePassword, ({ body, request, viewer }) =>
        limitingMisses(request, viewer.id, () => changePassword(context, viewer, body)),
      ),
      endpoint(accountRoutes.changeAddress, ({ body, request, viewer }) =>
        limitingMisses(request, viewer.id, () => changeAddress(context, viewer, body)),
      ),
      endpoint(accountRoutes.remove, ({ viewer }) => deleteAccount(context, viewer.id)),
    ],
    jobs: [
      { name: 'sweep links', everyMs: LINK_MINUTES * MINUTE_MS, run: () => sweepProofs(context) },
    ],
  };
}
