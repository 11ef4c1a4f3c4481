import type { ObjectMix, SoundObject } from '../object-mix';
import { createRandom } from '../synthesis/generators';
import {
  bass,
  bell,
  choir,
  droplet,
  glass,
  harp,
  marimba,
  pad,
  piano,
  shaker,
} from '../synthesis/instruments';
import { createPath, type Waypoint } from '../synthesis/paths';
import { createScore, type Part, type Score } from '../synthesis/score';
import { AURORA_PATHS } from './aurora-paths';
import { A_MAJOR, B_MINOR, D_MAJOR, E_MINOR, F_SHARP_MINOR, G_MAJOR, transposeChords } from './chords';

function createObject(score: Score, name: string, part: Part, ...waypoints: Waypoint[]): SoundObject {
  return {
    name,
    keyframes: createPath(score.durationSeconds * 1000, ...waypoints),
    track: score.renderTrack(part),
  };
}

/** Introduces one direction at a time: in front, circling, above and behind. */
export function composeDemo(): ObjectMix {
  const chords = [D_MAJOR, B_MINOR, G_MAJOR, A_MAJOR, B_MINOR, G_MAJOR, A_MAJOR, D_MAJOR];
  const score = createScore({ chords, barSeconds: 2.55, tailSeconds: 2.4 });
  return {
    tags: { title: 'All Around You', genre: 'Demo' },
    reverbLabels: ['Lss', 'Rss'],
    peakDbfs: -8,
    objects: [
      createObject(
        score,
        'Strings in front',
        { instrument: pad, pattern: '0+3+7', level: 0.13 },
        [0, 0, 1.4],
      ),
      createObject(
        score,
        'Marimba circling',
        { instrument: marimba, pattern: '0 3 5 7 5 3 2 3 5 8 7 5', octave: 1, level: 0.42 },
        [0, 0, 1],
        [1440, 0, 1],
      ),
      createObject(
        score,
        'Bells above',
        { instrument: bell, pattern: '7 . 5 . 3 5 | 8 . 7 5 . .', octave: 2, level: 0.26, bars: [2, 8] },
        [70, 60, 1.1],
        [-70, 75, 1.1],
        [70, 60, 1.1],
      ),
      createObject(
        score,
        'Shaker behind',
        { instrument: shaker, pattern: '4 . 2 4 . 2 4 . 2 4 2 2', octave: 5, level: 0.4, bars: [4, 7] },
        [130, 0, 1],
        [230, 0, 1],
        [130, 0, 1],
        [230, 0, 1],
      ),
      createObject(
        score,
        'Bass',
        { instrument: bass, pattern: '0', octave: -1, level: 0.2, bars: [4, 8] },
        [0, -25, 1.2],
      ),
    ],
  };
}

export function composeGlassOrbit(): ObjectMix {
  const verse = [B_MINOR, G_MAJOR, D_MAJOR, A_MAJOR];
  const score = createScore({
    chords: [...verse, ...verse, G_MAJOR, D_MAJOR],
    barSeconds: 4,
    dynamics: [0.55, 0.6, 0.7, 0.85, 1, 0.9, 0.45, 0.7, 1, 0.6],
    tailSeconds: 3,
  });
  // prettier-ignore
  const objects = [
    createObject(score, 'Glass', { instrument: glass, pattern: '0 3 5 3 7 5 3 5 0 3 5 8 7 5 3 2', octave: 2, level: 0.2 }, [20, 10, 1.5], [740, 30, 1.3], [1460, 10, 1.5]),
    createObject(score, 'Lead', { instrument: piano, pattern: '7 . . 5 6 . 5 . | 8 . 7 . 5 . . 3', octave: 1, level: 0.4, bars: [1, 10] }, [-25, 20, 1.5], [25, 35, 1.5], [-25, 20, 1.5]),
    createObject(score, 'Bells', { instrument: bell, pattern: '5 . . . 8 . . 7', octave: 2, level: 0.2 }, [100, 55, 1.6], [-260, 70, 1.6]),
    createObject(score, 'Choir', { instrument: choir, pattern: '3+5', octave: 1, level: 0.1, bars: [2, 10] }, [150, 25, 1.8], [210, 40, 1.8], [150, 25, 1.8]),
    createObject(score, 'Strings', { instrument: pad, pattern: '0+3+6', level: 0.14 }, [65, 0, 1.8], [105, 10, 1.8], [65, 0, 1.8]),
    createObject(score, 'Harp', { instrument: harp, pattern: '. 0 2 3 5 . . . . . 3 2 . . . .', octave: 1, level: 0.26 }, [-70, 5, 1.6], [-120, 20, 1.6], [-70, 5, 1.6]),
    createObject(score, 'Marimba', { instrument: marimba, pattern: '0 . . 3 . . 5 . 0 . . 3 . 5 3 .', level: 0.4, bars: [3, 9] }, [-150, -10, 1.4], [-1230, -10, 1.4]),
    createObject(score, 'Shaker', { instrument: shaker, pattern: '4 2 4 2 4 2 4 2 4 2 4 2 4 2 4 2', octave: 5, level: 0.16, bars: [4, 8] }, [180, 0, 1.2], [1260, 15, 1.2]),
    createObject(score, 'Bass', { instrument: bass, pattern: '0', octave: -1, level: 0.26, bars: [2, 10] }, [0, -25, 1.4]),
  ];
  const tags = { title: 'Glass Orbit', album: 'Rooms', trackNumber: 1, genre: 'Ambient' };
  return { tags, objects, reverbLabels: ['L', 'R', 'Ls', 'Rs'], peakDbfs: -2 };
}

