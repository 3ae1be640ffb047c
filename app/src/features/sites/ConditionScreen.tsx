import { CURRENTS, newCondition, siteRoutes } from '@dive/core/sites';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card, ChoiceField, FormScreen, NumberField, PickerField, TextField } from '@/components';
import { call } from '@/lib/api';
import { today } from '@/lib/dates';
import { useWriteForm } from '@/lib/use-write-form';
import { returnToSite } from './return-to-site';
import { useSite } from './SiteRow';

// Water under ice is below zero, and the decimal keypad has no minus.
const SIGNED_KEYPAD = {
  inputMode: undefined,
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation' as const,
    android: 'numeric' as const,
  }),
};

export function ConditionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useWriteForm({
    schema: newCondition,
    defaultValues: {
      observedOn: today(),
      visibilityM: null,
      waterTempC: null,
      current: null,
      note: '',
    },
    write: (body, signal) => call(siteRoutes.addCondition, { params: { id }, body }, { signal }),
    refreshes: [siteRoutes.conditions, siteRoutes.get],
    onDone: () => returnToSite(id, t('sites.conditions.saved')),
  });
  const { control } = form;
  const currents = [null, ...CURRENTS].map((value) => ({
    value,
    label: t(`sites.conditions.strengths.${value ?? 'unknown'}`),
  }));

  return (
    <FormScreen title={t('sites.conditions.add')} form={form}>
      <Card title={useSite(id).data?.name}>
        <PickerField
          control={control}
          name="observedOn"
          mode="date"
          label={t('sites.conditions.date')}
        />
        <View className="flex-row gap-3">
          <NumberField
            control={control}
            name="visibilityM"
            label={t('sites.conditions.visibility')}
            className="flex-1"
          />
          <NumberField
            control={control}
            name="waterTempC"
            label={t('sites.conditions.temperature')}
            className="flex-1"
            {...SIGNED_KEYPAD}
          />
        </View>
        <ChoiceField
          control={control}
          name="current"
          label={t('sites.conditions.current')}
          options={currents}
        />
        <TextField
          control={control}
          name="note"
          multiline
          label={t('sites.conditions.note')}
          hint={t('sites.conditions.public')}
        />
      </Card>
    </FormScreen>
  );
}
