import type { KnipConfig } from 'knip';

import { exampleReleaseSettings } from './scripts/exampleReleaseSettings';

Object.assign(process.env, exampleReleaseSettings);

export default {
  workspaces: {
    // expo-font imports expo-asset without declaring it.
    '.': { entry: ['app/**/*.tsx', 'scripts/*.ts'], ignoreDependencies: ['expo-asset'] },
    dev: {},
  },
  ignore: ['services/api/schema.ts', 'server/**'],
} satisfies KnipConfig;
