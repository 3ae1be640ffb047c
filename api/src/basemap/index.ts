import type { Context, Feature } from '../platform/context';

export function basemapFeature(_context: Context): Feature {
  return { endpoints: [] };
}
