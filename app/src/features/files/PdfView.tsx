import { startActivityAsync } from 'expo-intent-launcher';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import type { Download } from './download';
import { lendCopy } from './temporary-copies';

const GRANT_READ_URI_PERMISSION = 1;

function openInViewer(pdf: Download): void {
  lendCopy(pdf, (file) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: pdf.mime,
      flags: GRANT_READ_URI_PERMISSION,
    }),
  ).catch(() => showToast(i18n.t('files.noViewer')));
}

/** Android's WebView cannot show a PDF, so the device's own viewer is lent a copy. */
export function PdfView({ pdf }: { pdf: Download }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => openInViewer(pdf), [pdf]);
  return (
    <EmptyState
      icon="file-text"
      title={pdf.name}
      message={t('files.systemViewer')}
      action={{ label: t('files.openPdf'), onPress: () => openInViewer(pdf) }}
    />
  );
}
