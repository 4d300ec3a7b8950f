import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from '../lib/expo.js';
import { outputOf } from '../lib/run.js';

const IN_USE = {
  NSCameraUsageDescription: 'taking the photo',
  NSPhotoLibraryAddUsageDescription: 'Save to Photos',
  NSPhotoLibraryUsageDescription: 'choosing the photo',
  'android.permission.CAMERA': 'taking the photo',
  'android.permission.INTERNET': 'the backend',
  'android.permission.ACCESS_NETWORK_STATE': 'the Offline banner',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'Save to Photos on older Android',
};

// Gradle merges each library's manifest into the app's, which Expo's own view of the config leaves out.
const libraryPermissions = () =>
  outputOf('npm', ['ls', '--omit=dev', '--all', '--parseable'])
    .split('\n')
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

/** `config` is what `expo config --type introspect` gives. */
export function unusedPermissions(config, fromLibraries) {
  const { android, ios } = config._internal.modResults;
  const declared = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const isBlocked = (name) =>
    declared.some((entry) => entry['android:name'] === name && entry['tools:node'] === 'remove');

  const requested = new Set([
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...declared.map((entry) => entry['android:name']),
    ...fromLibraries,
  ]);
  return [...requested].filter((name) => !IN_USE[name] && !isBlocked(name));
}

export function permissionProblems() {
  const config = JSON.parse(expo(['config', '--type', 'introspect', '--json']));
  return unusedPermissions(config, libraryPermissions()).map((name) => `${name} is requested but not used.`);
}
