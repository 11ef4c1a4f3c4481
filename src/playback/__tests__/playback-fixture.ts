import { getDocumentUri } from '@/library/work-storage';

import { createTestRuntime, flushPromises, type TestRuntime } from '../../../test/create-test-runtime';

export function createSine(durationMs: number, { frequencyHz = 1000, sampleRate = 48000, peak = 0.1 } = {}) {
  return Float32Array.from(
    { length: Math.round((durationMs * sampleRate) / 1000) },
    (_, index) => peak * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

/** The amplitude of one frequency in 48 kHz samples. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number): number {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, index) => {
    real += sample * Math.cos((2 * Math.PI * frequencyHz * index) / 48000);
    imaginary += sample * Math.sin((2 * Math.PI * frequencyHz * index) / 48000);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

const TONE_FREQUENCIES_HZ = { A: 500, B: 1000, C: 2000 };

/** A library of three stereo tones titled A, B and C, with the loudness target off. */
export async function createToneLibrary(durationMs = 2000) {
  const app = await createTestRuntime();
  app.settings.update({ targetOn: false });
  const workIds: string[] = [];
  for (const [title, frequencyHz] of Object.entries(TONE_FREQUENCIES_HZ)) {
    const sine = createSine(durationMs, { frequencyHz });
    workIds.push(await app.importWav(title, [sine, sine]));
  }
  for (const workId of workIds) await app.waitUntilMeasured(workId);
  return { app, workIds, playback: app.playback };
}

export function getCurrentTitle(app: TestRuntime): string | undefined {
  return app.playback.store.getState().work?.title;
}

/** The titles of the tones that sound in the next 100 ms, after any fade. */
export async function listAudibleTitles(app: TestRuntime): Promise<string[]> {
  await app.renderOutput(100);
  const samples = await app.renderOutput(100);
  return Object.entries(TONE_FREQUENCIES_HZ)
    .filter(([, frequencyHz]) => measureAmplitude(samples, frequencyHz) > 1e-4)
    .map(([title]) => title);
}

function getWorkFileUri({ library, services }: TestRuntime, workId: string): string {
  return getDocumentUri(services.fileSystem, library.getWork(workId)!.localPath!);
}

export function removeWorkFile(app: TestRuntime, workId: string): void {
  app.services.fileSystem.remove(getWorkFileUri(app, workId));
}

export function truncateWorkFileToHalf(app: TestRuntime, workId: string): void {
  const { files } = app.services.fileSystem;
  const uri = getWorkFileUri(app, workId);
  files.set(uri, files.get(uri)!.slice(0, files.get(uri)!.length / 2));
}

export async function restartApp(app: TestRuntime): Promise<TestRuntime> {
  const restarted = await createTestRuntime({ storage: app.storage });
  await flushPromises();
  return restarted;
}
