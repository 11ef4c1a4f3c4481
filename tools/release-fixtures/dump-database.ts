import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getSchemaVersion } from '@/db/migrate';

function dumpRows(database: Database, table: string): string[] {
  const literals = database
    .values<[string]>(sql`select name from pragma_table_info(${table})`)
    .map(([column]) => sql`quote(${sql.identifier(column)})`);
  return database
    .values<string[]>(sql`select ${sql.join(literals, sql`, `)} from ${sql.identifier(table)}`)
    .map((row) => `INSERT INTO ${table} VALUES (${row.join(', ')})`);
}

/** Returns an SQL script that recreates the schema, its version and every row. */
export function dumpDatabase(database: Database): string {
  const definitions = database.values<[string, string, string]>(
    sql`select type, name, sql from sqlite_master where name not like 'sqlite_%'`,
  );
  const statements = [
    `PRAGMA user_version = ${getSchemaVersion(database)}`,
    ...definitions.map(([, , definition]) => definition),
    ...definitions.filter(([type]) => type === 'table').flatMap(([, table]) => dumpRows(database, table)),
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}
