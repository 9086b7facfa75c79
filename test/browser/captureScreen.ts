import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './environment';

const VIEWPORT_HEIGHT_BY_WIDTH: Record<number, number> = { 320: 568, 430: 932 };

// These describe a web document or a desktop keyboard, which a phone screen does not have.
const WEB_ONLY_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'scrollable-region-focusable'];

/** Saves screenshots/<name>.png, and <name>-<width>.png for each of SCREENSHOT_WIDTHS ("320,430"). */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await expectNoSeriousViolations(page, name);

  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const extraWidths = (process.env.SCREENSHOT_WIDTHS?.match(/\d+/g) ?? [])
    .map(Number)
    .filter((width) => width !== PHONE_VIEWPORT.width);
  for (const width of extraWidths) {
    await page.setViewportSize({ width, height: VIEWPORT_HEIGHT_BY_WIDTH[width] ?? PHONE_VIEWPORT.height });
    await saveScreenshot(page, `${name}-${width}`);
  }
  await page.setViewportSize(originalViewport);
}

/** Waits for two equal frames, because JavaScript-driven transitions ignore `animations: 'disabled'`. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  const maxAttemptCount = 6;
  const options = { path: `screenshots/${name}.png`, animations: 'disabled' } as const;
  let previousImage = await page.screenshot(options);
  for (let attempt = 1; attempt < maxAttemptCount; attempt++) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function expectNoSeriousViolations(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => `${id}: ${help} (${nodes.length}): ${nodes[0]?.html.slice(0, 300) ?? ''}`);
  // Soft, so that the remaining screens of a test are still captured.
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([]);
}
