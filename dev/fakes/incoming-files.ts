import type { SourceFile } from '@/services/file-picker';
import type { IncomingFiles } from '@/services/incoming-files';

export interface FakeIncomingFiles extends IncomingFiles {
  /** Before there is a subscriber, this simulates a cold start. */
  handOver(files: SourceFile[]): void;
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const pendingFiles: SourceFile[] = [];
  let subscriber: ((files: SourceFile[]) => void) | null = null;

  function handOver(files: SourceFile[]): void {
    pendingFiles.push(...files);
    if (subscriber && pendingFiles.length > 0) subscriber(pendingFiles.splice(0));
  }

  return {
    handOver,
    subscribe(listener) {
      subscriber = listener;
      handOver([]);
      return () => {
        subscriber = null;
      };
    },
  };
}
