import { MATCH_RADIUS_KM, type Days } from '@dive/core/partners';
import { dayIn, shiftDay } from '@dive/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { asker, hiddenFrom } from '../friends/conditions';
import { unseen, type Values } from '../platform/database/statements';
import { stays, type StayRow } from './tables';

/** How far ahead a search at home looks for visitors. */
const VISITOR_DAYS = 90;

/** The days that a search from this stay covers. A trip that is over has none. */
export function daysAhead(
  { startOn, endOn, timeZone }: Pick<StayRow, 'startOn' | 'endOn' | 'timeZone'>,
  now: string,
): Days | null {
  const today = dayIn(now, timeZone);
  if (!startOn || !endOn) return { startOn: today, endOn: shiftDay(today, VISITOR_DAYS) };
  return endOn < today ? null : { startOn: startOn > today ? startOn : today, endOn };
}

/** For the placeholders of `tripsNearby` and `homesNearby`. */
export function nearbyValues({ userId, x, y, z }: StayRow, days: Days): Values {
  return { viewerId: userId, x, y, z, ...days };
}

const AXES = ['z', 'x', 'y'].map((name) => ({ own: sql.raw(name), origin: unseen(name, 'int') }));
const radius = sql.raw(String(MATCH_RADIUS_KM));
const [startOn, endOn] = [unseen('startOn', 'date'), unseen('endOn', 'date')];

// Over so short a way, the straight line is as long as the arc.
const kmSquared = sql.join(
  AXES.map(({ own, origin }) => sql`(${own} - ${origin}) * (${own} - ${origin})`),
  sql` + `,
);
const inBox = sql.join(
  AXES.map(
    ({ own, origin }) => sql`${own} between ${origin} - ${radius} and ${origin} + ${radius}`,
  ),
  sql` and `,
);

function nearby(condition: SQL, order: SQL, most: number): SQL {
  return sql`(select id, user_id, ${kmSquared} as km_squared from ${stays}
    where ${condition} and ${inBox} and ${kmSquared} <= ${radius} * ${radius}
      and user_id <> ${asker} and user_id not in ${hiddenFrom(asker)}
    order by ${order}, user_id limit ${sql.raw(String(most))})`;
}

/** Subqueries of `id`, `user_id` and `km_squared`. In a crowded place, each keeps the likeliest. */
export const tripsNearby = nearby(
  sql`end_on >= ${startOn} and start_on <= ${endOn}`,
  sql`least(end_on, ${endOn}) - greatest(start_on, ${startOn}) desc, km_squared`,
  100,
);
export const homesNearby = nearby(sql`end_on is null`, sql`km_squared`, 50);
