import type { Person } from '@dive/core/accounts';
import { phaseOf } from '@dive/core/activities';
import { pairRoutes, type Pairing } from '@dive/core/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Pill, Row, Switch } from '@/components';
import { type SectionProps } from '@/features/activities/detail/use-activity';
import { DiverRow } from '@/features/friends/DiverRow';
import { openChat } from '@/features/friends/open-chat';
import { useVisibility } from '@/features/profile/queries';
import { call, routeKey, useRouteQuery } from '@/lib/api';
import { useNow } from '@/lib/use-now';
import { confirm } from '@/stores/confirmation';
import { BuddyCandidates } from './BuddyCandidates';
import { useExpectedBuddy, usePairAction } from './use-pair-action';

function Paired({ id, buddy, isOver }: { id: string; buddy: Person; isOver: boolean }): ReactNode {
  const { t } = useTranslation();
  const run = usePairAction(id, buddy);
  const name = buddy.displayName;

  async function askToEnd(): Promise<void> {
    const isSure = await confirm({
      title: t('partners.pair.endTitle', { name }),
      message: t('partners.pair.endMessage'),
      confirmLabel: t('partners.pair.end'),
    });
    if (isSure) run('drop');
  }

  return (
    <Card
      title={t('partners.pair.yours')}
      aside={<Pill tone="good" icon="check" label={t('partners.pair.paired')} />}
    >
      <DiverRow
        diver={buddy}
        trailing={
          <IconButton
            icon="message-circle"
            label={t('friends.spoken.message', { name })}
            onPress={openChat(buddy)}
          />
        }
      />
      {!isOver && (
        <Button compact variant="outline" label={t('partners.pair.end')} onPress={askToEnd} />
      )}
    </Card>
  );
}

function Unpaired({ id, needsBuddy }: { id: string; needsBuddy: boolean }): ReactNode {
  const { t } = useTranslation();
  const need = useVisibility<Pairing>(
    routeKey(pairRoutes.mine, { params: { id } }),
    (pairing, isOn) => ({ ...pairing, needsBuddy: isOn }),
    (isOn) => call(pairRoutes.need, { params: { id }, body: { needsBuddy: isOn } }),
  );
  const title = t('partners.pair.need');
  return (
    <Card title={t('partners.pair.title')}>
      <Row
        icon="life-buoy"
        title={title}
        caption={t('partners.pair.needCaption')}
        trailing={<Switch label={title} value={needsBuddy} onChange={need.run} />}
      />
      <BuddyCandidates activityId={id} />
    </Card>
  );
}

/** For a diver whose place is confirmed. */
export function BuddyCard({ activity }: SectionProps): ReactNode {
  const { id, standing } = activity;
  const phase = phaseOf(activity, useNow());
  const enabled = standing?.status === 'confirmed' && phase !== 'cancelled';
  const options = { enabled, offline: true, staleTime: 0 };
  const { data } = useRouteQuery(pairRoutes.mine, { params: { id } }, options);
  const buddy = useExpectedBuddy(id, data?.buddy ?? null);
  if (!enabled || !data) return null;
  const isOver = phase === 'finished';
  if (buddy) return <Paired id={id} buddy={buddy} isOver={isOver} />;
  return isOver ? null : <Unpaired id={id} needsBuddy={data.needsBuddy} />;
}
