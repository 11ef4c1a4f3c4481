import { SPEAKER_DIRECTIONS, type ChannelLabel, type SpeakerLabel } from '../speakers';
import type { AdmElement } from './adm-document';
import { convertToVector, type PolarPosition } from './room-position';

export interface AdmSpeaker {
  /** The nearest label, where the speaker has none of its own. */
  label: ChannelLabel;
  position: PolarPosition;
}

/** The speakers of the common definitions AC_00010001 onwards (ITU-R BS.2094). */
// prettier-ignore
const COMMON_SPEAKER_LABELS = [
  'M+030', 'M-030', 'M+000', 'LFE', 'M+110', 'M-110', 'M+022', 'M-022', 'M+180', 'M+090',
  'M-090', 'T+000', 'U+030', 'U+000', 'U-030', 'U+110', 'U+180', 'U-110', 'U+090', 'U-090',
  'B+000', 'B+045', 'B-045', 'M+060', 'M-060', 'M+135', 'M-135', 'M+135', 'M-135', 'U+135',
  'U-135', 'LFE1', 'LFE2', 'U+045', 'U-045', 'M+025', 'M-025', 'M+045', 'M-045', 'UH+180',
];
const LAYER_ELEVATIONS: Record<string, number> = { B: -30, M: 0, U: 30, UH: 45, T: 90 };
const SPEAKER_LABELS = Object.keys(SPEAKER_DIRECTIONS) as SpeakerLabel[];

function getLabelPosition(label: SpeakerLabel): PolarPosition {
  return { ...SPEAKER_DIRECTIONS[label], distanceMeters: 1 };
}

/** Reads a Dolby label such as `RC_Lts`, or a BS.2051 label such as `U-045`, which may be a URN. */
function parseSpeakerLabel(text: string): PolarPosition | null {
  const dolbyName = text.replace(/^RC_/, '').replace(/ts$/, 'tm');
  const label = SPEAKER_LABELS.find((name) => name === dolbyName);
  if (label) return getLabelPosition(label);
  const match = /(?:^|:)(B|M|UH|U|T)([+-]\d{3})/.exec(text);
  if (!match) return null;
  return {
    azimuthDegrees: Number(match[2]),
    elevationDegrees: LAYER_ELEVATIONS[match[1]],
    distanceMeters: 1,
  };
}

function findNearestLabel(position: PolarPosition): SpeakerLabel {
  const vector = convertToVector(position);
  const similarities = SPEAKER_LABELS.map((label) =>
    convertToVector(getLabelPosition(label)).reduce((sum, value, axis) => sum + value * vector[axis], 0),
  );
  return SPEAKER_LABELS[similarities.indexOf(Math.max(...similarities))];
}

/** Places a channel by its label, or else by its position. Returns null if the file gives neither. */
export function resolveSpeaker(
  channelFormatId: string,
  channelFormat: AdmElement | undefined,
): AdmSpeaker | null {
  const commonLabel = COMMON_SPEAKER_LABELS[parseInt(channelFormatId.slice(7), 16) - 1] ?? '';
  const labels = [...(channelFormat?.speakerLabels ?? []), commonLabel];
  if (channelFormat?.isLowFrequency || labels.some((label) => label.includes('LFE'))) {
    return { label: 'LFE', position: getLabelPosition('C') };
  }
  const position = labels.map(parseSpeakerLabel).find(Boolean) ?? channelFormat?.trajectory?.keyframes[0];
  if (!position) return null;
  const { azimuthDegrees, elevationDegrees } = position;
  const unitPosition = { azimuthDegrees, elevationDegrees, distanceMeters: 1 };
  return { label: findNearestLabel(unitPosition), position: unitPosition };
}
