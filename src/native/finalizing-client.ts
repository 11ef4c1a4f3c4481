import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

type Result = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/** The part of `SQLiteDatabase` that drizzle's driver uses. */
export interface DrizzleClient {
  prepareSync(source: string): {
    executeSync(params: SQLiteBindParams): Result;
    executeForRawResultSync(params: SQLiteBindParams): Result;
  };
}

/**
 * drizzle's driver never finalizes a statement, and expo-sqlite frees one only when the database closes, so
 * every query would leak its statement and bound values. This client finalizes after each execution.
 */
export function createFinalizingClient(connection: Pick<SQLiteDatabase, 'prepareSync'>): DrizzleClient {
  function executeAndFinalize(source: string, execute: (statement: SQLiteStatement) => Result): Result {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      const { changes, lastInsertRowId } = result;
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source) => ({
      executeSync: (params) => executeAndFinalize(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params) =>
        executeAndFinalize(source, (statement) => statement.executeForRawResultSync(params)),
    }),
  };
}
