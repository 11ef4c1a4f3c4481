import { asc, eq } from 'drizzle-orm';

import { AppError } from '@/errors/app-error';
import {
  createChannelSource,
  type AudioProgram,
  type AudioSource,
  type Keyframe,
} from '@/formats/audio-program';
import type { AudioDescription, LayoutOrigin } from '@/formats/probed-media';
import type { ChannelLabel } from '@/formats/speakers';
import { createTimeSlicer } from '@/formats/time-slicer';

import type { Database } from './database';
import { audioPrograms, type DetectedLayout } from './tables/audio-programs';
import { objectTracks, type KeyframeTuple } from './tables/object-tracks';

export interface ProgramDetails {
  channelLabels: ChannelLabel[];
  layoutOrigin: LayoutOrigin;
  detectedLayout: DetectedLayout;
  ignoredAdmParameters: string[];
}

type SourceRow = typeof objectTracks.$inferInsert;

/** Keeps a statement far below SQLite's limit on bound parameters. */
const ROWS_PER_INSERT = 100;

function encodeKeyframe(keyframe: Keyframe): KeyframeTuple {
  const { timeMs, azimuthDegrees, elevationDegrees, distanceMeters, gain, curve } = keyframe;
  return [timeMs, azimuthDegrees, elevationDegrees, distanceMeters, gain, curve];
}

function decodeKeyframe(tuple: KeyframeTuple): Keyframe {
  return {
    timeMs: tuple[0],
    azimuthDegrees: tuple[1],
    elevationDegrees: tuple[2],
    distanceMeters: tuple[3],
    gain: tuple[4],
    curve: tuple[5],
  };
}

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
    keyframes: JSON.stringify(keyframes.map(encodeKeyframe)),
  };
}

function insertSourceRows(database: Database, rows: readonly SourceRow[]): void {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    database
      .insert(objectTracks)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}

/**
 * Serialises the keyframes in time slices, and returns the function that inserts the program. Call that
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
  const sourceRows: SourceRow[] = [];
  for (const source of sources) {
    sourceRows.push(createSourceRow(workId, source, sourceRows.length));
    await yieldIfDue();
  }
  return () => {
    const detectedLayout = { labels: channelLabels, origin: layoutOrigin };
    database
      .insert(audioPrograms)
      .values({ ...fields, workId, detectedLayout, ignoredAdmParameters })
      .run();
    insertSourceRows(database, sourceRows);
  };
}

function selectProgramRow(database: Database, workId: string): typeof audioPrograms.$inferSelect | undefined {
  return database.select().from(audioPrograms).where(eq(audioPrograms.workId, workId)).get();
}

export async function loadAudioProgram(database: Database, workId: string): Promise<AudioProgram> {
  const row = selectProgramRow(database, workId);
  if (!row) throw new AppError('fileMissing', `work ${workId} has no audio program`);
  const yieldIfDue = createTimeSlicer();
  const sourceRows = database
    .select()
    .from(objectTracks)
    .where(eq(objectTracks.workId, workId))
    .orderBy(asc(objectTracks.sourceIndex))
    .all();
  const sources: AudioSource[] = [];
  for (const { objectId, name, kind, trackIndex, keyframes } of sourceRows) {
    const tuples: KeyframeTuple[] = JSON.parse(keyframes);
    sources.push({ id: objectId, name, kind, trackIndex, keyframes: tuples.map(decodeKeyframe) });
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
  insertSourceRows(
    database,
    labels.map((label, index) => createSourceRow(workId, createChannelSource(label, index), index)),
  );
}
