import { PDF } from '@dive/core/files';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, NotFound, QueryFallback, Screen, SignedInOnly } from '@/components';
import type { Download } from '@/features/files/download';
import { handOver } from '@/features/files/hand-over';
import { addressFor } from '@/features/files/kept-files';
import { PdfView } from '@/features/files/PdfView';
import { ZoomPane } from '@/features/files/ZoomPane';
import { errorMessage } from '@/lib/api';
import { showToast } from '@/stores/toast';
import { readMaterial } from './keep-materials';
import { useMaterials } from './materials-query';

function Picture({ picture, title }: { picture: Download; title: string }): ReactNode {
  const address = useMemo(() => addressFor(picture), [picture]);
  useEffect(() => address.remove, [address]);
  return (
    <ZoomPane>
      {(size) => (
        <Image
          source={address.uri}
          accessibilityLabel={title}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={false}
          style={size}
        />
      )}
    </ZoomPane>
  );
}

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, materialId } = useLocalSearchParams<{ id: string; materialId: string }>();
  const list = useMaterials(id);
  const material = list.data?.items.find((one) => one.id === materialId);
  const query = useQuery({
    queryKey: ['bytes', materialId],
    queryFn: material ? ({ signal }) => readMaterial(material.file, signal) : skipToken,
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: 0,
  });
  const download = query.data;

  function content(): ReactNode {
    if (!material)
      return list.data && !list.isFetching ? <NotFound /> : <QueryFallback query={list} />;
    if (!download) return <QueryFallback query={query} />;
    if (download.mime === PDF) return <PdfView pdf={download} />;
    return <Picture picture={download} title={material.title} />;
  }

  const share = download && (
    <IconButton
      icon="share"
      label={t('files.saveOrShare')}
      onPress={() => handOver(download).catch((error) => showToast(errorMessage(error)))}
    />
  );
  const title = material?.title ?? t('manage.materials.title');
  return (
    <Screen scroll={false} title={title} actions={share}>
      <SignedInOnly icon="lock" title={title} message={t('problems.sign_in_required')}>
        <View className="w-full max-w-[900px] flex-1 self-center">{content()}</View>
      </SignedInOnly>
    </Screen>
  );
}
