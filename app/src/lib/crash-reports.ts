import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.bugsnag) return;
  try {
    // Request and console breadcrumbs could carry the device's position or a diver's text.
    Bugsnag.start({ enabledBreadcrumbTypes: ['error', 'state'] });
  } catch (error) {
    console.warn('Crash reports are off.', error);
  }
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
