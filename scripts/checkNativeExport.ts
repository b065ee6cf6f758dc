// Checks the output of `expo export`: no development code in a bundle, and the Android size limit.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ANDROID_MEGABYTES = 8;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts)\//;
const PRODUCTION_SOURCE = '/src/AppRoot.tsx';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function checkSources({ bundle }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(PRODUCTION_SOURCE)) {
    throw new Error(`The source map of ${bundle} does not list ${PRODUCTION_SOURCE}`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${bundle}: ${sources.length} modules, none from a development directory`);
}

function checkAndroidSize({ bundle, assets }: PlatformFiles): void {
  const filePaths = [bundle, ...assets.map((asset) => asset.path)];
  const byteCount = sumBy(
    filePaths,
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size
  );
  const megabytes = byteCount / BYTES_PER_MEGABYTE;

  console.log(`Android bytecode and assets: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_ANDROID_MEGABYTES) {
    throw new Error(`The Android export exceeds ${MAX_ANDROID_MEGABYTES} MB`);
  }
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'android' | 'ios', PlatformFiles> }>(
  'metadata.json'
);
checkSources(fileMetadata.ios);
checkSources(fileMetadata.android);
checkAndroidSize(fileMetadata.android);
