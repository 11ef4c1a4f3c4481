import os from 'node:os';

import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';

import { createNodeFileSystem } from '../../node-file-system';
import { createOfflineEngine } from '../../wasm/offline-engine';

/** The app's analyzer, for files on this computer. */
export function createAnalyzer(): LoudnessAnalyzer {
  return createOfflineEngine(createNodeFileSystem(os.tmpdir()).readInto).loudnessAnalyzer;
}
