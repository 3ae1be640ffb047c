import { OAUTH_PATH } from '@dive/core/accounts';

/** Android hands the issuer's answer to the router too, which would leave the open form for it. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!link.path.includes(`${OAUTH_PATH}?`)) return link.path;
  return link.initial ? '/' : null;
}
