import { eraseClaimCustomerEndpoint, getClaimEndpoint, getClaimPdfEndpoint } from '@car-wash/domain';
import PDFDocument from 'pdfkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestMember, createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createTestClaim, decideTestClaim, TEST_DECISION, TEST_VIN } from './claim-factories';

const server = await startSuiteServer();
let workspace, staff, manager, site, claimId;

beforeEach(async () => {
  ({ workspace, staff, manager, site } = await createWorkspaceFixture(server));
  claimId = await createTestClaim(server, staff, site, { customerName: 'Nguyễn Peña' });
});

afterEach(() => vi.restoreAllMocks());

async function getPdfSource() {
  const file = await manager.call(getClaimPdfEndpoint, { claimId });
  return Buffer.from(file.base64, 'base64').toString('latin1');
}

// An embedded font stores glyph ids, so the text is read where it enters pdfkit.
async function getPdfText(member = manager) {
  const textSpy = vi.spyOn(PDFDocument.prototype, 'text');
  await member.call(getClaimPdfEndpoint, { claimId });
  return textSpy.mock.calls.map(([text]) => text).join('\n');
}

test('names the file after the VIN', async () => {
  expect(await manager.call(getClaimPdfEndpoint, { claimId })).toMatchObject({
    fileName: `Damage-claim-${TEST_VIN}.pdf`,
    mimeType: 'application/pdf',
  });
});

test.each(['Nguyễn Peña', 'KDL-4821', 'Left mirror', TEST_DECISION.decisionNote, '$240.50'])(
  'holds %s',
  async (expectedText) => {
    await decideTestClaim(manager, claimId);

    expect(await getPdfText()).toContain(expectedText);
  },
);

test('captions a photo with its time in the workspace timezone', async () => {
  expect(await getPdfText()).toContain('Photo 2 · Jul 14, 2026, 9:00 AM');
});

test('embeds each photo', async () => {
  expect((await getPdfSource()).match(/\/DCTDecode/g)).toHaveLength(2);
});

test('marks a photo whose file is missing', async () => {
  const { photos } = await manager.call(getClaimEndpoint, { claimId });
  await server.services.fileStore.deleteFile(photos[0].key);

  expect(await getPdfText()).toContain('Photo unavailable');
});

test('uses the caller’s language', async () => {
  const options = { name: 'Rosa Díaz', role: 'manager', sites: [site], language: 'es' };

  expect(await getPdfText(await createTestMember(server, workspace.id, options))).toContain('Espejo izquierdo');
});

test('omits an erased customer', async () => {
  await decideTestClaim(manager, claimId);
  await manager.call(eraseClaimCustomerEndpoint, { claimId });

  expect(await getPdfText()).toContain('Customer\nErased');
});
