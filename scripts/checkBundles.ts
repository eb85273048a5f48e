/**
 * Exports the production bundles to apps/mobile/dist, and checks their size and their sources.
 * Usage: npm run check:bundles
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_000_000;

/** Source maps name each file by its path from the repository root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /\/(dev|test)\/|\.test\./;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function formatBytes(byteCount: number): string {
  return `${byteCount.toLocaleString('en')} bytes`;
}

function reportFailure(platform: Platform, message: string): void {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

function checkBundle(platform: Platform): void {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${formatBytes(size)} (limit ${formatBytes(MAX_BUNDLE_BYTES)})`);
  if (size > MAX_BUNDLE_BYTES) {
    reportFailure(platform, `the bundle is ${formatBytes(size - MAX_BUNDLE_BYTES)} over the limit`);
  }

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(platform, `the source map does not list ${ENTRY_SOURCE}`);
  }
  for (const source of sources) {
    if (!source.includes('/node_modules/') && NON_PRODUCTION_SOURCE_PATTERN.test(source)) {
      reportFailure(platform, `the bundle contains ${source}`);
    }
  }
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: APP_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
});
PLATFORMS.forEach(checkBundle);
