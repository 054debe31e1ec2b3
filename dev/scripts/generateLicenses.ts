/** Lists the npm packages that ship in a release, for the licences screen. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { readPackageSync } from 'read-pkg';

import packageManifest from '../../package.json';
import { buildReleaseBundle } from './native/releaseBundleCheck';
import { PLATFORMS } from './native/tools';

const OUTPUT_PATH = 'src/features/settings/libraries.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

interface Library {
  name: string;
  license: string;
  url: string;
}

/** The dependency tree would also list build tools, such as Metro, that no phone receives. */
function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cartlight-licenses-'));
  const sources = PLATFORMS.flatMap(
    (platform) => buildReleaseBundle(platform, outputDirectory).sources,
  );
  rmSync(outputDirectory, { recursive: true });
  return sources.flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

/** A direct dependency can ship native code without having a file in the bundle. */
function listDependencyDirectories(): string[] {
  return Object.keys(packageManifest.dependencies).map((name) => `/node_modules/${name}`);
}

/** In `packageDirectory`, "/" is the project root. */
function readLibrary(packageDirectory: string): Library {
  const { name, license, homepage } = readPackageSync({ cwd: path.join('.', packageDirectory) });
  if (!license || !homepage) {
    throw new Error(
      `${packageDirectory}/package.json lacks a license, or a homepage or repository`,
    );
  }
  return { name, license, url: homepage };
}

const directories = uniq([...listBundledDirectories(), ...listDependencyDirectories()]);
const libraries = uniqBy(directories.map(readLibrary), ({ name }) => name);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortBy(libraries, ['name']), null, 2)}\n`);
console.log(`Wrote ${libraries.length} libraries to ${OUTPUT_PATH}`);
