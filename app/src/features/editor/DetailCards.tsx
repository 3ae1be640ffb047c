import { ACTIVITY_TYPES, REGISTRATION_MODES } from '@dive/core/activities';
import { DOCUMENT_KINDS, RANKS } from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceField, NumberField, TextField } from '@/components';
import { ClockField } from './ClockField';
import type { ActivityForm } from './use-activity-form';

type Props = Pick<ActivityForm, 'control'>;

export function AboutCard({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('editor.what')}>
      <ChoiceField
        control={control}
        name="type"
        label={t('editor.type')}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`activities.types.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('editor.title')} />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        hint={t('editor.descriptionHint')}
        multiline
      />
      <NumberField
        control={control}
        name="plannedDepthM"
        label={t('editor.plannedDepth')}
        hint={t('editor.optional')}
      />
    </Card>
  );
}

export function RegistrationCard({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('editor.registration')}>
      <NumberField
        control={control}
        name="capacity"
        label={t('editor.capacity')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="priceText"
        label={t('editor.price')}
        hint={t('editor.priceHint')}
      />
      <ChoiceField
        control={control}
        name="regMode"
        label={t('editor.mode')}
        options={REGISTRATION_MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
      />
      <ClockField control={control} name="regDeadline" hint={t('editor.deadlineHint')} optional />
    </Card>
  );
}

export function RequirementsCard({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('editor.requirements')}>
      <ChoiceField
        control={control}
        name="minCertRank"
        label={t('editor.level')}
        hint={t('editor.levelHint')}
        options={[
          { value: null, label: t('editor.anyLevel') },
          ...RANKS.map((value) => ({ value, label: t(`profile.ranks.${value}`) })),
        ]}
      />
      <NumberField
        control={control}
        name="minDives"
        label={t('editor.minDives')}
        hint={t('editor.minDivesHint')}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="requiredDocKinds"
        label={t('editor.documents')}
        multiple
        options={DOCUMENT_KINDS.map((value) => ({
          value,
          label: t(`profile.documentKinds.${value}`),
        }))}
      />
    </Card>
  );
}
