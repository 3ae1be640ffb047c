import type { ActivityCard as CardData } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { QueryFallback, SectionLabel, ShowMore } from '@/components';
import type { Paged } from '@/lib/api';
import { ActivityCard } from '../activities/ActivityCard';

/** Activity cards under a label. With none, it takes no room. */
export function ActivitySection({
  label,
  paged,
}: {
  label: string;
  paged: Paged<CardData>;
}): ReactNode {
  const { items, query } = paged;
  if (items.length === 0 && !query.isError) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      {!query.data && <QueryFallback query={query} />}
      {items.map((activity) => (
        <ActivityCard key={activity.id} activity={activity} />
      ))}
      <ShowMore query={query} />
    </>
  );
}
