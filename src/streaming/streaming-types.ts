import type { StoreApi } from 'zustand';

import type { AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import type { OpenAudioInput } from '@/playback/audio-inputs';
import type { FileReader } from '@/services/file-system';

import type { SendRequest } from './http-client';
import type { VideoVariant } from './video-variant';

export interface TransferOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * - `local`: on the device, as a download or embedded in an imported file.
 * - `remote`: needs the network.
 * - `missing`: an imported file links to the MP4 but does not contain it.
 */
export type VariantLocation = 'local' | 'remote' | 'missing';

export interface Streams {
  /** Validates what the user typed, reads the header and adds the work, or returns the one that exists. */
  addAddress(address: string, signal?: AbortSignal): Promise<Work>;
  /** For a streamed work that is not downloaded. */
  openInput(work: Work): Promise<OpenAudioInput>;
  /** Ordered by ascending height. Empty for a work without picture. */
  listVariants(workId: string): VideoVariant[];
  locateVariant(work: Work, variant: VideoVariant): VariantLocation;
  /**
   * Returns a URI that a video player can open: a file, or the https address of a linked variant. An
   * embedded variant is first extracted or fetched into the cache. Rejects with `fileMissing` for a
   * `missing` variant and with `offline` for a `remote` one without a network.
   */
  resolveVariant(work: Work, variant: VideoVariant, options?: TransferOptions): Promise<string>;
  /** Reads parts of the MP4 where it is, without extracting or fetching all of it. */
  openVariantReader(work: Work, variant: VideoVariant): FileReader;
  /** The link's recent throughput, or null before the first measurement on the current network. */
  getThroughputKbps(): number | null;
  /** The average bitrate of the work's audio if it is being read from the network, or 0. */
  getAudioBitrateKbps(work: Work): number;
  /** The size of the cached audio segments and pictures. */
  getCacheByteCount(): number;
  /** Keeps what the playing work needs. */
  clearCache(playingWorkId: string | null): void;
  /** Stores the work's artwork if it has some and lacks it still. Where that fails, a later call tries again. */
  loadArtwork(workId: string): Promise<void>;
  sendRequest: SendRequest;
}

export interface DownloadsState {
  /** Why each download failed. A download that failed before the last start of the app has no entry. */
  errorsByWorkId: Readonly<Record<string, AppError>>;
}

/** The state and progress of a download are the work's `downloadState` and `downloadProgress`. */
export interface Downloads {
  store: StoreApi<DownloadsState>;
  /** Starts a download, or retries a failed one from the parts that it has. */
  start(workId: string): void;
  /** Cancels a download, or removes a finished or failed one. The work stays in the library as a stream. */
  clear(workId: string): void;
  /** The storage that the work's download takes now. */
  getByteCount(workId: string): number;
  /**
   * Builds one package file of a streamed work in the cache, with its picture embedded, and returns its
   * URI. The work is downloaded first if it is not yet.
   */
  prepareFile(work: Work, options?: TransferOptions): Promise<string>;
}
