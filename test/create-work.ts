import type { Work } from '@/library/work';

/** Builds an imported 7.1.4 work. Its path and content hash follow its id unless they are overridden. */
export function createWork(overrides: Partial<Work> = {}): Work {
  const id = overrides.id ?? 'work-1';
  return {
    id,
    kind: 'multichannel',
    source: 'local',
    uri: 'Rain Above.wav',
    localPath: `works/${id}/audio.wav`,
    contentHash: `hash-${id}`,
    declaredHash: null,
    byteCount: 1024,
    title: 'Rain Above',
    artist: 'Periphon Samples',
    album: null,
    trackNumber: null,
    genre: null,
    year: null,
    credits: [],
    artworkPath: null,
    durationMs: 180_000,
    channelLayout: '7.1.4',
    objectCount: 0,
    format: { container: 'WAV', codec: 'PCM', sampleRate: 48_000, bitDepth: 24 },
    addedAt: '2027-01-01T00:00:00.000Z',
    lastPlayedAt: null,
    playCount: 0,
    resumePositionMs: 0,
    favourite: false,
    downloadState: 'none',
    downloadProgress: 0,
    ...overrides,
  };
}
