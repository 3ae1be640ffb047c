import { siteRoutes, type SitePhoto } from '@dive/core/sites';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Card, Sheet, Text } from '@/components';
import { FileImage } from '@/features/files/FileImage';
import { call, useAction, usePagedQuery } from '@/lib/api';
import { formatFromNow } from '@/lib/dates';
import { confirm } from '@/stores/confirmation';
import { useUserId } from '@/stores/session';
import { SectionItems } from './SectionItems';

export function PhotosCard({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const photos = usePagedQuery(
    siteRoutes.photos,
    { params: { id: siteId }, query: { limit: 9 } },
    { offline: true },
  );
  // The photo stays while its sheet slides away.
  const [viewed, setViewed] = useState<SitePhoto | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const remove = useAction({
    write: (id: string) => call(siteRoutes.deletePhoto, { params: { id } }),
    refreshes: [siteRoutes.photos],
  });
  const creditOf = ({ author }: SitePhoto): string =>
    t('sites.photos.by', { name: author?.displayName ?? t('common.deletedAccount') });

  async function askToRemove({ id }: SitePhoto): Promise<void> {
    setIsOpen(false);
    const title = t('sites.photos.confirmDelete');
    if (await confirm({ title, message: t('sites.cannotUndo'), confirmLabel: t('common.delete') }))
      remove.run(id);
  }

  return (
    <Card title={t('sites.photos.title')}>
      <SectionItems paged={photos} empty={t('sites.photos.empty')}>
        <View className="-m-1 flex-row flex-wrap">
          {photos.items.map((photo) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={photo.caption ?? creditOf(photo)}
              className="aspect-square w-1/3 p-1 active:opacity-70"
              onPress={() => {
                setViewed(photo);
                setIsOpen(true);
              }}
            >
              <View className="flex-1 overflow-hidden rounded-2xl bg-soft">
                <FileImage isPublic fileId={photo.fileId} alt="" style={{ flex: 1 }} />
              </View>
            </Pressable>
          ))}
        </View>
      </SectionItems>
      <Button
        variant="outline"
        icon="camera"
        label={t('sites.photos.add')}
        onPress={() => router.push(`/site/${siteId}/add-photo`)}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={t('sites.photos.photo')}>
        {viewed && (
          <>
            <FileImage
              isPublic
              full
              fileId={viewed.fileId}
              alt={viewed.caption ?? creditOf(viewed)}
              contentFit="contain"
              style={{ width: '100%', aspectRatio: 1 }}
            />
            {viewed.caption ? <Text>{viewed.caption}</Text> : null}
            <Text variant="caption">
              {creditOf(viewed)} · {formatFromNow(viewed.createdAt)}
            </Text>
            {viewed.author?.id === userId && (
              <Button
                variant="danger"
                label={t('sites.photos.delete')}
                onPress={() => askToRemove(viewed)}
              />
            )}
          </>
        )}
      </Sheet>
    </Card>
  );
}
