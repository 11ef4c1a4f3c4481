import type { SourceFile } from './file-picker';
import type { Unsubscribe } from './subscription';

/** Below the cache directory. Holds the temporary copies that wait for their import. */
export const INCOMING_PATH = 'incoming';

export interface IncomingFiles {
  /** Delivers each file that another app hands over once, starting with those that launched the app. */
  subscribe(listener: (files: SourceFile[]) => void, onError: (error: unknown) => void): Unsubscribe;
}
