import { pairRoutes, type BuddyCandidate } from '@dive/core/partners';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, QueryFallback, ShowMore, Text } from '@/components';
import { StandingRow } from '@/features/friends/StandingRow';
import { usePagedQuery } from '@/lib/api';
import { useExpectedProposal, usePairAction } from './use-pair-action';

// Another diver's "I need a buddy" comes with no notice.
const FRESH_MS = 15_000;

const MOVES = { propose: 'propose', sent: 'drop', received: 'accept' } as const;

function Candidate({
  activityId,
  diver,
}: {
  activityId: string;
  diver: BuddyCandidate;
}): ReactNode {
  const { t } = useTranslation();
  const run = usePairAction(activityId, diver);
  const proposal = useExpectedProposal(activityId, diver);
  const { needsBuddy, displayName: name } = diver;
  const step = proposal ?? 'propose';
  return (
    <StandingRow
      diver={diver}
      note={t(`partners.pair.notes.${proposal ?? (needsBuddy ? 'needs' : 'friend')}`)}
    >
      {proposal === 'received' && (
        <IconButton
          icon="x"
          label={t('partners.pair.spoken.decline', { name })}
          onPress={() => run('drop')}
        />
      )}
      <Button
        compact
        variant={proposal === 'sent' ? 'outline' : 'primary'}
        label={t(`partners.pair.steps.${step}`)}
        spokenLabel={t(`partners.pair.spoken.${step}`, { name })}
        onPress={() => run(MOVES[step])}
      />
    </StandingRow>
  );
}

export function BuddyCandidates({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const { items, query } = usePagedQuery(
    pairRoutes.candidates,
    { params: { id: activityId }, query: { limit: 5 } },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: FRESH_MS },
  );
  if (!query.data) return query.isError ? <QueryFallback query={query} /> : null;
  return (
    <>
      {items.length === 0 && <Text variant="caption">{t('partners.pair.nobody')}</Text>}
      {items.map((diver) => (
        <Candidate key={diver.id} activityId={activityId} diver={diver} />
      ))}
      <ShowMore query={query} />
    </>
  );
}