export function composeFireflies(): ObjectMix {
  const chords = transposeChords([G_MAJOR, A_MAJOR, F_SHARP_MINOR, B_MINOR, G_MAJOR, A_MAJOR, D_MAJOR], 3);
  const score = createScore({
    chords,
    barSeconds: 3.6,
    dynamics: [0.45, 0.65, 0.9, 0.6, 0.8, 1, 0.6],
    tailSeconds: 3,
  });
  const getRandom = createRandom(24);
  const part = {
    instrument: glass,
    pattern: '0 5 3 7 2 8 5 9 3 7 6 4 | 5 2 7 3 9 6 8 4 7 2 5 3',
    octave: 2,
    level: 0.3,
  };
  const fireflies = score.renderRoundRobin(part, 23).map((track, index) => {
    // The golden angle spreads the objects evenly around the listener.
    const waypoints = Array.from({ length: 6 }, (_, step): Waypoint => {
      return [index * 137.5 + step * (index % 2 ? 35 : -35), getRandom() * 85 - 20, 1.1 + getRandom() * 0.8];
    });
    return {
      name: `Firefly ${index + 1}`,
      keyframes: createPath(score.durationSeconds * 1000, ...waypoints),
      track,
    };
  });
  const meadow = createObject(
    score,
    'Meadow',
    { instrument: pad, pattern: '0+3+6', level: 0.16 },
    [0, -20, 1.5],
  );
  return {
    tags: { title: 'Fireflies', album: 'Rooms', trackNumber: 2, genre: 'Ambient' },
    objects: [...fireflies, meadow],
    reverbLabels: ['Lss', 'Rss'],
    peakDbfs: -7,
  };
}

export function composeCarousel(): ObjectMix {
  const verse = [D_MAJOR, G_MAJOR, E_MINOR, A_MAJOR];
  const chords = transposeChords([...verse, B_MINOR, ...verse.slice(1), ...verse, ...verse, D_MAJOR], -2);
  const score = createScore({
    chords,
    barSeconds: 2.1,
    dynamics: [0.55, 0.7, 0.85, 0.65, 0.6, 0.8, 1, 0.8],
    tailSeconds: 3,
  });
  // prettier-ignore
  const objects = [
    createObject(score, 'Music box', { instrument: bell, pattern: '5 . 7 8 7 . | 6 . 5 3 . 5', octave: 2, level: 0.24 }, [0, 30, 1.3], [1080, 30, 1.3]),
    createObject(score, 'Harp', { instrument: harp, pattern: '. 2+3+5 2+3+5', octave: 1, level: 0.16 }, [120, 5, 1.5], [1200, 5, 1.5]),
    createObject(score, 'Marimba', { instrument: marimba, pattern: '0 . 3 5 3 2', octave: 1, level: 0.3, bars: [4, 16] }, [240, -5, 1.4], [1320, -5, 1.4]),
    createObject(score, 'Bass', { instrument: piano, pattern: '0 . .', octave: -1, level: 0.45 }, [0, -25, 1.3]),
  ];
  return {
    tags: { title: 'Slow Carousel', genre: 'Waltz' },
    objects,
    reverbLabels: ['Lss', 'Rss'],
    peakDbfs: -3,
  };
}

export function composeAurora(): ObjectMix {
  const chords = transposeChords([B_MINOR, G_MAJOR, D_MAJOR, F_SHARP_MINOR, G_MAJOR, A_MAJOR, D_MAJOR], 2);
  const score = createScore({
    chords,
    barSeconds: 4,
    dynamics: [0.45, 0.7, 1, 0.55, 0.8, 1, 0.6],
    tailSeconds: 4,
  });
  const parts: Record<keyof typeof AURORA_PATHS, Part[]> = {
    Curtain: [{ instrument: choir, pattern: '3+5+7', octave: 1, level: 0.09 }],
    Glow: [{ instrument: pad, pattern: '0+3', level: 0.2 }],
    Comet: [{ instrument: harp, pattern: '0 3 5 7 8 7 5 3 | 2 3 5 8 10 8 5 3', octave: 1, level: 0.3 }],
    Stars: [
      { instrument: bell, pattern: '8 . . 7 . . 5 .', octave: 2, level: 0.18, bars: [1, 7] },
      { instrument: droplet, pattern: '. . 5 . . 8 . . . 7 . . . 9 . 5', octave: 3, level: 0.1 },
    ],
    Horizon: [{ instrument: bass, pattern: '0', octave: -1, level: 0.25 }],
  };
  const names = Object.keys(parts) as (keyof typeof parts)[];
  return {
    tags: { title: 'Aurora', album: 'Skies', genre: 'Ambient' },
    objects: names.map((name) => ({
      name,
      keyframes: AURORA_PATHS[name],
      track: score.renderTrack(...parts[name]),
    })),
    reverbLabels: ['Lss', 'Rss'],
    peakDbfs: -3,
  };
}
