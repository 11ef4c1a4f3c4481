import { loadAudioProgram } from '@/db/audio-programs-repository';
import type { Database } from '@/db/database';
import { AppError } from '@/errors/app-error';
import { getDocumentUri } from '@/library/work-storage';
import type { AudioDecoder } from '@/services/audio-decoder';
import type { FileSystem } from '@/services/file-system';
import type { Streams } from '@/streaming/streaming-types';

import { createLocalInputStatus, type AudioInputs } from './audio-inputs';
import { openDecodedWindows } from './decoded-windows';

interface Dependencies {
  services: { fileSystem: FileSystem; audioDecoder: AudioDecoder };
  database: Database;
  streams: Pick<Streams, 'openInput'>;
}

/** Chooses where a work's bytes come from: the network, the platform decoder, or its file. */
export function createAudioInputs({ services, database, streams }: Dependencies): AudioInputs {
  return {
    async open(work) {
      if (work.localPath === null) return streams.openInput(work);
      const uri = getDocumentUri(services.fileSystem, work.localPath);
      if (services.fileSystem.getByteCount(uri) === null)
        throw new AppError('fileMissing', `no file at ${uri}`);

      const program = await loadAudioProgram(database, work.id);
      const { encoding } = program;
      if (encoding.type === 'platform') return openDecodedWindows(services, work, { ...program, encoding });
      return {
        input: { program: { ...program, encoding }, bytes: { type: 'file', uri } },
        status: createLocalInputStatus(),
        // The engine opens and closes the file itself.
        close: () => {},
      };
    },
  };
}
