import { fileRoutes, PDF, type StoredFile } from '@dive/core/files';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, IconTile, Notice, Row } from '@/components';
import { errorMessage, useRouteQuery } from '@/lib/api';
import { beforeSubmit } from '@/lib/use-write-form';
import { FileImage } from './FileImage';
import type { LocalFile } from './local-file';
import { useUpload } from './use-upload';

const PREVIEW = { width: 56, height: 56, borderRadius: 14 };

interface RowProps {
  label: string;
  onRemove(): void;
}

function Remove({ label, onRemove }: RowProps): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="x" label={`${t('files.remove')}: ${label}`} onPress={onRemove} />;
}

export function StoredRow({ id, ...row }: RowProps & { id: string }): ReactNode {
  const { t } = useTranslation();
  const file = useRouteQuery(fileRoutes.describe, { params: { id } }, { staleTime: Infinity }).data;
  const isPhoto = file !== undefined && file.mime !== PDF;
  return (
    <Row
      leading={
        isPhoto ? <FileImage fileId={id} alt="" style={PREVIEW} /> : <IconTile name="file-text" />
      }
      title={file?.name ?? row.label}
      caption={t('files.attached')}
      onPress={() => router.push(`/file/${id}`)}
      trailing={<Remove {...row} />}
    />
  );
}

interface SendingRowProps extends RowProps {
  file: LocalFile;
  /** The form that must wait for this upload. */
  control: object;
  onDone(stored: StoredFile): void;
}

export function SendingRow({ file, control, onDone, ...row }: SendingRowProps): ReactNode {
  const { t } = useTranslation();
  const { progress, error, finish } = useUpload(file, onDone);
  const finishFirst = useEffectEvent(finish);
  useEffect(() => beforeSubmit(control, () => finishFirst()), [control]);

  const percent = Math.round((progress ?? 0) * 100);
  const idle = error ? t('files.notUploaded') : t('files.afterSignIn');
  const isPdf = /\.pdf$/i.test(file.name);
  return (
    <>
      <Row
        leading={
          isPdf ? (
            <IconTile name="file-text" />
          ) : (
            <Image source={file.uri} cachePolicy="none" accessibilityLabel="" style={PREVIEW} />
          )
        }
        title={file.name}
        caption={progress === null ? idle : t('files.uploading', { percent })}
        trailing={<Remove {...row} />}
      />
      {progress !== null && (
        <View
          role="progressbar"
          aria-label={row.label}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-soft"
        >
          <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      )}
      {error ? (
        <>
          <Notice tone="red" message={errorMessage(error)} />
          <Button
            compact
            variant="outline"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => finish().catch(() => undefined)}
          />
        </>
      ) : null}
    </>
  );
}
