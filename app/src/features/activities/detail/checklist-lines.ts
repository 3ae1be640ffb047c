import { isActive, lastDayOf, type Qualifications, type Requirement } from '@dive/core/activities';
import { cardName, levelForRank, type DocumentKind } from '@dive/core/profile';
import { longestLasting } from '@dive/core/registrations';
import type { TFunction } from 'i18next';
import { formatDay, today } from '@/lib/dates';
import type { ShownActivity } from './use-activity';

interface LineWords {
  caption: string;
  /** The form that mends an unmet line. */
  fix?: { label: string; href: string };
}

interface Subject {
  t: TFunction;
  activity: ShownActivity;
  own: Qualifications;
  isMet: boolean;
}

function wordLevel({ t, activity, own, isMet }: Subject): LineWords {
  const fix = { label: t('registrations.check.addCard'), href: '/certification/new' };
  if (!own.card) return { caption: t('registrations.check.noCard'), fix };
  const card = cardName(own.card);
  if (isMet) return { caption: t('registrations.check.cardCounts', { card }) };
  const needed = levelForRank(own.card.agency, activity.minCertRank ?? 1);
  const caption = needed
    ? t('registrations.check.cardBelow', { card, needed })
    : t('registrations.check.cardTooLow', { card });
  return { caption, fix };
}

function wordDives({ t, own: { loggedDives: count }, isMet }: Subject): LineWords {
  const fix = { label: t('registrations.check.update'), href: '/edit-profile' };
  if (count === null) return { caption: t('registrations.check.noDives'), fix };
  if (isMet) return { caption: t('registrations.check.youHave', { count }) };
  return { caption: t('registrations.check.tooFew', { count }), fix };
}

function wordDocument({ t, activity, own, isMet }: Subject, kind: DocumentKind): LineWords {
  const isRegistered = isActive(activity.standing?.status);
  const href = isRegistered ? `/activity/${activity.id}/register` : `/document/new?kind=${kind}`;
  const held = longestLasting(own.documents, kind);
  if (!held) {
    return isRegistered
      ? {
          caption: t('registrations.check.notAttached'),
          fix: { label: t('registrations.check.attach'), href },
        }
      : {
          caption: t('registrations.check.noDocument'),
          fix: { label: t('registrations.check.add'), href },
        };
  }
  if (!held.expiresOn)
    return { caption: t(`registrations.check.${isRegistered ? 'attached' : 'onProfile'}`) };
  const day = formatDay(held.expiresOn);
  if (isMet) return { caption: t('registrations.check.validUntil', { day }) };
  return {
    caption: t(`registrations.check.${held.expiresOn < today() ? 'expired' : 'expires'}`, { day }),
    fix: { label: t('registrations.check.replace'), href },
  };
}

/** A line of the checklist in the diver's own terms, or in plain ones for a guest. */
export function wordLine(
  t: TFunction,
  activity: ShownActivity,
  requirement: Requirement,
): LineWords {
  const { qualifications: own, standing } = activity;
  if (!own || !standing) {
    if (requirement === 'level') return { caption: t('registrations.check.orHigher') };
    if (requirement === 'dives') return { caption: t('registrations.check.orMore') };
    return {
      caption: t('registrations.check.validThrough', { day: formatDay(lastDayOf(activity)) }),
    };
  }
  const subject = { t, activity, own, isMet: !standing.unmet.includes(requirement) };
  if (requirement === 'level') return wordLevel(subject);
  return requirement === 'dives' ? wordDives(subject) : wordDocument(subject, requirement);
}
