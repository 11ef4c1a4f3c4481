/** The content of `samples/index.json`: what the preview's library starts with, oldest first. */
export interface SampleIndex {
  /** Names of the files beside the index that are imported. */
  imports: string[];
  /** Addresses on the sample server that are added as streams. */
  addresses: string[];
}
