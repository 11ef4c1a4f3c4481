import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePlayWorks } from '@/components/library/use-play-works';
import { useRuntime } from '@/runtime/runtime-context';

import { ImportFailureSheet } from './import-failure-sheet';
import { ImportProgressCard } from './import-progress-card';
import { RawFormatSheet } from './raw-format-sheet';

/** Shows every import, wherever it was started, and opens Now Playing with what it added. */
export function ImportHost(): ReactElement {
  const { importer } = useRuntime();
  const { playFrom } = usePlayWorks();
  const progress = useStore(importer.store, (state) => (state.rawFormatRequest ? null : state.progress));
  const openWorks = useEffectEvent((workIds: string[]) => playFrom(workIds, 0));

  useEffect(() => importer.subscribeToOpenRequests((workIds) => openWorks(workIds)), [importer]);
  useEffect(() => importer.receiveIncomingFiles(), [importer]);

  return (
    <>
      {progress && <ImportProgressCard progress={progress} onCancel={importer.cancel} />}
      <RawFormatSheet />
      <ImportFailureSheet />
    </>
  );
}
