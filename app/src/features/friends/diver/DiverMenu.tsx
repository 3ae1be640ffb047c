import { isFriend, type Diver } from '@dive/core/friends';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Sheet } from '@/components';
import { goBack } from '@/lib/navigation';
import { shareText } from '@/lib/share-text';
import { confirm } from '@/stores/confirmation';
import { ReportSheet } from '../../moderation/ReportSheet';
import { profileLink } from '../link';
import { useBlock } from '../use-block';
import { useExpectedDiver, useFriendAction } from '../use-friend-action';

export function DiverMenu({ diver: fetched }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const diver = useExpectedDiver(fetched);
  const [sheet, setSheet] = useState<'menu' | 'report' | null>(null);
  const act = useFriendAction(diver);
  const block = useBlock(diver, goBack);
  const { standing, displayName: name } = diver;

  const close = (): void => setSheet(null);
  const choose = (action: () => unknown) => (): void => {
    close();
    action();
  };

  async function askThen(move: 'end' | 'dropPartner'): Promise<void> {
    const isSure = await confirm({
      title: t(`friends.${move}.title`, { name }),
      message: t(`friends.${move}.message`),
      confirmLabel: t(`friends.${move}.action`),
    });
    if (isSure) act(move);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('friends.profile.more')}
        onPress={() => setSheet('menu')}
      />
      <Sheet open={sheet === 'menu'} onClose={close} title={name}>
        <Row
          icon="share-2"
          title={t('friends.profile.share')}
          onPress={choose(() => shareText(profileLink(diver.username)))}
        />
        {standing === 'partner' && (
          <Row
            icon="anchor"
            title={t('friends.dropPartner.action')}
            onPress={choose(() => askThen('dropPartner'))}
          />
        )}
        {isFriend(standing) && (
          <Row
            icon="user-minus"
            title={t('friends.end.action')}
            onPress={choose(() => askThen('end'))}
          />
        )}
        {standing !== 'self' && (
          <>
            <Row
              icon="flag"
              tone="amber"
              title={t('friends.profile.report')}
              onPress={() => setSheet('report')}
            />
            <Row
              icon="slash"
              tone="red"
              title={t('friends.block.action')}
              onPress={choose(block)}
            />
          </>
        )}
      </Sheet>
      <ReportSheet
        open={sheet === 'report'}
        onClose={close}
        targetType="user"
        targetId={diver.id}
      />
    </>
  );
}
