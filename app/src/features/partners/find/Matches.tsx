import type { Position } from '@dive/core/geo';
import { discoverRoutes } from '@dive/core/discover';
import { MATCH_RADIUS_KM, partnerRoutes, type MatchPage, type Trip } from '@dive/core/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, SectionLabel, ShowMore } from '@/components';
import { ActivitySection } from '@/features/friends/ActivitySection';
import { usePagedQuery } from '@/lib/api';
import { MatchCard } from './MatchCard';

interface MatchesProps {
  /** Left out, the search is at home. */
  trip?: Trip;
  near: Position;
}

/** The divers who match, then what they could book together. */
export function Matches({ trip, near }: MatchesProps): ReactNode {
  const { t } = useTranslation();
  const where = trip ? 'trip' : 'home';
  const { items, query } = usePagedQuery(
    partnerRoutes.search,
    { query: { tripId: trip?.id, limit: 5 } },
    { staleTime: 0 },
  );
  const activities = usePagedQuery(discoverRoutes.list, {
    query: {
      near: `${near.lat},${near.lon}`,
      radiusKm: MATCH_RADIUS_KM,
      from: trip?.startOn,
      to: trip?.endOn,
      limit: 3,
    },
  });
  const total = (query.data?.pages[0] as MatchPage | undefined)?.total;
  if (total === undefined) return <QueryFallback query={query} />;
  return (
    <>
      {total > 0 ? (
        <SectionLabel>{`${t(`partners.find.${where}.divers`)} · ${total}`}</SectionLabel>
      ) : (
        <EmptyState
          icon="search"
          title={t('partners.find.nobody')}
          message={t(`partners.find.${where}.nobody`)}
        />
      )}
      {items.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
      <ShowMore query={query} />
      <ActivitySection label={t(`partners.find.${where}.activities`)} paged={activities} />
    </>
  );
}
