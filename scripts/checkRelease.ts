// Exports the release app for both phones and fails if it holds development code or is too large.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exampleReleaseSettings } from './exampleReleaseSettings';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MB = 6;
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|node_modules\/(maplibre-gl|weighpoint-dev)\//;

function findBundleProblems(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${platform}: no Hermes bytecode in ${bundleDirectory}`];

  const bundlePath = path.join(bundleDirectory, bundleName);
  const sizeMb = statSync(bundlePath).size / 1e6;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${platform}: the bundle holds ${source}`);
  if (sizeMb > MAX_BYTECODE_MB) problems.push(`${platform}: the bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  return problems;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'weighpoint-release-'));
try {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    stdio: 'inherit',
    env: { ...exampleReleaseSettings, ...process.env, EXPO_OFFLINE: '1' },
  });
  const problems = PLATFORMS.flatMap((platform) => findBundleProblems(outputDirectory, platform));
  if (problems.length > 0) throw new Error(problems.join('\n'));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
