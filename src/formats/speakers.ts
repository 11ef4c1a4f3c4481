/** Azimuth is positive to the left and elevation is positive up, as in ITU-R BS.2051. */
export const SPEAKER_DIRECTIONS = {
  L: { azimuthDegrees: 30, elevationDegrees: 0 },
  R: { azimuthDegrees: -30, elevationDegrees: 0 },
  C: { azimuthDegrees: 0, elevationDegrees: 0 },
  Lw: { azimuthDegrees: 60, elevationDegrees: 0 },
  Rw: { azimuthDegrees: -60, elevationDegrees: 0 },
  Lss: { azimuthDegrees: 90, elevationDegrees: 0 },
  Rss: { azimuthDegrees: -90, elevationDegrees: 0 },
  Ls: { azimuthDegrees: 110, elevationDegrees: 0 },
  Rs: { azimuthDegrees: -110, elevationDegrees: 0 },
  Lrs: { azimuthDegrees: 135, elevationDegrees: 0 },
  Rrs: { azimuthDegrees: -135, elevationDegrees: 0 },
  Cs: { azimuthDegrees: 180, elevationDegrees: 0 },
  Ltf: { azimuthDegrees: 45, elevationDegrees: 30 },
  Rtf: { azimuthDegrees: -45, elevationDegrees: 30 },
  Ltm: { azimuthDegrees: 90, elevationDegrees: 30 },
  Rtm: { azimuthDegrees: -90, elevationDegrees: 30 },
  Ltr: { azimuthDegrees: 135, elevationDegrees: 30 },
  Rtr: { azimuthDegrees: -135, elevationDegrees: 30 },
} as const;

export type SpeakerLabel = keyof typeof SPEAKER_DIRECTIONS;
export type ChannelLabel = SpeakerLabel | 'LFE';
