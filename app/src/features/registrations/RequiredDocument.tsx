import { lastDayOf, type Activity } from '@dive/core/activities';
import { MAX_FILE_MB } from '@dive/core/files';
import type { DocumentKind } from '@dive/core/profile';
import { lastsThrough, longestLasting } from '@dive/core/registrations';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice } from '@/components';
import { UploadField } from '@/features/files/UploadField';
import { useDocuments } from '@/features/profile/queries';
import { formatDay, today } from '@/lib/dates';
import type { RegisterFormState } from './use-register-form';

interface RequiredDocumentProps {
  activity: Activity;
  kind: DocumentKind;
  form: RegisterFormState;
}

/** An upload, or one tap for the profile's document if that lasts through the activity. */
export function RequiredDocument({ activity, kind, form }: RequiredDocumentProps): ReactNode {
  const { t } = useTranslation();
  const name = `files.${kind}` as const;
  const label = t(`profile.documentKinds.${kind}`);
  const fileId = useWatch({ control: form.control, name });
  const [uploadedId, setUploadedId] = useState<string>();
  const documents = useDocuments().data?.items ?? [];
  const isNew = fileId === uploadedId && !documents.some((one) => one.fileId === fileId);
  const own = longestLasting(documents, kind);
  const isUsable = own !== undefined && lastsThrough(own, activity);
  const validThrough = t('registrations.check.validThrough', {
    day: formatDay(lastDayOf(activity)),
  });

  return (
    <Card>
      <UploadField
        control={form.control}
        name={name}
        label={label}
        hint={`${validThrough}. ${t('files.hint', { max: MAX_FILE_MB })}`}
        onUploaded={({ id }) => setUploadedId(id)}
      />
      {isNew && (
        <Button
          variant="link"
          className="self-start"
          icon="bookmark"
          label={t('registrations.form.keep')}
          spokenLabel={`${t('registrations.form.keep')}: ${label}`}
          onPress={() => router.push(`/document/new?kind=${kind}&file=${fileId}`)}
        />
      )}
      {isUsable && own.fileId !== fileId && (
        <Button
          compact
          icon="user-check"
          label={t('registrations.form.useProfile')}
          spokenLabel={t('registrations.form.useProfileSpoken', { document: label })}
          onPress={() =>
            form.setValue(name, own.fileId, {
              shouldDirty: true,
              shouldValidate: form.formState.isSubmitted,
            })
          }
        />
      )}
      {!isUsable && own?.expiresOn && (!fileId || fileId === own.fileId) && (
        <Notice
          tone="amber"
          message={t(`registrations.check.${own.expiresOn < today() ? 'expired' : 'expires'}`, {
            day: formatDay(own.expiresOn),
          })}
        />
      )}
    </Card>
  );
}
