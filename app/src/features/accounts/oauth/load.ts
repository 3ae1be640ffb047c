import * as oauth from './authorize';

export const loadOAuth = (): Promise<typeof oauth> => Promise.resolve(oauth);
