import { sql } from 'drizzle-orm';

import { createEmptyDatabase } from '../../../test/create-test-database';
import { getSchemaVersion, migrateDatabase } from '../migrate';

const VERSION_1 = [
  'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
  'CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];
const VERSION_2 = [
  'CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT)',
  'INSERT INTO new_parents (id) SELECT id FROM parents',
  'DROP TABLE parents',
  'ALTER TABLE new_parents RENAME TO parents',
];

async function createVersion1Database() {
  const database = await createEmptyDatabase();
  migrateDatabase(database, [VERSION_1]);
  return database;
}

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const database = await createVersion1Database();
  migrateDatabase(database, [VERSION_1, VERSION_2]);
  expect(database.values(sql`SELECT parent_id FROM children`)).toEqual([[1]]);
});

it.each([0, 1, 2, 3, 4])(
  'loses nothing when a migration stops after %d statements',
  async (statementCount) => {
    const database = await createVersion1Database();
    const interrupted = [...VERSION_2.slice(0, statementCount), 'SELECT * FROM missing_table'];
    expect(() => migrateDatabase(database, [VERSION_1, interrupted])).toThrow();
    expect(getSchemaVersion(database)).toBe(1);

    migrateDatabase(database, [VERSION_1, VERSION_2]);
    expect(database.values(sql`SELECT id, name FROM parents`)).toEqual([[1, null]]);
  },
);

it('enforces foreign keys afterwards', async () => {
  const database = await createVersion1Database();
  database.run(sql`DELETE FROM parents`);
  expect(database.values(sql`SELECT * FROM children`)).toEqual([]);
});

it('refuses a database from a newer version', async () => {
  const database = await createVersion1Database();
  expect(() => migrateDatabase(database, [])).toThrow(expect.objectContaining({ code: 'newerVersion' }));
});
