import type { Context, Feature } from '../platform/context';

export function manageFeature(_context: Context): Feature {
  return { endpoints: [] };
}
