import type { Context, Feature } from '../platform/context';

export function placesFeature(_context: Context): Feature {
  return { endpoints: [] };
}
