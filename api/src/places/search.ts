import type { Place } from '@dive/core/places';
import { searchText } from '../platform/search-text';
import { cell, gazetteer, placeOf } from './gazetteer';
import { scriptMark, startingNearly, startingWith, type Branch } from './keys';
import { codeAt } from './texts';

// Scores are in tenths of a power of ten of population: a penalty of 10 is a tenth of the people.
const PENALTY = { unfinished: 40, barelyStarted: 15, split: 5, reversed: 20, typo: 45 };
/** A town of 500 named in full, or one of 300,000 begun: no need to look for a typo. */
const CONVINCING = 15;
const SHORTEST_WITH_TYPO = 4;
const MAX_WORDS = 12;

/** One way to read a query: a name, and words that say where it is. */
interface Reading {
  key: string;
  where: string[];
  penalty: number;
}

interface Match {
  id: number;
  score: number;
}

function liesIn(id: number, where: string[]): boolean {
  const { areas, areaIds, countryWords } = gazetteer();
  const { regionWords, country } = cell(areas, cell(areaIds, id));
  return where.every(
    (word) => regionWords.includes(word) || cell(countryWords, country).includes(word),
  );
}

/** Adds a branch's places to `best`, which stays sorted and no longer than the limit. */
function collect(best: Match[], limit: number, branch: Branch, reading: Reading): void {
  const { keys, keyPlaces, keyScores } = gazetteer();
  const unfinished = branch.depth < 4 ? PENALTY.barelyStarted : PENALTY.unfinished;
  for (let at = branch.from; at < branch.to; at++) {
    const isWhole = codeAt(keys, at, branch.depth) === 0;
    // Whole keys sort first. "La" before a region is a name, not the start of thousands.
    if (!isWhole && reading.where.length > 0 && branch.depth < 4) return;
    const score = cell(keyScores, at) - reading.penalty - (isWhole ? 0 : unfinished);
    if (score <= (best[limit - 1]?.score ?? -Infinity)) continue;
    const id = cell(keyPlaces, at);
    if (reading.where.length > 0 && !liesIn(id, reading.where)) continue;
    const earlier = best.find((match) => match.id === id);
    if (earlier) earlier.score = Math.max(earlier.score, score);
    else best.push({ id, score });
    best.sort((one, other) => other.score - one.score).splice(limit);
  }
}

function readingsOf(query: string): { likely: Reading[]; unlikely: Reading[] } {
  const words = searchText(query).split(' ').filter(Boolean).slice(0, MAX_WORDS);
  // A name in another script is also tried by its sound, for places that lack that spelling.
  const marks = [...new Set([scriptMark(query), ''])];
  const read = (name: string[], where: string[], penalty: number): Reading[] =>
    marks.map((mark, order) => ({
      key: mark + name.join(''),
      where: where.map((word) => ` ${word}`),
      penalty: penalty + order * PENALTY.reversed,
    }));
  const cuts = words.map((_, cut) => [words.slice(0, cut), words.slice(cut)] as const).slice(1);
  return {
    likely: [
      ...(words.length > 0 ? read(words, [], 0) : []),
      ...cuts.flatMap(([name, where]) => read(name, where, PENALTY.split)),
    ],
    unlikely: cuts.flatMap(([where, name]) => [
      ...read(name, where, PENALTY.reversed),
      // "Paris, Texsa": the start of each word still tells the region.
      ...read(
        where,
        name.map((word) => word.slice(0, 3)),
        PENALTY.typo,
      ),
    ]),
  };
}

/** The places that a diver may mean by that text, best first. */
export function searchPlaces(query: string, limit = 10): Place[] {
  const { keys } = gazetteer();
  const { likely, unlikely } = readingsOf(query);
  const best: Match[] = [];
  const tryAsTyped = (reading: Reading): void =>
    collect(best, limit, startingWith(keys, reading.key), reading);

  likely.forEach(tryAsTyped);
  if ((best[0]?.score ?? -Infinity) < CONVINCING) {
    unlikely.forEach(tryAsTyped);
    for (const reading of likely.filter(({ key }) => key.length >= SHORTEST_WITH_TYPO)) {
      const mistyped = { ...reading, penalty: reading.penalty + PENALTY.typo };
      for (const branch of startingNearly(keys, reading.key))
        collect(best, limit, branch, mistyped);
    }
  }
  return best.map(({ id }) => placeOf(id));
}
