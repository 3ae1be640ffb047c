import { MAX_FILE_MB, type StoredFile } from '@dive/core/files';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Field, Notice, type Bound, type IconName } from '@/components';
import { ApiError, errorMessage } from '@/lib/api';
import { beforeSubmit } from '@/lib/use-write-form';
import { chooseFile, PERMISSION_DENIED, prepareFile, type FileSource } from './choose-file';
import type { LocalFile } from './local-file';
import { SendingRow, StoredRow } from './UploadRows';

/** The form's value until the upload ends. It marks the form as changed, and no schema takes it. */
const UNSENT = 'unsent';

const ICONS: Record<FileSource, IconName> = {
  library: 'image',
  camera: 'camera',
  pdf: 'file-text',
};

interface UploadOptions {
  photoOnly?: boolean;
  onUploaded?(file: StoredFile): void;
}

/**
 * Gives the form a file's id, or null. Submitting waits for an upload under way and retries one
 * that failed. A guest's file is kept, and uploads after the sign-in.
 */
export function UploadField<Values extends FieldValues, Valid>(
  props: Bound<Values, Valid> & UploadOptions,
): ReactNode {
  const { control, name, photoOnly = false, onUploaded, ...labels } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [chosen, setChosen] = useState<LocalFile | null>(null);
  const [preparing, setPreparing] = useState(false);
  const [fault, setFault] = useState<unknown>(null);
  const replaced = useRef<string>(null);
  const value: string | null = field.value || null;
  const sending = value === UNSENT ? chosen : null;

  useEffect(() => {
    const notYet = new ApiError(0, 'preparing', t('files.stillPreparing'));
    if (preparing) return beforeSubmit(control, () => Promise.reject(notYet));
  }, [control, preparing, t]);

  async function choose(source: FileSource): Promise<void> {
    setFault(null);
    try {
      const picked = await chooseFile(source);
      if (!picked) return;
      setPreparing(true);
      setChosen(await prepareFile(picked, photoOnly));
      if (value !== UNSENT) replaced.current = value;
      field.onChange(UNSENT);
    } catch (error) {
      setFault(error);
    } finally {
      setPreparing(false);
    }
  }

  function keep(stored: StoredFile): void {
    field.onChange(stored.id);
    setChosen(null);
    onUploaded?.(stored);
  }

  const sources: FileSource[] = photoOnly ? ['library', 'camera'] : ['library', 'camera', 'pdf'];
  const hint = photoOnly ? t('files.hintPhoto') : t('files.hint', { max: MAX_FILE_MB });
  const { label } = labels;
  return (
    <Field
      {...labels}
      hint={preparing ? t('files.preparing') : (labels.hint ?? hint)}
      error={sending ? undefined : fieldState.error?.message}
    >
      {sending && (
        <SendingRow
          key={sending.uri}
          file={sending}
          control={control}
          label={label}
          onDone={keep}
          onRemove={() => field.onChange(replaced.current)}
        />
      )}
      {value && value !== UNSENT && (
        <StoredRow id={value} label={label} onRemove={() => field.onChange(null)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {sources.map((source) => (
          <Button
            key={source}
            compact
            variant="outline"
            className="grow"
            icon={ICONS[source]}
            label={t(`files.sources.${source}`)}
            spokenLabel={`${t(`files.sources.${source}`)}: ${label}`}
            disabled={preparing}
            onPress={() => choose(source)}
          />
        ))}
      </View>
      {fault ? <Notice tone="red" message={errorMessage(fault)} /> : null}
      {fault instanceof ApiError && fault.code === PERMISSION_DENIED && (
        <Button
          compact
          icon="settings"
          label={t('files.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Field>
  );
}
