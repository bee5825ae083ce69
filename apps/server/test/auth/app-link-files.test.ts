import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const APP_IDENTITY = {
  applicationId: 'com.example.staff',
  appleTeamId: 'TEAM123456',
  androidCertificateFingerprint: 'AB:CD',
};

function getFile(fileName, appIdentity) {
  server.services.config.appIdentity = appIdentity;
  return server.app.inject(`/.well-known/${fileName}`);
}

test('the Apple file associates the invite path with the app', async () => {
  const response = await getFile('apple-app-site-association', APP_IDENTITY);

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.example.staff'], components: [{ '/': '/invite' }] },
  ]);
});

test('the Android file names the package and its certificate', async () => {
  const response = await getFile('assetlinks.json', APP_IDENTITY);

  expect(response.json()[0].target).toMatchObject({
    package_name: 'com.example.staff',
    sha256_cert_fingerprints: ['AB:CD'],
  });
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  '%s answers 404 without an app identity',
  async (fileName) => {
    expect((await getFile(fileName, {})).statusCode).toBe(404);
  },
);
