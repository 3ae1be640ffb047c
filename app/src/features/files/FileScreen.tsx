import { fileRoutes, PDF, type StoredFile } from '@dive/core/files';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, QueryFallback, Screen, SignedInOnly } from '@/components';
import { needsSignIn, useRouteQuery } from '@/lib/api';
import { fetchBytes } from './download';
import { FileImage } from './FileImage';
import { NotShown } from './NotShown';
import { PdfView } from './PdfView';
import { saveAndShare } from './save-and-share';
import { ZoomPane } from './ZoomPane';

function Pdf({ file: { id, name, mime } }: { file: StoredFile }): ReactNode {
  // Held in memory, and only while the screen is open.
  const query = useQuery({
    queryKey: [fileRoutes.download.path, id],
    queryFn: async ({ signal }) => ({
      name,
      mime,
      bytes: await fetchBytes(fileRoutes.download, { params: { id } }, signal),
    }),
    staleTime: 'static',
    gcTime: 0,
  });
  return query.data ? <PdfView pdf={query.data} /> : <QueryFallback query={query} />;
}

function Photo({ file }: { file: StoredFile }): ReactNode {
  const [failed, setFailed] = useState(false);
  if (failed) return <NotShown onRetry={() => setFailed(false)} />;
  return (
    <ZoomPane>
      {(size) => (
        <FileImage
          full
          fileId={file.id}
          alt={file.name}
          contentFit="contain"
          allowDownscaling={false}
          style={size}
          onError={() => setFailed(true)}
        />
      )}
    </ZoomPane>
  );
}

export function FileScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery(fileRoutes.describe, { params: { id } });
  const file = query.error ? undefined : query.data;

  function content(): ReactNode {
    if (file) return file.mime === PDF ? <Pdf file={file} /> : <Photo file={file} />;
    const fallback = <QueryFallback query={query} />;
    if (!needsSignIn(query.error)) return fallback;
    return (
      <SignedInOnly icon="lock" title={t('files.title')} message={t('problems.sign_in_required')}>
        {fallback}
      </SignedInOnly>
    );
  }

  const share = file && (
    <IconButton
      icon="share"
      label={t('files.saveOrShare')}
      onPress={() => saveAndShare(fileRoutes.download, { params: { id } }, file.name, file.mime)}
    />
  );
  return (
    <Screen scroll={false} title={file?.name ?? t('files.title')} actions={share}>
      <View className="w-full max-w-[900px] flex-1 self-center">{content()}</View>
    </Screen>
  );
}
