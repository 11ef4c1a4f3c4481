/** A file outside the library. */
export interface SourceFile {
  uri: string;
  /** With its extension, if it has one. */
  name: string;
  /** True for a temporary copy that belongs to the app, which the import moves instead of copying. */
  isTemporary: boolean;
}

export interface FilePicker {
  /** Resolves with no files if the user dismisses the picker. */
  pickFiles(): Promise<SourceFile[]>;
}
