import type { Page } from '@playwright/test';

/** One screen in one state. `npm run screenshots` captures it at every size, colour mode and language. */
export interface Scene {
  name: string;
  /** Defaults to the sample library. */
  library?: 'empty' | 'samples';
  /** Errors that the scene causes on purpose. */
  allowedConsoleErrors?: RegExp[];
  /** Leads from Home, in English at 390×844, to the state. The state must last while the variants change. */
  arrange(page: Page): Promise<unknown>;
}
