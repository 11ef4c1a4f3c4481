import { and, asc, eq, sql } from 'drizzle-orm';

import { AppError } from '@/errors/app-error';
import {
  createChannelSource,
  type AudioProgram,
  type AudioSource,
  type Keyframe,
} from '@/formats/audio-program';
import { packKeyframes, unpackKeyframes } from '@/formats/keyframe-values';
import type { AudioDescription, LayoutOrigin } from '@/formats/probed-media';
import type { ChannelLabel } from '@/formats/speakers';
import { createTimeSlicer } from '@/formats/time-slicer';

import type { Database } from './database';
import { audioPrograms, type DetectedLayout } from './tables/audio-programs';
import { objectTracks } from './tables/object-tracks';

export interface ProgramDetails {
  channelLabels: ChannelLabel[];
  layoutOrigin: LayoutOrigin;
  detectedLayout: DetectedLayout;
  ignoredAdmParameters: string[];
}

type SourceRow = typeof objectTracks.$inferInsert;

function createSourceRow(
  workId: string,
  { id, keyframes, ...fields }: AudioSource,
  sourceIndex: number,
): SourceRow {
  return {
    ...fields,
    workId,
    sourceIndex,
    objectId: id,
    keyframes: new Uint8Array(packKeyframes(keyframes).buffer),
  };
}

/**
 * Builds the statements in time slices, and returns the function that inserts the program. Call that
 * within the transaction that inserts the work.
 */
export async function prepareProgramInsert(
  database: Database,
  workId: string,
  description: AudioDescription,
): Promise<() => void> {
  const { sources, ...fields } = description.program;
  const { channelLabels, layoutOrigin, ignoredAdmParameters } = description;
  const yieldIfDue = createTimeSlicer();
  const sourceInserts: { run(): unknown }[] = [];
  for (const [sourceIndex, source] of sources.entries()) {
    sourceInserts.push(
      database
        .insert(objectTracks)
        .values(createSourceRow(workId, source, sourceIndex))
        .prepare(),
    );
    await yieldIfDue();
  }
  return () => {
    const detectedLayout = { labels: channelLabels, origin: layoutOrigin };
    database
      .insert(audioPrograms)
      .values({ ...fields, workId, detectedLayout, ignoredAdmParameters })
      .run();
    for (const statement of sourceInserts) statement.run();
  };
}

function selectProgramRow(database: Database, workId: string): typeof audioPrograms.$inferSelect | undefined {
  return database.select().from(audioPrograms).where(eq(audioPrograms.workId, workId)).get();
}

/** Returns the function that reads the keyframes of one source. A whole master has megabytes of them. */
function prepareSelectKeyframes(database: Database, workId: string): (sourceIndex: number) => Keyframe[] {
  const statement = database
    .select({ keyframes: objectTracks.keyframes })
    .from(objectTracks)
    .where(and(eq(objectTracks.workId, workId), eq(objectTracks.sourceIndex, sql.placeholder('sourceIndex'))))
    .prepare();
  return (sourceIndex) => {
    // Raw values, because drizzle's sql.js driver decodes a blob as text where `Buffer` is missing.
    const [row] = statement.values({ sourceIndex }) as [Uint8Array][];
    if (!row) throw new AppError('fileMissing', `work ${workId} has no source ${sourceIndex}`);
    // The copy has a buffer of its own, whatever view the driver returns.
    return unpackKeyframes(new Float64Array(new Uint8Array(row[0]).buffer));
  };
}

export async function loadAudioProgram(database: Database, workId: string): Promise<AudioProgram> {
  const row = selectProgramRow(database, workId);
  if (!row) throw new AppError('fileMissing', `work ${workId} has no audio program`);
  const yieldIfDue = createTimeSlicer();
  const { sourceIndex, objectId, name, kind, trackIndex } = objectTracks;
  const sourceRows = database
    .select({ index: sourceIndex, id: objectId, name, kind, trackIndex })
    .from(objectTracks)
    .where(eq(objectTracks.workId, workId))
    .orderBy(asc(sourceIndex))
    .all();
  const selectKeyframes = prepareSelectKeyframes(database, workId);
  const sources: AudioSource[] = [];
  for (const { index, ...fields } of sourceRows) {
    sources.push({ ...fields, keyframes: selectKeyframes(index) });
    await yieldIfDue();
  }
  const { encoding, sampleRate, frameCount, trackCount, hasDistanceAttenuation } = row;
  return { encoding, sampleRate, frameCount, trackCount, hasDistanceAttenuation, sources };
}

export function selectProgramDetails(database: Database, workId: string): ProgramDetails | null {
  const row = selectProgramRow(database, workId);
  if (!row) return null;
  return {
    channelLabels: row.userLabels ?? row.detectedLayout.labels,
    layoutOrigin: row.userLabels ? 'user' : row.detectedLayout.origin,
    detectedLayout: row.detectedLayout,
    ignoredAdmParameters: row.ignoredAdmParameters,
  };
}

/** Replaces the sources of a channel-based work. Call it within a transaction. */
export function updateChannelLabels(
  database: Database,
  workId: string,
  labels: ChannelLabel[],
  isUserChoice: boolean,
): void {
  const userLabels = isUserChoice ? labels : null;
  database.update(audioPrograms).set({ userLabels }).where(eq(audioPrograms.workId, workId)).run();
  database.delete(objectTracks).where(eq(objectTracks.workId, workId)).run();
  const rows = labels.map((label, index) =>
    createSourceRow(workId, createChannelSource(label, index), index),
  );
  database.insert(objectTracks).values(rows).run();
}
