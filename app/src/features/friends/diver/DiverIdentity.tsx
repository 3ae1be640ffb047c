import { isFriend, type PublicProfile } from '@dive/core/friends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityCard, Pill } from '@/components';
import { useExpectedDiver } from '../use-friend-action';
import { DiverActions } from './DiverActions';

export function DiverIdentity({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const diver = useExpectedDiver(profile);
  const { rank, standing } = diver;
  const isOpen = ['sent', 'received', 'partner_sent', 'partner_received'].includes(standing);
  return (
    <IdentityCard
      diver={diver}
      pills={
        <>
          {isFriend(standing) && (
            <Pill
              tone="good"
              icon="check"
              label={t(`friends.standing.${standing === 'partner' ? 'partner' : 'friend'}`)}
            />
          )}
          {rank && <Pill label={t(`profile.ranks.${rank}`)} />}
          {isOpen && standing !== 'none' && (
            <Pill tone="amber" icon="clock" label={t(`friends.standing.${standing}`)} />
          )}
        </>
      }
    >
      {standing !== 'self' && <DiverActions diver={diver} />}
    </IdentityCard>
  );
}
