import { healthRoute, Refusal } from '@dive/core/contract';
import { sql } from 'drizzle-orm';
import type { Context, Feature } from './context';
import { embeddedUpkeep } from './database/upkeep';
import { endpoint } from './http/endpoint';

export function health({ db, config }: Context): Feature {
  return {
    endpoints: [
      endpoint(healthRoute, async () => {
        await db.execute(sql`select 1`).catch(() => {
          throw new Refusal(503, 'unavailable');
        });
        return { status: 'ok' as const };
      }),
    ],
    jobs: config.DATABASE_URL ? [] : embeddedUpkeep(db),
  };
}
