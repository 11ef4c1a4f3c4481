import { requireNativeModule, type NativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { SourceFile } from '@/services/file-picker';
import { INCOMING_PATH, type IncomingFiles } from '@/services/incoming-files';

declare class IncomingFilesModule extends NativeModule<{ onFilesQueued(): void }> {
  takeFiles(): Promise<{ uri: string; name: string }[]>;
}

/** Links carry neither the files of a share intent nor the name of a content URI, so a module reads both. */
const androidIncomingFiles: IncomingFiles = {
  subscribe(listener, onError) {
    const nativeModule = requireNativeModule<IncomingFilesModule>('IncomingFiles');
    const deliverFiles = (): void => {
      nativeModule.takeFiles().then((files) => {
        if (files.length > 0) listener(files.map((file) => ({ ...file, isTemporary: false })));
      }, onError);
    };
    const subscription = nativeModule.addListener('onFilesQueued', deliverFiles);
    deliverFiles();
    return () => subscription.remove();
  },
};

/** iOS copies a handed-over file into an inbox. Moving it out at once ensures that it is delivered once. */
function takeInboxFiles(url: string | null): SourceFile[] {
  const inbox = new Directory(Paths.document, 'Inbox');
  const entries = inbox.exists ? inbox.list() : [];
  // The copy can also be in an inbox below the temporary directory.
  if (url && /^file:.*\/tmp\/[^/]*Inbox\//.test(url)) entries.push(new File(url));
  return entries.flatMap((entry) => {
    if (!(entry instanceof File) || !entry.exists) return [];
    const { name } = entry;
    const destination = new File(Paths.cache, INCOMING_PATH, randomUUID());
    destination.parentDirectory.create({ idempotent: true });
    entry.moveSync(destination);
    return [{ uri: destination.uri, name, isTemporary: true }];
  });
}

const iosIncomingFiles: IncomingFiles = {
  subscribe(listener, onError) {
    const deliverFiles = (url: string | null): void => {
      try {
        const files = takeInboxFiles(url);
        if (files.length > 0) listener(files);
      } catch (error) {
        onError(error);
      }
    };
    const subscription = Linking.addEventListener('url', ({ url }) => deliverFiles(url));
    deliverFiles(Linking.getLinkingURL());
    return () => subscription.remove();
  },
};

export const nativeIncomingFiles = Platform.OS === 'android' ? androidIncomingFiles : iosIncomingFiles;
