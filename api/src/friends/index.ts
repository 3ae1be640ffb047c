import type { Context, Feature } from '../platform/context';

export function friendsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
