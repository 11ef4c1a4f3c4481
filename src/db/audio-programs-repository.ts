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

import type { Database } from './database';
import { audioPrograms, type DetectedLayout } from './tables/audio-programs';
import { objectTracks, type KeyframeTuple } from './tables/object-tracks';

export interface ProgramDetails {
  channelLabels: ChannelLabel[];
  layoutOrigin: LayoutOrigin;
  detectedLayout: DetectedLayout;
  ignoredAdmParameters: string[];
}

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

function insertSources(database: Database, workId: string, sources: readonly AudioSource[]): void {
  const rows = sources.map(({ id, keyframes, ...fields }, sourceIndex) => ({
    ...fields,
    workId,
    sourceIndex,
    objectId: id,
    keyframes: keyframes.map(encodeKeyframe),
  }));
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    database
      .insert(objectTracks)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}

/** Call it within the transaction that inserts the work. */
export function insertAudioProgram(database: Database, workId: string, description: AudioDescription): void {
  const { sources, ...fields } = description.program;
  const { channelLabels, layoutOrigin, ignoredAdmParameters } = description;
  database
    .insert(audioPrograms)
    .values({
      ...fields,
      workId,
      detectedLayout: { labels: channelLabels, origin: layoutOrigin },
      ignoredAdmParameters,
    })
    .run();
  insertSources(database, workId, sources);
}

function selectProgramRow(database: Database, workId: string): typeof audioPrograms.$inferSelect | undefined {
  return database.select().from(audioPrograms).where(eq(audioPrograms.workId, workId)).get();
}

export function loadAudioProgram(database: Database, workId: string): AudioProgram {
  const row = selectProgramRow(database, workId);
  if (!row) throw new AppError('fileMissing', `work ${workId} has no audio program`);
  const sources = database
    .select()
    .from(objectTracks)
    .where(eq(objectTracks.workId, workId))
    .orderBy(asc(objectTracks.sourceIndex))
    .all()
    .map(({ objectId, name, kind, trackIndex, keyframes }) => ({
      id: objectId,
      name,
      kind,
      trackIndex,
      keyframes: keyframes.map(decodeKeyframe),
    }));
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
  insertSources(database, workId, labels.map(createChannelSource));
}
