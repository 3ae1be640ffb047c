/** What the phone would show, by identifier. */
export const scheduled = new Map();
/** As on a fresh install on Android 13 and later. */
const access = { granted: false, status: 'denied', canAskAgain: true };

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = async () => access;
export const requestPermissionsAsync = async () =>
  Object.assign(access, { granted: true, status: 'granted' });
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => undefined;
export const dismissAllNotificationsAsync = async () => undefined;
export const useLastNotificationResponse = () => null;
export const cancelAllScheduledNotificationsAsync = async () => scheduled.clear();
export const scheduleNotificationAsync = async (request) =>
  scheduled.set(request.identifier, request);
