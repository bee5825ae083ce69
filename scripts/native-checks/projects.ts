import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import mobilePackage from '../../apps/mobile/package.json';
import { runExpo } from '../expo-cli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'privacy-manifest.json', 'assets', 'locales', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const readText = (path: string): string => readFileSync(path, 'utf8');

function listPermissionTags(manifest: string): string[] {
  return manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
}

/** Returns the permissions of the app's manifest and its dependencies' manifests, less those that the app removes. */
function listMergedPermissions(appManifest: string): string[] {
  const libraryManifests = Object.keys(mobilePackage.dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText);
  const tags = [appManifest, ...libraryManifests].flatMap(listPermissionTags);
  const getName = (tag: string): string => /android:name="[\w.]*?(\w+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readText(`${directory}/app/src/main/AndroidManifest.xml`);
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:autoVerify="true"/);
  assert.match(
    readText(`${directory}/app/src/main/java/com/example/carwashstaff/MainActivity.kt`),
    /setRecentsScreenshotEnabled\(false\)/,
  );
  console.log('android: only the expected permissions, no backup, no cleartext traffic, hidden in the app switcher');
}

function checkIosProject(directory: string): void {
  const infoPlist = readText(`${directory}/Info.plist`);
  // The development client adds the local network text, and removes it from release builds.
  const listUsageKeys = (text: string): string[] => (text.match(/NS(?!LocalNetwork)\w+UsageDescription/g) ?? []).sort();
  const expectedKeys = listUsageKeys(readText('apps/mobile/locales/en.json'));

  assert.deepEqual(listUsageKeys(infoPlist), expectedKeys);
  assert.deepEqual(listUsageKeys(readText(`${directory}/Supporting/es.lproj/InfoPlist.strings`)), expectedKeys);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(readText(`${directory}/PrivacyInfo.xcprivacy`), /NSPrivacyCollectedDataTypePreciseLocation/);
  assert.match(readText(`${directory}/CarWashStaff.entitlements`), /applinks:/);
  console.log('ios: permission texts in both languages, no background mode, no cleartext traffic, a privacy manifest');
}

export function checkNativeProjects(projectDirectory: string, environment: Record<string, string>): void {
  // Prebuild edits package.json, so it runs on a copy.
  for (const name of PREBUILD_INPUTS) cpSync(`apps/mobile/${name}`, `${projectDirectory}/${name}`, { recursive: true });
  runExpo(projectDirectory, ['prebuild', '--no-install'], environment);
  checkAndroidProject(`${projectDirectory}/android`);
  checkIosProject(`${projectDirectory}/ios/CarWashStaff`);
}
