import { isRepresentative, organizationPath, organizationRoutes } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  ProfileCard,
  QueryFallback,
  Row,
  Screen,
  SectionLabel,
  ShowMore,
} from '@/components';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { DiverRow } from '@/features/friends/DiverRow';
import { serverUrl, usePagedQuery } from '@/lib/api';
import { shareText } from '@/lib/share-text';
import { InvitationCard, JoinButton, LeaveRow } from './Membership';
import { useOrganization, type OrganizationProps } from './queries';

function Profile({ organization }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, logoUrl, placeName, description, memberCount, role } = organization;
  return (
    <ProfileCard
      name={name}
      imageUrl={logoUrl}
      caption={placeName}
      about={description}
      pills={
        <>
          <Pill icon="users" label={t('organizations.memberCount', { count: memberCount })} />
          {role && <Pill tone="good" icon="check" label={t(`organizations.roles.${role}`)} />}
        </>
      }
    >
      {!role && <JoinButton organization={organization} />}
      {isRepresentative(role) && (
        <View className="flex-row flex-wrap gap-2">
          {role === 'owner' && (
            <Button
              compact
              className="grow"
              variant="outline"
              icon="settings"
              label={t('organizations.admin.open')}
              spokenLabel={t('organizations.admin.title')}
              onPress={() => router.push(`${organizationPath(id)}/admin`)}
            />
          )}
          <Button
            compact
            className="grow"
            icon="plus"
            label={t('editor.new')}
            onPress={() => router.push(`/activity/new?orgId=${id}`)}
          />
        </View>
      )}
    </ProfileCard>
  );
}

function ForMembers({ organization }: OrganizationProps): ReactNode {
  const { id, role } = organization;
  const { t } = useTranslation();
  const opening = (page: string): { caption?: string; onPress?(): void } =>
    role
      ? { onPress: () => router.push(`${organizationPath(id)}/${page}`) }
      : { caption: t('organizations.membersOnly') };
  return (
    <Card>
      <Row icon="message-square" title={t('discussions.title')} {...opening('discussion')} />
      <Row icon="users" title={t('organizations.members')} {...opening('members')} />
      {role && <LeaveRow organization={organization} />}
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

  const share = (
    <IconButton
      icon="share"
      label={t('common.share')}
      onPress={() => shareText(`${organization.name}\n${serverUrl(organizationPath(id))}`)}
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
    <Screen scroll={false} title={title} actions={share} savedAt={query.dataUpdatedAt}>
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
