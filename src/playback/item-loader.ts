import { toAppError, type AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';

import type { AudioInputs, OpenAudioInput } from './audio-inputs';

/** A work that is open for the renderer. */
export interface LoadedItem extends OpenAudioInput {
  /** The renderer's item id. A later item has a larger one. */
  id: number;
  entryId: number;
  work: Work;
}

export interface LoadRequest {
  itemId: number;
  entryId: number;
  work: Work;
  onLoad(item: LoadedItem): void;
  onError(error: AppError): void;
}

/** Holds one item. A newer request supersedes an older one that is still opening. */
export interface ItemLoader {
  /** The request that is opening, open or failed. */
  getRequest(): LoadRequest | null;
  getItem(): LoadedItem | null;
  load(request: LoadRequest): void;
  clear(): void;
}

export function createItemLoader(audioInputs: AudioInputs): ItemLoader {
  let latestRequest: LoadRequest | null = null;
  let item: LoadedItem | null = null;

  function clear(): void {
    item?.close();
    item = null;
    latestRequest = null;
  }

  async function openItem(request: LoadRequest): Promise<void> {
    try {
      const openInput = await audioInputs.open(request.work);
      if (request !== latestRequest) return openInput.close();
      item = { ...openInput, id: request.itemId, entryId: request.entryId, work: request.work };
      request.onLoad(item);
    } catch (error) {
      if (request === latestRequest) request.onError(toAppError(error));
    }
  }

  return {
    getRequest: () => latestRequest,
    getItem: () => item,
    load(request) {
      clear();
      latestRequest = request;
      void openItem(request);
    },
    clear,
  };
}
