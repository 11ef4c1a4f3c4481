/** The field of music-metadata and the role that is stored for it. */
export const CREDIT_ROLES = [
  ['composers', 'Composer'],
  ['lyricists', 'Lyricist'],
  ['writers', 'Writer'],
  ['arrangers', 'Arranger'],
  ['conductors', 'Conductor'],
  ['performer:instrument', 'Performer'],
  ['producers', 'Producer'],
  ['engineers', 'Engineer'],
  ['mixers', 'Mixer'],
  ['remixers', 'Remixer'],
  ['djMixers', 'DJ mixer'],
  ['technicians', 'Technician'],
  ['directors', 'Director'],
] as const;
