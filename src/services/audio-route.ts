import type { Unsubscribe } from './subscription';

export type OutputType = 'speaker' | 'wired' | 'bluetooth' | 'usb' | 'hdmi' | 'airplay' | 'car' | 'other';

export interface OutputRoute {
  /** Stable across connections, so that settings can be stored per output. */
  id: string;
  /** The system's name for the device. It may be empty. */
  name: string;
  type: OutputType;
}

export interface AudioRoute {
  getRoute(): OutputRoute;
  /** Returns the microphone's latency as the system reports it, or null where it reports none. */
  getInputLatencyMs(): number | null;
  /** Opens the system's output picker. Resolves to false if the system offers none. */
  showPicker(): Promise<boolean>;
  subscribeToRoute(listener: (route: OutputRoute) => void): Unsubscribe;
  /** Reports that the output in use was disconnected, so that sound would continue from the speaker. */
  subscribeToUnplug(listener: () => void): Unsubscribe;
}
