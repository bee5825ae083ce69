import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { runExpo } from '../expo-cli';

const MAX_BUNDLE_BYTES = 8 * 1024 * 1024;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench)\/|^\/apps\/\w+\/test\/|^\/apps\/server\/|react-native-web/;

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = `${outputDirectory}/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  const bundle = readFileSync(`${directory}/${bundleName}`);
  const { sources } = JSON.parse(readFileSync(`${directory}/${bundleName}.map`, 'utf8')) as { sources: string[] };

  assert.equal(
    bundle.subarray(0, 8).toString('hex'),
    HERMES_MAGIC_NUMBER,
    `The ${platform} bundle is not Hermes bytecode`,
  );
  assert.ok(
    bundle.length < MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  // This also proves that the source paths have the form that the pattern expects.
  assert.ok(
    sources.includes('/apps/mobile/src/device/native/create-native-services.ts'),
    `The ${platform} bundle lacks the native adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );
  console.log(
    `${platform}: ${(bundle.length / 1024 / 1024).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules, with no fake`,
  );
}

export function checkBundles(outputDirectory: string, environment: Record<string, string>): void {
  runExpo(
    'apps/mobile',
    ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    environment,
  );
  checkBundle(outputDirectory, 'ios');
  checkBundle(outputDirectory, 'android');
}
