import { writeFile } from '@/services/file-system';

import { createFakeArtworkPainter } from '../../../test/create-fake-artwork-painter';
import { createTestLibrary } from '../../../test/create-test-library';
import { createWork } from '../../../test/create-work';
import { createArtwork } from '../artwork';
import { createContourArt } from '../contour-art';
import { convertHueToColor, findDominantColor } from '../dominant-color';

const work = createWork({ id: 'a' });
const workWithCover = createWork({ id: 'b', artworkPath: 'works/b/cover.jpg' });

async function createTestArtwork() {
  const { library, services, fileSystem } = await createTestLibrary([work, workWithCover]);
  const artworkPainter = createFakeArtworkPainter();
  const paint = jest.spyOn(artworkPainter, 'paintContourArt');
  return {
    library,
    fileSystem,
    paint,
    artwork: createArtwork({ library, services: { ...services, artworkPainter } }),
  };
}

it("uses a work's own artwork", async () => {
  const { artwork } = await createTestArtwork();
  expect(await artwork.getUri(workWithCover, 'large')).toBe('file:///documents/works/b/cover.jpg');
});

it('paints once for simultaneous and later requests', async () => {
  const { artwork, paint } = await createTestArtwork();
  await Promise.all([artwork.getUri(work, 'large'), artwork.getUri(work, 'large')]);
  expect(await artwork.getUri(work, 'large')).toBe('file:///cache/works/a/contours-large.jpg');
  expect(paint).toHaveBeenCalledTimes(1);
});

it('skips a request that was aborted before its turn', async () => {
  const { artwork } = await createTestArtwork();
  const controller = new AbortController();
  const request = artwork.getUri(work, 'thumbnail', controller.signal);
  controller.abort();
  expect(await request).toBeNull();
});

it('leaves no file for a work that is deleted while it is painted', async () => {
  const { artwork, library, fileSystem } = await createTestArtwork();
  const request = artwork.getUri(work, 'large');
  library.deleteWork('a');
  await request;
  expect(fileSystem.files.size).toBe(0);
});

it('paints again after a failure', async () => {
  const { artwork, paint } = await createTestArtwork();
  paint.mockRejectedValueOnce(new Error('out of memory'));
  await expect(artwork.getUri(work, 'large')).rejects.toThrow('out of memory');
  expect(await artwork.getUri(work, 'large')).toBe('file:///cache/works/a/contours-large.jpg');
});

it("takes the colour from a work's own artwork", async () => {
  const { artwork, fileSystem } = await createTestArtwork();
  writeFile(fileSystem, 'file:///documents/works/b/cover.jpg', Uint8Array.of(1));
  expect(await artwork.getColor(workWithCover)).toBe('#ff0000');
});

it('gives one seed the same art every time, and another seed other art', () => {
  expect(createContourArt('a')).toEqual(createContourArt('a'));
  expect(createContourArt('a').contours).not.toEqual(createContourArt('b').contours);
});

it('finds a small coloured area on a black ground', () => {
  const black = [0, 0, 0, 255];
  expect(findDominantColor(Uint8Array.from([...black, ...black, ...black, 0, 100, 200, 255]))).toBe(
    '#0064c8',
  );
});

// hsl(h 70% 30%) has a highest channel of 0.51 and a lowest of 0.09.
it.each([
  [0, '#821717'],
  [120, '#178217'],
  [300, '#821782'],
])('converts hue %i', (hueDegrees, expected) => {
  expect(convertHueToColor(hueDegrees)).toBe(expected);
});
