import type { Page } from '@playwright/test';

/**
 * Approximates the system's font scale, which react-native-web lacks: it enlarges the text that is on the
 * page now, each up to its `maxFontSizeMultiplier`. Components still read a `fontScale` of 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    /** The prop is not in the DOM, so it is read from the nearest components. Icons have none. */
    function getMaxScale(element: Element): number {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return 1;
    }

    const changes = [...document.querySelectorAll<HTMLElement>('#root *')]
      .map((element) => ({ element, factor: Math.min(scale, getMaxScale(element)) }))
      .filter(({ factor }) => factor > 1)
      .map(({ element, factor }) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize: `${factor * parseFloat(fontSize)}px`,
          lineHeight: `${factor * parseFloat(lineHeight)}px`,
        };
      });
    for (const { element, ...style } of changes) Object.assign(element.style, style);
  }, fontScale);
}
