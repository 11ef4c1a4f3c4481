import type { Page } from '@playwright/test';

import { openApp, playWork } from './support/app';
import { expect, test } from './support/test';

const OBJECT_COUNT = 128;

/** Counts the React commits that re-render a component inside the room, through the hook of React DevTools. */
function installCommitCounter(): void {
  window.roomCommitCount = 0;
  const isRoom = (fiber) => fiber.memoizedProps?.['aria-label'] === 'Space monitor';
  // A fiber's children are new objects only if React worked on that subtree in this commit.
  const hasRenderedRoom = (fiber) => {
    if (fiber.child === fiber.alternate?.child) return false;
    if (isRoom(fiber)) return true;
    for (let child = fiber.child; child; child = child.sibling) if (hasRenderedRoom(child)) return true;
    return false;
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberUnmount: () => {},
    onCommitFiberRoot: (_, root) => {
      if (hasRenderedRoom(root.current)) window.roomCommitCount++;
    },
  };
}

/** Plays a sample's tracks as 128 orbiting objects, with names in several scripts. */
async function playCrowd(page: Page): Promise<void> {
  await playWork(page, 'Rain Above', { tab: 'monitor' });
  await page.evaluate((objectCount) => {
    const { runtime, services } = window.preview;
    const { work, program, itemId } = runtime.playback.store.getState();
    const names = ['Strings', 'Ударные', 'جوقة', '鐘の音', 'तबला', 'A very long name for a single object'];
    const sources = Array.from({ length: objectCount }, (_, index) => {
      const start = {
        timeMs: 0,
        azimuthDegrees: index * 137,
        elevationDegrees: (index % 8) * 9,
        distanceMeters: 1,
        gain: 1,
        curve: 'orbit',
      };
      const keyframes = [start, { ...start, timeMs: 16_000, azimuthDegrees: start.azimuthDegrees + 720 }];
      return {
        id: `${index}`,
        name: names[index % names.length],
        kind: 'object',
        trackIndex: index % program.trackCount,
        keyframes,
      };
    });
    const input = {
      program: { ...program, sources },
      bytes: { type: 'file', uri: `${services.fileSystem.documentDirectoryUri}/${work.localPath}` },
    };
    services.spatialRenderer.load(
      { id: itemId + 1000, input, gain: { loudnessGainDb: 0, headroomTrimDb: -24 }, isUnprocessed: false },
      0,
    );
    runtime.playback.store.setState({ itemId: itemId + 1000, program: input.program });
  }, OBJECT_COUNT);
  await expect.poll(async () => (await listLabelBoxes(page)).length).toBeGreaterThan(5);
}

function listLabelBoxes(page: Page): Promise<DOMRect[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[aria-label="Space monitor"] [data-testid^="room-label"]')]
      .filter((label) => getComputedStyle(label).opacity !== '0')
      .map((label) => label.getBoundingClientRect().toJSON()),
  );
}

test('128 moving objects cause no React render per frame', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  await openApp(page);
  await playCrowd(page);
  const startBoxes = await listLabelBoxes(page);
  const startCommitCount = await page.evaluate(() => window.roomCommitCount);

  await page.evaluate(async () => {
    for (let index = 0; index < 30; index++) await new Promise(requestAnimationFrame);
  });

  expect(startCommitCount).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.roomCommitCount)).toBe(startCommitCount);
  expect(await listLabelBoxes(page)).not.toEqual(startBoxes);
});

test('the labels of 128 moving objects do not overlap in any script', async ({ page }) => {
  await openApp(page);
  await playCrowd(page);

  for (let index = 0; index < 15; index++) {
    const boxes = await listLabelBoxes(page);
    // The browser reports layout sizes in whole pixels.
    const isOverlapping = (a, b) =>
      a !== b && a.left + 1 < b.right && b.left + 1 < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom;
    expect(boxes.filter((a) => boxes.some((b) => isOverlapping(a, b)))).toEqual([]);
    await page.waitForTimeout(100);
  }
});
