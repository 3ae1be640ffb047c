import { OAUTH_PATH, type OAuthClient, type OAuthInput } from '@dive/core/accounts';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { ApiError } from '@/lib/api/error';
import { wordProblem } from '@/lib/i18n';

export { maybeCompleteAuthSession } from 'expo-web-browser';

/** Shows the issuer's page in a window of its own. Null when the diver backs out. */
export async function authorize(client: OAuthClient): Promise<OAuthInput | null> {
  const redirectUri = makeRedirectUri({ path: OAUTH_PATH.slice(1) });
  const request = new AuthRequest({
    clientId: client.clientId,
    redirectUri,
    scopes: ['openid', 'email'],
  });
  const result = await request.promptAsync(client);
  if (result.type === 'error')
    throw new ApiError(401, 'oauth_refused', wordProblem('oauth_refused'));
  if (result.type !== 'success') return null;
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri };
}
