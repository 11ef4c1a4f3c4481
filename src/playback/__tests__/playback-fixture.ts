import { getDocumentUri } from '@/library/work-storage';

import { createTestRuntime, flushPromises, type TestRuntime } from '../../../test/create-test-runtime';
import { createSine, measureAmplitude } from '../../../test/signals';

const TONE_FREQUENCIES_HZ = { A: 500, B: 1000, C: 2000 };

/** A library of three stereo tones titled A, B and C, with the loudness target off. */
export async function createToneLibrary(durationMs = 2000) {
  const app = await createTestRuntime();
  app.settings.update({ targetOn: false });
  const workIds: string[] = [];
  for (const [title, frequencyHz] of Object.entries(TONE_FREQUENCIES_HZ)) {
    const sine = createSine(frequencyHz, durationMs * 48, 48000, 0.1);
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
