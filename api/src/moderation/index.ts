import type { Context, Feature } from '../platform/context';

export function moderationFeature(_context: Context): Feature {
  return { endpoints: [] };
}
