import type { Context, Feature } from '../platform/context';

export function sitesFeature(_context: Context): Feature {
  return { endpoints: [] };
}
