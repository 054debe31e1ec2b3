import assert from 'node:assert';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../../../package.json';
import { type Platform, runTool } from './tools';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

interface ExpoResolution {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface LinkedLibrary {
  name: string;
  androidDirectories: string[];
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runTool('npx', ['expo-modules-autolinking', command, '--json', `--platform=${platform}`]),
  );
}

/** Lists the libraries that settings.gradle or the Podfile would link. */
function listLinkedLibraries(platform: Platform): LinkedLibrary[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const { modules } = runAutolinking<ExpoResolution>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map(({ sourceDir }) => sourceDir),
    })),
  ];
}

function listLocalModules(): string[] {
  return readdirSync('modules', { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

export function checkAutolinking(platform: Platform): void {
  const nativeDependencies = Object.keys(packageManifest.dependencies).filter((name) =>
    existsSync(path.join('node_modules', name, 'android')),
  );
  const linkedNames = listLinkedLibraries(platform).map(({ name }) => name);
  const unlinkedNames = [...nativeDependencies, ...listLocalModules()].filter(
    (name) => !linkedNames.includes(name),
  );
  assert(unlinkedNames.length === 0, `Not linked: ${unlinkedNames.join(', ')}`);
}

function readPermissions(manifestPath: string): string[] {
  return (
    readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? []
  );
}

/** The app's manifest must keep or remove each permission that a linked library would merge in. */
export function checkAndroidPermissions(): void {
  const reviewedPermissions = readPermissions(APP_MANIFEST_PATH);
  const unreviewedPermissions = listLinkedLibraries('android')
    .flatMap(({ androidDirectories }) => androidDirectories)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(readPermissions)
    .filter((permission) => !reviewedPermissions.includes(permission));
  assert(
    unreviewedPermissions.length === 0,
    `${APP_MANIFEST_PATH} neither keeps nor removes ${unreviewedPermissions.join(', ')}`,
  );
}

export function checkCodegen(platform: Platform, outputDirectory: string): void {
  runTool('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
}
