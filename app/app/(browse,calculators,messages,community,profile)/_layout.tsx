export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { TabStack as default, tabRoots as unstable_settings } from '@/features/shell/TabStack';
