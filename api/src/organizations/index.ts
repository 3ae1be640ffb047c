import type { Context, Feature } from '../platform/context';

export { leaveOrganizations } from './membership';

export function organizationsFeature(_context: Context): Feature {
  return { endpoints: [] };
}
