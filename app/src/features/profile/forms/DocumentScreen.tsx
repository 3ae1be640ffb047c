import {
  DOCUMENT_KINDS,
  documentInput,
  documentRoutes,
  type ProfileDocument,
} from '@dive/core/profile';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, PickerField, SwitchField } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { call } from '@/lib/api';
import { changedValues } from '@/lib/changed-values';
import { useWriteForm } from '@/lib/use-write-form';
import { useDocuments } from '../queries';
import { closeForm, ItemFormScreen } from './ItemFormScreen';
import { LoadedItem } from './Loaded';

function DocumentForm({ item }: { item?: ProfileDocument }): ReactNode {
  const { t } = useTranslation();
  const { kind: asked, file = '' } = useLocalSearchParams<{ kind?: string; file?: string }>();
  const kind = DOCUMENT_KINDS.find((known) => known === asked) ?? 'medical';
  const form = useWriteForm({
    schema: documentInput,
    defaultValues: item ?? { kind, fileId: file, expiresOn: null, public: false },
    write: (body, signal): Promise<ProfileDocument> => {
      if (!item) return call(documentRoutes.add, { body }, { signal });
      const change = changedValues(body, form.formState.defaultValues);
      return call(documentRoutes.update, { params: { id: item.id }, body: change }, { signal });
    },
    onDone: closeForm,
  });
  const { control } = form;
  const kinds = DOCUMENT_KINDS.map((value) => ({
    value,
    label: t(`profile.documentKinds.${value}`),
  }));
  return (
    <ItemFormScreen
      of="documents"
      routes={documentRoutes}
      form={form}
      stored={item && { id: item.id, name: t(`profile.documentKinds.${item.kind}`) }}
    >
      <ChoiceField control={control} name="kind" label={t('profile.type')} options={kinds} />
      <UploadField control={control} name="fileId" label={t('profile.documents.file')} />
      <PickerField
        control={control}
        name="expiresOn"
        mode="date"
        optional
        label={t('profile.documents.expiresOn')}
        hint={t('profile.documents.expiryHint')}
      />
      <SwitchField
        control={control}
        name="public"
        label={t('profile.showPublicly')}
        hint={t('profile.documents.publicHint')}
      />
    </ItemFormScreen>
  );
}

export function DocumentScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedItem title={t('profile.documents.one')} query={useDocuments()} form={DocumentForm} />
  );
}
