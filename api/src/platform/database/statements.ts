import { sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { preparedOnce } from './prepared';
import { found } from './results';
import type { Db } from './types';

export type Values = Record<string, unknown>;

interface Statement {
  execute(values: Values): Promise<unknown[]>;
}

export function given(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

/**
 * A value that the planner cannot see. PostgreSQL plans a prepared statement afresh for each call
 * while the values promise a cheaper plan, and planning these queries costs more than running them.
 */
export function unseen(name: string, type: string): SQL {
  return sql`((select ${given(name, type)})::${sql.raw(type)})`;
}

const statements = preparedOnce(() => new Map<string, Statement>());

/**
 * Reads `select columns from rest` with the prepared statement of that name, which is built on first
 * use. With no name it is built and planned for this call alone.
 */
export function runRows<Columns extends Record<string, SQL>>(
  db: Db,
  name: string | null,
  build: () => { columns: Columns; rest: SQL },
  ...values: Values[]
): Promise<SelectResultFields<Columns>[]> {
  let statement = statements(db).get(name ?? '');
  if (!statement) {
    const { columns, rest } = build();
    statement = db
      .select(columns)
      .from(rest)
      .prepare(name ?? '');
    if (name) statements(db).set(name, statement);
  }
  return statement.execute(Object.assign({}, ...values) as Values) as Promise<
    SelectResultFields<Columns>[]
  >;
}

/** As `runRows`, for one value. */
export async function run<Value>(
  db: Db,
  name: string | null,
  build: () => SQL<Value>,
  ...values: Values[]
): Promise<Value> {
  const once = () => ({ columns: { value: sql`${build()}` }, rest: sql`(select) once` });
  return found(await runRows(db, name, once, ...values)).value as Value;
}
