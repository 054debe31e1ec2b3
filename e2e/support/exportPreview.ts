import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY, startExpoCommand } from '../../dev/stack/processes';

export const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

const SOURCE_PATTERNS = ['{src,dev}/**/*.*', '*.{js,json}'];

function hashSources(): string {
  const hash = createHash('sha256');
  const fileNames = globSync(SOURCE_PATTERNS, { cwd: PROJECT_DIRECTORY, exclude: ['**/*.test.*'] });
  for (const fileName of fileNames.sort()) {
    hash.update(fileName).update(readFileSync(path.join(PROJECT_DIRECTORY, fileName)));
  }
  return hash.digest('hex');
}

/** Builds the preview for production, unless the last export has the same sources. */
export async function exportPreview(): Promise<void> {
  const markerPath = path.join(EXPORT_DIRECTORY, `${hashSources()}.hash`);
  if (existsSync(markerPath)) return;
  // Unminified code builds faster and gives readable stack traces.
  await startExpoCommand([
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${EXPORT_DIRECTORY}`,
  ]).exited;
  writeFileSync(markerPath, '');
}
