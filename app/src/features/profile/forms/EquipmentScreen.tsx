import {
  EQUIPMENT_KINDS,
  equipmentInput,
  equipmentRoutes,
  nextServiceOn,
  type EquipmentItem,
} from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceField,
  NumberField,
  PickerField,
  SwitchField,
  TextField,
} from '@/components';
import { call } from '@/lib/api';
import { changedValues } from '@/lib/changed-values';
import { formatDay, today } from '@/lib/dates';
import { useWriteForm } from '@/lib/use-write-form';
import { useEquipment } from '../queries';
import { closeForm, ItemFormScreen } from './ItemFormScreen';
import { LoadedItem } from './Loaded';

const BLANK = {
  name: '',
  kind: 'regulator',
  serial: '',
  lastServiceOn: null,
  serviceIntervalMonths: null,
  public: false,
} as const;

const schedule = equipmentInput.pick({ lastServiceOn: true, serviceIntervalMonths: true });

function EquipmentForm({ item }: { item?: EquipmentItem }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: equipmentInput,
    defaultValues: item ?? BLANK,
    write: (body, signal): Promise<EquipmentItem> => {
      if (!item) return call(equipmentRoutes.add, { body }, { signal });
      const change = changedValues(body, form.formState.defaultValues);
      return call(equipmentRoutes.update, { params: { id: item.id }, body: change }, { signal });
    },
    onDone: closeForm,
  });
  const { control } = form;
  const dueOn = nextServiceOn(schedule.safeParse(useWatch({ control })).data ?? {});
  const kinds = EQUIPMENT_KINDS.map((value) => ({
    value,
    label: t(`profile.equipmentKinds.${value}`),
  }));
  return (
    <ItemFormScreen of="equipment" routes={equipmentRoutes} form={form} stored={item}>
      <TextField control={control} name="name" label={t('profile.equipment.name')} />
      <ChoiceField control={control} name="kind" label={t('profile.type')} options={kinds} />
      <TextField
        control={control}
        name="serial"
        label={t('profile.equipment.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PickerField
        control={control}
        name="lastServiceOn"
        mode="date"
        optional
        label={t('profile.equipment.lastServiceOn')}
      />
      <Button
        compact
        variant="outline"
        icon="check"
        label={t('profile.equipment.servicedToday')}
        onPress={() =>
          form.setValue('lastServiceOn', today(), { shouldDirty: true, shouldValidate: true })
        }
      />
      <NumberField
        control={control}
        name="serviceIntervalMonths"
        inputMode="numeric"
        label={t('profile.equipment.interval')}
        hint={
          dueOn
            ? t('profile.equipment.nextService', { date: formatDay(dueOn) })
            : t('profile.equipment.scheduleHint')
        }
      />
      <SwitchField
        control={control}
        name="public"
        label={t('profile.showPublicly')}
        hint={t('profile.equipment.publicHint')}
      />
    </ItemFormScreen>
  );
}

export function EquipmentScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedItem title={t('profile.equipment.one')} query={useEquipment()} form={EquipmentForm} />
  );
}
