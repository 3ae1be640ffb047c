import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CountBadge, Icon, roleKeys, Text } from '@/components';
import { useCommunityBadge } from '@/features/friends/use-community-badge';
import { useUnreadMessages } from '@/features/messages/use-unread-messages';
import { useIsWide } from '@/theme';
import { TABS, type TabName } from './tabs';
import { useIsKeyboardUp } from './use-is-keyboard-up';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const badges: Partial<Record<TabName, number>> = {
    messages: useUnreadMessages(),
    community: useCommunityBadge(),
  };
  if (useIsKeyboardUp() && !isWide) return null;

  return (
    <View
      role="tablist"
      className={clsx(
        'border-line bg-card',
        isWide ? 'w-24 gap-2 border-r' : 'flex-row border-t px-1',
      )}
      style={{ paddingBottom: insets.bottom, paddingTop: isWide ? insets.top + 12 : 0 }}
    >
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === `(${name})`);
        const selected = route === state.routes[state.index];
        const tone = selected ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const count = badges[name];
        const open = (): void => {
          const { defaultPrevented } = navigation.emit({
            type: 'tabPress',
            target: route?.key,
            canPreventDefault: true,
          });
          if (!selected && !defaultPrevented) navigation.navigate(`(${name})`);
        };
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={count ? t('common.withUnread', { label, count }) : label}
            onPress={open}
            {...roleKeys}
            className={clsx(
              'min-h-[76px] items-center justify-center gap-0.5 active:opacity-70',
              !isWide && 'grow',
            )}
          >
            <View
              className={clsx(
                'h-[34px] w-[34px] items-center justify-center rounded-full',
                selected && 'bg-soft',
              )}
            >
              <Icon name={icon} size={21} tone={tone} />
              <CountBadge count={count} />
            </View>
            <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
