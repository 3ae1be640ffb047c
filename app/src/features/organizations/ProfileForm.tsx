import { fileIdIn } from '@dive/core/files';
import {
  newOrganization,
  organizationPath,
  organizationRoutes,
  type NewOrganization,
  type Organization,
} from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { PlaceField } from '@/features/places/PlaceField';
import { call } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { useWriteForm } from '@/lib/use-write-form';
import { OwnersOnly } from './OwnersOnly';
import { ORGANIZATION_READS } from './queries';

function valuesOf(saved?: Organization): NewOrganization {
  const { name = '', description = '', logoUrl = null, placeName, lat, lon } = saved ?? {};
  const place = placeName ? { name: placeName, lat: lat ?? 0, lon: lon ?? 0 } : null;
  return { name, description, logoFileId: fileIdIn(logoUrl), place };
}

export function ProfileForm({ saved }: { saved?: Organization }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema: newOrganization,
    defaultValues: valuesOf(saved),
    write: (body, signal) =>
      saved
        ? call(organizationRoutes.update, { params: { id: saved.id }, body }, { signal })
        : call(organizationRoutes.create, { body }, { signal }),
    refreshes: ORGANIZATION_READS,
    onDone: ({ id }) => (saved ? goBack() : router.replace(organizationPath(id))),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t(saved ? 'organizations.form.edit' : 'organizations.form.new')}
      submitLabel={saved ? undefined : t('organizations.create')}
    >
      <Card>
        <TextField control={control} name="name" label={t('organizations.form.name')} />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('organizations.form.description')}
          hint={t('organizations.form.public')}
        />
        <PlaceField optional control={control} name="place" label={t('organizations.form.place')} />
        <UploadField
          photoOnly
          control={control}
          name="logoFileId"
          label={t('organizations.form.logo')}
        />
      </Card>
    </FormScreen>
  );
}

export function EditOrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnersOnly title={t('organizations.form.edit')}>
      {(organization) => <ProfileForm saved={organization} />}
    </OwnersOnly>
  );
}
