import { clamp } from '@/math/scalars';
import type { VideoPlayerEvent, VideoPosition, VideoSession } from '@/services/video-player';

import { chooseCorrection, computeDriftMs, MIN_CORRECTED_DRIFT_MS } from './sync-rule';

/** The owner calls `update` at this interval. A cued picture starts within half of it. */
export const SYNC_INTERVAL_MS = 30;

/** A seek aims this far ahead of the sound, which goes on while the player seeks. */
const MIN_SEEK_LEAD_MS = 150;
const MAX_SEEK_LEAD_MS = 10_000;
/** A position must pass the cue by this much to count as movement, since players round seek targets. */
const MIN_MOVEMENT_MS = 20;
/** iOS pauses a player by itself on some audio session changes, and its position events then stop. */
const POSITION_TIMEOUT_MS = 1000;

export interface MasterClock {
  positionMs: number;
  latencyMs: number;
  isRunning: boolean;
  /** True while the sound is about to run too: it is loading, seeking or buffering. */
  isPlaying: boolean;
}

export interface PictureSyncDependencies {
  session: Pick<VideoSession, 'seek' | 'setRate' | 'setScrubbing'>;
  getMasterClock(): MasterClock;
  getNowMs(): number;
}

export interface SyncStatus {
  /** False until the player shows a frame of the right position for the first time. */
  hasFrame: boolean;
  isWaiting: boolean;
  /** Waits for data during playback. A wait that a seek caused is not a stall. */
  stallCount: number;
  driftMs: number | null;
}

export interface PictureSync {
  handleEvent(event: VideoPlayerEvent): void;
  update(): void;
  /** Seeks once to the sound: after a seek of the sound, or to end `scrubTo` or `suspend`. */
  realign(): void;
  scrubTo(positionMs: number): void;
  suspend(): void;
  getStatus(): SyncStatus;
}

type Phase =
  | { name: 'suspended' | 'scrubbing' | 'following' }
  /** Paused at `cueMs`, which is `leadMs` ahead of the sound, until the sound gets there. */
  | { name: 'cued'; cueMs: number; leadMs: number; sinceMs: number }
  /** Told to play from `cueMs`, but the seek may not have finished. */
  | { name: 'starting'; cueMs: number; sinceMs: number };

/**
 * Locks a video session to the sound. No correction is made until the previous seek has finished, and a
 * seek that finishes late lengthens the lead of the next one, so slow seeks cannot cause a seek loop.
 */
