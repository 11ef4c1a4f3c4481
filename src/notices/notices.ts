import { createStore, type StoreApi } from 'zustand/vanilla';

import { toAppError, type AppError } from '@/errors/app-error';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

/** A short message at the bottom of the screen. Its texts are already translated. */
export interface Notice {
  text?: string;
  /** Shown as a translated line below `text`. */
  error?: AppError;
  action?: NoticeAction;
}

export interface Notices {
  store: StoreApi<{ notice: Notice | null }>;
  show(notice: Notice): void;
  /** Shows the cause of any thrown value but a cancellation. Suits `promise.catch(notices.showError)`. */
  showError(error: unknown): void;
  dismiss(): void;
}

export function createNotices(): Notices {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    store,
    show: (notice) => store.setState({ notice }),
    showError(thrown) {
      const error = toAppError(thrown);
      if (error.code === 'unexpected') console.error(thrown);
      if (error.code !== 'cancelled') store.setState({ notice: { error } });
    },
    dismiss: () => store.setState({ notice: null }),
  };
}
