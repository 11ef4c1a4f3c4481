import { NitroModules } from 'react-native-nitro-modules';

import type { SpatialEngine } from '../../modules/spatial-engine/src/spatial-engine.nitro';

let engine: SpatialEngine | undefined;

/** The renderer and the analyzer share one native object. */
export function getSpatialEngine(): SpatialEngine {
  engine ??= NitroModules.createHybridObject<SpatialEngine>('SpatialEngine');
  return engine;
}
