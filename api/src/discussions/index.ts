import type { Context, Feature } from '../platform/context';

export function discussionsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
