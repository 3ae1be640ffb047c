import { manageRoutes } from '@dive/core/manage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PagedList, Pill, Text } from '@/components';
import { saveAndShare } from '@/features/files/save-and-share';
import { statusLook } from '@/features/registrations/wording';
import { joinFacts } from '@/lib/join-facts';
import { NobodyYet } from './NobodyYet';
import { useParticipants, wordBuddy, wordExperience, type TabProps } from './participants';

export function ListTab({ activity }: TabProps): ReactNode {
  const { id } = activity;
  const { t } = useTranslation();
  const paged = useParticipants(id, { sort: 'status' });
  const [exporting, setExporting] = useState(false);

  async function exportList(): Promise<void> {
    setExporting(true);
    await saveAndShare(manageRoutes.exportList, { params: { id } }, t('manage.list.fileName'));
    setExporting(false);
  }

  return (
    <PagedList
      paged={paged}
      header={
        paged.items.length > 0 && (
          <Button
            icon="share"
            label={t('manage.list.export')}
            busy={exporting}
            onPress={exportList}
          />
        )
      }
      render={(participant, index) => (
        <View className="flex-row flex-wrap items-center gap-2 border-b border-line pb-3">
          <View className="shrink grow basis-40 gap-px">
            <Text variant="strong">{`${index + 1}. ${participant.user.displayName}`}</Text>
            <Text variant="caption">
              {joinFacts(wordExperience(t, participant), wordBuddy(t, participant))}
            </Text>
          </View>
          <Pill {...statusLook(t, participant.status, participant.waitlistPosition)} />
        </View>
      )}
      empty={<NobodyYet activity={activity} />}
    />
  );
}
