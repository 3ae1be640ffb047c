import { keyOf } from '../../../api/src/places/keys';
import type { Source } from './source';

/** What a spelling loses against the place's own name, in powers of ten of population. */
const LOSS = { spelling: 0.2, alternate: 1.2, laterWords: 1.5 };
/** A capital has hundreds of alternates, which must not outrank a dive destination's own name. */
const BEST_ALTERNATE = 5.3;
/** Smaller towns are found by the start of their name alone. */
const LATER_WORDS_FROM_WEIGHT = 4;

const SAME_WORDS: [RegExp, string][] = [
  [/^(Saint|Sankt|Sint)\b/, 'St'],
  [/^St\b/, 'Saint'],
  [/^Ko\b/, 'Koh'],
  [/^Koh\b/, 'Ko'],
  [/^Fort\b/, 'Ft'],
  [/^Mount\b/, 'Mt'],
  [/^(The|Lake|Isle of) | (Islands?|Atoll|Province|Prefecture|Governorate|Region)$/, ''],
];

/** Each key that finds the place, with its score. */
export function keysOf({ name, spellings, alternates = [], weight }: Source): Map<string, number> {
  const scores = new Map<string, number>();
  const add = (spelling: string, loss: number): void => {
    const key = keyOf(spelling);
    if (/\w/.test(key)) scores.set(key, Math.max(weight - loss, scores.get(key) ?? 0));
  };
  add(name, 0);
  for (const spelling of spellings) add(spelling, LOSS.spelling);
  for (const spelling of [name, ...spellings]) {
    for (const [word, other] of SAME_WORDS) {
      if (word.test(spelling)) add(spelling.replace(word, other), LOSS.spelling);
    }
  }
  const alternateLoss = Math.max(LOSS.alternate, weight - BEST_ALTERNATE);
  for (const alternate of alternates) add(alternate, alternateLoss);
  if (weight >= LATER_WORDS_FROM_WEIGHT) {
    for (const { index } of name.matchAll(/[ -]/g)) add(name.slice(index), LOSS.laterWords);
  }
  return scores;
}
