// Pentatonic voicings of the chords of D major. Degree 0 of each is its root, and degree 3 its fifth.
export const D_MAJOR = [50, 52, 54, 57, 59];
export const B_MINOR = [47, 50, 52, 54, 57];
export const G_MAJOR = [43, 45, 47, 50, 52];
export const A_MAJOR = [45, 47, 49, 52, 54];
export const E_MINOR = [52, 55, 57, 59, 62];
export const F_SHARP_MINOR = [42, 45, 47, 49, 52];

export function transposeChords(chords: readonly number[][], semitoneCount: number): number[][] {
  return chords.map((chord) => chord.map((pitch) => pitch + semitoneCount));
}
