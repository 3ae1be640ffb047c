import * as z from 'zod';
import { problem } from './issues';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a user typed: trimmed, bounded and storable. */
export function text(max: number, min = 0): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), problem('unstorable_text'));
}

function isPlausibleYear(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= 1900 && year <= 2200;
}

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

/** An ISO 8601 instant with any offset and optional seconds, normalised to UTC so that instants compare as text. */
export const instant = z
  .string()
  .meta({ format: 'date-time' })
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(z.iso.datetime({ offset: true }))
  .refine(isPlausibleYear, problem('year_out_of_range'))
  .transform((value) => new Date(value).toISOString());

/** A calendar date, YYYY-MM-DD, which never shifts with a zone. */
export const day = z.iso.date().refine(isPlausibleYear, problem('year_out_of_range'));

// Replies skip the format checks, which cost more than the query that filled them.
export const instantOut = z.string().meta({ format: 'date-time' });
export const dayOut = z.string().meta({ format: 'date' });

// PostgreSQL refuses to square a number as small as 1e-200, so one stored would fail others' searches.
const snapToZero = (degrees: number): number => (Math.abs(degrees) < 1e-30 ? 0 : degrees);
export const latitude = z.number().min(-90).max(90).overwrite(snapToZero);
export const longitude = z.number().min(-180).max(180).overwrite(snapToZero);

/** A query parameter that clients give as a number and URLs carry as text. */
export function queryNumber(
  schema: z.ZodNumber,
): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodNumber> {
  return z.coerce.number<number>().pipe(schema);
}

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: queryNumber(z.int().min(1).max(100)).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
