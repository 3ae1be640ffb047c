import { isFriend, type Diver, type FriendStanding } from '@dive/core/friends';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '@/components';
import { InviteToDive } from '@/features/partners/together/InviteToDive';
import { openChat } from '../open-chat';
import { useFriendAction, type FriendMove } from '../use-friend-action';

interface Offer {
  move: FriendMove;
  label: 'add' | 'withdraw' | 'accept' | 'decline' | 'propose' | 'withdrawProposal';
  variant?: 'outline';
}

const OFFERS: Partial<Record<FriendStanding, Offer[]>> = {
  none: [{ move: 'request', label: 'add' }],
  sent: [{ move: 'end', label: 'withdraw', variant: 'outline' }],
  received: [
    { move: 'decline', label: 'decline', variant: 'outline' },
    { move: 'accept', label: 'accept' },
  ],
  friend: [{ move: 'proposePartner', label: 'propose', variant: 'outline' }],
  partner_sent: [{ move: 'dropPartner', label: 'withdrawProposal', variant: 'outline' }],
  partner_received: [
    { move: 'dropPartner', label: 'decline', variant: 'outline' },
    { move: 'acceptPartner', label: 'accept' },
  ],
};

const HALF = 'grow basis-[40%]';

/** Message, and what comes next between us. */
export function DiverActions({ diver }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const act = useFriendAction(diver);
  const offers = OFFERS[diver.standing] ?? [];
  const [invites, setInvites] = useState(false);
  const mayInvite = isFriend(diver.standing);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        label={t('friends.message')}
        onPress={openChat(diver)}
        className={offers.length > 1 && !mayInvite ? 'w-full' : HALF}
      />
      {mayInvite && (
        <Button
          label={t('partners.invite.toDive')}
          onPress={() => setInvites(true)}
          className={HALF}
        />
      )}
      {offers.map(({ move, label, variant }, place) => (
        // Keyed by place, so that keyboard focus stays on the button as it changes.
        <Button
          key={place}
          variant={variant}
          label={t(`friends.${label}`)}
          spokenLabel={
            move === 'end' ? t('friends.spoken.withdraw', { name: diver.displayName }) : undefined
          }
          onPress={() => act(move)}
          className={HALF}
        />
      ))}
      <Sheet
        open={invites}
        onClose={() => setInvites(false)}
        title={t('partners.invite.title', { name: diver.displayName })}
      >
        <InviteToDive friend={diver} />
      </Sheet>
    </View>
  );
}
