import { encodeRiffChunk, encodeWav } from '@/formats/wav/write-wav';

import { encodeLe, joinBytes } from './build-containers';

/** One `audioObject` with one track. */
export interface AdmTrack {
  /** `audioBlockFormat` elements. */
  blocks: string;
  type?: 'Objects' | 'DirectSpeakers' | 'HOA';
  name?: string;
  objectAttributes?: string;
  objectChildren?: string;
}

const TYPE_LABELS = { DirectSpeakers: '0001', Objects: '0003', HOA: '0004' };

export function formatAdmTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(11, 19)}${((timeMs % 1000) / 1000).toFixed(5).slice(1)}`;
}

/** Without `times` the block lasts as long as its object. */
export function buildBlock(
  position: Record<string, number>,
  times?: [startMs: number, durationMs: number],
  children = '',
): string {
  const attributes = times ? ` rtime="${formatAdmTime(times[0])}" duration="${formatAdmTime(times[1])}"` : '';
  const positions = Object.entries(position).map(
    ([coordinate, value]) => `<position coordinate="${coordinate}">${value.toFixed(10)}</position>`,
  );
  return `<audioBlockFormat audioBlockFormatID="AB_00031001_00000001"${attributes}>\n${positions.join('\n')}\n${children}</audioBlockFormat>\n`;
}

/** Moves as a Dolby master does: a block every 10.67 ms, each with a ramp of 5.2 ms. */
export function buildDolbyBlocks(
  durationMs: number,
  getPosition: (timeMs: number) => Record<string, number>,
): string {
  const blockMs = 512 / 48;
  const children =
    '<cartesian>1</cartesian>\n<jumpPosition interpolationLength="0.005208">1</jumpPosition>\n';
  return Array.from({ length: Math.ceil(durationMs / blockMs) }, (_, index) =>
    buildBlock(getPosition(index * blockMs), [index * blockMs, blockMs], children),
  ).join('');
}

function getIds(
  { type = 'Objects' }: AdmTrack,
  index: number,
): { number: string; format: string; uid: string } {
  const number = (0x1001 + index).toString(16);
  return {
    number,
    format: `${TYPE_LABELS[type]}${number}`,
    uid: `ATU_${(index + 1).toString(16).padStart(8, '0')}`,
  };
}

export function buildAxml(tracks: AdmTrack[], extraElements = ''): string {
  const elements = tracks.map((track, index) => {
    const { number, format, uid } = getIds(track, index);
    const { name = `Object ${index + 1}`, objectAttributes = '', objectChildren = '' } = track;
    return `<audioObject audioObjectID="AO_${number}" audioObjectName="${name}" ${objectAttributes}>
      <audioTrackUIDRef>${uid}</audioTrackUIDRef>${objectChildren}</audioObject>
      <audioChannelFormat audioChannelFormatID="AC_${format}">${track.blocks}</audioChannelFormat>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?><ebuCoreMain><coreMetadata><format><audioFormatExtended>
    ${extraElements}${elements.join('\n')}</audioFormatExtended></format></coreMetadata></ebuCoreMain>`;
}

export function buildChnaChunk(entries: { uid: string; format: string }[]): Uint8Array {
  const rows = entries.map(({ uid, format }, index) =>
    joinBytes(encodeLe(index + 1, 2), `${uid}AT_${format}_01AP_${format}\0`),
  );
  return encodeRiffChunk(
    'chna',
    joinBytes(encodeLe(entries.length, 2), encodeLe(entries.length, 2), ...rows),
  );
}

/** A silent master with `axml` and `chna` after the samples. */
export function buildAdmFile(
  tracks: AdmTrack[],
  { durationMs = 1000, sampleRate = 8000, axml = buildAxml(tracks) } = {},
): Uint8Array {
  return encodeWav({
    sampleRate,
    sampleFormat: 's16',
    channels: tracks.map(() => new Float32Array((durationMs * sampleRate) / 1000)),
    chunks: [encodeRiffChunk('axml', new TextEncoder().encode(axml)), buildChnaChunk(tracks.map(getIds))],
  });
}
