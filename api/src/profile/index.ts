import type { Context, Feature } from '../platform/context';

export function profileFeature(_context: Context): Feature {
  return { endpoints: [] };
}
