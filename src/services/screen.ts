export interface Screen {
  /** The display stays on while any `tag` keeps it awake. */
  setKeepAwake(tag: string, isKeptAwake: boolean): Promise<void>;
  /** Forces landscape, even with the system's rotation lock on. Otherwise the app rotates with the device. */
  setLandscapeLocked(isLocked: boolean): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
}
