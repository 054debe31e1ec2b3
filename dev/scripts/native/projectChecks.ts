import assert from 'node:assert';
import { readFileSync } from 'node:fs';

import appManifest from '../../../app.json';
import { RELEASE_ENTRY } from './tools';

const DEBUG_ENTRY = 'dev/phone';
const XCODE_PROJECT_PATH = 'ios/Cartlight.xcodeproj/project.pbxproj';

function assertFileContains(filePath: string, expected: string): void {
  assert(readFileSync(filePath, 'utf8').includes(expected), `${filePath} lacks: ${expected}`);
}

/** Without an explicit entry, a build takes `main` of package.json, which is the preview. */
export function checkEntryFiles(): void {
  assertFileContains('android/app/build.gradle', `entryFile = file('../../${RELEASE_ENTRY}')`);
  assertFileContains(
    'ios/scripts/bundle-javascript.sh',
    `ENTRY_FILE="$PROJECT_ROOT/${RELEASE_ENTRY}"`,
  );
  assertFileContains(XCODE_PROJECT_PATH, 'scripts/bundle-javascript.sh');

  assertFileContains(
    'android/app/src/main/java/app/cartlight/MainApplication.kt',
    `jsMainModulePath = "${DEBUG_ENTRY}"`,
  );
  assertFileContains('ios/Cartlight/AppDelegate.swift', `forBundleRoot: "${DEBUG_ENTRY}"`);
}

/** Gradle and the app read the version from app.json, but Xcode keeps a copy. */
export function checkIosVersion(): void {
  const project = readFileSync(XCODE_PROJECT_PATH, 'utf8');
  const versions = new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g));
  const { version } = appManifest.expo;
  assert.deepStrictEqual(
    [...versions],
    [version],
    `MARKETING_VERSION in ${XCODE_PROJECT_PATH} must be ${version}, as in app.json`,
  );
}
