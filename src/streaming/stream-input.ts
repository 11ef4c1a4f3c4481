import { createStore } from 'zustand/vanilla';

import { toAppError, type AppError } from '@/errors/app-error';
import type { PackageHeader } from '@/formats/package/header';
import { createPackageProgram } from '@/formats/package/read-package';
import type { Work } from '@/library/work';
import type { InputStatus, OpenAudioInput } from '@/playback/audio-inputs';
import type { Network } from '@/services/network';
import type { Unsubscribe } from '@/services/subscription';

import type { SendRequest } from './http-client';
import {
  computeRetryDelayMs,
  findMissingRun,
  getReadAheadWindow,
  isRefillDue,
  type SegmentRun,
} from './read-ahead';
import { streamRange } from './remote-file';
import type { Schedule } from './scheduler';
import { createSegmentAssembler, type SegmentAssembler } from './segment-assembler';
import type { SegmentCache } from './segment-cache';
import { computeAudioBitrateKbps, getRemotePackage } from './streamed-package';
import type { ThroughputMeter } from './throughput-meter';

/**
 * A busy or failing server gets this many attempts in a row, and more while cached audio is left to play. An
 * unreachable one is retried without end.
 */
const MAX_SERVER_FAILURE_COUNT = 4;
/** A slow link is only worth a message when fewer segments than this are cached. */
const LOW_BUFFER_SEGMENT_COUNT = 3;

export interface StreamInputDependencies {
  sendRequest: SendRequest;
  network: Network;
  schedule: Schedule;
  throughput: ThroughputMeter;
  segmentCache: SegmentCache;
}

function hasTemporaryStatus({ details }: AppError): boolean {
  const status = Number(details.status);
  return status >= 500 || status === 408 || status === 429;
}

/** Keeps the segments ahead of the decoder in the cache, with one ranged GET at a time. */
export function openStreamInput(
  { sendRequest, network, schedule, throughput, segmentCache }: StreamInputDependencies,
  work: Work,
  header: PackageHeader,
): OpenAudioInput {
  const { audio } = header.manifest;
  const audioOffset = header.byteCount + audio.offset;
  const program = createPackageProgram(audio, header, 0);
  const boundaries = [...program.encoding.segments.map(({ offset }) => offset), audio.length];
  const status = createStore<InputStatus>(() => ({ obstacle: null, error: null, receivedByteCount: 0 }));

  let readAhead: SegmentRun = { startIndex: 0, endIndex: 0 };
  let assembler: SegmentAssembler | null = null;
  let transfer: AbortController | null = null;
  let cancelRetry: Unsubscribe | null = null;
  let failureCount = 0;
  let receivedByteCount = 0;
  let isClosed = false;

  function setObstacle(obstacle: InputStatus['obstacle']): void {
    if (obstacle !== status.getState().obstacle) status.setState({ obstacle });
  }

  async function storeSegment(index: number, bytes: Uint8Array): Promise<void> {
    if (isClosed) return;
    await segmentCache.add(work.id, index, bytes);
    status.setState({ receivedByteCount });
  }

  async function fetchRun(run: SegmentRun, signal: AbortSignal): Promise<void> {
    const current =
      assembler?.getIndex() === run.startIndex
        ? assembler
        : createSegmentAssembler(header.segments, run.startIndex, storeSegment);
    assembler = current;
    const startOffset = boundaries[run.startIndex] + current.getFilledByteCount();
    const range = { offset: audioOffset + startOffset, length: boundaries[run.endIndex] - startOffset };

    async function receiveBytes(bytes: Uint8Array): Promise<void> {
      failureCount = 0;
      receivedByteCount += bytes.length;
      const isBufferLow = current.getIndex() - readAhead.startIndex < LOW_BUFFER_SEGMENT_COUNT;
      const isLinkSlow = (throughput.getKbps() ?? Infinity) < computeAudioBitrateKbps(audio);
      setObstacle(isBufferLow && isLinkSlow ? 'slowLink' : null);
      await current.push(bytes);
    }

    await streamRange(sendRequest, getRemotePackage(work), range, receiveBytes, signal);
  }

  function handleFailure(error: AppError): void {
    failureCount++;
    const hasAttemptsLeft =
      failureCount < MAX_SERVER_FAILURE_COUNT || segmentCache.has(work.id, readAhead.startIndex);
    const isRetryable = error.code === 'offline' || (hasTemporaryStatus(error) && hasAttemptsLeft);
    if (!isRetryable) return status.setState({ obstacle: null, error });
    // One drop usually ends with the first retry, before the listener could read a message.
    if (error.code === 'offline' && (failureCount > 1 || network.getType() === 'none'))
      setObstacle('offline');
    cancelRetry = schedule(computeRetryDelayMs(failureCount), () => {
      cancelRetry = null;
      updateTransfer();
    });
  }

  async function runTransfer(run: SegmentRun): Promise<void> {
    const controller = new AbortController();
    transfer = controller;
    const error = await fetchRun(run, controller.signal).then(() => null, toAppError);
    if (controller.signal.aborted) return;
    transfer = null;
    if (error) handleFailure(error);
    else updateTransfer();
  }

  function stopTransfer(): void {
    // An aborted transfer may still be storing a segment, so its assembler is not used again.
    if (transfer) assembler = null;
    transfer?.abort();
    transfer = null;
    cancelRetry?.();
    cancelRetry = null;
  }

  function updateTransfer(): void {
    if (isClosed || status.getState().error) return;
    const run = findMissingRun(readAhead, (index) => segmentCache.has(work.id, index));
    if (!run) return setObstacle(null);
    // The decoder can see a segment just before the assembler moves on, which is no reason to reconnect.
    const distance = run.startIndex - (assembler?.getIndex() ?? Infinity);
    if (distance !== 0 && distance !== 1) stopTransfer();
    if (!transfer && !cancelRetry && isRefillDue(readAhead, run, header.segments.length))
      void runTransfer(run);
  }

  const unpin = segmentCache.pin(
    (workId, index) => workId === work.id && index >= readAhead.startIndex && index < readAhead.endIndex,
  );
  // A connection does not survive a change of network, and a new network is a reason to retry at once.
  const unsubscribe = network.subscribe(() => {
    stopTransfer();
    updateTransfer();
  });

  return {
    status,
    input: {
      program,
      bytes: {
        type: 'chunks',
        directoryUri: segmentCache.getDirectoryUri(work.id),
        boundaries,
        onChunkRequested(index) {
          readAhead = getReadAheadWindow(boundaries, audio.segmentFrameCount / audio.sampleRate, index);
          updateTransfer();
        },
      },
    },
    close() {
      isClosed = true;
      stopTransfer();
      unpin();
      unsubscribe();
    },
  };
}
