import { buildAssetLink, type Asset, type Language, type SharedFile } from '@car-wash/domain';
import QRCode from 'qrcode';
import type { RequestContext } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { createPdfFile, PDF_COLORS, PDF_FONTS, type PdfDocument } from '../../pdf/create-pdf-file';
import { assertSiteAccess } from '../workspace/access';
import { getSite } from '../workspace/queries';
import { listAssets, type EquipmentScope } from './queries';

// In points: ten 4 × 2 inch labels on US Letter, the layout of common shipping label sheets.
const SHEET = { left: 11.25, top: 36, columnGap: 13.5, columnCount: 2, labelCount: 10 };
const LABEL = { width: 288, height: 144, padding: 16, cornerRadius: 9 };
const CODE_SIZE = LABEL.height - 2 * LABEL.padding;

const LABEL_TEXT = {
  en: { title: 'QR labels', instruction: 'Scan to report a problem' },
  es: { title: 'Etiquetas QR', instruction: 'Escanea para reportar una falla' },
} satisfies Record<Language, unknown>;

interface Point {
  x: number;
  y: number;
}

function drawQrCode(document: PdfDocument, text: string, origin: Point): void {
  // Level Q still decodes with a quarter of the code scratched or soiled.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  document.save().translate(origin.x, origin.y);
  document.scale(CODE_SIZE / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) document.rect(column, row, 1, 1);
    }
  }
  document.fill('black').restore();
}

function drawLabelText(
  document: PdfDocument,
  text: { name: string; details: string[]; instruction: string },
  origin: Point,
): void {
  const options = { width: LABEL.width - CODE_SIZE - 3 * LABEL.padding, ellipsis: true };
  document.font(PDF_FONTS.bold).fontSize(14).fillColor(PDF_COLORS.text);
  document.text(text.name, origin.x, origin.y - 3, { ...options, height: 56 }).moveDown(0.2);
  document.font(PDF_FONTS.regular).fontSize(9).fillColor(PDF_COLORS.textMuted);
  for (const detail of text.details) document.text(detail, { ...options, height: 12 });
  document.font(PDF_FONTS.bold).fontSize(8).fillColor(PDF_COLORS.primary);
  document.text(text.instruction, origin.x, origin.y + CODE_SIZE - 8, { ...options, height: 12 });
}

function getLabelOrigin(labelIndex: number): Point {
  const sheetIndex = labelIndex % SHEET.labelCount;
  return {
    x: SHEET.left + (sheetIndex % SHEET.columnCount) * (LABEL.width + SHEET.columnGap),
    y: SHEET.top + Math.floor(sheetIndex / SHEET.columnCount) * LABEL.height,
  };
}

async function listLabelAssets(context: RequestContext, scope: EquipmentScope): Promise<Asset[]> {
  assertSiteAccess(context, scope.siteId);
  const assets = await listAssets(context, scope);
  if (scope.assetId !== undefined) {
    if (assets.length === 0) throw new NotFoundError('assetId', scope.assetId);
    return assets;
  }
  const activeAssets = assets.filter((asset) => !asset.isArchived);
  if (activeAssets.length === 0) throw new ConflictError('no_assets', `siteId=${scope.siteId} has no active asset`);
  return activeAssets;
}

export async function createAssetLabels(context: RequestContext, scope: EquipmentScope): Promise<SharedFile> {
  const assets = await listLabelAssets(context, scope);
  const site = await getSite(context, scope.siteId);
  const { title, instruction } = LABEL_TEXT[context.member.language];

  return createPdfFile({ title: `${title} ${site.name}`, marginPoints: 0 }, (document) => {
    for (const [labelIndex, asset] of assets.entries()) {
      if (labelIndex > 0 && labelIndex % SHEET.labelCount === 0) document.addPage();
      const { x, y } = getLabelOrigin(labelIndex);
      const codeOrigin = { x: x + LABEL.padding, y: y + LABEL.padding };
      const text = { name: asset.name, details: [site.name, asset.type, asset.serial], instruction };

      document.roundedRect(x, y, LABEL.width, LABEL.height, LABEL.cornerRadius).stroke(PDF_COLORS.border);
      drawQrCode(document, buildAssetLink(context.services.config.appUrl, asset.id), codeOrigin);
      drawLabelText(document, text, { x: codeOrigin.x + CODE_SIZE + LABEL.padding, y: codeOrigin.y });
    }
  });
}
