import type { Position } from '../geo';

type PositionProblem =
  | 'position_incomplete'
  | 'position_commas'
  | 'position_hemispheres'
  | 'position_letter_o'
  | 'position_minutes'
  | 'position_out_of_range'
  | 'position_not_in_link';

type PositionReading = { position: Position } | { problem: PositionProblem };

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = new RegExp(
  String.raw`^([+-]?) ?(${NUMBER})(?:[ °:]+(${NUMBER})(?:[ ':]+(${NUMBER}) ?"?| ?'?)| ?°?)$`,
);
const LINK = /https?:\/\/|^geo:|^www\.|^maps\./i;
const SIGNED = `(-?${NUMBER})`;

/** The pin comes before the middle of the view, where a link has both. */
const LINK_PAIRS = [
  `!3d${SIGNED}!4d${SIGNED}`,
  `mlat=${SIGNED}&mlon=${SIGNED}`,
  `(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|/(?:place|search)/)${SIGNED},[ +]*${SIGNED}`,
  `(?:[?&](?:ll|center|cp)=|/@|^geo:(?!0,0\\?))${SIGNED}[,~]${SIGNED}`,
  `#map=[\\d.]+/${SIGNED}/${SIGNED}`,
].map((pattern) => new RegExp(pattern, 'i'));

function checked(lat: number, lon: number): PositionReading {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return { problem: 'position_out_of_range' };
  // Adding zero turns −0 into 0.
  const rounded = (degrees: number): number => Number(degrees.toFixed(6)) + 0;
  return { position: { lat: rounded(lat), lon: rounded(lon) } };
}

function readLink(link: string): PositionReading {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%7E/gi, '~');
  const [, first, second] = LINK_PAIRS.map((pair) => pair.exec(plain)).find(Boolean) ?? [];
  if (!first || !second) return { problem: 'position_not_in_link' };
  const isLongitudeFirst = /\/\/(\w+\.)?yandex\./i.test(link);
  return isLongitudeFirst
    ? checked(Number(second), Number(first))
    : checked(Number(first), Number(second));
}

function tidy(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\b(LAT(ITUDE?)?|LNG|LON(G(ITUDE?)?)?|GPS)\b[.:=]*|[()[\]\s]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

type Half = [angle: string, hemisphere: string];

function halvesOf(text: string): [Half, Half] | null {
  const [, a = '', b = '', c = '', d = ''] =
    /^([NSEW])([^NSEW]+)([NSEW])([^NSEW]+)$/.exec(text) ??
    /^([^NSEW]+)([NSEW])([^NSEW]+)([NSEW])$/.exec(text) ??
    [];
  if (a)
    return /[NSEW]/.test(a)
      ? [
          [b, a],
          [d, c],
        ]
      : [
          [a, b],
          [c, d],
        ];

  const starts = [...text.matchAll(/[+-]? ?\d+(\.\d+)?/g)].map(({ index }) => index);
  const middle = starts.length % 2 === 0 && starts[starts.length / 2];
  return middle
    ? [
        [text.slice(0, middle), ''],
        [text.slice(middle), ''],
      ]
    : null;
}

function readAngle([angle, hemisphere]: Half): number | PositionProblem {
  const [, sign, ...given] = ANGLE.exec(angle.replace(/^[ ,;/]+|[ ,;/]+$/g, '')) ?? [];
  const parts = given.filter(Boolean);
  // Only the last part may have decimals: 20.5° 30' means nothing.
  if (parts.length === 0 || parts.slice(0, -1).join().includes('.')) return 'position_incomplete';
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return 'position_minutes';
  if (sign === '-' && /[NE]/.test(hemisphere)) return 'position_hemispheres';
  const isNegative = sign === '-' || /[SW]/.test(hemisphere);
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Reads coordinates or a map link as people paste them. Latitude comes first, unless hemispheres
 * or labels say otherwise. Null is for text that is no attempt at a position, such as a name.
 */
export function readPosition(typed: string): PositionReading | null {
  if (LINK.test(typed.trim())) return readLink(typed.trim());
  const text = tidy(typed);
  if (!/^[NSEW]? ?[+-]? ?\d[\d +\-.,;:/°'"NSEWO]*$/.test(text)) return null;
  // O is west in Spanish and French, and east in German.
  if (text.includes('O')) return { problem: 'position_letter_o' };
  if (/^[+-]?\d+,\d+(,\d+)?$/.test(text)) return { problem: 'position_commas' };

  const halves = halvesOf(text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2'));
  if (!halves) return { problem: 'position_incomplete' };
  const hemispheres = halves[0][1] + halves[1][1];
  if (!/^([NS][EW]|[EW][NS]|)$/.test(hemispheres)) return { problem: 'position_hemispheres' };
  const [first, second] = [readAngle(halves[0]), readAngle(halves[1])];
  if (typeof first === 'string') return { problem: first };
  if (typeof second === 'string') return { problem: second };
  const isLongitudeFirst = hemispheres ? /^[EW]/.test(hemispheres) : /^\W*l(on|ng)/i.test(typed);
  return isLongitudeFirst ? checked(second, first) : checked(first, second);
}

/** "20.36195, -87.02972": to the metre, and as other apps read it. */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
