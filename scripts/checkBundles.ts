// Checks the output of `expo export --source-maps`. Usage: tsx scripts/checkBundles.ts <directory>

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

import { reportCheck } from './reportCheck';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 5.5;
const MAX_ASSETS_MB = 5;

const APP_SOURCE = '/src/App.tsx';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|scripts)\//;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const exportDirectory = process.argv[2] ?? 'dist';

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'));
}

function getTotalSizeMb(filePaths: readonly string[]): number {
  let byteCount = 0;
  for (const filePath of new Set(filePaths)) {
    byteCount += statSync(path.join(exportDirectory, filePath)).size;
  }
  return byteCount / BYTES_PER_MB;
}

function checkSize(name: string, filePaths: readonly string[], maxSizeMb: number): void {
  const sizeMb = getTotalSizeMb(filePaths);
  reportCheck(sizeMb <= maxSizeMb, `${name}: ${sizeMb.toFixed(2)} MB (at most ${maxSizeMb} MB)`);
}

function checkSources(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // If the path format changed, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.includes(APP_SOURCE)) throw new Error(`${bundlePath}.map lacks ${APP_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  reportCheck(
    developmentSources.length === 0,
    `${platform} development files: ${developmentSources.join(', ') || 'none'}`,
  );
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const format = bundle.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript, not bytecode';
  const assetPaths = assets.map((asset) => asset.path);
  checkSources(platform, bundle);
  checkSize(`${platform} bundle (${format})`, [bundle], MAX_BUNDLE_MB);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSETS_MB);
}
