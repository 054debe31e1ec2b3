/** Runs the parts of a phone build that need no phone SDK. See docs/phone-builds.md. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidPermissions, checkAutolinking, checkCodegen } from './native/libraryChecks';
import { checkEntryFiles, checkIosVersion } from './native/projectChecks';
import { checkReleaseBundle } from './native/releaseBundleCheck';
import { PLATFORMS } from './native/tools';

function runCheck(name: string, check: () => void): void {
  try {
    check();
    console.log(`pass  ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cartlight-native-'));

runCheck('entry files', checkEntryFiles);
runCheck('ios version', checkIosVersion);
runCheck('android permissions', checkAndroidPermissions);
for (const platform of PLATFORMS) {
  runCheck(`${platform} autolinking`, () => checkAutolinking(platform));
  runCheck(`${platform} codegen`, () => checkCodegen(platform, outputDirectory));
  runCheck(`${platform} release bundle`, () => checkReleaseBundle(platform, outputDirectory));
}

rmSync(outputDirectory, { recursive: true });
