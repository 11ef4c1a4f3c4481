export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Its directory is created. It may hold a partial body after a failure. */
  destinationUri: string;
  signal: AbortSignal;
  onProgress(writtenByteCount: number): void;
}

/** The platform's transfer to a file, which goes on while the app is in the background. */
export interface Downloader {
  /** Rejects on a status outside 200 to 299, a dropped link and cancellation. */
  download(request: DownloadRequest): Promise<void>;
}
