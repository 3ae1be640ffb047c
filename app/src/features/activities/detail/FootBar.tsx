import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconTile, Text } from '@/components';
import { LeaveButton } from '@/features/registrations/LeaveButton';
import { useNow } from '@/lib/use-now';
import { afterSignIn } from '@/stores/session';
import { footState } from './foot-state';
import { type SectionProps } from './use-activity';

// Narrower than this, the icon would leave the status too little room beside the button.
const WIDTH_FOR_ICON = 360;

export function FootBar({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { label, caption, tone, icon, action } = footState(t, activity, useNow());
  const form = action === 'manage' ? 'manage' : 'register';
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width >= WIDTH_FOR_ICON * fontScale;
  return (
    <View testID="foot-bar" className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow basis-32 flex-row items-center gap-2.5" aria-live="polite">
        {icon && hasRoom && <IconTile name={icon} tone={tone} />}
        <View className="flex-1 gap-px">
          <Text variant="strong" tone={tone}>
            {label}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </View>
      {action === 'leave' && <LeaveButton registration={activity.registration} />}
      {action && action !== 'leave' && (
        <Button
          className="max-w-80 grow basis-32"
          label={t(`registrations.bar.${action}`)}
          onPress={afterSignIn(() => router.push(`/activity/${activity.id}/${form}`))}
        />
      )}
    </View>
  );
}
