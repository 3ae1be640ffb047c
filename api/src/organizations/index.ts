import type { Context, Feature } from '../platform/context';

export function organizationsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
