import { accessSync } from 'node:fs';

import { SAMPLE_RATE, type Measurement } from './measurement';

/** Reads a SimpleFreeFieldHRIR file with spherical source positions. Receiver 0 is taken as the left ear. */
async function readSofa(path: string): Promise<Measurement[]> {
  accessSync(path);
  const { Dataset, File, ready } = await import('h5wasm/node');
  await ready;
  const file = new File(path, 'r');

  function readDataset(name: string): Float64Array {
    const dataset = file.get(name);
    const values = dataset instanceof Dataset ? dataset.value : null;
    if (!(values instanceof Float64Array)) throw new Error(`${path} has no float64 dataset ${name}`);
    return values;
  }

  try {
    const [sampleRate] = readDataset('Data.SamplingRate');
    if (sampleRate !== SAMPLE_RATE)
      throw new Error(`Data.SamplingRate is ${sampleRate}, expected ${SAMPLE_RATE}`);
    const positions = readDataset('SourcePosition');
    const taps = readDataset('Data.IR');
    const directionCount = positions.length / 3;
    const tapCount = taps.length / directionCount / 2;
    return Array.from({ length: directionCount }, (_, index) => ({
      azimuthDegrees: positions[3 * index],
      elevationDegrees: positions[3 * index + 1],
      left: taps.slice(2 * index * tapCount, (2 * index + 1) * tapCount),
      right: taps.slice((2 * index + 1) * tapCount, (2 * index + 2) * tapCount),
    }));
  } finally {
    file.close();
  }
}

/** Runs `command` on the file that the first argument names. An error is printed and sets exit status 1. */
export function runSofaCommand(command: (measurements: Measurement[]) => void): void {
  const sofaPath = process.argv[2];
  (sofaPath ? readSofa(sofaPath) : Promise.reject(new Error('the argument SOFA_PATH is missing')))
    .then(command)
    .catch((error: unknown) => {
      console.error(String(error));
      process.exitCode = 1;
    });
}
