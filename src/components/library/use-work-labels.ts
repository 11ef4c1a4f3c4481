import { useTranslation } from 'react-i18next';

import type { Work } from '@/library/work';

export interface WorkLabels {
  /** Such as "7.1.4", "24 objects" or "Stereo". */
  getFormatLabel(work: Work): string;
  getArtistLabel(work: Pick<Work, 'artist'>): string;
  /** "Streamed" or "Downloaded". Null for an imported work. */
  getLocationLabel(work: Work): string | null;
}

/** Joins independent facts into one line, leaving out the missing ones. */
export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function useWorkLabels(): WorkLabels {
  const { t } = useTranslation();
  return {
    getFormatLabel({ objectCount, channelLayout, format }) {
      if (objectCount > 0) return t('library.format.objects', { count: objectCount });
      if (channelLayout === '1.0') return t('library.format.mono');
      if (channelLayout === '2.0') return t('library.format.stereo');
      return channelLayout || format.container;
    },
    getLocationLabel({ source, downloadState }) {
      if (source === 'local') return null;
      return t(downloadState === 'done' ? 'library.menu.downloaded' : 'library.menu.streamed');
    },
    getArtistLabel: ({ artist }) => artist || t('common.unknownArtist'),
  };
}
