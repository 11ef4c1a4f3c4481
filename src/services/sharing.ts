export interface Sharing {
  /** Opens the system share sheet. The recipient sees the file under the last component of `uri`. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
