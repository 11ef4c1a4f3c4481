import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/db/database';

import { createFinalizingClient } from './finalizing-client';

export async function openNativeDatabase(): Promise<Database> {
  const connection = openDatabaseSync('periphon.db');
  // With both settings, a commit survives a killed process and does not wait for the disk on the JS thread.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return drizzle(createFinalizingClient(connection) as SQLiteDatabase);
}
