import { shiftDay } from '@dive/core/time';
import { formatDay, today } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import {
  DATE_PRESETS,
  daysOf,
  monthAfter,
  weeksOf,
  type DateChoice,
  type DayRange,
} from './date-choice';

interface DatedText {
  text: string;
  dates: DateChoice;
}

const WEEKS = ['first', 'second', 'third', 'fourth', 'last'] as const;

/** A way to name some days: its words as a pattern, and the days that a match means. */
type Phrase = [pattern: string, days: (numbers: number[]) => DateChoice | undefined];

function phrasesOfMonth(month: DayRange): Phrase[] {
  const word = (name: 'of' | 'until' | 'week' | (typeof WEEKS)[number]): string =>
    `(?:${i18n.t(`discover.phrases.${name}`)})`;
  const fullName = formatDay(month.from, 'month');
  const name = `(?:${fullName}|${formatDay(month.from, 'shortMonth')})`;
  const year = `(?: ${month.from.slice(0, 4)})?`;
  const ofMonth = `(?:${word('of')} )?${name}${year}`;
  const number = '(\\d\\d?)(?:st|nd|rd|th)?';
  const numbers = `${number}(?: ?(?:[-–]|${word('until')}) ?${number})?`;
  const between = ([first = 0, last = first]: number[]): DayRange | undefined => {
    const [from, to] = [shiftDay(month.from, first - 1), shiftDay(month.from, last - 1)];
    return first >= 1 && from <= to && to <= month.to ? { from, to } : undefined;
  };
  const weeks = [...weeksOf(month), { from: shiftDay(month.to, -6), to: month.to }];
  return [
    ...WEEKS.map((which, index): Phrase => [
      `${word(which)} ${word('week')} ${ofMonth}`,
      () => weeks[index],
    ]),
    [`${numbers} ${ofMonth}`, between],
    [`${name} ${numbers}${year}`, between],
    // Alone, a short name is too often a word: "Viña del Mar".
    [`(?<!\\d )${fullName}${year}`, () => month],
  ];
}

function lastPhrase(text: string, now: string): DatedText | undefined {
  const lead = `(?:^|[ ,]+)(?:(?:${i18n.t('discover.phrases.lead')}) )*`;
  const phrases = [
    ...DATE_PRESETS.map((preset): Phrase => [i18n.t(`discover.dates.${preset}`), () => preset]),
    ...Array.from({ length: 24 }, (_, ahead) => monthAfter(now, ahead))
      .filter(({ from }) =>
        text.toLowerCase().includes(formatDay(from, 'shortMonth').toLowerCase()),
      )
      .flatMap(phrasesOfMonth),
  ];
  const readings = phrases.flatMap(([pattern, days]) => {
    const match = new RegExp(`${lead}${pattern}$`, 'i').exec(text);
    const dates = match && days(match.slice(1).filter(Boolean).map(Number));
    const isAhead = dates && (typeof dates === 'string' || dates.to >= now);
    return isAhead ? [{ text: text.slice(0, match.index), dates }] : [];
  });
  // The longest phrase wins, and of equals the soonest.
  return readings.reduce<DatedText | undefined>(
    (best, reading) => (best && best.text.length <= reading.text.length ? best : reading),
    undefined,
  );
}

/**
 * Splits "Dahab, second week of March" into "Dahab" and 8–14 March. The dates stand last, in the
 * app's language, and mean the next such days.
 */
export function splitDates(typed: string, now = today()): DatedText | undefined {
  const text = typed.trim().replace(/\s+/g, ' ');
  const last = lastPhrase(text, now);
  const until = new RegExp(`(?: ?[-–]| (?:${i18n.t('discover.phrases.until')}))$`, 'i');
  const first = last && until.test(last.text) && lastPhrase(last.text.replace(until, ''), now);
  if (!first) return last;
  // "28 March to 3 April"
  const { from } = daysOf(first.dates, now);
  const end = lastPhrase(text, from);
  return end && { text: first.text, dates: { from, to: daysOf(end.dates, now).to } };
}
