import type { Runtime } from '@/runtime/runtime';
import type { SourceFile } from '@/services/file-picker';
import { writeFile, type FileSystem } from '@/services/file-system';

import type { SampleIndex } from './sample-index';

async function fetchSample(fileSystem: FileSystem, name: string): Promise<SourceFile> {
  const response = await fetch(`/samples/${name}`);
  const uri = `${fileSystem.cacheDirectoryUri}/samples/${name}`;
  writeFile(fileSystem, uri, new Uint8Array(await response.arrayBuffer()));
  return { uri, name, isTemporary: true };
}

/** Adds the samples as a user would: the files through the importer, and the streams by address. */
export async function importSamples({ services, importer, streams }: Runtime): Promise<void> {
  const index: SampleIndex = await (await fetch('/samples/index.json')).json();
  for (const address of index.addresses) await streams.addAddress(address);
  const files = await Promise.all(index.imports.map((name) => fetchSample(services.fileSystem, name)));
  await importer.importFiles(files, { shouldOpen: false });
}
