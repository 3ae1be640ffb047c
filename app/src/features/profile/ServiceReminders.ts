import { notificationRoutes } from '@dive/core/notifications';
import {
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  setNotificationHandler,
  useLastNotificationResponse,
} from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteQuery } from '@/lib/api';
import { useUserId } from '@/stores/session';
import { useEquipment } from './queries';
import { scheduleReminders } from './schedule-reminders';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Keeps the phone's own reminders in step with the equipment, the preference and the session. */
export function ServiceReminders(): null {
  const userId = useUserId();
  const { language } = useTranslation().i18n;
  const items = useEquipment().data?.items;
  const isWanted = useRouteQuery(notificationRoutes.prefs, {}, { offline: true }).data
    ?.serviceReminders;
  const tapped = useLastNotificationResponse()?.notification.request.identifier;

  useEffect(() => {
    if (!userId || isWanted === false) scheduleReminders([]);
    else if (isWanted && items) scheduleReminders(items);
  }, [userId, isWanted, items, language]);

  useEffect(() => {
    if (!userId) dismissAllNotificationsAsync().catch(() => undefined);
  }, [userId]);

  useEffect(() => {
    if (!tapped) return;
    clearLastNotificationResponse();
    router.push(`/equipment/${tapped}`);
  }, [tapped]);

  return null;
}
