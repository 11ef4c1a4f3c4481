import { and, asc, eq, isNotNull, isNull } from 'drizzle-orm';

import { AppError } from '@/errors/app-error';
import type { Measurement } from '@/loudness/measurement';

import type { Database } from './database';
import { measurements } from './tables/measurements';
import { works } from './tables/works';

export type MeasurementState =
  { status: 'pending' } | { status: 'done'; measurement: Measurement } | { status: 'error'; error: AppError };

export function loadMeasurementState(database: Database, workId: string): MeasurementState {
  const row = database.select().from(measurements).where(eq(measurements.workId, workId)).get();
  if (row?.measurement) return { status: 'done', measurement: row.measurement };
  if (!row?.error) return { status: 'pending' };
  return { status: 'error', error: new AppError(row.error.code, row.error.message, row.error.details) };
}

export function saveMeasurementState(database: Database, workId: string, state: MeasurementState): void {
  if (state.status === 'pending') {
    database.delete(measurements).where(eq(measurements.workId, workId)).run();
    return;
  }
  const error = state.status === 'error' ? state.error : null;
  const columns = {
    measurement: state.status === 'done' ? state.measurement : null,
    error: error && { code: error.code, message: error.message, details: error.details },
  };
  database
    .insert(measurements)
    .values({ workId, ...columns })
    .onConflictDoUpdate({ target: measurements.workId, set: columns })
    .run();
}

/** Returns the oldest pending work whose bytes are on the device. */
export function selectNextMeasurableWorkId(database: Database): string | null {
  const row = database
    .select({ id: works.id })
    .from(works)
    .leftJoin(measurements, eq(measurements.workId, works.id))
    .where(and(isNull(measurements.workId), isNotNull(works.localPath)))
    .orderBy(asc(works.addedAt))
    .limit(1)
    .get();
  return row?.id ?? null;
}
