import { createEmitter } from '@/services/subscription';
import {
  VIDEO_POSITION_INTERVAL_MS,
  type VideoPlayer,
  type VideoPlayerEvent,
  type VideoSession,
} from '@/services/video-player';

export interface SimulatedPlayerOptions {
  durationMs?: number;
  /** Speed of the player's clock relative to the sound's. */
  clockRatio?: number;
  getSeekDurationMs?: () => number;
  /** Android reports the target and a wait during a seek. iOS may report the old position and no wait. */
  platform?: 'android' | 'ios';
}

export interface SimulatedSession extends VideoSession {
  uri: string;
  seekPositionsMs: number[];
  rates: number[];
  isScrubbing: boolean;
  isReleased: boolean;
  emit(event: VideoPlayerEvent): void;
  getPositionMs(): number;
  shiftPosition(offsetMs: number): void;
  stall(durationMs: number): void;
}

const LOAD_DURATION_MS = 50;

/** A player without pixels that runs on timers, so that fake timers can play an hour in a second. */
function openSession(uri: string, options: SimulatedPlayerOptions): SimulatedSession {
  const {
    durationMs = Infinity,
    clockRatio = 1,
    getSeekDurationMs = () => 60,
    platform = 'android',
  } = options;
  const { emit, subscribe } = createEmitter<VideoPlayerEvent>();
  let positionMs = 0;
  let updatedAtMs = performance.now();
  let rate = 0;
  let busyTimer: ReturnType<typeof setTimeout> | null = null;

  function getPositionMs(): number {
    const elapsedMs = performance.now() - updatedAtMs;
    updatedAtMs += elapsedMs;
    if (busyTimer === null) positionMs = Math.min(durationMs, positionMs + elapsedMs * rate * clockRatio);
    return positionMs;
  }

  /** Freezes for `busyMs` and then continues from `resumeMs`. */
  function freeze(busyMs: number, resumeMs: number, reportsWait: boolean): void {
    getPositionMs();
    if (busyTimer !== null) clearTimeout(busyTimer);
    busyTimer = setTimeout(() => {
      [busyTimer, positionMs, updatedAtMs] = [null, resumeMs, performance.now()];
      emit({ type: 'ready', durationMs });
    }, busyMs);
    if (!reportsWait) return;
    positionMs = resumeMs;
    emit({ type: 'waiting' });
  }

  const positionTimer = setInterval(
    () => emit({ type: 'position', position: { positionMs: getPositionMs(), ageMs: 0 } }),
    VIDEO_POSITION_INTERVAL_MS,
  );
  freeze(LOAD_DURATION_MS, 0, false);

  const session: SimulatedSession = {
    uri,
    seekPositionsMs: [],
    rates: [],
    isScrubbing: false,
    isReleased: false,
    View: () => null,
    emit,
    subscribe,
    getPositionMs,
    shiftPosition: (offsetMs) => (positionMs = getPositionMs() + offsetMs),
    stall: (stallMs) => freeze(stallMs, getPositionMs(), true),
    setScrubbing: (isScrubbing) => (session.isScrubbing = isScrubbing),
    getTransferStats: async () => ({
      bufferedMs: null,
      observedKbps: null,
      declaredKbps: null,
      byteCount: null,
    }),
    setRate(nextRate) {
      getPositionMs();
      rate = nextRate;
      session.rates.push(rate);
    },
    seek(targetMs) {
      session.seekPositionsMs.push(targetMs);
      freeze(getSeekDurationMs(), targetMs, platform === 'android');
    },
    release() {
      session.isReleased = true;
      clearInterval(positionTimer);
      if (busyTimer !== null) clearTimeout(busyTimer);
    },
  };
  return session;
}

export interface SimulatedVideoPlayer extends VideoPlayer {
  open(uri: string): SimulatedSession;
  /** Every session that was opened, in order. */
  sessions: SimulatedSession[];
}

export function createSimulatedVideoPlayer(options: SimulatedPlayerOptions = {}): SimulatedVideoPlayer {
  const sessions: SimulatedSession[] = [];
  return {
    sessions,
    open(uri) {
      const session = openSession(uri, options);
      sessions.push(session);
      return session;
    },
  };
}
