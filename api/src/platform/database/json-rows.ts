import { Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** An instant as the ISO 8601 text that its column gives, for use inside JSON. */
export function isoText(instant: SQLWrapper): SQL<string> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

type Columns = Record<string, Column | SQL>;

function named(columns: Columns): SQL {
  const each = Object.entries(columns).map(([name, column]) => {
    const isInstant = is(column, Column) && column.getSQLType().startsWith('timestamp');
    return sql`${isInstant ? isoText(column) : column} as ${sql.identifier(name)}`;
  });
  return sql.join(each, sql`, `);
}

/**
 * The rows of `select columns rest` as one JSON value. Node parses that several times faster than
 * the driver and Drizzle decode the same rows field by field.
 */
export function jsonRows<Selected extends Columns>(
  columns: Selected,
  rest: SQL,
): SQL<SelectResultFields<Selected>[]> {
  return sql`(select coalesce(json_agg(one), '[]') from (select ${named(columns)} ${rest}) one)`;
}

/** Those columns of the current row, as the text of a JSON object. */
export function jsonText(columns: Columns): SQL<string> {
  return sql`(select row_to_json(one)::text from (select ${named(columns)}) one)`;
}
