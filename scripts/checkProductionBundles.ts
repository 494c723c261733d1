import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

/** Returns paths relative to the project root, such as `domain/slots.ts`. */
function listBundledFiles(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return JSON.parse(sourceMap).sources;
    })
    .map((source) => source.replace(/^\//, ''));
}

function checkBundle(platform: string): void {
  const bundledFiles = listBundledFiles(platform);
  if (!bundledFiles.includes('App.tsx')) {
    throw new Error(`The ${platform} source map lacks App.tsx, so its paths cannot be checked`);
  }
  const devFiles = bundledFiles.filter((file) => file.startsWith('dev/'));
  if (devFiles.length > 0) {
    throw new Error(`The ${platform} bundle holds files from dev/: ${devFiles.join(', ')}`);
  }
  console.log(`${platform}: ${bundledFiles.length} files, none from dev/`);
}

async function checkProductionBundles(): Promise<void> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // Expo ships no Hermes compiler for Linux on Arm, and the check reads only the source maps.
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
}

void checkProductionBundles();
