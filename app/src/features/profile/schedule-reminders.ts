import { reminderOn, type EquipmentItem } from '@dive/core/profile';
import { fromWallClock } from '@dive/core/time';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { deviceZone, formatDay } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

const CHANNEL = 'service';
const TIME_OF_DAY = '09:00';
// iOS keeps no more than 64. The later ones take their turn as these pass.
const MOST_SCHEDULED = 64;

let queue: Promise<unknown> = Promise.resolve();

async function mayRemind(): Promise<boolean> {
  // Android asks for no permission before a channel exists.
  const name = i18n.t('profile.reminder.channel');
  await setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.DEFAULT });
  // Before it has ever asked, Android gives the status as denied.
  const { granted, canAskAgain } = await getPermissionsAsync();
  return granted || (canAskAgain && (await requestPermissionsAsync()).granted);
}

async function replaceAll(items: EquipmentItem[]): Promise<void> {
  const coming = items
    .flatMap(({ id, name, nextServiceOn: dueOn }) => {
      if (!dueOn) return [];
      const at = fromWallClock({ day: reminderOn(dueOn), time: TIME_OF_DAY }, deviceZone());
      return { id, name, dueOn, date: Date.parse(at) };
    })
    .filter(({ date }) => date > Date.now())
    .sort((a, b) => a.date - b.date);

  await cancelAllScheduledNotificationsAsync();
  if (coming.length === 0 || !(await mayRemind())) return;
  for (const { id, name, dueOn, date } of coming.slice(0, MOST_SCHEDULED)) {
    await scheduleNotificationAsync({
      identifier: id,
      content: {
        title: i18n.t('profile.reminder.title', { name }),
        body: i18n.t('profile.equipment.nextService', { date: formatDay(dueOn) }),
      },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

/** Makes the phone's schedule match the list. Whatever it cannot schedule still reaches the inbox. */
export function scheduleReminders(items: EquipmentItem[]): void {
  queue = queue.then(() => replaceAll(items)).catch(() => undefined);
}
