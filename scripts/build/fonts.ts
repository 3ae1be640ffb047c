import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { FONT } from '../../app/src/theme/font-names';
import { FIRST_FONTS } from './service-worker';

type Range = [first: number, last: number];

/** Most of Europe's Latin letters, then punctuation, currencies, arrows, the minus and the star. */
const FIRST_RANGES: Range[] = [
  [0x20, 0x17f],
  [0x2010, 0x20bf],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
  [0x2605, 0x2605],
];
/** Inter's other letters and signs, which a browser fetches when a text has one. */
const OTHER_RANGES: Range[] = [
  [0x180, 0x52f],
  [0x1e00, 0x1fff],
  [0x2100, 0x218f],
];
/** What browsers apply unasked. The font's optional styles would double its size. */
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk'];

// They have no stand-in that looks alike, so the first text waits the moment that they take.
const CUTS = [
  { folder: FIRST_FONTS, ranges: FIRST_RANGES, display: 'block' },
  { folder: 'fonts/other', ranges: OTHER_RANGES, display: 'swap' },
];

const charactersIn = ([first, last]: Range): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

/** Returns the CSS rule that declares it. */
async function writeFace(
  webFolder: string,
  family: string,
  { folder, ranges, display }: (typeof CUTS)[number],
): Promise<string> {
  const weight = family.replace('Inter_', '');
  const file = import.meta.resolve(`@expo-google-fonts/inter/${weight}/${family}.ttf`);
  const options = { targetFormat: 'woff2', keepFeatures: FEATURES, noHinting: true } as const;
  const text = ranges.map(charactersIn).join('');
  const bytes = await subsetFont(await readFile(new URL(file)), text, options);
  const url = `/${folder}/${family}.${createHash('md5').update(bytes).digest('hex')}.woff2`;
  await mkdir(join(webFolder, folder), { recursive: true });
  await writeFile(join(webFolder, url), bytes);
  const codes = ranges.map((range) => `U+${range.map((code) => code.toString(16)).join('-')}`);
  return `@font-face{font-family:${family};src:url(${url});font-display:${display};unicode-range:${codes.join()}}`;
}

/** Gives the page small cuts of the fonts. Only the icons, which a start waits for, are preloaded. */
export async function addFonts(webFolder: string): Promise<void> {
  const rules = await Promise.all(
    CUTS.flatMap((cut) => Object.values(FONT).map((family) => writeFace(webFolder, family, cut))),
  );
  const icons = (await readdir(join(webFolder, 'assets'), { recursive: true }))
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `/assets/${file.replaceAll('\\', '/')}`);

  const tags = [
    ...icons.map((url) => `<link rel="preload" as="font" crossorigin href="${url}">`),
    `<style>${rules.join('')}</style>`,
  ];
  const page = join(webFolder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${tags.join('')}</head>`));
}
