import { activityRoutes } from '@dive/core/activities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row } from '@/components';
import type { SectionProps } from '@/features/activities/detail/use-activity';
import { call, useAction } from '@/lib/api';
import { noteSaved } from './use-activity-form';

/** On a draft's page, which is its preview: the two ways on. */
export function DraftCard({ activity: { id, status } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const publish = useAction({
    write: () => call(activityRoutes.update, { params: { id }, body: { status: 'published' } }),
    onDone: (published) => noteSaved(published, t('editor.published')),
  });
  if (status !== 'draft') return null;
  return (
    <Card highlighted>
      <Row icon="eye-off" title={t('editor.preview.title')} caption={t('editor.preview.caption')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          variant="outline"
          label={t('editor.preview.edit')}
          onPress={() => router.push(`/activity/${id}/edit`)}
        />
        <Button
          compact
          className="grow"
          label={t('editor.publish')}
          busy={publish.busy}
          onPress={publish.run}
        />
      </View>
    </Card>
  );
}
