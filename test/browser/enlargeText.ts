import type { BrowserContext } from '@playwright/test';

/**
 * Imitates the phone's text size setting, which react-native-web ignores. It honours
 * `maxFontSizeMultiplier` and `allowFontScaling`, but not `adjustsFontSizeToFit`.
 */
export async function enlargeText(context: BrowserContext, fontScale: number): Promise<void> {
  // react-native-web reports a constant `fontScale` to `useWindowDimensions`.
  await context.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await context.addInitScript(scaleTextElements, fontScale);
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it can use nothing from this module. */
function scaleTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  // The scaling props never reach the DOM, so they are read from the components that rendered the element.
  function getScale(element: Element): number {
    const host = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
      Fiber | undefined;
    for (let fiber = host?.return; fiber && fiber.type !== 'div'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    // A nested text inherits the limit of its parent.
    const parent = element.parentElement?.closest('[dir]');
    return parent && scaledElements.has(parent) ? getScale(parent) : fontScale;
  }

  function scaleNewElements(): void {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('body :is([dir=auto], span, input, textarea)'),
    ];
    const sizes = elements
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = getScale(element);
      scaledElements.add(element);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
