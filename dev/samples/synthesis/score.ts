import { addSignal, convertPitchToHertz, createSilence, SAMPLE_RATE } from './generators';
import type { Instrument } from './instruments';

const OFFBEAT_GAIN = 0.7;

/** MIDI note numbers, ascending from the root. */
export type Chord = readonly number[];

export interface Part {
  instrument: Instrument;
  /**
   * One bar of equal steps, separated by spaces. A number is a degree of the bar's chord and
   * continues into higher octaves, `+` joins degrees that sound together, and `.` is a rest. Bars that are
   * separated by `|` alternate, and have the same number of steps.
   */
  pattern: string;
  level: number;
  octave?: number;
  /** The first bar and the bar after the last. By default the part plays throughout. */
  bars?: [startIndex: number, endIndex: number];
}

export interface Score {
  durationSeconds: number;
  /** Returns a track that holds every part. */
  renderTrack(...parts: Part[]): Float32Array;
  /** Deals the notes of `part` out to `trackCount` tracks in turn. */
  renderRoundRobin(part: Part, trackCount: number): Float32Array[];
}

export interface ScoreOptions {
  /** One per bar. */
  chords: readonly Chord[];
  barSeconds: number;
  /** A linear gain for each bar, which repeats if it is shorter than the piece. */
  dynamics?: readonly number[];
  /** Time after the last bar, in which the sound dies away. */
  tailSeconds: number;
}

function getPitch(chord: Chord, degree: number): number {
  return chord[degree % chord.length] + 12 * Math.floor(degree / chord.length);
}

export function createScore({ chords, barSeconds, dynamics = [1], tailSeconds }: ScoreOptions): Score {
  const durationSeconds = chords.length * barSeconds + tailSeconds;
  const createTrack = (): Float32Array => createSilence(durationSeconds);

  function playPart(part: Part, tracks: readonly Float32Array[]): void {
    const [startIndex, endIndex] = part.bars ?? [0, chords.length];
    const barPatterns = part.pattern.split('|').map((bar) => bar.trim().split(/\s+/));
    const stepSeconds = barSeconds / barPatterns[0].length;
    const notesByPitch = new Map<number, Float32Array>();
    let noteCount = 0;
    for (let barIndex = startIndex; barIndex < endIndex; barIndex++) {
      barPatterns[barIndex % barPatterns.length].forEach((step, stepIndex) => {
        if (step === '.') return;
        const frameIndex = Math.round((barIndex * barSeconds + stepIndex * stepSeconds) * SAMPLE_RATE);
        const level =
          part.level * dynamics[barIndex % dynamics.length] * (stepIndex % 2 === 0 ? 1 : OFFBEAT_GAIN);
        for (const degree of step.split('+').map(Number)) {
          const pitch = getPitch(chords[barIndex], degree) + 12 * (part.octave ?? 0);
          const note = notesByPitch.get(pitch) ?? part.instrument(convertPitchToHertz(pitch), stepSeconds);
          notesByPitch.set(pitch, note);
          addSignal(tracks[noteCount++ % tracks.length], note, level, frameIndex);
        }
      });
    }
  }

  return {
    durationSeconds,
    renderTrack(...parts) {
      const track = createTrack();
      parts.forEach((part) => playPart(part, [track]));
      return track;
    },
    renderRoundRobin(part, trackCount) {
      const tracks = Array.from({ length: trackCount }, createTrack);
      playPart(part, tracks);
      return tracks;
    },
  };
}
