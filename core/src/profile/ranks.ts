import { AGENCIES, AGENCY_LEVELS, SPECIALTIES, type Agency, type LevelEntry } from './agencies';
import type { Rank } from './kinds';

interface Level {
  name: string;
  rank: Rank | null;
}

const NUMBER_WORDS = ['one', 'two', 'three', 'four'];
// Shorter names differ from one another by a single letter.
const SHORTEST_WITH_TYPO = 8;

/** What is left of a name without case, accents, spaces, punctuation and filler words. */
function essence(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/(\d\s*)?[*★⭐]+/g, (stars, digit?: string) => digit ?? String(stars.length))
    .replace(/\b(one|two|three|four)\b/g, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(/\b(diver|and|specialty|speciality)\b|stars?\b/g, '')
    .replace(/[^a-z0-9]/g, '');
}

function withOneLetterLess(word: string): string[] {
  const shorter = [...word].map((letter, at) =>
    /\d/.test(letter) ? word : word.slice(0, at) + word.slice(at + 1),
  );
  return [word, ...shorter];
}

function isTypoOf(typed: string, name: string): boolean {
  const near = new Set(withOneLetterLess(typed));
  return name.length >= SHORTEST_WITH_TYPO && withOneLetterLess(name).some((one) => near.has(one));
}

export function findAgency(typed: string): Agency | undefined {
  return AGENCIES.find((agency) => essence(agency) === essence(typed));
}

function entriesOf(agency: string): LevelEntry[] {
  const listed = findAgency(agency);
  return [...(listed ? AGENCY_LEVELS[listed] : []), ...SPECIALTIES];
}

const toLevel = ([rank, name]: LevelEntry): Level => ({ name, rank });

/** The cards to choose from: the agency's own, lowest first, and then the specialties. */
export function levelsOf(agency: string): Level[] {
  return entriesOf(agency).map(toLevel);
}

/** The listed card that a diver means, however they spelt it. */
export function findLevel(agency: string, level: string): Level | undefined {
  const typed = essence(level).replace(new RegExp(`^${findAgency(agency) ?? ''}`, 'i'), '');
  const matching = (matches: (name: string) => boolean): LevelEntry | undefined =>
    entriesOf(agency).find(([, ...names]) => names.map(essence).some(matches));
  const entry = matching((name) => name === typed) ?? matching((name) => isTypoOf(typed, name));
  return entry && toLevel(entry);
}

/** A listed card has the table's rank. Only for any other does the diver's own word count. */
export function rankOf(card: { agency: string; level: string; rank?: Rank | null }): Rank | null {
  return (findLevel(card.agency, card.level) ?? card).rank ?? null;
}

/** The agency's lowest card that reaches the rank, to word a requirement as its divers would. */
export function levelForRank(agency: string, rank: Rank): string | undefined {
  return levelsOf(agency).find((level) => (level.rank ?? 0) >= rank)?.name;
}

/** "PADI Rescue Diver". */
export function cardName({ agency, level }: { agency: string; level: string }): string {
  return `${agency} ${level}`;
}
