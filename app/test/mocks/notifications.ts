/** What the phone would show, by identifier. */
export const scheduled = new Map();
export const notificationAccess = { granted: true, status: 'granted' };

export const AndroidImportance = { DEFAULT: 5 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = async () => notificationAccess;
export const requestPermissionsAsync = getPermissionsAsync;
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => undefined;
export const dismissAllNotificationsAsync = async () => undefined;
export const useLastNotificationResponse = () => null;
export const cancelAllScheduledNotificationsAsync = async () => scheduled.clear();
export const scheduleNotificationAsync = async (request) =>
  scheduled.set(request.identifier, request);
