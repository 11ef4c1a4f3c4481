import fs from 'node:fs';
import path from 'node:path';

import { createUnsupportedCodecError } from '@/formats/format-errors';
import { getCodecName } from '@/formats/mp4/codec-config';
import type { AudioDecoder } from '@/services/audio-decoder';
import type { SourceFile } from '@/services/file-picker';
import { writeFile, type FileSystem } from '@/services/file-system';
import type { ImageResizer } from '@/services/image-resizer';

import { createFakeIncomingFiles } from '../dev/fakes/incoming-files';

/** The services of the importer on a phone that has no AAC or ALAC decoder. */
export function createFakeImportServices(fileSystem: FileSystem) {
  const pickedFiles: SourceFile[] = [];
  const audioDecoder: AudioDecoder = {
    getChannelOrder: () => 'wav',
    decodeWindow: ({ config }) => Promise.reject(createUnsupportedCodecError(getCodecName(config.codec))),
  };
  const imageResizer: ImageResizer = {
    async writeDownscaledJpeg(_sourceUri, outputUri, maxSidePixels) {
      writeFile(fileSystem, outputUri, new TextEncoder().encode(`JPEG of ${maxSidePixels} pixels`));
      return true;
    },
  };
  return {
    audioDecoder,
    imageResizer,
    incomingFiles: createFakeIncomingFiles(),
    filePicker: { pickedFiles, pickFiles: async () => pickedFiles.splice(0) },
    demoAsset: {
      async getFile(): Promise<SourceFile> {
        const uri = 'file:///bundle/demo.smxd';
        writeFile(fileSystem, uri, fs.readFileSync(path.join(__dirname, '../assets/demo.smxd')));
        return { uri, name: 'demo.smxd', isTemporary: false };
      },
    },
  };
}
