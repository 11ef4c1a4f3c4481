/** Pentatonic voicings of the chords of D major, so that any degree of one sounds well with any other. */
export const D_MAJOR = [50, 52, 54, 57, 61];
export const B_MINOR = [47, 50, 52, 54, 57];
export const G_MAJOR = [43, 47, 50, 52, 54];
export const A_MAJOR = [45, 47, 50, 52, 54];
export const E_MINOR = [40, 43, 47, 50, 54].map((pitch) => pitch + 12);
export const F_SHARP_MINOR = [42, 45, 49, 52, 57];

export function transposeChords(chords: readonly number[][], semitoneCount: number): number[][] {
  return chords.map((chord) => chord.map((pitch) => pitch + semitoneCount));
}
