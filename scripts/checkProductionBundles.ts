import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
/** 15% above the 4,868,376 bytes of version 1.0.0. */
const MAX_ANDROID_BYTE_COUNT = 5_598_632;
/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function listOutputPaths(platform: string, extension: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
}

/** Returns paths relative to the project root, such as `domain/slots.ts`. */
function listBundledFiles(platform: string): string[] {
  return listOutputPaths(platform, '.map')
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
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

function checkAndroidSize(): void {
  const [bytecodePath] = listOutputPaths('android', '.hbc');
  if (!bytecodePath) throw new Error('The android export holds no .hbc file');
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_ANDROID_BYTE_COUNT) {
    throw new Error(
      `The android bundle has ${byteCount} bytes, above the limit of ${MAX_ANDROID_BYTE_COUNT}`,
    );
  }
  console.log(`android: ${byteCount} of at most ${MAX_ANDROID_BYTE_COUNT} bytes`);
}

async function checkProductionBundles(): Promise<void> {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    // With source maps the bytecode holds no debug information, as in a release build.
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
  if (CAN_COMPILE_BYTECODE) checkAndroidSize();
  else console.log('android: size not checked, because this machine has no Hermes compiler');
}

void checkProductionBundles();
