import type * as oauth from './authorize';

/** Most servers have no issuer, so this stays out of the first load. */
export const loadOAuth = (): Promise<typeof oauth> => import('./authorize');
