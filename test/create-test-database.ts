import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';

const sqlJs = initSqlJs();

/** Real SQLite in memory, without any table. */
export async function createEmptyDatabase(): Promise<Database> {
  return drizzle(new (await sqlJs).Database());
}

/** Real SQLite in memory, at the current schema version. */
export async function createTestDatabase(): Promise<Database> {
  const database = await createEmptyDatabase();
  migrateDatabase(database);
  return database;
}
