import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Pill, PillRow, Text } from '@/components';
import { TYPE_ICONS } from '../look';
import type { SectionProps } from './use-activity';

export function Heading({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { type, title, plannedDepthM, priceText, status, cancelReason } = activity;
  return (
    <View className="gap-2">
      <PillRow>
        <Pill icon={TYPE_ICONS[type]} label={t(`activities.types.${type}`)} />
        {plannedDepthM ? (
          <Pill label={t('registrations.detail.toDepth', { depth: plannedDepthM })} />
        ) : null}
        {priceText ? <Pill label={priceText} /> : null}
      </PillRow>
      <Text variant="detail" role="heading" aria-level={2} selectable>
        {title}
      </Text>
      {status === 'cancelled' && cancelReason ? (
        <Notice
          tone="red"
          icon="x-circle"
          message={`${t('registrations.bar.cancelled')}: ${cancelReason}`}
        />
      ) : null}
    </View>
  );
}
