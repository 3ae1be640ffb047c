import anyAscii from 'any-ascii';

/** What searches compare: lower-case ASCII words, so that "leba" finds Łeba. */
export function searchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
