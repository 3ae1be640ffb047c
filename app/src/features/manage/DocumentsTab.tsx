import { manageRoutes } from '@dive/core/manage';
import { lastsThrough, registrationRoutes, type Participant } from '@dive/core/registrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, PagedList, Row, Switch, Text } from '@/components';
import { DiverRow } from '@/features/friends/DiverRow';
import { statusLook } from '@/features/registrations/wording';
import { call, useAction } from '@/lib/api';
import { formatDay } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import type { ParticipantProps } from './Decisions';
import { NobodyYet } from './NobodyYet';
import { showParticipant, useParticipants, type TabProps } from './participants';

type Attached = Participant['documents'][number];

function DocumentsCard({ activity, participant }: ParticipantProps): ReactNode {
  const { t } = useTranslation();
  const { id, user, status, waitlistPosition, documents, unmet } = participant;
  const verify = useAction({
    write: ({ kind, fileId, verified }: Attached) =>
      call(manageRoutes.verify, { params: { id, kind }, body: { fileId, verified } }),
    optimistic(marked) {
      const changed = documents.map((one) => (one.kind === marked.kind ? marked : one));
      showParticipant({ ...participant, documents: changed });
      return () => showParticipant(participant);
    },
    refreshes: [registrationRoutes.list],
  });
  const missing = activity.requiredDocKinds.filter(
    (kind) => unmet.includes(kind) && !documents.some((one) => one.kind === kind),
  );

  function row(attached: Attached): ReactNode {
    const { kind, fileId, verified, expiresOn } = attached;
    const title = t(`profile.documentKinds.${kind}`);
    const lasts = lastsThrough(attached, activity);
    const expiry = lasts ? 'validUntil' : 'expires';
    return (
      <Row
        key={kind}
        icon={verified ? 'check-circle' : 'file-text'}
        tone={lasts ? (verified ? 'good' : 'accent') : 'red'}
        title={title}
        caption={joinFacts(
          t(verified ? 'manage.documents.verified' : 'manage.documents.unverified'),
          expiresOn && t(`manage.documents.${expiry}`, { day: formatDay(expiresOn) }),
        )}
        onPress={() => router.push(`/file/${fileId}`)}
        trailing={
          <Switch
            label={`${t('manage.documents.verified')}: ${title}, ${user.displayName}`}
            value={verified}
            onChange={(value) => verify.run({ ...attached, verified: value })}
          />
        }
      />
    );
  }

  return (
    <Card>
      <DiverRow diver={user} caption={statusLook(t, status, waitlistPosition).label} />
      {documents.map(row)}
      {missing.map((kind) => (
        <Row
          key={kind}
          icon="alert-triangle"
          tone="red"
          title={t(`profile.documentKinds.${kind}`)}
          caption={t('manage.documents.missing')}
        />
      ))}
      {documents.length + missing.length === 0 && (
        <Text tone="muted">{t('manage.documents.closed')}</Text>
      )}
    </Card>
  );
}

export function DocumentsTab({ activity }: TabProps): ReactNode {
  const { t } = useTranslation();
  const paged = useParticipants(activity.id);
  if (activity.requiredDocKinds.length === 0 && !paged.items.some((one) => one.documents.length)) {
    return (
      <EmptyState
        icon="file-text"
        title={t('manage.documents.noneRequired')}
        message={t('manage.documents.noneRequiredHint')}
      />
    );
  }
  return (
    <PagedList
      paged={paged}
      header={<Text variant="caption">{t('manage.documents.hint')}</Text>}
      render={(participant) => <DocumentsCard activity={activity} participant={participant} />}
      empty={<NobodyYet activity={activity} />}
    />
  );
}
