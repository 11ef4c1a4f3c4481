import type { StoreApi } from 'zustand';

import type { AppError } from '@/errors/app-error';
import type { RawPcmFormat } from '@/formats/pcm/raw-pcm';
import type { ChannelLabel } from '@/formats/speakers';
import type { SourceFile } from '@/services/file-picker';
import type { Unsubscribe } from '@/services/subscription';

export type ImportOutcome =
  | { type: 'added'; workId: string }
  /** A work with the same content is already in the library. */
  | { type: 'existing'; workId: string }
  | { type: 'playlist' }
  | { type: 'cancelled' }
  | { type: 'failed'; error: AppError };

export interface ImportProgress {
  fileName: string;
  /** Zero-based index of the file among `fileCount`. */
  fileIndex: number;
  fileCount: number;
  step: 'copying' | 'reading' | 'saving';
  /** Of the current step, from 0 to 1. */
  fraction: number;
}

export interface ImportFailure {
  fileName: string;
  error: AppError;
}

export interface RawFormatRequest {
  fileName: string;
  byteCount: number;
}

export interface ImportState {
  /** Null while idle. */
  progress: ImportProgress | null;
  /** Set while the import waits for `answerRawFormat`. */
  rawFormatRequest: RawFormatRequest | null;
  /** Files that were not added, until `dismissFailures`. */
  failures: ImportFailure[];
}

export interface ImportOptions {
  /** Whether the imported works are announced to `subscribeToOpenRequests`. */
  shouldOpen: boolean;
}

export interface Importer {
  store: StoreApi<ImportState>;
  /** Shows the system picker, then imports and opens the chosen files. */
  pickFiles(): Promise<void>;
  /** Imports and opens the bundled demo. */
  openDemo(): Promise<void>;
  /** Batches run one after another. Never rejects: the result has one outcome per file. */
  importFiles(files: readonly SourceFile[], options: ImportOptions): Promise<ImportOutcome[]>;
  /** Imports and opens the files that other apps hand over, starting with those that launched the app. */
  receiveIncomingFiles(): Unsubscribe;
  /** Stops the running batch and those that wait. The files that were already added stay. */
  cancel(): void;
  /** Null skips the file. */
  answerRawFormat(format: RawPcmFormat | null): void;
  dismissFailures(): void;
  /** Reassigns the channels of a channel-based work. `labels` has one label per track, in file order. */
  setChannelLabels(workId: string, labels: readonly ChannelLabel[]): void;
  subscribeToOpenRequests(listener: (workIds: string[]) => void): Unsubscribe;
}
