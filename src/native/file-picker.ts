import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePicker } from '@/services/file-picker';

export const nativeFilePicker: FilePicker = {
  async pickFiles() {
    // Any type may be picked, because the content decides. The library's own copy would block the main thread.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    // The iOS picker delivers a copy in the app's temporary directory; Android delivers a content URI.
    return (assets ?? []).map(({ uri, name }) => ({ uri, name, isTemporary: Platform.OS === 'ios' }));
  },
};
