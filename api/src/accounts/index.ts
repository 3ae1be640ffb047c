import { accountRoutes } from '@dive/core/accounts';
import type { Context, Feature } from '../platform/context';
import { endpoint } from '../platform/http/endpoint';
import { callerAddress, createLimiter } from '../platform/http/limiter';
import { readUser, signIn, signUp } from './service';
import { endSession } from './sessions';

export function accountsFeature({ db }: Context): Feature {
  // A whole club may share one address, so the tight limit is per account at that address.
  const signUpsByAddress = createLimiter({ attempts: 1000, minutes: 60 });
  const missesByAddress = createLimiter({ attempts: 300, minutes: 15 });
  const missesByAccount = createLimiter({ attempts: 10, minutes: 15 });

  return {
    endpoints: [
      endpoint(accountRoutes.signUp, async ({ body, request }) => {
        await signUpsByAddress.take(callerAddress(request));
        return signUp(db, body);
      }),
      endpoint(accountRoutes.signIn, async ({ body, request }) => {
        const address = callerAddress(request);
        const account = `${address} ${body.email}`;
        await missesByAccount.take(account);
        await missesByAddress.take(address);
        const session = await signIn(db, body);
        await Promise.all([missesByAccount.giveBack(account), missesByAddress.giveBack(address)]);
        return session;
      }),
      endpoint(accountRoutes.signOut, ({ viewer }) => endSession(db, viewer.sessionId)),
      endpoint(accountRoutes.me, ({ viewer }) => readUser(db, viewer.id)),
    ],
  };
}
