import type { ActivityCard } from '@dive/core/activities';
import type { Page, PageQuery } from '@dive/core/contract';
import { eq } from 'drizzle-orm';
import { listComing } from '../activities/coming';
import { activities } from '../activities/tables';
import type { Context } from '../platform/context';
import { requireSite } from './access';

export async function listUpcoming(
  context: Context,
  siteId: string,
  viewerId: string | null,
  query: PageQuery,
): Promise<Page<ActivityCard>> {
  const page = await listComing(context, viewerId, eq(activities.siteId, siteId), query);
  if (page.items.length === 0) await requireSite(context.db, siteId);
  return page;
}
