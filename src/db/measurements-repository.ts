import { and, asc, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { AppError } from '@/errors/app-error';
import type { Measurement } from '@/loudness/measurement';

import type { Database } from './database';
import { measurements } from './tables/measurements';
import { works } from './tables/works';

export type AnalysisOutcome =
  { status: 'done'; measurement: Measurement } | { status: 'error'; error: AppError };
export type MeasurementState = { status: 'pending' } | AnalysisOutcome;

export function loadMeasurementState(database: Database, workId: string): MeasurementState {
  const row = database.select().from(measurements).where(eq(measurements.workId, workId)).get();
  if (row?.measurement) return { status: 'done', measurement: row.measurement };
  if (!row?.error) return { status: 'pending' };
  return { status: 'error', error: new AppError(row.error.code, row.error.message, row.error.details) };
}

export function insertPackedMeasurement(database: Database, workId: string, measurement: Measurement): void {
  database.insert(measurements).values({ workId, measurement, isPacked: true }).run();
}

/** A failure leaves a packed measurement in place. */
export function saveAnalysisOutcome(database: Database, workId: string, outcome: AnalysisOutcome): void {
  const result =
    outcome.status === 'done'
      ? { measurement: outcome.measurement }
      : {
          error: { code: outcome.error.code, message: outcome.error.message, details: outcome.error.details },
        };
  const columns = { ...result, isPacked: false };
  database
    .insert(measurements)
    .values({ workId, ...columns })
    .onConflictDoUpdate({ target: measurements.workId, set: columns })
    .run();
}

export function deleteMeasurement(database: Database, workId: string): void {
  database.delete(measurements).where(eq(measurements.workId, workId)).run();
}

/** Returns the oldest work that is on the device and has not been analysed there. `workId` tests just that one. */
export function selectUnanalyzedWorkId(database: Database, workId?: string): string | null {
  const row = database
    .select({ id: works.id })
    .from(works)
    .leftJoin(measurements, eq(measurements.workId, works.id))
    .where(
      and(
        workId === undefined ? undefined : eq(works.id, workId),
        isNotNull(works.localPath),
        or(isNull(measurements.workId), eq(measurements.isPacked, true)),
      ),
    )
    .orderBy(asc(works.addedAt))
    .limit(1)
    .get();
  return row?.id ?? null;
}
