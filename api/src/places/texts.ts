/** Many short texts as one string, each ended by NUL: a tenth of the memory of an array. */
export interface Texts {
  joined: string;
  starts: Uint32Array;
}

export function joinTexts(texts: string[]): Texts {
  let start = 0;
  const starts = Uint32Array.from(texts, ({ length }) => (start += length + 1) - length - 1);
  return { joined: `${texts.join('\0')}\0`, starts };
}

export function textAt({ joined, starts }: Texts, index: number): string {
  return joined.slice(starts[index], joined.indexOf('\0', starts[index]));
}

/** The character code at that depth of a text, or 0 where the text ends. */
export function codeAt({ joined, starts }: Texts, index: number, depth: number): number {
  return joined.charCodeAt((starts[index] ?? 0) + depth);
}
