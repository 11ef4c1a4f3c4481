import { createStore } from 'zustand/vanilla';

import { insertPackedMeasurement } from '@/db/measurements-repository';
import { measurements as measurementsTable } from '@/db/tables/measurements';
import { AppError } from '@/errors/app-error';
import type { Work } from '@/library/work';
import type { InputStatus } from '@/playback/audio-inputs';
import type { AudioInput } from '@/services/audio-input';
import type { AnalysisOptions } from '@/services/loudness-analyzer';
import { createEmitter } from '@/services/subscription';

import { createMeasurement } from '../../../test/create-measurement';
import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import type { Measurement } from '../measurement';
import { createMeasurements } from '../measurements';

const MEASUREMENT = createMeasurement();
const FIRST = createWork({ id: 'first', addedAt: '2027-01-01T00:00:00.000Z' });
const SECOND = createWork({ id: 'second', addedAt: '2027-01-02T00:00:00.000Z' });
const STREAM = createWork({ id: 'stream', source: 'stream', localPath: null });

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

interface Job extends AnalysisOptions {
  resolve(measurement: Measurement): void;
  reject(error: Error): void;
}

async function createFixture(works: Work[]) {
  const { database, library } = await createTestLibrary(works);
  const foreground = createEmitter<boolean>();
  const inputStatus = createStore<InputStatus>(() => ({
    obstacle: null,
    error: null,
    receivedByteCount: null,
  }));
  const openedWorkIds: string[] = [];
  const jobs: Job[] = [];
  const close = jest.fn();
  const setPaused = jest.fn();
  const analyze = (_: AudioInput, options?: AnalysisOptions) =>
    new Promise<Measurement>((resolve, reject) => {
      options?.signal?.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted')));
      jobs.push({ ...options, resolve, reject });
    });
  const dependencies = {
    database,
    library,
    notices: { showError: jest.fn() },
    services: {
      loudnessAnalyzer: { analyze, setPaused },
      device: { isInForeground: () => true, subscribeToForeground: foreground.subscribe },
    },
    audioInputs: {
      async open(work: Work) {
        openedWorkIds.push(work.id);
        return { input: {} as AudioInput, status: inputStatus, close };
      },
    },
  };
  const measurements = createMeasurements(dependencies);
  await flushPromises();

  async function settleJob(outcome: Measurement | Error) {
    await flushPromises();
    if (outcome instanceof Error) jobs.at(-1)!.reject(outcome);
    else jobs.at(-1)!.resolve(outcome);
    await flushPromises();
  }
  const restartApp = () => createMeasurements(dependencies);
  return {
    measurements,
    database,
    library,
    foreground,
    inputStatus,
    openedWorkIds,
    jobs,
    close,
    setPaused,
    settleJob,
    restartApp,
  };
}

it('measures a work that is added, and reports it', async () => {
  const { measurements, library, settleJob, close } = await createFixture([]);
  const listener = jest.fn();
  measurements.subscribe(listener);
  library.addWork(FIRST);
  await settleJob(MEASUREMENT);
  expect(measurements.getState('first')).toEqual({ status: 'done', measurement: MEASUREMENT });
  expect(listener.mock.calls).toEqual([['first']]);
  expect(close).toHaveBeenCalledTimes(1);
});

it('measures one work at a time, oldest first', async () => {
  const { openedWorkIds, settleJob } = await createFixture([SECOND, FIRST]);
  expect(openedWorkIds).toEqual(['first']);
  await settleJob(MEASUREMENT);
  expect(openedWorkIds).toEqual(['first', 'second']);
});

it('publishes the progress', async () => {
  const { measurements, jobs } = await createFixture([FIRST]);
  jobs[0].onProgress!(0.4);
  expect(measurements.store.getState()).toEqual({ workId: 'first', progress: 0.4 });
});

it('interrupts an analysis for the playing work, and returns to it', async () => {
  const { measurements, openedWorkIds, settleJob } = await createFixture([FIRST, SECOND]);
  measurements.prioritize(['second']);
  await settleJob(MEASUREMENT);
  expect(openedWorkIds).toEqual(['first', 'second', 'first']);
});

it('resumes with the unfinished work after a restart', async () => {
  const { settleJob, restartApp } = await createFixture([FIRST, SECOND]);
  await settleJob(MEASUREMENT);
  expect(restartApp().store.getState().workId).toBe('second');
});

it('keeps a failure across a restart instead of trying again', async () => {
  const { settleJob, restartApp, openedWorkIds } = await createFixture([FIRST]);
  await settleJob(new AppError('corruptFile', 'bad frame'));
  expect(restartApp().getState('first')).toMatchObject({ status: 'error', error: { code: 'corruptFile' } });
  expect(openedWorkIds).toEqual(['first']);
});

it('measures a failed work again on retry', async () => {
  const { measurements, settleJob } = await createFixture([FIRST]);
  await settleJob(new AppError('fileMissing', 'no file'));
  measurements.retry('first');
  expect(measurements.getState('first').status).toBe('pending');
  await settleJob(MEASUREMENT);
  expect(measurements.getState('first').status).toBe('done');
});

it('fails with the error of a provider that gives up', async () => {
  const { measurements, inputStatus } = await createFixture([FIRST]);
  inputStatus.setState({ error: new AppError('unsupportedCodec', 'no decoder', { codec: 'ALAC' }) });
  await flushPromises();
  expect(measurements.getState('first')).toMatchObject({
    error: { code: 'unsupportedCodec', details: { codec: 'ALAC' } },
  });
});

it('measures again when the layout changes', async () => {
  const { measurements, library, settleJob } = await createFixture([FIRST]);
  await settleJob(MEASUREMENT);
  library.notifyAudioChanged('first');
  expect(measurements.getMeasurement('first')).toBeNull();
  await settleJob(createMeasurement({ integratedLufs: -21.5 }));
  expect(measurements.getMeasurement('first')?.integratedLufs).toBe(-21.5);
});

it('discards a result for the old layout that arrives after a change', async () => {
  const { measurements, library, jobs } = await createFixture([FIRST]);
  jobs[0].resolve(MEASUREMENT);
  library.notifyAudioChanged('first');
  await flushPromises();
  expect(measurements.getState('first').status).toBe('pending');
});

it('stops and stores nothing for a deleted work', async () => {
  const { measurements, database, library } = await createFixture([FIRST]);
  library.deleteWork('first');
  await flushPromises();
  expect(measurements.store.getState().workId).toBeNull();
  expect(database.select().from(measurementsTable).all()).toEqual([]);
});

it('never opens a stream that is not downloaded', async () => {
  const { measurements, openedWorkIds } = await createFixture([STREAM]);
  measurements.prioritize(['stream']);
  expect(openedWorkIds).toEqual([]);
});

it('shows the packed measurement of a download until the device has its own', async () => {
  const { measurements, database, library, settleJob } = await createFixture([]);
  library.addWork(STREAM, () => insertPackedMeasurement(database, 'stream', MEASUREMENT));
  library.updateWork('stream', { localPath: 'downloads/stream/work.smxd' });
  library.notifyAudioChanged('stream');
  expect(measurements.getMeasurement('stream')).toEqual(MEASUREMENT);
  await settleJob(createMeasurement({ integratedLufs: -20 }));
  expect(measurements.getMeasurement('stream')?.integratedLufs).toBe(-20);
});

it('pauses the analyzer in the background', async () => {
  const { foreground, setPaused } = await createFixture([]);
  foreground.emit(false);
  foreground.emit(true);
  expect(setPaused.mock.calls).toEqual([[false], [true], [false]]);
});
