import { createPath } from '../synthesis/paths';

export const AURORA_DURATION_MS = 32_000;

/** The movement of each object of the sample with picture. Its sound and its film both follow these. */
export const AURORA_PATHS = {
  Curtain: createPath(
    AURORA_DURATION_MS,
    [60, 25, 1.6],
    [-60, 40, 1.6],
    [60, 55, 1.6],
    [-60, 40, 1.6],
    [60, 25, 1.6],
  ),
  Glow: createPath(AURORA_DURATION_MS, [-140, 10, 1.7], [-220, 25, 1.7], [-140, 10, 1.7]),
  Comet: createPath(AURORA_DURATION_MS, [0, 0, 1.3], [360, 35, 1.1], [720, 0, 1.3]),
  Stars: createPath(AURORA_DURATION_MS, [30, 70, 1.4], [-150, 55, 1.4], [-330, 70, 1.4]),
  Horizon: createPath(AURORA_DURATION_MS, [0, -15, 1.5], [0, -15, 1.5]),
};
