import type { StoredFile } from '@dive/core/files';
import { manageRoutes, newMaterial } from '@dive/core/manage';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { call } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { useWriteForm } from '@/lib/use-write-form';

export function NewMaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useWriteForm({
    schema: newMaterial,
    defaultValues: { title: '', fileId: '' },
    write: (body, signal) => call(manageRoutes.addMaterial, { params: { id }, body }, { signal }),
    refreshes: [manageRoutes.materials],
    onDone: goBack,
  });

  function suggestTitle({ name }: StoredFile): void {
    if (!form.getValues('title'))
      form.setValue('title', name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  return (
    <FormScreen form={form} title={t('manage.materials.add')}>
      <Card>
        <UploadField
          control={form.control}
          name="fileId"
          label={t('files.title')}
          onUploaded={suggestTitle}
        />
        <TextField
          control={form.control}
          name="title"
          label={t('manage.materials.name')}
          hint={t('manage.materials.audience')}
        />
      </Card>
    </FormScreen>
  );
}
