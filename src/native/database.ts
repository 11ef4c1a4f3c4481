import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/db/database';

export async function openNativeDatabase(): Promise<Database> {
  const connection = openDatabaseSync('periphon.db');
  // With write-ahead logging, saving a resume position does not wait for the disk on the JS thread.
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
