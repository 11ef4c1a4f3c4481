import type { WorkChanges } from '@/db/works-repository';

import type { Work } from './work';

export type LibraryEvent =
  | { type: 'added'; workId: string }
  | { type: 'updated'; workId: string; changes: WorkChanges }
  /** The audio program or the location of the bytes changed: a new layout, or a download came or went. */
  | { type: 'audioChanged'; workId: string }
  /** Sent after the row is gone and before the files are removed. */
  | { type: 'deleted'; workId: string };

/** The fields that change every few seconds while a work plays or downloads. */
export const PROGRESS_FIELDS = ['resumePositionMs', 'downloadProgress'] as const;

/** Whether a work came or went, or one of `fields` changed in any work. */
export function isAffectedBy(event: LibraryEvent, fields: readonly (keyof Work)[]): boolean {
  if (event.type === 'audioChanged') return false;
  return event.type !== 'updated' || fields.some((field) => field in event.changes);
}

export function isProgressOnly(event: LibraryEvent): boolean {
  return (
    event.type === 'updated' &&
    Object.keys(event.changes).every((changedField) =>
      PROGRESS_FIELDS.some((field) => field === changedField),
    )
  );
}
