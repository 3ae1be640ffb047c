import type { Context, Feature } from '../platform/context';

export function notificationsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
