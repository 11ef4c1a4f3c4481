import type { ChannelMix } from '../channel-mix';
import {
  bass,
  bell,
  brush,
  choir,
  droplet,
  harp,
  marimba,
  pad,
  piano,
  swell,
} from '../synthesis/instruments';
import { createScore } from '../synthesis/score';
import { A_MAJOR, B_MINOR, D_MAJOR, E_MINOR, F_SHARP_MINOR, G_MAJOR, transposeChords } from './chords';

export function composeRainAbove(): ChannelMix {
  return {
    title: 'Rain Above',
    album: 'Weather',
    genre: 'Ambient',
    layout: '7.1.4',
    score: createScore({ chords: [E_MINOR, G_MAJOR, A_MAJOR, D_MAJOR], barSeconds: 3.25, tailSeconds: 2 }),
    // prettier-ignore
    parts: [
      { labels: ['Ltf', 'Rtr', 'Rtf', 'Ltr'], instrument: droplet, pattern: '5 . 8 3 . 7 9 . 4 6 . . 8 5 . 2 7 . 9 . 3 6 . 8', octave: 2, level: 0.22 },
      { labels: ['Ltf', 'Rtf', 'Ltr', 'Rtr'], instrument: swell, pattern: '0+1+2+3', octave: 5, level: 0.03 },
      { labels: ['C'], instrument: piano, pattern: '5 . 3 2 | 7 . 5 .', octave: 1, level: 0.4 },
      { labels: ['L', 'R'], instrument: piano, pattern: '0 3 5 3 6 3 5 3', level: 0.28 },
      { labels: ['Lss', 'Rss', 'Lrs', 'Rrs'], instrument: pad, pattern: '0+3+5+7', level: 0.08 },
      { labels: ['LFE'], instrument: bass, pattern: '0', octave: -1, level: 0.08 },
    ],
    reverbLabels: ['Lss', 'Rss', 'Lrs', 'Rrs', 'Ltr', 'Rtr'],
    peakDbfs: -3,
  };
}

export function composeLowTide(): ChannelMix {
  const chords = transposeChords([G_MAJOR, B_MINOR, D_MAJOR], -1);
  return {
    title: 'Low Tide',
    album: 'Weather',
    genre: 'Ambient',
    layout: '9.1.6',
    score: createScore({ chords, barSeconds: 3.5, tailSeconds: 2 }),
    // prettier-ignore
    parts: [
      { labels: ['L', 'R', 'Lss', 'Rss', 'Lrs', 'Rrs'], instrument: swell, pattern: '0+3', octave: 2, level: 0.16 },
      { labels: ['C', 'L', 'Lw', 'Lss', 'Lrs', 'Rrs', 'Rss', 'Rw', 'R'], instrument: harp, pattern: '0 2 3 5 7 8 7 5 3', octave: 1, level: 0.3 },
      { labels: ['Ltf', 'Rtm', 'Ltr', 'Rtf', 'Ltm', 'Rtr'], instrument: bell, pattern: '7 5 8', octave: 2, level: 0.16 },
      { labels: ['Ltm', 'Rtm'], instrument: choir, pattern: '3+5', octave: 1, level: 0.08 },
      { labels: ['Lw', 'Rw'], instrument: pad, pattern: '0+3', level: 0.14 },
      { labels: ['LFE'], instrument: bass, pattern: '0', octave: -1, level: 0.08 },
    ],
    reverbLabels: ['Lw', 'Rw', 'Lrs', 'Rrs', 'Ltf', 'Rtf'],
    peakDbfs: -8,
  };
}

export function composeNightTrain(): ChannelMix {
  const chords = [B_MINOR, B_MINOR, G_MAJOR, A_MAJOR, F_SHARP_MINOR, G_MAJOR, B_MINOR];
  return {
    title: 'Night Train',
    album: 'Journeys',
    genre: 'Electronic',
    layout: '5.1',
    score: createScore({ chords, barSeconds: 2, tailSeconds: 2 }),
    // prettier-ignore
    parts: [
      { labels: ['L', 'R', 'Ls', 'Rs'], instrument: brush, pattern: '3 0 . . 3 0 . . 3 0 . . 3 0 . .', octave: 4, level: 0.24 },
      { labels: ['L', 'R'], instrument: marimba, pattern: '0 3 5 3 0 3 6 5', octave: 1, level: 0.36 },
      { labels: ['C'], instrument: piano, pattern: '7 . . 5 | 8 7 . .', octave: 1, level: 0.34, bars: [2, 7] },
      { labels: ['C'], instrument: bass, pattern: '0 . 0 .', octave: -1, level: 0.24 },
      { labels: ['Ls', 'Rs'], instrument: choir, pattern: '3+6', octave: 1, level: 0.07 },
      { labels: ['LFE'], instrument: marimba, pattern: '0 0', octave: -1, level: 0.14 },
    ],
    reverbLabels: ['L', 'R', 'Ls', 'Rs'],
    peakDbfs: -1,
  };
}

export function composePaperLanterns(): ChannelMix {
  const chords = transposeChords([D_MAJOR, F_SHARP_MINOR, G_MAJOR, E_MINOR, A_MAJOR, D_MAJOR], 3);
  return {
    title: 'Paper Lanterns',
    album: 'Journeys',
    genre: 'Piano',
    layout: '2.0',
    score: createScore({ chords, barSeconds: 3.2, tailSeconds: 3 }),
    // prettier-ignore
    parts: [
      { labels: ['L', 'R'], instrument: piano, pattern: '0+0 3+3 5+5 3+3 7+7 5+5', level: 0.2 },
      { labels: ['R', 'L'], instrument: piano, pattern: '7+7 . . 5+5 6+6 . | 8+8 . 7+7 5+5 . .', octave: 1, level: 0.24 },
      { labels: ['L', 'R'], instrument: bell, pattern: '. . . . 5 8', octave: 2, level: 0.07, bars: [2, 6] },
    ],
    reverbLabels: ['L', 'R'],
    peakDbfs: 0,
  };
}
