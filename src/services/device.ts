import type { Unsubscribe } from './subscription';

export interface Device {
  readonly platform: 'ios' | 'android';
  readonly appVersion: string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns a random UUID. */
  createId(): string;
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Handles the system's back action instead of the navigator. The latest subscriber gets it. */
  subscribeToBack(listener: () => void): Unsubscribe;
  playSelectionHaptic(): void;
  openSystemSettings(): Promise<void>;
  /** Colours the window behind the app and the system's own controls. */
  setAppearance(appearance: { colorMode: 'system' | 'light' | 'dark'; backgroundColor: string }): void;
  hideSplashScreen(): void;
}
