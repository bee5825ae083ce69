import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { getExpoConfigError } from './expo-cli';
import { checkBundles } from './native-checks/bundles';
import { checkNativeProjects } from './native-checks/projects';

// Inside the repository, so that the copied project resolves its node_modules.
const OUTPUT_DIRECTORY = resolve('.data/native-check');

const environment = {
  API_URL: 'https://staff.example.com',
  APP_VARIANT: 'production',
  APPLICATION_ID: 'com.example.carwashstaff',
  GOOGLE_SERVICES_JSON: `${OUTPUT_DIRECTORY}/google-services.json`,
  GOOGLE_SERVICES_PLIST: `${OUTPUT_DIRECTORY}/GoogleService-Info.plist`,
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// The Firebase plugins only copy these files.
writeFileSync(environment.GOOGLE_SERVICES_JSON, '{}');
writeFileSync(
  environment.GOOGLE_SERVICES_PLIST,
  '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
);

assert.match(
  getExpoConfigError('apps/mobile', { ...environment, API_URL: 'http://staff.example.com' }),
  /must use https/,
);
console.log('A production build refuses an http:// API_URL');
checkNativeProjects(`${OUTPUT_DIRECTORY}/project`, environment);
checkBundles(`${OUTPUT_DIRECTORY}/bundles`, environment);
