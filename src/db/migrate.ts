import { sql } from 'drizzle-orm';

import { AppError } from '@/errors/app-error';

import type { Database } from './database';
import bundledMigrations from './migrations/bundle.json';

/** The SQL statements of one schema version. */
export type Migration = readonly string[];

export function getSchemaVersion(database: Database): number {
  return database.values<[number]>(sql`PRAGMA user_version`)[0][0];
}

/** Brings the schema up to date. Each version is one transaction, so an interrupted run can be repeated. */
export function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = bundledMigrations,
): void {
  const storedVersion = getSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new AppError('newerVersion', `schema version ${storedVersion} exceeds ${migrations.length}`);
  }
  // With foreign keys on, a migration that rebuilds a table would cascade its DROP TABLE to the child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    database.transaction((transaction) => {
      for (const statement of migrations[version - 1]) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`PRAGMA user_version = ${version}`));
    });
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
