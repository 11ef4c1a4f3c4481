/** An `AudioInput` in the form that crosses into C++. */
export interface EngineInput {
  /** The values of `serializeProgram`. */
  program: ArrayBuffer;
  uri: string;
  /** Empty for a plain file. */
  chunkBoundaries: number[];
}

export interface EngineItem {
  id: number;
  input: EngineInput;
  loudnessGainDb: number;
  headroomTrimDb: number;
  isUnprocessed: boolean;
}

/** The C++ player (cpp/player/player.hpp), as both Nitro and Wasm expose it. */
export interface PlayerBinding {
  load(item: EngineItem, startMs: number): void;
  setNext(item: EngineItem): void;
  clearNext(): void;
  unload(): void;
  setPlaying(isPlaying: boolean): void;
  seek(positionMs: number): void;
  setItemGain(itemId: number, loudnessGainDb: number, headroomTrimDb: number): void;
  setVolume(volume: number): void;
  setBinaural(isBinaural: boolean): void;
  setHeadPose(w: number, x: number, y: number, z: number): void;
  setMutedSources(sourceIndices: number[]): void;
  setOutputLatency(latencyMs: number): void;
  /** Returns the item id, the position in ms, and 1 while the clock runs. */
  getClock(): number[];
  /**
   * Returns the item id, the position in ms, the head pose (w, x, y, z) and the output peaks. Fills `sources`
   * with four float32 values per source.
   */
  getSnapshot(sources: ArrayBuffer): number[];
  /** Returns the byte count and the underrun count. */
  getStats(): number[];
  /** Returns the type, the item id and the value of each event since the last call. */
  takeEvents(): number[];
  /** `listener` runs when there may be events to take, and never during another call of this binding. */
  setPlayerListener(listener: () => void): void;
}

/** The C++ analysis jobs (cpp/player/analysis_job.hpp). */
export interface AnalysisBinding {
  startAnalysis(jobId: number, input: EngineInput): void;
  /** Cancels the job if it still runs, and frees it. */
  closeAnalysis(jobId: number): void;
  setAnalysisPaused(isPaused: boolean): void;
  /** Returns the status, the progress, the chunk index or -1, and then the result if there is one. */
  getAnalysisState(jobId: number): number[];
  /** `listener` runs when the state of a job may have changed. */
  setAnalysisListener(listener: () => void): void;
}
