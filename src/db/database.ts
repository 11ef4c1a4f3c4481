import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Synchronous drizzle over expo-sqlite on the phone, and over sql.js in the preview and the tests. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
