import type { Context, Feature } from '../platform/context';

export function partnersFeature(_context: Context): Feature {
  return { endpoints: [] };
}
