import { expect, test } from 'vitest';
import { createPdfFile } from '../../src/pdf/create-pdf-file';

test('embeds Inter', async () => {
  const file = await createPdfFile({ title: 'Labels' }, (document) => document.text('Nguyễn'));

  expect(Buffer.from(file.base64, 'base64').toString('latin1')).toMatch(/^%PDF-.*\/FontName \/\w+\+Inter/s);
});

test('derives an ASCII file name from the title', async () => {
  const file = await createPdfFile({ title: 'Labels: Peñasco / Norte' }, () => {});

  expect(file.fileName).toBe('Labels-Penasco-Norte.pdf');
});
