import { activityPath, activityRoutes } from '@dive/core/activities';
import { organizationPath } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Row, Text } from '@/components';
import { useRouteQuery } from '@/lib/api';
import { formatInstant } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { afterSignIn } from '@/stores/session';
import { TYPE_ICONS } from '../look';
import type { SectionProps } from './use-activity';

export function OrganizerCard({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { id, organizer, standing } = activity;
  const record = useRouteQuery(
    activityRoutes.organizer,
    { params: { id } },
    { offline: true },
  ).data;
  const posts = record?.postCount;
  const discussion = (
    <Button
      compact
      variant="outline"
      className="grow"
      icon="message-square"
      label={posts ? t('discussions.withCount', { posts }) : t('discussions.title')}
      onPress={afterSignIn(() => router.push(`/activity/${id}/discussion`))}
    />
  );
  if (!organizer) return discussion;

  const { name, username, imageUrl } = organizer;
  const contact = username ?? record?.contact;
  const count = record?.pastCount;
  const past = count
    ? t('registrations.organizer.past', { count })
    : record && t('registrations.organizer.noPast');
  return (
    <Card>
      <Row
        leading={<Avatar name={name} imageUrl={imageUrl} size={48} />}
        title={name}
        caption={joinFacts(t('registrations.organizer.role'), past)}
        onPress={() =>
          router.push(username ? `/diver/${username}` : organizationPath(organizer.id))
        }
      />
      <View className="flex-row flex-wrap gap-2">
        {contact && !standing?.canManage && (
          <Button
            compact
            variant="outline"
            className="grow"
            icon="message-circle"
            label={t('registrations.organizer.message')}
            spokenLabel={t('registrations.organizer.messageSpoken')}
            onPress={afterSignIn(() => router.push(`/chat/${contact}?about=${id}`))}
          />
        )}
        {discussion}
      </View>
      {record && record.upcoming.length > 0 && (
        <Text variant="label" role="heading" aria-level={3} className="pt-1">
          {t('registrations.organizer.alsoUpcoming')}
        </Text>
      )}
      {record?.upcoming.map((other) => (
        <Row
          key={other.id}
          icon={TYPE_ICONS[other.type]}
          title={other.title}
          caption={joinFacts(formatInstant(other.startAt, other.timeZone), other.placeName)}
          onPress={() => router.push(activityPath(other.id))}
        />
      ))}
    </Card>
  );
}
