import { createEngineAnalyzer } from '@/engine/engine-analyzer';
import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';

import { getSpatialEngine } from './spatial-engine';

export function createNativeLoudnessAnalyzer(): LoudnessAnalyzer {
  return createEngineAnalyzer(getSpatialEngine());
}
