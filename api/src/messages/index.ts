import type { Context, Feature } from '../platform/context';

export function messagesFeature(_context: Context): Feature {
  return { endpoints: [] };
}
