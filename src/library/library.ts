import type { Unsubscribe } from '@/services/subscription';

import type { Work } from './work';

export type LibraryEvent =
  | { type: 'added'; workId: string }
  | { type: 'updated'; workId: string }
  /** The audio program or the location of the bytes changed: a new layout, or a download came or went. */
  | { type: 'audioChanged'; workId: string }
  /** Sent after the row is gone and before the files are removed. */
  | { type: 'deleted'; workId: string };

export interface Library {
  getWork(workId: string): Work | null;
  findWorkByHash(contentHash: string): Work | null;
  /** Inserts the work and runs `insertRelatedRows` in one transaction. */
  addWork(work: Work, insertRelatedRows: () => void): void;
  updateWork(workId: string, changes: Partial<Omit<Work, 'id'>>): void;
  notifyAudioChanged(workId: string): void;
  /** Removes the row, every row that references it, and its files. */
  deleteWork(workId: string): void;
  subscribe(listener: (event: LibraryEvent) => void): Unsubscribe;
}
