import { sql, type SQL } from 'drizzle-orm';
import { preparedOnce, type Db } from '../platform/database';

export type Values = Record<string, unknown>;

interface Statement<Row> {
  execute(values: Values): Promise<Row[]>;
}

interface Query<Row> {
  prepare(name: string): Statement<Row>;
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

const statements = preparedOnce(() => new Map<string, Statement<unknown>>());

/**
 * Runs the statement of that name, which is built on first use. With no name it is built and
 * planned for this call alone.
 */
export function run<Row>(
  db: Db,
  name: string | null,
  build: () => Query<Row>,
  values: Values,
): Promise<Row[]> {
  if (name === null) return build().prepare('').execute(values);
  const known = statements(db);
  const statement = known.get(name) ?? build().prepare(name);
  known.set(name, statement);
  return (statement as Statement<Row>).execute(values);
}
