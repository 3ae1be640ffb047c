import type { Activity, RegistrationStatus } from '@dive/core/activities';
import { cardName } from '@dive/core/profile';
import { registrationRoutes, type Participant } from '@dive/core/registrations';
import type { TFunction } from 'i18next';
import { editPages, routeKey, usePagedQuery, type Paged } from '@/lib/api';
import { joinFacts } from '@/lib/join-facts';

const PAGE_SIZE = 50;

export interface TabProps {
  activity: Activity;
}

/** With no status, everyone who holds a seat or waits for one. Never kept on the device. */
export function useParticipants(
  id: string,
  query: { status?: RegistrationStatus; sort?: 'status' } = {},
): Paged<Participant> {
  return usePagedQuery(
    registrationRoutes.list,
    { params: { id }, query: { ...query, active: !query.status, limit: PAGE_SIZE } },
    { staleTime: 0 },
  );
}

export function showParticipant(changed: Participant): void {
  editPages<Participant>(routeKey(registrationRoutes.list), (participants) =>
    participants.map((one) => (one.id === changed.id ? changed : one)),
  );
}

/** "PADI Rescue Diver · 42 logged dives", or as much of it as the organizer may see. */
export function wordExperience(t: TFunction, { card, loggedDives }: Participant): string {
  return joinFacts(
    card && cardName(card),
    loggedDives !== null && t('registrations.dives', { count: loggedDives }),
  );
}

export function wordBuddy(t: TFunction, { buddy }: Participant): string {
  return buddy ? t('manage.pairedWith', { name: buddy.displayName }) : t('manage.unpaired');
}
