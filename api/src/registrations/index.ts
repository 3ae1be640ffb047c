import type { Context, Feature } from '../platform/context';

export function registrationsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
