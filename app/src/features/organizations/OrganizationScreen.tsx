import { isRepresentative, organizationPath, organizationRoutes } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  PillRow,
  QueryFallback,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { DiverRow } from '@/features/friends/DiverRow';
import { ShowMore } from '@/features/friends/ShowMore';
import { usePagedQuery } from '@/lib/api';
import { InvitationCard, JoinOrLeave } from './Membership';
import { useOrganization, type OrganizationProps } from './queries';

function Profile({ organization }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, logoUrl, placeName, description, memberCount, role } = organization;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3.5">
        <Avatar name={name} imageUrl={logoUrl} size={80} />
        <View className="min-w-44 flex-1 gap-1">
          <Text variant="detail" role="heading" aria-level={2}>
            {name}
          </Text>
          {placeName ? <Text variant="caption">{placeName}</Text> : null}
          <PillRow>
            <Pill icon="users" label={t('organizations.memberCount', { count: memberCount })} />
            {role && <Pill tone="good" icon="check" label={t(`organizations.roles.${role}`)} />}
          </PillRow>
        </View>
      </View>
      {description ? (
        <View className="rounded-2xl bg-soft p-3">
          <Text selectable>{description}</Text>
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <JoinOrLeave organization={organization} />
        {isRepresentative(role) && (
          <Button
            compact
            className="grow"
            icon="plus"
            label={t('editor.new')}
            onPress={() => router.push(`/activity/new?orgId=${id}`)}
          />
        )}
      </View>
    </Card>
  );
}

function ForMembers({ organization: { id, role } }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const opening = (page: string): { caption?: string; onPress?(): void } =>
    role
      ? { onPress: () => router.push(`${organizationPath(id)}/${page}`) }
      : { caption: t('organizations.membersOnly') };
  return (
    <Card>
      <Row icon="message-square" title={t('discussions.title')} {...opening('discussion')} />
      <Row icon="users" title={t('organizations.members')} {...opening('members')} />
    </Card>
  );
}

export function OrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, query, organization } = useOrganization();
  const page = { params: { id }, query: {} };
  const activities = usePagedQuery(organizationRoutes.activities, page);
  const team = usePagedQuery(organizationRoutes.representatives, page);
  const title = t('organizations.one');
  if (!organization) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const admin = organization.role === 'owner' && (
    <IconButton
      icon="settings"
      label={t('organizations.admin.title')}
      onPress={() => router.push(`${organizationPath(id)}/admin`)}
    />
  );
  const header = (
    <>
      <InvitationCard organization={organization} />
      <Profile organization={organization} />
      <ForMembers organization={organization} />
      {team.items.length > 0 && (
        <Card title={t('organizations.representatives')}>
          {team.items.map((diver) => (
            <DiverRow
              key={diver.id}
              diver={diver}
              caption={t(`organizations.roles.${diver.role}`)}
            />
          ))}
          <ShowMore query={team.query} />
        </Card>
      )}
      <SectionLabel>{t('organizations.upcoming')}</SectionLabel>
    </>
  );
  return (
    <Screen scroll={false} title={title} actions={admin} savedAt={query.dataUpdatedAt}>
      <PagedList
        paged={activities}
        header={header}
        alsoRefreshes={[organizationRoutes.get, organizationRoutes.representatives]}
        render={(activity) => <ActivityCard activity={activity} />}
        empty={
          <EmptyState
            icon="calendar"
            title={t('organizations.noUpcoming')}
            message={t('organizations.noUpcomingHint')}
          />
        }
      />
    </Screen>
  );
}
