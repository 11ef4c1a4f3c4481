import type { AudioSource } from '@/formats/audio-program';

/** The room is dark in every theme, so its colours are fixed. */
export const ROOM_COLORS = {
  background: '#060C0F',
  haze: '#10272E',
  structure: '#6FD3E0',
  landmark: '#86B9C1',
  card: '#152126',
  labelBackground: 'rgba(6, 12, 15, 0.7)',
  selection: '#FFFFFF',
  muted: '#8A979B',
  solo: '#FFD25E',
  mute: '#FF8F85',
} as const;

/** Neighbouring entries are far apart in hue, because neighbouring objects are often a stereo pair. */
const OBJECT_COLORS = [
  '#6FE0FF',
  '#FFB866',
  '#B794FF',
  '#6FF0B0',
  '#FF7FA6',
  '#FFE875',
  '#7FAEFF',
  '#F58BFF',
  '#FF9677',
  '#B8F06F',
];
const EAR_LEVEL_SPEAKER_COLOR = '#6FE0FF';
const HEIGHT_SPEAKER_COLOR = '#B794FF';
const LFE_COLOR = '#FFB866';

export function getSourceColor(source: Pick<AudioSource, 'kind' | 'keyframes'>, index: number): string {
  if (source.kind === 'object') return OBJECT_COLORS[index % OBJECT_COLORS.length];
  if (source.kind === 'lfe') return LFE_COLOR;
  return source.keyframes[0].elevationDegrees > 0 ? HEIGHT_SPEAKER_COLOR : EAR_LEVEL_SPEAKER_COLOR;
}
