import type { Context, Feature } from '../platform/context';

export function discoverFeature(_context: Context): Feature {
  return { endpoints: [] };
}
