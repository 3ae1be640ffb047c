import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { OperatorError } from '../config';
import { packagePath } from '../paths';
import type { Db } from './types';

const MIGRATION_LOCK = 0x64697665;

const readMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: packagePath('api/migrations') });

/** A schema's version is the number of migrations that made it. */
export const latestSchemaVersion = (): number => readMigrations().length;

export function refuseNewerSchema(version: number, source: string): void {
  if (version > latestSchemaVersion()) {
    throw new OperatorError(
      `${source} holds data from a newer Dive Community. Upgrade the program; nothing was changed.`,
    );
  }
}

/**
 * Drizzle's own migrator takes no lock, opens a newer database without a word, and cannot stop at
 * the version of a backup.
 */
export function migrateDatabase(db: Db, version = latestSchemaVersion()): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create table if not exists schema_versions (version integer primary key)`);
    const applied = await tx.$count(sql`schema_versions`);
    refuseNewerSchema(applied, 'The database');
    for (const [index, migration] of readMigrations().slice(applied, version).entries()) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into schema_versions values (${applied + index + 1})`);
    }
  });
}
