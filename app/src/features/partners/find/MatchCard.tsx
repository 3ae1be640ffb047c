import type { Match } from '@dive/core/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Pill, PillRow } from '@/components';
import { DiverActions } from '@/features/friends/diver/DiverActions';
import { DiverRow } from '@/features/friends/DiverRow';
import { useExpectedDiver } from '@/features/friends/use-friend-action';
import { matchFacts, reasonPill } from './wording';

export function MatchCard({ match: fetched }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const match = useExpectedDiver(fetched);
  const { standing, mutualCount } = match;
  return (
    <Card testID={`match-${match.username}`}>
      <DiverRow diver={match} caption={matchFacts(match, t)} trailing={<></>} />
      <PillRow>
        {match.reasons.map((reason, place) => (
          <Pill key={place} {...reasonPill(reason, t)} />
        ))}
        {mutualCount > 0 && <Pill label={t('friends.mutualCount', { count: mutualCount })} />}
        {standing !== 'none' && (
          <Pill tone="muted" icon="user" label={t(`friends.standing.${standing}`)} />
        )}
      </PillRow>
      <DiverActions diver={match} />
    </Card>
  );
}
