import type { Match, Reason } from '@dive/core/partners';
import { SPOKEN_LANGUAGE_NAMES, type Interest, type SpokenLanguage } from '@dive/core/profile';
import { daysBetween } from '@dive/core/time';
import type { TFunction } from 'i18next';
import type { PillProps } from '@/components';
import { monthOrYear } from '@/features/friends/month-or-year';
import { formatDayRange, today } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';

/** "Dahab", from "Dahab, South Sinai, Egypt". */
export const townOf = (placeName: string): string => placeName.replace(/,.*/, '');

export function reasonPill(reason: Reason, t: TFunction): PillProps {
  switch (reason.kind) {
    case 'days': {
      const label = t('partners.reasons.days', { count: reason.count });
      return { label, tone: 'good', icon: 'calendar' };
    }
    case 'visits': {
      const days = formatDayRange(reason.startOn, reason.endOn, 'dayShortMonth');
      return { label: t('partners.reasons.visits', { days }), tone: 'good', icon: 'calendar' };
    }
    case 'lives': {
      const label = reason.placeName
        ? t('partners.reasons.livesIn', { place: townOf(reason.placeName) })
        : t('partners.reasons.livesNearby');
      return { label, tone: 'good', icon: 'home' };
    }
    case 'stays': {
      const label = t('partners.reasons.stays', { place: townOf(reason.placeName) });
      return { label, icon: 'map-pin' };
    }
    case 'language':
      return { label: SPOKEN_LANGUAGE_NAMES[reason.value as SpokenLanguage], icon: 'globe' };
    case 'interest':
      return { label: t(`profile.interests.${reason.value as Interest}`) };
    default:
      return { label: t(`partners.reasons.${reason.kind}`) };
  }
}

function wordLastDive(day: string, t: TFunction): string {
  if (daysBetween(day, today()) < 7) return t('partners.match.divedThisWeek');
  return t('partners.match.divedIn', { when: monthOrYear(day, 'month') });
}

/** "Advanced · 70 dives · last dive in January". */
export function matchFacts({ rank, loggedDives, lastDiveOn }: Match, t: TFunction): string {
  return joinFacts(
    rank && t(`profile.ranks.${rank}`),
    loggedDives !== null && t('partners.match.dives', { count: loggedDives }),
    lastDiveOn && wordLastDive(lastDiveOn, t),
  );
}
