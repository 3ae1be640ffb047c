import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import { SendToBuddy } from '@/features/messages/SendToBuddy';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { afterSignIn } from '@/stores/session';
import type { SectionProps } from './use-activity';

export function Footnotes({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <View className="items-start">
      <Text variant="caption">{t('registrations.detail.disclaimer')}</Text>
      <View className="flex-row flex-wrap gap-x-5">
        {activity.status !== 'draft' && <SendToBuddy variant="link" activityId={activity.id} />}
        {!activity.standing?.canManage && (
          <Button
            variant="link"
            icon="flag"
            label={t('registrations.detail.report')}
            onPress={afterSignIn(() => setIsReporting(true))}
          />
        )}
      </View>
      <ReportSheet
        open={isReporting}
        onClose={() => setIsReporting(false)}
        targetType="activity"
        targetId={activity.id}
      />
    </View>
  );
}
