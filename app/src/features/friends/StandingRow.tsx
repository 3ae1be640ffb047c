import type { Diver } from '@dive/core/friends';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Text } from '@/components';
import { DiverRow } from './DiverRow';
import { openChat } from './open-chat';
import { useExpectedDiver, useFriendAction } from './use-friend-action';

function NextStep({ diver }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const act = useFriendAction(diver);
  const named = { name: diver.displayName };
  switch (diver.standing) {
    case 'self':
      return null;
    case 'none':
      return (
        <Button
          compact
          label={t('common.add')}
          icon="user-plus"
          spokenLabel={t('friends.spoken.add', named)}
          onPress={() => act('request')}
        />
      );
    case 'sent':
      return (
        <Button
          compact
          variant="outline"
          label={t('friends.withdraw')}
          spokenLabel={t('friends.spoken.withdraw', named)}
          onPress={() => act('end')}
        />
      );
    case 'received':
    case 'partner_received': {
      const asPartner = diver.standing === 'partner_received';
      return (
        <>
          <IconButton
            icon="x"
            label={t('friends.spoken.decline', named)}
            onPress={() => act(asPartner ? 'dropPartner' : 'decline')}
          />
          <Button
            compact
            label={t('friends.accept')}
            spokenLabel={t('friends.spoken.accept', named)}
            onPress={() => act(asPartner ? 'acceptPartner' : 'accept')}
          />
        </>
      );
    }
    default:
      return <MessageButton diver={diver} />;
  }
}

function MessageButton({ diver }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const label = t('friends.spoken.message', { name: diver.displayName });
  return <IconButton icon="message-circle" label={label} onPress={openChat(diver)} />;
}

/** "Rescue · 2 mutual friends", or "Advanced · 6 dives together". */
function diverFacts({ rank, mutualCount, divesTogether }: Diver, t: TFunction): string[] {
  const mutual = mutualCount > 0 ? [t('friends.mutualCount', { count: mutualCount })] : [];
  return [
    ...(rank ? [t(`profile.ranks.${rank}`)] : []),
    ...(divesTogether > 0 ? [t('partners.together', { count: divesTogether })] : mutual),
  ];
}

interface StandingRowProps {
  diver: Diver;
  caption?: string;
  /** For a list of all kinds of diver, whose heading does not say how they stand to me. */
  mixed?: boolean;
  /** Offers Message alone, for a friend whose proposal is answered elsewhere on the screen. */
  chatOnly?: boolean;
  /** For a row that is not about our friendship: its own line of status, and its own buttons. */
  note?: string;
  children?: ReactNode;
}

/** With less room than this for the avatar and name, the buttons take a line of their own. */
const MIN_NAME_WIDTH = 160;

/** A diver with the next thing that I can do about them. */
export function StandingRow({
  diver: fetched,
  caption,
  mixed,
  chatOnly,
  note,
  children,
}: StandingRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const diver = useExpectedDiver(fetched);
  const { standing } = diver;
  const facts = [...(mixed ? [`@${diver.username}`] : []), ...diverFacts(diver, t)];
  const isProposal = standing === 'partner_sent' || standing === 'partner_received';
  const tellsStanding = standing !== 'none' && (mixed || isProposal);
  const status = note ?? (tellsStanding && t(`friends.standing.${standing}`));
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="flex-1" style={{ minWidth: MIN_NAME_WIDTH * Math.min(fontScale, 1.5) }}>
        <DiverRow diver={diver} caption={caption ?? facts.join(' · ')} trailing={<></>}>
          {status ? <Text variant="pill">{status}</Text> : null}
        </DiverRow>
      </View>
      <View className="flex-row items-center gap-2">
        {children ?? (chatOnly ? <MessageButton diver={diver} /> : <NextStep diver={diver} />)}
      </View>
    </View>
  );
}
