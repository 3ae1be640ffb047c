import { sql, type SQL } from 'drizzle-orm';
import { preparedOnce } from './prepared';
import { found } from './results';
import type { Db } from './types';

export type Values = Record<string, unknown>;

interface Statement {
  execute(values: Values): Promise<{ value: unknown }[]>;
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
 * Reads one value with the prepared statement of that name, which is built on first use. With no
 * name it is built and planned for this call alone.
 */
export async function run<Value>(
  db: Db,
  name: string | null,
  build: () => SQL<Value>,
  ...values: Values[]
): Promise<Value> {
  const statement =
    statements(db).get(name ?? '') ??
    db
      .select({ value: sql`${build()}` })
      .from(sql`(select) once`)
      .prepare(name ?? '');
  if (name) statements(db).set(name, statement);
  return found(await statement.execute(Object.assign({}, ...values) as Values)).value as Value;
}