export function createPictureSync({
  session,
  getMasterClock,
  getNowMs,
}: PictureSyncDependencies): PictureSync {
  const status: SyncStatus = { hasFrame: false, isWaiting: true, stallCount: 0, driftMs: null };
  let phase: Phase = { name: 'following' };
  let durationMs: number | null = null;
  let seekLeadMs = MIN_SEEK_LEAD_MS;
  let rate = 0;
  let lastActivityMs = 0;

  function applyRate(nextRate: number): void {
    if (nextRate === rate) return;
    rate = nextRate;
    lastActivityMs = getNowMs();
    session.setRate(rate);
  }

  function pauseInPhase(nextPhase: Phase): void {
    const isScrubbing = nextPhase.name === 'scrubbing';
    applyRate(0);
    if (isScrubbing !== (phase.name === 'scrubbing')) session.setScrubbing(isScrubbing);
    phase = nextPhase;
  }

  function realign(): void {
    if (durationMs === null) return pauseInPhase({ name: 'following' });
    const clock = getMasterClock();
    const heardMs = clock.positionMs - clock.latencyMs;
    const cueMs = Math.max(0, heardMs + (clock.isPlaying ? seekLeadMs : 0));
    pauseInPhase({ name: 'cued', cueMs, leadMs: cueMs - heardMs, sinceMs: getNowMs() });
    session.seek(Math.min(cueMs, durationMs));
  }

  function handlePosition({ positionMs, ageMs }: VideoPosition): void {
    const clock = getMasterClock();
    lastActivityMs = getNowMs();
    if (rate === 0 || status.isWaiting || !clock.isRunning) return;
    const driftMs = computeDriftMs(positionMs + ageMs, clock.positionMs, clock.latencyMs);

    if (phase.name === 'starting') {
      // Until the seek finishes, a player reports either the cue or its position from before the seek.
      const movementMs = positionMs - phase.cueMs;
      const elapsedMs = getNowMs() - phase.sinceMs;
      const hasStarted = movementMs >= MIN_MOVEMENT_MS && movementMs <= elapsedMs + MIN_CORRECTED_DRIFT_MS;
      if (!hasStarted && elapsedMs < MAX_SEEK_LEAD_MS) return;
      seekLeadMs = adaptSeekLeadMs(seekLeadMs, -driftMs);
      phase = { name: 'following' };
      status.hasFrame = true;
    }

    // A film that is shorter than the sound stays on its last frame.
    if (durationMs !== null && clock.positionMs - clock.latencyMs >= durationMs) return;
    status.driftMs = driftMs;
    const correction = chooseCorrection(driftMs);
    if (correction.type === 'seek') realign();
    else applyRate(correction.rate);
  }

  function updateCued(cue: Extract<Phase, { name: 'cued' }>, clock: MasterClock, endMs: number): void {
    const remainingMs = computeDriftMs(cue.cueMs, clock.positionMs, clock.latencyMs);
    const hasSoundJumpedBack =
      remainingMs > cue.leadMs && chooseCorrection(remainingMs - cue.leadMs).type === 'seek';
    if (hasSoundJumpedBack) return realign();

    if (clock.isRunning && cue.cueMs < endMs) {
      if (remainingMs > SYNC_INTERVAL_MS / 2) return;
      phase = { name: 'starting', cueMs: cue.cueMs, sinceMs: getNowMs() };
      applyRate(1);
    } else if (!status.isWaiting && getNowMs() - cue.sinceMs >= seekLeadMs) {
      status.hasFrame = true;
    }
  }

  return {
    realign,
    getStatus: () => ({ ...status }),
    suspend: () => pauseInPhase({ name: 'suspended' }),

    scrubTo(positionMs) {
      pauseInPhase({ name: 'scrubbing' });
      if (durationMs !== null) session.seek(Math.min(positionMs, durationMs));
    },

    handleEvent(event) {
      if (event.type === 'position') handlePosition(event.position);
      if (event.type === 'waiting') {
        if (phase.name === 'following' && rate > 0 && !status.isWaiting) status.stallCount += 1;
        status.isWaiting = true;
      }
      if (event.type === 'ready') {
        const isFirstReady = durationMs === null;
        durationMs = event.durationMs;
        status.isWaiting = false;
        if (isFirstReady && phase.name === 'following') realign();
      }
    },

    update() {
      if (durationMs === null || phase.name === 'suspended' || phase.name === 'scrubbing') return;
      const clock = getMasterClock();
      if (phase.name === 'cued') return updateCued(phase, clock, durationMs);

      const hasFilmEnded = clock.positionMs - clock.latencyMs >= durationMs;
      const hasPlayerStopped = !status.isWaiting && getNowMs() - lastActivityMs > POSITION_TIMEOUT_MS;
      const isAtRest = !clock.isRunning || hasFilmEnded;
      if (isAtRest && !status.isWaiting) status.hasFrame = true;
      if (isAtRest || hasPlayerStopped) applyRate(0);
      else if (rate === 0) applyRate(1);
    },
  };
}

/** Grows the lead past the delay of a late start, and shrinks it after a punctual one. */
function adaptSeekLeadMs(leadMs: number, startDelayMs: number): number {
  const nextLeadMs = startDelayMs < MIN_CORRECTED_DRIFT_MS ? leadMs * 0.9 : leadMs + 1.5 * startDelayMs;
  return clamp(nextLeadMs, MIN_SEEK_LEAD_MS, MAX_SEEK_LEAD_MS);
}
