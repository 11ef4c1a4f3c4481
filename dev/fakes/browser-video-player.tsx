import type { FileSystem } from '@/services/file-system';
import { createEmitter } from '@/services/subscription';
import {
  VIDEO_POSITION_INTERVAL_MS,
  type VideoPlayer,
  type VideoPlayerEvent,
  type VideoSession,
} from '@/services/video-player';

import { toSampleServerUrl } from '../sample-server/sample-address';

export interface BrowserVideoPlayer extends VideoPlayer {
  /** Adds `offsetMs` to the reported position until the next seek. */
  shiftPosition(offsetMs: number): void;
  /** Fails the open session as a decoder error does. */
  failSession(): void;
  /** Every seek target since the page loaded. */
  readonly seekPositionsMs: number[];
}

function getBufferedMs({ buffered, currentTime }: HTMLVideoElement): number {
  for (let index = 0; index < buffered.length; index += 1) {
    const end = buffered.end(index);
    if (buffered.start(index) <= currentTime && currentTime <= end) return (end - currentTime) * 1000;
  }
  return 0;
}

/** Plays through one `<video>` element per session, which moves to whichever view is mounted. */
export function createBrowserVideoPlayer(fileSystem: FileSystem): BrowserVideoPlayer {
  const seekPositionsMs: number[] = [];
  const failures = createEmitter();
  let offsetMs = 0;

  function open(uri: string): VideoSession {
    const { emit, subscribe } = createEmitter<VideoPlayerEvent>();
    const element = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
    element.style.cssText = 'width: 100%; height: 100%; object-fit: contain';
    let rate = 0;

    const emitError = (error: unknown): void => emit({ type: 'error', message: String(error) });
    element.oncanplay = () => emit({ type: 'ready', durationMs: element.duration * 1000 });
    element.onwaiting = () => emit({ type: 'waiting' });
    element.onerror = () => emitError(element.error?.message);
    element.src = uri.startsWith('https:') ? toSampleServerUrl(uri) : fileSystem.getDisplayUri(uri);
    const unsubscribe = failures.subscribe(() => emitError('simulated decoder failure'));
    const timer = setInterval(() => {
      if (element.paused) return;
      emit({ type: 'position', position: { positionMs: element.currentTime * 1000 + offsetMs, ageMs: 0 } });
    }, VIDEO_POSITION_INTERVAL_MS);

    function setRate(nextRate: number): void {
      rate = nextRate;
      if (rate === 0) return element.pause();
      element.playbackRate = rate;
      // A pause rejects the pending play request with AbortError.
      element.play().catch((error: DOMException) => error.name === 'AbortError' || emitError(error));
    }

    function mountElement(container: HTMLDivElement | null): void {
      container?.append(element);
      // A browser pauses an element that leaves the document.
      if (container) setRate(rate);
    }

    return {
      View: () => <div ref={mountElement} style={{ position: 'absolute', inset: 0 }} />,
      subscribe,
      setRate,
      seek(positionMs) {
        offsetMs = 0;
        seekPositionsMs.push(positionMs);
        element.currentTime = positionMs / 1000;
      },
      setScrubbing: (isScrubbing) => element.toggleAttribute('data-scrubbing', isScrubbing),
      getTransferStats: async () => ({
        bufferedMs: getBufferedMs(element),
        observedKbps: null,
        declaredKbps: null,
        byteCount: null,
      }),
      release() {
        clearInterval(timer);
        unsubscribe();
        setRate(0);
        element.removeAttribute('src');
        element.load();
      },
    };
  }

  return {
    open,
    seekPositionsMs,
    failSession: failures.emit,
    shiftPosition(shiftMs) {
      offsetMs += shiftMs;
    },
  };
}
