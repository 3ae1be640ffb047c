import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from '../server';

/** Returns the function that puts every row and upload back as it is now. */
export async function takeSnapshot({ db, context }: TestServer) {
  const uploads = join(context.config.DATA_DIR, 'uploads');
  const { rows: tables } = await db.execute<{ name: string; columns: string }>(sql`
    select table_name::text as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`);
  const forEachTable = (statement: (name: string, columns: string) => string) =>
    tables.map(({ name, columns }) => statement(name, columns)).join(';');

  await db.execute(
    sql.raw(`do $$ begin
      create schema saved;
      ${forEachTable((name) => `create table saved.${name} as table ${name}`)};
      create procedure saved.restore() language plpgsql as $body$ begin
        set local session_replication_role = replica;
        set local synchronous_commit = off;
        ${forEachTable((name) => `lock table ${name} in exclusive mode nowait`)};
        ${forEachTable((name) => `delete from ${name}`)};
        ${forEachTable((name, columns) => `insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name}`)};
      end $body$;
    end $$`),
  );
  await cp(uploads, `${uploads}.saved`, { recursive: true });

  return async ({ files = false } = {}) => {
    // Waiting for a job's locks could deadlock with it, so the restore gives way and tries again.
    await vi.waitFor(() => db.execute(sql`call saved.restore()`), { timeout: 30_000, interval: 5 });
    if (!files) return;
    await rm(uploads, { recursive: true });
    await cp(`${uploads}.saved`, uploads, { recursive: true });
  };
}
