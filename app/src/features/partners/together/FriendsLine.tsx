import { phaseOf, type FriendsGoing } from '@dive/core/activities';
import { partnerRoutes } from '@dive/core/partners';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, QueryFallback, Sheet, ShowMore, Text } from '@/components';
import { type SectionProps } from '@/features/activities/detail/use-activity';
import { DiverRow } from '@/features/friends/DiverRow';
import { FriendPicker } from '@/features/friends/FriendPicker';
import { usePagedQuery } from '@/lib/api';
import { useNow } from '@/lib/use-now';
import { afterSignIn } from '@/stores/session';
import { Faces } from '../Faces';
import { useInvitations } from './use-invitations';

/** "Mia and Jo are going". */
function goingSentence(
  { count, first: known }: FriendsGoing,
  isOver: boolean,
  t: TFunction,
): string {
  const [first, second] = known.map(({ displayName }) => displayName);
  const size = count > 2 ? 'many' : second ? 'two' : 'one';
  const replace = { first, second, more: count - 2 };
  return t(`partners.${isOver ? 'went' : 'going'}.${size}`, { replace });
}

function GoingList({ id, onLeave }: { id: string; onLeave(): void }): ReactNode {
  const input = { params: { id }, query: {} };
  const { items, query } = usePagedQuery(partnerRoutes.going, input, { staleTime: 0 });
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      {items.map((friend) => (
        <DiverRow
          key={friend.id}
          diver={friend}
          onPress={() => {
            onLeave();
            router.push(`/diver/${friend.username}`);
          }}
        />
      ))}
      <ShowMore query={query} />
    </>
  );
}

function InviteFriends({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const { invite, control } = useInvitations({ activityId });
  const input = { params: { id: activityId }, query: { limit: 100 } };
  const going = usePagedQuery(partnerRoutes.going, input).items;
  const isGoing = (id: string): boolean => going.some((friend) => friend.id === id);
  return (
    <>
      <Text tone="muted">{t('partners.invite.holdsNoSeat')}</Text>
      <FriendPicker
        onPick={(friend) => isGoing(friend.id) || invite({ activityId, friend })}
        trailing={(friend) =>
          isGoing(friend.id) ? (
            <Text variant="caption">{t('partners.invite.going')}</Text>
          ) : (
            control({ activityId, friend }, friend.displayName)
          )
        }
      />
    </>
  );
}

/** The friends who are going to an activity, and the way to bring more. */
export function FriendsLine({ activity }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'going' | 'invite' | null>(null);
  const close = (): void => setSheet(null);
  const { id, friendsGoing } = activity;
  const phase = phaseOf(activity, useNow());
  if (phase === 'cancelled' || (!friendsGoing && phase !== 'open')) return null;
  return (
    <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
      {friendsGoing && (
        <Pressable
          role="button"
          onPress={() => setSheet('going')}
          className="min-h-11 min-w-40 flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <Faces divers={friendsGoing.first} size={28} />
          <Text variant="caption" className="flex-1">
            {goingSentence(friendsGoing, phase === 'finished', t)}
          </Text>
        </Pressable>
      )}
      {phase === 'open' && (
        <Button
          variant="link"
          icon={friendsGoing ? undefined : 'user-plus'}
          label={t('partners.invite.partner')}
          onPress={afterSignIn(() => setSheet('invite'))}
        />
      )}
      <Sheet open={sheet === 'going'} onClose={close} title={t('partners.going.title')}>
        <GoingList id={id} onLeave={close} />
      </Sheet>
      <Sheet open={sheet === 'invite'} onClose={close} title={t('partners.invite.partner')}>
        <InviteFriends activityId={id} />
      </Sheet>
    </View>
  );
}
