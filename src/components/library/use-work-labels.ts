import { useTranslation } from 'react-i18next';

import type { Work } from '@/library/work';

export interface WorkLabels {
  /** Such as "7.1.4", "24 objects" or "Stereo". */
  getFormatLabel(work: Work): string;
  getArtistLabel(work: Pick<Work, 'artist'>): string;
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
    getArtistLabel: ({ artist }) => artist || t('common.unknownArtist'),
  };
}
