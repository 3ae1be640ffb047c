import { and, eq, type SQL } from 'drizzle-orm';
import { registrations } from './tables';

export function confirmedOn(activityId: string): SQL | undefined {
  return and(eq(registrations.activityId, activityId), eq(registrations.status, 'confirmed'));
}
