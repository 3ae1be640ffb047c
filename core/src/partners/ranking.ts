import type { Rank } from '../profile';
import { daysBetween } from '../time';
import type { Reason } from './schemas';

/** Divers further apart than this do not match. */
export const MATCH_RADIUS_KM = 100;
const SAME_PLACE_KM = 15;

/** What a diver has made public. The rule is given nothing else, about either diver. */
interface PublicFacts {
  rank: Rank | null;
  loggedDives: number | null;
  languages: string[];
  interests: string[];
}

export interface Days {
  startOn: string;
  endOn: string;
}

export interface Seeker extends PublicFacts {
  /** The days that are left of the trip. Null at home. */
  days: Days | null;
}

export interface Candidate extends Seeker {
  id: string;
  /** Null for a home that is not public. */
  placeName: string | null;
  /** Between the centres of the two towns. */
  km: number;
}

interface Merit {
  points: number;
  reasons: Reason[];
}

const NONE: Merit = { points: 0, reasons: [] };
const merit = (points: number, ...reasons: Reason[]): Merit => ({ points, reasons });

const POINTS_A_DAY = 6;
const MOST_DAYS = 7;
/** A local is there every day but not on holiday, and so counts as this many days in common. */
const LOCAL_DAYS = 3;
const MOST_INTERESTS = 3;
/** Added to both counts, so that 2 and 9 dives are as alike as 100 and 180. */
const FIRST_DIVES = 10;

function timeTogether({ days: mine }: Seeker, { days, placeName }: Candidate): Merit {
  if (!days) return merit(LOCAL_DAYS * POINTS_A_DAY, { kind: 'lives', placeName });
  const startOn = mine && mine.startOn > days.startOn ? mine.startOn : days.startOn;
  const endOn = mine && mine.endOn < days.endOn ? mine.endOn : days.endOn;
  const count = daysBetween(startOn, endOn) + 1;
  return mine
    ? merit(Math.min(count, MOST_DAYS) * POINTS_A_DAY, { kind: 'days', count })
    : merit(Math.min(count, LOCAL_DAYS) * POINTS_A_DAY, { kind: 'visits', startOn, endOn });
}

// In steps, so that the order tells no distance.
function nearness(_: Seeker, { km, days, placeName }: Candidate): Merit {
  const points = km <= SAME_PLACE_KM ? 20 : km <= MATCH_RADIUS_KM / 2 ? 10 : 0;
  const isElsewhere = days && placeName && km > SAME_PLACE_KM;
  return isElsewhere ? merit(points, { kind: 'stays', placeName }) : merit(points);
}

function level(me: Seeker, other: Candidate): Merit {
  if (me.rank === null || other.rank === null) return NONE;
  const gap = Math.abs(me.rank - other.rank);
  if (gap === 0) return merit(12, { kind: 'sameLevel' });
  return gap === 1 ? merit(6, { kind: 'closeLevel' }) : NONE;
}

function experience(me: Seeker, other: Candidate): Merit {
  if (me.loggedDives === null || other.loggedDives === null) return NONE;
  const ratio = (me.loggedDives + FIRST_DIVES) / (other.loggedDives + FIRST_DIVES);
  return ratio >= 1 / 2 && ratio <= 2 ? merit(8, { kind: 'experience' }) : NONE;
}

function language(me: Seeker, other: Candidate): Merit {
  const value = me.languages.find((code) => other.languages.includes(code));
  return value ? merit(8, { kind: 'language', value }) : NONE;
}

function interests(me: Seeker, other: Candidate): Merit {
  const shared = me.interests.filter((name) => other.interests.includes(name));
  const reasons = shared
    .slice(0, MOST_INTERESTS)
    .map((value) => ({ kind: 'interest', value }) as const);
  return merit(3 * reasons.length, ...reasons);
}

const MERITS = [timeTogether, nearness, level, experience, language, interests];

interface Ranked extends Merit {
  id: string;
}

/** Best first. A diver who matches in several ways is listed once, by the best. */
export function rankMatches(me: Seeker, candidates: Candidate[]): Ranked[] {
  const best = new Map<string, Ranked>();
  for (const candidate of candidates) {
    const ranked: Ranked = { id: candidate.id, points: 0, reasons: [] };
    for (const judge of MERITS) {
      const { points, reasons } = judge(me, candidate);
      ranked.points += points;
      ranked.reasons.push(...reasons);
    }
    if (ranked.points > (best.get(ranked.id)?.points ?? -1)) best.set(ranked.id, ranked);
  }
  return [...best.values()].sort((a, b) => b.points - a.points || (a.id < b.id ? -1 : 1));
}
