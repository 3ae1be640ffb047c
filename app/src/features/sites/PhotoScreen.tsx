import { newSitePhoto, siteRoutes } from '@dive/core/sites';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { call } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { returnToSite } from './return-to-site';
import { useSite } from './SiteRow';

export function PhotoScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useWriteForm({
    schema: newSitePhoto,
    defaultValues: { fileId: '', caption: '' },
    write: (body, signal) => call(siteRoutes.addPhoto, { params: { id }, body }, { signal }),
    refreshes: [siteRoutes.photos],
    onDone: () => returnToSite(id, t('sites.photos.saved')),
  });
  return (
    <FormScreen title={t('sites.photos.add')} form={form}>
      <Card title={useSite(id).data?.name}>
        <UploadField
          photoOnly
          control={form.control}
          name="fileId"
          label={t('sites.photos.photo')}
          hint={t('sites.photos.public')}
        />
        <TextField control={form.control} name="caption" label={t('sites.photos.caption')} />
      </Card>
    </FormScreen>
  );
}
