import { lastDayOf, type ActivityCard, type Qualifications, type Requirement } from '../activities';
import type { DocumentKind } from '../profile';

export type Demands = Pick<
  ActivityCard,
  'minCertRank' | 'minDives' | 'requiredDocKinds' | 'endAt' | 'timeZone'
>;
type HeldDocument = Qualifications['documents'][number];

/** The lines of an activity's checklist, in the order shown. */
export function requirementsOf(activity: Demands): Requirement[] {
  return [
    ...(activity.minCertRank ? (['level'] as const) : []),
    ...(activity.minDives ? (['dives'] as const) : []),
    ...activity.requiredDocKinds,
  ];
}

/** A document counts through the whole of its expiry day. */
export function lastsThrough(
  { expiresOn }: Pick<HeldDocument, 'expiresOn'>,
  activity: Demands,
): boolean {
  return expiresOn === null || expiresOn >= lastDayOf(activity);
}

/** Of one kind, the document that stays valid longest. */
export function longestLasting<Held extends HeldDocument>(
  documents: Held[],
  kind: DocumentKind,
): Held | undefined {
  const end = ({ expiresOn }: Held): string => expiresOn ?? '9999';
  return documents
    .filter((held) => held.kind === kind)
    .sort((a, b) => end(b).localeCompare(end(a)))[0];
}

function meets(requirement: Requirement, activity: Demands, diver: Qualifications): boolean {
  if (requirement === 'level') return (diver.card?.rank ?? 0) >= (activity.minCertRank ?? 0);
  if (requirement === 'dives') return (diver.loggedDives ?? 0) >= (activity.minDives ?? 0);
  return diver.documents.some((held) => held.kind === requirement && lastsThrough(held, activity));
}

/** A diver qualifies when this is empty. */
export function unmetRequirements(activity: Demands, diver: Qualifications): Requirement[] {
  return requirementsOf(activity).filter((requirement) => !meets(requirement, activity, diver));
}

/** How a diver takes a free seat: anything unmet waits for the organizer, in auto mode too. */
export function seatStatus(
  activity: Demands & Pick<ActivityCard, 'regMode'>,
  diver: Qualifications,
): 'confirmed' | 'pending' {
  const isCleared = activity.regMode === 'auto' && unmetRequirements(activity, diver).length === 0;
  return isCleared ? 'confirmed' : 'pending';
}
