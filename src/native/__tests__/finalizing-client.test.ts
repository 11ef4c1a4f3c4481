import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

import { createFinalizingClient } from '../finalizing-client';

/** Runs drizzle's real driver on statements that, like expo-sqlite's, cannot be read once finalized. */
function createDatabase(readRows) {
  const openStatements = new Set();
  function prepareSync() {
    const execute = (params) => ({
      changes: 3,
      lastInsertRowId: 7,
      getAllSync() {
        if (!openStatements.has(statement)) throw new Error('the statement is finalized');
        return readRows(params);
      },
    });
    const statement = {
      executeSync: execute,
      executeForRawResultSync: execute,
      finalizeSync: () => openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  }
  return { database: drizzle(createFinalizingClient({ prepareSync })), openStatements };
}

test.each(['run', 'all', 'get', 'values'])('%s leaves no statement open', (method) => {
  const { database, openStatements } = createDatabase(() => [[1]]);
  database[method](sql`select 1`);
  expect(openStatements.size).toBe(0);
});

test('a failed query leaves no statement open', () => {
  const { database, openStatements } = createDatabase(() => {
    throw new Error('disk I/O error');
  });
  expect(() => database.values(sql`select 1`)).toThrow('disk I/O error');
  expect(openStatements.size).toBe(0);
});

test('a write reports its changes', () => {
  const { database } = createDatabase(() => []);
  expect(database.run(sql`delete from works`)).toEqual({ changes: 3, lastInsertRowId: 7 });
});

test('a prepared query runs again with other parameters', () => {
  const { database } = createDatabase((params) => [params]);
  const query = database
    .select({ id: sql`${sql.placeholder('id')}` })
    .from(sql`works`)
    .prepare();
  expect([query.all({ id: 'a' }), query.all({ id: 'b' })]).toEqual([[{ id: 'a' }], [{ id: 'b' }]]);
});
