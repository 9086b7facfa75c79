import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { fontScale, PHONE_VIEWPORT } from './environment';

// These describe a web document or a desktop keyboard, which a phone screen does not have.
const WEB_ONLY_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'scrollable-region-focusable'];

/** Saves screenshots/<name>[-<width>][-large-text].png, and scans the screen with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { width } = page.viewportSize() ?? PHONE_VIEWPORT;
  const widthSuffix = width === PHONE_VIEWPORT.width ? '' : `-${width}`;
  const textSuffix = fontScale === 1 ? '' : '-large-text';
  await saveScreenshot(page, name + widthSuffix + textSuffix);
  await expectNoSeriousViolations(page, name);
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
