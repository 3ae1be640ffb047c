import type { ReactNode } from 'react';
import { QueryFallback, ShowMore, Text } from '@/components';
import type { Paged } from '@/lib/api';

interface SectionItemsProps {
  paged: Paged<unknown>;
  empty: string;
  children: ReactNode;
}

/** One of a site's lists. They share a page, so each grows by a button and not by scrolling. */
export function SectionItems({ paged, empty, children }: SectionItemsProps): ReactNode {
  const { query, items } = paged;
  if (!query.data) return <QueryFallback query={query} />;
  if (items.length === 0) return <Text tone="muted">{empty}</Text>;
  return (
    <>
      {children}
      <ShowMore query={query} />
    </>
  );
}
