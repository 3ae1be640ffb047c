import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Confirmation, Toast } from '@/components/Overlays';
import { SheetProvider } from '@/components/sheet/SheetFrame';
import { SignInSheet } from '@/features/accounts/SignInSheet';
import { KeepBookedPages } from '@/features/registrations/KeepBookedPages';
import { ServiceReminders } from '@/features/profile/ServiceReminders';
import { SettingsSync } from '@/features/settings/SettingsSync';
import { queryClient } from '@/lib/api';
import { startCrashReports } from '@/lib/crash-reports';
import { useIsWide } from '@/theme';
import { AppTheme } from '@/theme/AppTheme';
import { GestureRoot } from './GestureRoot';
import { LiveUpdates } from './LiveUpdates';
import { Startup } from './Startup';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <Startup>
      <GestureRoot style={{ flex: 1 }}>
        <QueryClientProvider client={queryClient}>
          <AppTheme>
            <SheetProvider>
              <Tabs
                backBehavior="history"
                tabBar={(props) => <TabBar {...props} />}
                screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
              >
                {TABS.map(({ name }) => (
                  <Tabs.Screen key={name} name={`(${name})`} />
                ))}
              </Tabs>
              <LiveUpdates />
              <KeepBookedPages />
              <SignInSheet />
              <Confirmation />
              <ServiceReminders />
              <SettingsSync />
            </SheetProvider>
            <Toast />
          </AppTheme>
        </QueryClientProvider>
      </GestureRoot>
    </Startup>
  );
}
