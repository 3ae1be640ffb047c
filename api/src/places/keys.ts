import { searchText } from '../platform/search-text';
import { codeAt, type Texts } from './texts';

const OTHER_SCRIPT = /[^\P{Letter}\p{Script=Latin}\p{Script=Common}]/u;

/** Marks other scripts, so that "dah" is not answered by how a Chinese name sounds. */
export function scriptMark(text: string): string {
  return OTHER_SCRIPT.test(text) ? '~' : '';
}

/** Spaces are left out, so that "Padangbai" and "Padang Bai" are one. */
export function keyOf(name: string): string {
  return scriptMark(name) + searchText(name).replaceAll(' ', '');
}

/** The sorted keys from `from` up to `to`, which share their first `depth` characters. */
export interface Branch {
  from: number;
  to: number;
  depth: number;
}

function firstAtLeast(keys: Texts, { from, to, depth }: Branch, code: number): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (codeAt(keys, middle, depth) < code) from = middle + 1;
    else to = middle;
  }
  return from;
}

const isEmpty = ({ from, to }: Branch): boolean => from === to;

function follow(keys: Texts, start: Branch, text: string): Branch {
  const branch = { ...start };
  for (let at = 0; at < text.length && !isEmpty(branch); at++) {
    branch.from = firstAtLeast(keys, branch, text.charCodeAt(at));
    const isThere = codeAt(keys, branch.from, branch.depth) === text.charCodeAt(at);
    branch.to = isThere ? firstAtLeast(keys, branch, text.charCodeAt(at) + 1) : branch.from;
    branch.depth++;
  }
  return branch;
}

export function startingWith(keys: Texts, typed: string): Branch {
  return follow(keys, { from: 0, to: keys.starts.length, depth: 0 }, typed);
}

/** The keys that start with `typed` but for one letter dropped, added, changed or swapped. */
export function startingNearly(keys: Texts, typed: string): Branch[] {
  const branches: Branch[] = [];
  let stem = startingWith(keys, '');
  for (let at = 0; at < typed.length && !isEmpty(stem); at++) {
    const [letter, rest] = [typed.charAt(at), typed.slice(at + 1)];
    const swapped = rest.charAt(0) + letter + rest.slice(1);
    branches.push(follow(keys, stem, rest), follow(keys, stem, swapped));
    for (const other of 'abcdefghijklmnopqrstuvwxyz') {
      const twig = follow(keys, stem, other);
      if (!isEmpty(twig))
        branches.push(follow(keys, twig, rest), follow(keys, twig, letter + rest));
    }
    stem = follow(keys, stem, letter);
  }
  return branches.filter((branch) => !isEmpty(branch));
}
