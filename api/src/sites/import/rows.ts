import { parseDecimal } from '@dive/core/contract';
import type { Position } from '@dive/core/geo';
import { readPosition } from '@dive/core/places';
import { MAX_SITE_DEPTH_M, MAX_SITE_NAME, newSite, type NewSite } from '@dive/core/sites';
import type { Header } from './header';

/** A row gives a site, a problem, both (a site without its depth) or neither (it is blank). */
interface RowResult {
  site?: NewSite;
  problem?: string;
}

const METRES_PER_FOOT = 0.3048;
const NO_VALUE = /^(|-|–|—|n\/?a|#n\/a|null|none|unknown)$/i;
const DEPTH = /^([\d.,]+)\s*(?:(m|met(?:re|er|ro)s?)|(ft|feet|foot|'|′))?\.?$/i;

const LIMITS = { latitude: 90, longitude: 180 };

/** JSON's quoting keeps a file's control characters off the terminal. */
const quoted = (cell: string): string => JSON.stringify(cell.slice(0, 60));

/** A spreadsheet writes a tiny number as 1.2E-05. */
function readDecimal(cell: string): number {
  const [, digits = cell, exponent = 0] = /^(.+)e([-+]\d+)$/i.exec(cell) ?? [];
  return parseDecimal(digits) * 10 ** Number(exponent);
}

/** Decimal degrees, or any spelling that can be pasted as a position. NaN for what is neither. */
function readAngles(latCell: string, lonCell: string): Position {
  const decimal = { lat: readDecimal(latCell), lon: readDecimal(lonCell) };
  if (!Number.isNaN(decimal.lat + decimal.lon) || (latCell + lonCell).length > 100) return decimal;
  // With no hemispheres, the joined text is parted in the middle, which must be between the cells.
  const numbersIn = (cell: string): number | undefined => cell.match(/\d+([.,]\d+)?/g)?.length;
  const partsCleanly = /[NS]/i.test(latCell) || numbersIn(latCell) === numbersIn(lonCell);
  const reading = partsCleanly ? readPosition(`${latCell} ${lonCell}`) : null;
  return reading && 'position' in reading ? reading.position : decimal;
}

function angleFault(cell: string, angle: number, axis: keyof typeof LIMITS): string | undefined {
  const limit = LIMITS[axis];
  if (cell === '') return `the ${axis} is empty`;
  if (Number.isNaN(angle)) return `the ${axis} ${quoted(cell)} is not a number of degrees`;
  if (Math.abs(angle) > limit) return `the ${axis} ${quoted(cell)} is outside ±${limit}`;
}

function nameFault(name: string): string | undefined {
  if (name === '') return 'the name is empty';
  if (name.length > MAX_SITE_NAME) return `the name is longer than ${MAX_SITE_NAME} characters`;
  if (/\p{Cc}/u.test(name)) return `the name ${quoted(name)} holds a control character`;
  if (name.includes('\ufffd')) {
    return `the name ${quoted(name)} is in another encoding. Save the file as "CSV UTF-8", or add --encoding windows-1252 (or the one it has)`;
  }
}

/** Null for none, NaN for one that would have to be guessed, such as "28-40" or ">50". */
function readDepth(cell: string, columnInFeet: boolean): number | null {
  if (NO_VALUE.test(cell)) return null;
  const [, number = '', metres, feet] = DEPTH.exec(cell) ?? [];
  // "1,000" is one or a thousand.
  if (/^[1-9],\d{3}$/.test(number)) return NaN;
  const inFeet = feet !== undefined || (columnInFeet && metres === undefined);
  const depth = parseDecimal(number);
  return inFeet ? Math.round(depth * METRES_PER_FOOT * 10) / 10 : depth;
}

/** To a centimetre, so that a file saved again with more digits still names the same points. */
const rounded = (angle: number): number => Number(angle.toFixed(7));

export function readRow(cells: string[] | null, header: Header): RowResult {
  const skipped = (cause: string): RowResult => ({ problem: `skipped: ${cause}` });
  if (!cells) return skipped('a quote is not closed');
  const { columns, titles } = header;
  const isFilled = (cell: string): boolean => cell.trim() !== '';
  if (!cells.some(isFilled) || cells.every((cell, at) => cell === titles[at])) return {};
  if (cells.slice(titles.length).some(isFilled)) {
    return skipped(
      `it has more cells than the header. Put quotes round a value that holds ${quoted(header.delimiter)}`,
    );
  }

  const cell = (at: number): string => (cells[at] ?? '').replace(/\s+/g, ' ').trim();
  const name = cell(columns.name).normalize();
  const [latCell, lonCell] = [cell(columns.lat), cell(columns.lon)];
  const { lat, lon } = readAngles(latCell, lonCell);
  const fault =
    nameFault(name) ??
    angleFault(latCell, lat, 'latitude') ??
    angleFault(lonCell, lon, 'longitude');
  if (fault) return skipped(fault);
  if (lat === 0 && lon === 0) return skipped('0, 0 stands for a missing position');

  const site = { name, lat: rounded(lat), lon: rounded(lon), maxDepthM: null };
  const maxDepthM = readDepth(cell(columns.depth), header.depthInFeet);
  if (newSite.shape.maxDepthM.safeParse(maxDepthM).success) return { site: { ...site, maxDepthM } };
  const problem = `depth left empty: ${quoted(cell(columns.depth))} is not one depth from 0.5 to ${MAX_SITE_DEPTH_M} m`;
  return { site, problem };
}
