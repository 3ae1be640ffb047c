import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components';
import type { SectionProps } from './use-activity';

const FOLDED_LINES = 8;
// A text this long fills more than the folded lines on any phone.
const LONG_TEXT = 600;

export function About({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { description = '', plannedDepthM: depth } = activity;
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (!description && !depth) return null;
  const isLong = description.length > LONG_TEXT;
  return (
    <Card title={t('registrations.detail.about')}>
      {description ? (
        <Text selectable numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
          {description}
        </Text>
      ) : null}
      {isLong && (
        <Button
          variant="link"
          className="-my-2 self-start"
          label={t(isUnfolded ? 'registrations.detail.readLess' : 'registrations.detail.readMore')}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
      {depth ? (
        <View className="-my-2 flex-row flex-wrap gap-x-5">
          <Button
            variant="link"
            label={t('registrations.detail.bestMix', { depth })}
            onPress={() => router.push(`/calculators/best-mix?depth=${depth}`)}
          />
          <Button
            variant="link"
            label={t('registrations.detail.rockBottom', { depth })}
            onPress={() => router.push(`/calculators/rock-bottom?depth=${depth}`)}
          />
        </View>
      ) : null}
    </Card>
  );
}
