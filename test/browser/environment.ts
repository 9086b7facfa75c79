import { existsSync } from 'node:fs';
import path from 'node:path';

/** Set REUSE_DEV_SERVER=1 to test against a running `npm run dev` and its database. */
export const shouldReuseDevServer = Boolean(process.env.REUSE_DEV_SERVER);

// The offset lets the tests run beside `npm run dev`.
const portOffset = shouldReuseDevServer ? 0 : 2;
export const apiPort = Number(process.env.PORT ?? 8080) + portOffset;
export const appPort = Number(process.env.APP_PORT ?? 8081) + portOffset;
export const apiUrl = `http://localhost:${apiPort}`;
export const appUrl = `http://localhost:${appPort}`;

/**
 * The API port compiled into the web export. Metro caches inlined EXPO_PUBLIC_ values, so the value is
 * constant and Chromium maps it to `apiPort`.
 */
export const EXPORTED_API_PORT = 8080;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORT_HEIGHT_BY_WIDTH: Record<number, number> = { 320: 568, 430: 932 };

/** The phone's text size, such as 2 for 200%. */
export const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

/** One viewport for each of SCREENSHOT_WIDTHS, such as "320,390,430". */
export function listScreenshotViewports() {
  const widths = process.env.SCREENSHOT_WIDTHS?.match(/\d+/g)?.map(Number) ?? [PHONE_VIEWPORT.width];
  return widths.map((width) => ({ width, height: VIEWPORT_HEIGHT_BY_WIDTH[width] ?? PHONE_VIEWPORT.height }));
}

/** DATABASE_URL with "_browser" appended to the database name. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///weighpoint_dev');
  url.pathname += '_browser';
  return url.href;
}

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable.');
  return executablePath;
}
