export interface Screen {
  setKeepAwake(isKeptAwake: boolean): Promise<void>;
  /** Forces landscape, even with the system's rotation lock on. Otherwise the app rotates with the device. */
  setLandscapeLocked(isLocked: boolean): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
}
