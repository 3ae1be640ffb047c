import { siteRoutes, type SiteCondition } from '@dive/core/sites';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Pill, PillRow, Text } from '@/components';
import { call, useAction, usePagedQuery } from '@/lib/api';
import { formatDay } from '@/lib/dates';
import { confirm } from '@/stores/confirmation';
import { useUserId } from '@/stores/session';
import { SectionItems } from './SectionItems';
import { wordAge, wordReadings } from './wording';

function Entry({ entry }: { entry: SiteCondition }): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const date = formatDay(entry.observedOn);
  const readings = wordReadings(entry);
  const remove = useAction({
    write: () => call(siteRoutes.deleteCondition, { params: { id: entry.id } }),
    refreshes: [siteRoutes.conditions, siteRoutes.get],
  });

  async function askToRemove(): Promise<void> {
    const title = t('sites.conditions.confirmDelete');
    if (await confirm({ title, message: t('sites.cannotUndo'), confirmLabel: t('common.delete') }))
      remove.run();
  }

  return (
    <View className="gap-2 border-t border-line pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{date}</Text>
          <Text variant="caption">
            {entry.author?.displayName ?? t('common.deletedAccount')} · {wordAge(entry.observedOn)}
          </Text>
        </View>
        {entry.author?.id === userId && (
          <IconButton
            icon="trash-2"
            label={t('sites.conditions.delete', { date })}
            disabled={remove.busy}
            onPress={askToRemove}
          />
        )}
      </View>
      {readings.length > 0 && (
        <PillRow>
          {readings.map((reading) => (
            <Pill key={reading} label={reading} />
          ))}
        </PillRow>
      )}
      {entry.note ? <Text>{entry.note}</Text> : null}
    </View>
  );
}

export function ConditionsCard({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const log = usePagedQuery(
    siteRoutes.conditions,
    { params: { id: siteId }, query: { limit: 5 } },
    { offline: true },
  );
  return (
    <Card title={t('sites.conditions.title')}>
      <SectionItems paged={log} empty={t('sites.conditions.empty')}>
        <Text variant="caption">{t('sites.conditions.caution')}</Text>
        {log.items.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </SectionItems>
      <Button
        variant="outline"
        icon="plus"
        label={t('sites.conditions.add')}
        onPress={() => router.push(`/site/${siteId}/add-conditions`)}
      />
    </Card>
  );
}
