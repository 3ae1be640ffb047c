import { email, type OAuthClient, type OAuthInput } from '@dive/core/accounts';
import { Refusal } from '@dive/core/contract';
import * as oidc from 'openid-client';
import type { Context } from '../platform/context';
import { findProof, storeProof, type Proven } from './proofs';

const TIMEOUT_SECONDS = 8;

interface Issuer {
  describe(): Promise<OAuthClient>;
  /** Checks the authorization code with the issuer, and gives a code of ours to redeem. */
  prove(grant: OAuthInput): Promise<string>;
}

async function exchange(client: oidc.Configuration, grant: OAuthInput): Promise<Proven> {
  const { issuer, userinfo_endpoint } = client.serverMetadata();
  const callback = new URL(grant.redirectUri);
  // The app has checked `state`. With one issuer, `iss` has no mix-up to reveal.
  callback.search = new URLSearchParams({ code: grant.code, iss: issuer }).toString();
  const tokens = await oidc.authorizationCodeGrant(client, callback, {
    pkceCodeVerifier: grant.codeVerifier,
    idTokenExpected: true,
  });
  const token = tokens.claims() as oidc.IDToken;
  const claims =
    token.email || !userinfo_endpoint
      ? token
      : await oidc.fetchUserInfo(client, tokens.access_token, token.sub);
  const address = claims.email_verified === true ? email.safeParse(claims.email).data : undefined;
  return { issuer, subject: token.sub, email: address };
}

export function createIssuer(context: Context): Issuer {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = context.config;
  let discovered: Promise<oidc.Configuration> | undefined;

  /** Asked at first use, so that an issuer that is down stops nothing else. */
  function discover(): Promise<oidc.Configuration> {
    if (!OIDC_ISSUER || !OIDC_CLIENT_ID) throw new Refusal(403, 'oauth_not_offered');
    const url = new URL(OIDC_ISSUER);
    return (discovered ??= oidc
      .discovery(url, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, undefined, {
        timeout: TIMEOUT_SECONDS,
        // The settings allow plain HTTP on loopback only.
        execute: url.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      })
      .catch((error: unknown) => {
        discovered = undefined;
        context.log.error({ error }, 'OIDC_ISSUER could not be read');
        throw new Refusal(424, 'oauth_unreachable');
      }));
  }

  return {
    async describe() {
      const client = await discover();
      return {
        authorizationEndpoint: client.serverMetadata().authorization_endpoint ?? '',
        clientId: client.clientMetadata().client_id,
      };
    },
    async prove(grant) {
      const client = await discover();
      // The issuer takes its code once, yet the diver may have a question to answer first.
      const code = `${grant.code} ${grant.codeVerifier}`;
      if (await findProof(context, code)) return code;
      const proven = await exchange(client, grant).catch((error: unknown) => {
        const reason = error instanceof oidc.ResponseBodyError ? error.error : undefined;
        context.log.warn({ error, reason }, 'an OAuth sign-in failed');
        throw new Refusal(401, 'oauth_refused');
      });
      await storeProof(context, code, proven);
      return code;
    },
  };
}
