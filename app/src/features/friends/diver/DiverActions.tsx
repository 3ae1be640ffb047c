import type { Diver, Standing } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';
import { openChat } from '../open-chat';
import { useFriendAction, type FriendMove } from '../use-friend-action';

interface Offer {
  move: FriendMove;
  label: 'add' | 'withdrawRequest' | 'accept' | 'decline' | 'propose' | 'withdrawProposal';
  variant?: 'outline';
}

const OFFERS: Partial<Record<Standing, Offer[]>> = {
  none: [{ move: 'request', label: 'add' }],
  sent: [{ move: 'end', label: 'withdrawRequest', variant: 'outline' }],
  received: [
    { move: 'decline', label: 'decline', variant: 'outline' },
    { move: 'accept', label: 'accept' },
  ],
  friend: [{ move: 'proposePartner', label: 'propose' }],
  partner_sent: [{ move: 'dropPartner', label: 'withdrawProposal', variant: 'outline' }],
  partner_received: [
    { move: 'dropPartner', label: 'decline', variant: 'outline' },
    { move: 'acceptPartner', label: 'accept' },
  ],
};

/** Message, and what comes next between us. */
export function DiverActions({ diver }: { diver: Diver }): ReactNode {
  const { t } = useTranslation();
  const act = useFriendAction(diver);
  const offers = OFFERS[diver.standing] ?? [];
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={offers.length > 0 ? 'outline' : 'primary'}
        label={t('friends.message')}
        onPress={openChat(diver)}
        className={offers.length > 1 ? 'w-full' : 'min-w-[40%] grow'}
      />
      {offers.map(({ move, label, variant }, place) => (
        // Keyed by place, so that keyboard focus stays on the button as it changes.
        <Button
          key={place}
          variant={variant}
          label={t(`friends.${label}`)}
          onPress={() => act(move)}
          className="min-w-[40%] grow"
        />
      ))}
    </View>
  );
}
