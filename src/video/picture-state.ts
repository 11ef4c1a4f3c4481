import type { ComponentType } from 'react';

import type { AppError } from '@/errors/app-error';

export type PictureFailure = 'notIncluded' | 'offline' | 'storageFull' | 'unavailable' | 'unplayable';

export type PictureState =
  | { status: 'idle' }
  /** An embedded variant is being extracted or fetched. `progress` is from 0 to 1, or null before any. */
  | { status: 'fetching'; progress: number | null }
  /** The view stays black while `loading`, and keeps its last frame while `waiting`. */
  | { status: 'loading' | 'waiting' | 'showing'; View: ComponentType; stallCount: number }
  | { status: 'failed'; failure: PictureFailure };

export function classifyFetchError(error: AppError): PictureFailure {
  return error.code === 'offline' || error.code === 'storageFull' ? error.code : 'unavailable';
}
