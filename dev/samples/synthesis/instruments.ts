import { addSignal, addSine, applyEnvelope, createNoise, createSilence } from './generators';

/**
 * Returns one note. `frequencyHertz` is the centre of the noise band of an unpitched instrument, and an
 * instrument that decays by itself ignores `durationSeconds`.
 */
export type Instrument = (frequencyHertz: number, durationSeconds: number) => Float32Array;

type Mode = [frequencyRatio: number, amplitude: number, decaySeconds: number];

/** A decaying sound is cut after this many time constants, at -43 dB. */
const DECAY_COUNT = 5;

/** The short noise of the strike carries the high frequencies by which the ear tells above from behind. */
function createStruckInstrument(strikeLevel: number, ...modes: Mode[]): Instrument {
  return (frequencyHertz) => {
    const note = createSilence(DECAY_COUNT * Math.max(...modes.map((mode) => mode[2])));
    for (const [frequencyRatio, amplitude, decaySeconds] of modes) {
      const sine = addSine(
        createSilence(DECAY_COUNT * decaySeconds),
        frequencyHertz * frequencyRatio,
        amplitude,
      );
      addSignal(note, applyEnvelope(sine, { attackSeconds: 0.003, decaySeconds }));
    }
    const strikeEnvelope = { attackSeconds: 0.001, decaySeconds: 0.006, releaseSeconds: 0.01 };
    addSignal(note, applyEnvelope(createNoise(0.04, 6000), strikeEnvelope), strikeLevel);
    return note;
  };
}

/** Each harmonic is a pair of detuned sines, which beat slowly against each other. */
function createSustainedInstrument(
  attackSeconds: number,
  detune: number,
  ...amplitudes: number[]
): Instrument {
  return (frequencyHertz, durationSeconds) => {
    const note = createSilence(durationSeconds + attackSeconds);
    amplitudes.forEach((amplitude, index) => {
      addSine(note, frequencyHertz * (index + 1), amplitude * 0.7);
      addSine(note, frequencyHertz * (index + 1) * (1 + detune), amplitude * 0.3);
    });
    return applyEnvelope(note, { attackSeconds, releaseSeconds: attackSeconds, decaySeconds: Infinity });
  };
}

function createNoiseInstrument(attackSeconds: number, decaySeconds: number): Instrument {
  return (frequencyHertz) =>
    applyEnvelope(createNoise(DECAY_COUNT * decaySeconds, frequencyHertz), { attackSeconds, decaySeconds });
}

export const bell = createStruckInstrument(
  0.15,
  [1, 1, 0.7],
  [2, 0.3, 0.45],
  [4.2, 0.14, 0.2],
  [8.1, 0.08, 0.08],
);
export const glass = createStruckInstrument(
  0.1,
  [1, 1, 0.5],
  [1.003, 0.4, 0.6],
  [3, 0.15, 0.2],
  [6.3, 0.08, 0.07],
);
export const marimba = createStruckInstrument(0.35, [1, 1, 0.22], [4, 0.3, 0.07], [9.9, 0.12, 0.025]);
export const harp = createStruckInstrument(
  0.12,
  [1, 1, 0.6],
  [2, 0.5, 0.4],
  [3, 0.25, 0.25],
  [4, 0.14, 0.15],
  [6, 0.06, 0.08],
);
export const piano = createStruckInstrument(
  0.04,
  [1, 1, 0.9],
  [2.001, 0.4, 0.6],
  [3.004, 0.14, 0.35],
  [4.01, 0.07, 0.2],
);
export const droplet = createStruckInstrument(0.6, [1, 1, 0.05], [2.4, 0.3, 0.02]);

export const pad = createSustainedInstrument(1.2, 0.004, 1, 0.4, 0.18, 0.08);
export const choir = createSustainedInstrument(0.8, 0.006, 1, 0.6, 0.12, 0.2, 0.06);
export const bass = createSustainedInstrument(0.12, 0, 1, 0.35, 0.1);

export const shaker = createNoiseInstrument(0.012, 0.03);
export const brush = createNoiseInstrument(0.02, 0.07);

/** A swell of noise that lasts the whole note: wind, surf or distant rain. */
export const swell: Instrument = (frequencyHertz, durationSeconds) =>
  applyEnvelope(createNoise(durationSeconds, frequencyHertz), {
    attackSeconds: durationSeconds * 0.4,
    releaseSeconds: durationSeconds * 0.6,
    decaySeconds: Infinity,
  });
