import { lastDayOf, type ActivityCard as CardData } from '@dive/core/activities';
import { daysBetween, toWallClock, type WallClock } from '@dive/core/time';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, PillRow, Text } from '@/components';
import { Faces } from '@/features/partners/Faces';
import { StandingPills } from '@/features/registrations/StandingPills';
import { formatDay, formatDayRange, today } from '@/lib/dates';
import { AvailabilityPills } from './AvailabilityPills';

interface ActivityCardProps {
  activity: CardData;
  /** Already worded, such as "9 km". */
  distance?: string;
  highlighted?: boolean;
}

function DateTile({ day }: { day: string }): ReactNode {
  return (
    <View className="min-w-16 items-center self-start rounded-[18px] bg-soft px-2 py-2">
      <Text variant="tab" tone="accent" className="uppercase">
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="detail" tone="accent">
        {formatDay(day, 'dayOfMonth')}
      </Text>
      <Text variant="tab" tone="accent" className="uppercase">
        {formatDay(day, 'shortMonth')}
      </Text>
    </View>
  );
}

function wordTimes(start: WallClock, end: WallClock, t: TFunction): string {
  const times =
    start.day === end.day
      ? t('activities.localTimes', { start: start.time, end: end.time })
      : `${formatDayRange(start.day, end.day)} · ${t('activities.days', { count: daysBetween(start.day, end.day) + 1 })}`;
  const year = start.day.slice(0, 4);
  return today('UTC').startsWith(year) ? times : `${year} · ${times}`;
}

export const ActivityCard = memo(function ActivityCard({
  activity,
  distance,
  highlighted,
}: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, type, title, placeName, priceText, organizer, friendsGoing } = activity;
  const start = toWallClock(activity.startAt, activity.timeZone);
  const end = { ...toWallClock(activity.endAt, activity.timeZone), day: lastDayOf(activity) };

  return (
    <Card highlighted={highlighted} onPress={() => router.push(`/activity/${id}`)}>
      <View className="flex-row gap-3.5">
        <DateTile day={start.day} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone={type}>
            {t(`activities.types.${type}`)}
          </Text>
          <Text variant="card" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{wordTimes(start, end, t)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {distance ? `${placeName} · ${distance}` : placeName}
          </Text>
        </View>
      </View>
      <PillRow>
        <AvailabilityPills activity={activity} />
        <StandingPills activity={activity} />
      </PillRow>
      <View className="flex-row items-center gap-2">
        {organizer && <Avatar name={organizer.name} imageUrl={organizer.imageUrl} size={24} />}
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {organizer?.name}
        </Text>
        {friendsGoing && activity.status !== 'cancelled' ? (
          <>
            <Faces divers={friendsGoing.first} size={22} />
            <Text variant="caption" className="max-w-[45%]">
              {t(`partners.${activity.status === 'finished' ? 'went' : 'going'}.count`, {
                count: friendsGoing.count,
              })}
            </Text>
          </>
        ) : (
          <Text variant="pill" tone="title" numberOfLines={1} className="max-w-[50%]">
            {priceText}
          </Text>
        )}
      </View>
    </Card>
  );
});
