import {
  AGENCIES,
  certificationInput,
  certificationRoutes,
  findLevel,
  levelsOf,
  RANKS,
  rankOf,
  type Certification,
} from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Notice, PickerField, SwitchField, TextField } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { call } from '@/lib/api';
import { changedValues } from '@/lib/changed-values';
import { useWriteForm } from '@/lib/use-write-form';
import { useCertifications } from '../queries';
import { closeForm, ItemFormScreen } from './ItemFormScreen';
import { ListedOrTypedField } from './ListedOrTypedField';
import { LoadedItem } from './Loaded';

const BLANK = {
  agency: '',
  level: '',
  rank: null,
  number: '',
  issuedOn: null,
  cardFileId: null,
  public: false,
};

function CertificationForm({ item }: { item?: Certification }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: certificationInput,
    defaultValues: item ?? BLANK,
    write: (body, signal): Promise<Certification> => {
      if (!item) return call(certificationRoutes.add, { body }, { signal });
      const change = { ...changedValues(body, form.formState.defaultValues), rank: body.rank };
      return call(
        certificationRoutes.update,
        { params: { id: item.id }, body: change },
        { signal },
      );
    },
    onDone: closeForm,
  });
  const { control } = form;
  const [agency, level, ownRank] = useWatch({ control, name: ['agency', 'level', 'rank'] });
  const rank = rankOf({ agency, level, rank: ownRank });
  const ranks = [
    ...RANKS.map((value) => ({ value, label: t(`profile.ranks.${value}`) })),
    { value: null, label: t('profile.certifications.noRank') },
  ];
  const meaning = rank
    ? t('profile.certifications.countsAs', {
        level: t('profile.rankLevel', { rank: t(`profile.ranks.${rank}`) }),
      })
    : t('profile.certifications.countsAsNone');

  return (
    <ItemFormScreen
      of="certifications"
      routes={certificationRoutes}
      form={form}
      stored={item && { id: item.id, name: item.level }}
    >
      <ListedOrTypedField
        control={control}
        name="agency"
        label={t('profile.certifications.agency')}
        typedLabel={t('profile.certifications.agencyName')}
        names={AGENCIES}
      />
      {(agency !== '' || level !== '') && (
        <ListedOrTypedField
          control={control}
          name="level"
          label={t('profile.certifications.level')}
          typedLabel={t('profile.certifications.levelName')}
          names={levelsOf(agency).map(({ name }) => name)}
          onChosen={() => form.setValue('rank', null)}
        />
      )}
      {level !== '' && !findLevel(agency, level) && (
        <ChoiceField
          control={control}
          name="rank"
          label={t('profile.certifications.rank')}
          options={ranks}
        />
      )}
      {level !== '' && <Notice message={meaning} />}
      <TextField
        control={control}
        name="number"
        label={t('profile.certifications.number')}
        hint={t('profile.certifications.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PickerField
        control={control}
        name="issuedOn"
        mode="date"
        optional
        label={t('profile.certifications.issuedOn')}
      />
      <UploadField control={control} name="cardFileId" label={t('profile.certifications.card')} />
      <SwitchField
        control={control}
        name="public"
        label={t('profile.showPublicly')}
        hint={t('profile.certifications.publicHint')}
      />
    </ItemFormScreen>
  );
}

export function CertificationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedItem
      title={t('profile.certifications.one')}
      query={useCertifications()}
      form={CertificationForm}
    />
  );
}
