import type { ComponentProps, ReactElement } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

import { EnergyScrubber } from '../energy/energy-scrubber';

type PlaybackScrubberProps = Pick<
  ComponentProps<typeof EnergyScrubber>,
  'work' | 'tone' | 'hasTimeLabels' | 'onScrubStart'
>;

/** The energy curve of the current work. The picture follows a drag, and the sound resumes where it ends. */
export function PlaybackScrubber(props: PlaybackScrubberProps): ReactElement {
  const { playback, video } = useRuntime();
  return (
    <EnergyScrubber
      {...props}
      getPositionMs={playback.getPositionMs}
      onScrub={video.scrubTo}
      onScrubEnd={(positionMs) => {
        playback.seek(positionMs);
        video.scrubTo(null);
      }}
    />
  );
}
