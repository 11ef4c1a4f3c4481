import type { IAudioMetadata } from 'music-metadata';

/** Frames that the encoder added before and after the audio. */
export interface EncoderGaps {
  delayFrameCount: number;
  paddingFrameCount: number;
}

/** Tags that change how the audio is decoded. */
export interface StreamTags {
  encoderGaps: EncoderGaps | null;
  channelMask: number | null;
}

/** Finds a tag whose id ends with `name`, or an ID3 comment that has `name` as its description. */
function findTagText(metadata: IAudioMetadata, name: string): string {
  const tag = Object.values(metadata.native)
    .flat()
    .find(({ id }) => id.toUpperCase().endsWith(name));
  if (typeof tag?.value === 'string') return tag.value;
  return metadata.common.comments?.find(({ descriptor }) => descriptor?.toUpperCase() === name)?.text ?? '';
}

export function readStreamTags(metadata: IAudioMetadata): StreamTags {
  const gaps = /^\s*[\da-f]{8} ([\da-f]{8}) ([\da-f]{8})/i.exec(findTagText(metadata, 'ITUNSMPB'));
  const channelMask = parseInt(findTagText(metadata, 'WAVEFORMATEXTENSIBLE_CHANNEL_MASK'), 16);
  return {
    encoderGaps: gaps && { delayFrameCount: parseInt(gaps[1], 16), paddingFrameCount: parseInt(gaps[2], 16) },
    channelMask: Number.isNaN(channelMask) ? null : channelMask,
  };
}
