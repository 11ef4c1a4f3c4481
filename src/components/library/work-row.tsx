import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVideoFormat } from '@/components/video/use-video-format';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';

import { ArtworkBadge } from './artwork-badge';
import { MediaRow, ROW_ARTWORK_STYLE, type MediaRowProps } from './media-row';
import { MenuButton } from './menu-button';
import { useIsCurrentWork, useWork } from './use-work';
import { joinFacts, useWorkLabels } from './use-work-labels';
import { WorkArtwork } from './work-artwork';

interface WorkRowProps extends Omit<MediaRowProps, 'artwork' | 'title' | 'details'> {
  workId: string;
  /** Replaces the line with the format and the duration. */
  detail?: string;
  /** Shows a wide picture, the picture's format and the play count. */
  isVideoLayout?: boolean;
  /** Adds a menu button, and the same action on a long press. */
  onOpenMenu?(): void;
}

function VideoRow({
  work,
  ...props
}: Omit<MediaRowProps, 'artwork' | 'details'> & { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getArtistLabel, getFormatLabel } = useWorkLabels();
  const format = useVideoFormat(work.id) ?? getFormatLabel(work);
  // No-break spaces make a narrow row wrap before the play count instead of inside it.
  const playCount = t('library.playCount', { count: work.playCount }).replaceAll(' ', '\u00a0');
  const details = [getArtistLabel(work), joinFacts(format, playCount)];
  const duration = formatDuration(work.durationMs);
  return (
    <MediaRow
      aria-label={[work.title, ...details, duration].join(', ')}
      {...props}
      details={details}
      artwork={
        <WorkArtwork work={work} style={styles.videoArtwork}>
          <ArtworkBadge corner="bottomEnd" label={duration} />
        </WorkArtwork>
      }
    />
  );
}

export function WorkRow({
  workId,
  detail,
  isVideoLayout,
  onOpenMenu,
  trailing,
  ...props
}: WorkRowProps): ReactElement | null {
  const work = useWork(workId);
  const isCurrent = useIsCurrentWork(workId);
  const { formatDuration } = useFormatters();
  const { getArtistLabel, getFormatLabel, getLocationLabel } = useWorkLabels();
  if (!work) return null;

  const rowProps = {
    onLongPress: onOpenMenu,
    ...props,
    title: work.title,
    titleColor: isCurrent ? ('primary' as const) : undefined,
    trailing: (
      <>
        {onOpenMenu && <MenuButton title={work.title} onPress={onOpenMenu} />}
        {trailing}
      </>
    ),
  };
  if (isVideoLayout) return <VideoRow {...rowProps} work={work} />;
  return (
    <MediaRow
      {...rowProps}
      artwork={<WorkArtwork work={work} style={ROW_ARTWORK_STYLE} />}
      details={[
        getArtistLabel(work),
        detail ?? joinFacts(getFormatLabel(work), formatDuration(work.durationMs), getLocationLabel(work)),
      ]}
    />
  );
}

const styles = StyleSheet.create({ videoArtwork: { ...ROW_ARTWORK_STYLE, width: 112, height: 66 } });
