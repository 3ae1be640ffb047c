import type { Context, Feature } from '../platform/context';

export function filesFeature(_context: Context): Feature {
  return { endpoints: [] };
}
