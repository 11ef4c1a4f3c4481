import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/sharing';

export const nativeSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
