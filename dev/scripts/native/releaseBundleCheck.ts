import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Platform, RELEASE_ENTRY, runTool } from './tools';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Lists the bundled files, with paths in which "/" is the project root. */
function listSources(sourceMapPath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sections.flatMap(({ map }) => map.sources);
}

/** Bundles the app as a release build does. */
export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): { bundlePath: string; sources: string[] } {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runTool('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    `--entry-file=${path.resolve(RELEASE_ENTRY)}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return { bundlePath, sources: listSources(sourceMapPath) };
}

/** Checks that the release bundle holds nothing from dev/ and compiles to Hermes bytecode. */
export function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const { bundlePath, sources } = buildReleaseBundle(platform, outputDirectory);
  assert(sources.includes(`/${RELEASE_ENTRY}`), `The source map does not list /${RELEASE_ENTRY}`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert(devSources.length === 0, `The bundle contains ${devSources.join(', ')}`);

  runTool(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}
