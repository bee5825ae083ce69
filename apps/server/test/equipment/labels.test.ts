import { inflateSync } from 'node:zlib';
import { getAssetLabelsEndpoint, parseAssetLink, setAssetArchivedEndpoint } from '@car-wash/domain';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createTestAsset } from './equipment-factories';

const server = await startSuiteServer();
let site, otherSite, owner, manager;

beforeEach(async () => {
  ({ site, otherSite, owner, manager } = await createWorkspaceFixture(server));
});

/** Returns the drawing operators of each page. */
function listPageContents(file) {
  const source = Buffer.from(file.base64, 'base64').toString('latin1');
  return [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, objectId]) => {
    const [, stream] = new RegExp(`\\n${objectId} 0 obj.*?stream\\n(.*?)\\nendstream`, 's').exec(source);
    return inflateSync(Buffer.from(stream, 'latin1')).toString('latin1');
  });
}

/** Rasterizes a run of PDF rectangle operators, and decodes the image as a QR code. */
async function decodeRectangles(operators) {
  const rectangles = operators.replace(/(\S+) (\S+) (\S+) (\S+) re/g, '<rect x="$1" y="$2" width="$3" height="$4"/>');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="-4 -4 60 60">${rectangles}</svg>`;
  const pixels = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).ensureAlpha().raw().toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), 240, 240)?.data ?? '';
}

async function decodeAssetIds(file) {
  const rectangleRuns = listPageContents(file).flatMap((content) => content.match(/(?:^.* re\n)+/gm));
  return (await Promise.all(rectangleRuns.map(decodeRectangles))).map(parseAssetLink);
}

test('each QR label decodes back to its asset', async () => {
  const blowerId = await createTestAsset(manager, site, { name: 'Blower' });
  const conveyorId = await createTestAsset(manager, site, { name: 'Conveyor' });

  const file = await manager.call(getAssetLabelsEndpoint, { siteId: site.id });

  expect(await decodeAssetIds(file)).toEqual([blowerId, conveyorId]);
});

test('an archived asset gets no label', async () => {
  const activeId = await createTestAsset(manager, site);
  await manager.call(setAssetArchivedEndpoint, { assetId: await createTestAsset(manager, site), isArchived: true });

  const file = await manager.call(getAssetLabelsEndpoint, { siteId: site.id });

  expect(await decodeAssetIds(file)).toEqual([activeId]);
});

test('assetId selects one label', async () => {
  await createTestAsset(manager, site);
  const assetId = await createTestAsset(manager, site);

  const file = await manager.call(getAssetLabelsEndpoint, { siteId: site.id, assetId });

  expect(await decodeAssetIds(file)).toEqual([assetId]);
});

test('an assetId of another site answers 404', async () => {
  const assetId = await createTestAsset(owner, otherSite);

  const request = manager.call(getAssetLabelsEndpoint, { siteId: site.id, assetId });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('eleven labels with the longest names take two pages', async () => {
  for (let index = 0; index < 11; index++) await createTestAsset(manager, site, { name: 'Ñandú '.repeat(20) });

  const file = await manager.call(getAssetLabelsEndpoint, { siteId: site.id });

  expect(listPageContents(file)).toHaveLength(2);
});

test('a site without assets is refused', async () => {
  await expect(manager.call(getAssetLabelsEndpoint, { siteId: site.id })).rejects.toMatchObject({ code: 'no_assets' });
});
