import type { FilePicker, SourceFile } from '@/services/file-picker';
import { writeFile, type FileSystem } from '@/services/file-system';
import { INCOMING_PATH } from '@/services/incoming-files';

/** Copies browser files into the app's cache, as iOS does with picked and handed-over files. */
export function copyBrowserFiles(fileSystem: FileSystem, files: readonly File[]): Promise<SourceFile[]> {
  return Promise.all(
    files.map(async (file) => {
      const uri = `${fileSystem.cacheDirectoryUri}/${INCOMING_PATH}/${crypto.randomUUID()}`;
      writeFile(fileSystem, uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, isTemporary: true };
    }),
  );
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickFiles: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
        input.onchange = () => resolve(copyBrowserFiles(fileSystem, Array.from(input.files ?? [])));
        input.oncancel = () => resolve([]);
        input.click();
      }),
  };
}
