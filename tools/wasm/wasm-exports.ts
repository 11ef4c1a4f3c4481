/** The functions of modules/spatial-engine/wasm/exports.cpp. A `boolean` comes back as 0 or 1. */
export interface WasmExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  allocate(byteCount: number): number;
  release(address: number): void;
  stageInput(
    program: number,
    valueCount: number,
    uri: number,
    uriLength: number,
    boundaries: number,
    boundaryCount: number,
  ): void;
  load(id: number, loudnessGainDb: number, trimDb: number, isUnprocessed: boolean, startMs: number): void;
  setNext(id: number, loudnessGainDb: number, trimDb: number, isUnprocessed: boolean): void;
  setItemGain(id: number, loudnessGainDb: number, trimDb: number): void;
  clearNext(): void;
  unload(): void;
  setPlaying(isPlaying: boolean): void;
  seek(positionMs: number): void;
  setVolume(volume: number): void;
  setBinaural(isBinaural: boolean): void;
  setHeadPose(w: number, x: number, y: number, z: number): void;
  setMutedSources(indices: number, count: number): void;
  setOutputLatency(latencyMs: number): void;
  getClock(nowMs: number): number;
  getStats(): number;
  getSnapshot(nowMs: number, sources: number, valueCount: number): number;
  takeEvents(nowMs: number): number;
  takeChangeFlag(): number;
  stepDecoder(): number;
  render(output: number, frameCount: number, timeMs: number): void;
  startAnalysis(id: number): void;
  closeAnalysis(id: number): void;
  getAnalysisState(id: number): number;
  stepAnalyses(): number;
  openDecoder(): void;
  decodeTracks(): number;
  seekDecoder(frameIndex: number): void;
}
