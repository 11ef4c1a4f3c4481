import { createStore } from 'zustand/vanilla';

import { toAppError } from '@/errors/app-error';
import type { RawPcmFormat } from '@/formats/pcm/raw-pcm';
import type { Notices } from '@/notices/notices';
import type { DemoAsset } from '@/services/demo-asset';
import type { FilePicker, SourceFile } from '@/services/file-picker';
import { INCOMING_PATH, type IncomingFiles } from '@/services/incoming-files';
import { createEmitter } from '@/services/subscription';

import { importFile, type ImportControls, type ImportDependencies } from './import-file';
import type { Importer, ImportOptions, ImportOutcome, ImportState } from './importer-types';
import { setChannelLabels } from './set-channel-labels';

export interface ImporterDependencies extends ImportDependencies {
  services: ImportDependencies['services'] & {
    demoAsset: DemoAsset;
    filePicker: FilePicker;
    incomingFiles: IncomingFiles;
  };
  notices: Pick<Notices, 'showError'>;
}

/** A smaller change of progress is not worth a render. */
const MIN_PROGRESS_STEP = 0.01;

/** Create it once, at start: it removes the temporary files that the previous run left. */
export function createImporter(dependencies: ImporterDependencies): Importer {
  const { services, notices } = dependencies;
  services.fileSystem.remove(`${services.fileSystem.cacheDirectoryUri}/${INCOMING_PATH}`);
  const store = createStore<ImportState>(() => ({ progress: null, rawFormatRequest: null, failures: [] }));
  const openRequests = createEmitter<string[]>();
  let previousBatch: Promise<unknown> = Promise.resolve();
  let abortController = new AbortController();
  let resolveRawFormat: ((format: RawPcmFormat | null) => void) | null = null;

  function createControls(
    fileName: string,
    fileIndex: number,
    fileCount: number,
    signal: AbortSignal,
  ): ImportControls {
    return {
      signal,
      reportProgress(step, fraction) {
        const shown = store.getState().progress;
        const isSameStep = shown?.fileIndex === fileIndex && shown.step === step;
        if (signal.aborted || (isSameStep && fraction - shown.fraction < MIN_PROGRESS_STEP)) return;
        store.setState({ progress: { fileName, fileIndex, fileCount, step, fraction } });
      },
      requestRawFormat: (rawFormatRequest) =>
        new Promise((resolve) => {
          resolveRawFormat = resolve;
          store.setState({ rawFormatRequest });
        }),
    };
  }

  async function runImport(file: SourceFile, controls: ImportControls): Promise<ImportOutcome> {
    try {
      controls.reportProgress('copying', 0);
      return await importFile(dependencies, file, controls);
    } catch (thrown) {
      const error = toAppError(thrown);
      return controls.signal.aborted ? { type: 'cancelled' } : { type: 'failed', error };
    }
  }

  async function runBatch(
    files: readonly SourceFile[],
    { shouldOpen }: ImportOptions,
    signal: AbortSignal,
  ): Promise<ImportOutcome[]> {
    const outcomes: ImportOutcome[] = [];
    for (const [fileIndex, file] of files.entries()) {
      outcomes.push(await runImport(file, createControls(file.name, fileIndex, files.length, signal)));
    }
    const failures = outcomes.flatMap((outcome, index) =>
      outcome.type === 'failed' ? [{ fileName: files[index].name, error: outcome.error }] : [],
    );
    store.setState((state) => ({ progress: null, failures: [...state.failures, ...failures] }));
    const workIds = new Set(outcomes.flatMap((outcome) => ('workId' in outcome ? [outcome.workId] : [])));
    if (shouldOpen && workIds.size > 0 && !signal.aborted) openRequests.emit([...workIds]);
    return outcomes;
  }

  function importFiles(files: readonly SourceFile[], options: ImportOptions): Promise<ImportOutcome[]> {
    const { signal } = abortController;
    const batch = previousBatch.then(() => runBatch(files, options, signal));
    previousBatch = batch.catch(notices.showError);
    return batch;
  }

  async function openFiles(getFiles: () => Promise<SourceFile[]>): Promise<void> {
    try {
      await importFiles(await getFiles(), { shouldOpen: true });
    } catch (error) {
      notices.showError(error);
    }
  }

  function answerRawFormat(format: RawPcmFormat | null): void {
    store.setState({ rawFormatRequest: null });
    resolveRawFormat?.(format);
    resolveRawFormat = null;
  }

  return {
    store,
    importFiles,
    answerRawFormat,

    pickFiles: () => openFiles(() => services.filePicker.pickFiles()),
    openDemo: () => openFiles(async () => [await services.demoAsset.getFile()]),
    receiveIncomingFiles: () =>
      services.incomingFiles.subscribe(
        (files) => void importFiles(files, { shouldOpen: true }),
        notices.showError,
      ),

    // A native copy or hash cannot be stopped. It ends in the background, and its result is then removed.
    cancel() {
      abortController.abort();
      abortController = new AbortController();
      store.setState({ progress: null });
      answerRawFormat(null);
    },

    dismissFailures: () => store.setState({ failures: [] }),
    setChannelLabels: (workId, labels) => setChannelLabels(dependencies, workId, labels),
    subscribeToOpenRequests: openRequests.subscribe,
  };
}
