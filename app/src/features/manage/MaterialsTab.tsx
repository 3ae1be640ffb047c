import { manageRoutes, type Material } from '@dive/core/manage';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Card, COLUMN, EmptyState, IconButton, QueryFallback } from '@/components';
import { call, useAction } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { MaterialRow } from './MaterialRow';
import { useMaterials } from './materials-query';
import type { TabProps } from './participants';

export function MaterialsTab({ activity }: TabProps): ReactNode {
  const { t } = useTranslation();
  const query = useMaterials(activity.id);
  const remove = useAction({
    write: (id: string) => call(manageRoutes.removeMaterial, { params: { id } }),
    refreshes: [manageRoutes.materials],
  });

  async function askToRemove({ id, title }: Material): Promise<void> {
    const question = {
      title: t('manage.materials.removeTitle', { title }),
      message: t('manage.materials.removeMessage'),
      confirmLabel: t('manage.remove'),
    };
    if (await confirm(question)) remove.run(id);
  }

  const add = {
    label: t('manage.materials.add'),
    onPress: () => router.push(`/activity/${activity.id}/material/new`),
  };
  function content(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.items.length === 0) {
      const words = { title: t('manage.materials.none'), message: t('manage.materials.audience') };
      return <EmptyState icon="book-open" {...words} action={add} />;
    }
    return (
      <>
        <Card>
          {query.data.items.map((material) => (
            <MaterialRow
              key={material.id}
              material={material}
              trailing={
                <IconButton
                  icon="trash-2"
                  label={`${t('manage.remove')}: ${material.title}`}
                  onPress={() => askToRemove(material)}
                />
              }
            />
          ))}
        </Card>
        <Button icon="plus" {...add} />
      </>
    );
  }
  return (
    <ScrollView tabIndex={0}>
      <View className={`${COLUMN} gap-3 py-3`}>{content()}</View>
    </ScrollView>
  );
}
