import {
  CAR_DIAGRAM_HEIGHT,
  CAR_DIAGRAM_WIDTH,
  CAR_FRONT_LABEL_CENTER,
  CAR_SHAPES,
  type DamageArea,
} from '@car-wash/domain';
import { PDF_COLORS, PDF_FONTS, type PdfDocument } from '../../pdf/create-pdf-file';

// Lengths are in points. Each function draws at `document.y`, and leaves it below what it drew.

const GAP = 12;
const FIELD_COLUMN_COUNT = 3;
const FIELD_LABEL_HEIGHT = 13;
const HEADING_HEIGHT = 42;
const DIAGRAM_SCALE = 0.85;
const PHOTO_COLUMN_COUNT = 2;
const PHOTO_HEIGHT = 188;
export const PHOTO_ROW_HEIGHT = PHOTO_HEIGHT + 30;
export const DIAGRAM_HEIGHT = CAR_DIAGRAM_HEIGHT * DIAGRAM_SCALE;

const TEXT_STYLES = {
  title: { font: PDF_FONTS.bold, size: 22, color: PDF_COLORS.text },
  heading: { font: PDF_FONTS.bold, size: 12, color: PDF_COLORS.primary },
  strong: { font: PDF_FONTS.bold, size: 10.5, color: PDF_COLORS.text },
  body: { font: PDF_FONTS.regular, size: 10.5, color: PDF_COLORS.text },
  caption: { font: PDF_FONTS.regular, size: 8.5, color: PDF_COLORS.textMuted },
};
type TextStyle = keyof typeof TEXT_STYLES;

const MATERIAL_COLORS = { panel: PDF_COLORS.surfaceMuted, glass: '#FFFFFF', tire: PDF_COLORS.textMuted };

export interface PdfField {
  label: string;
  value: string;
}

export interface PdfPhoto {
  /** Null when the file could not be read. */
  jpeg: Buffer | null;
  caption: string;
}

function applyTextStyle(document: PdfDocument, style: TextStyle): PdfDocument {
  const { font, size, color } = TEXT_STYLES[style];
  return document.font(font).fontSize(size).fillColor(color);
}

function getContentWidth({ page }: PdfDocument): number {
  return page.width - page.margins.left - page.margins.right;
}

function getColumn(document: PdfDocument, index: number, columnCount: number): { x: number; width: number } {
  const width = (getContentWidth(document) - GAP * (columnCount - 1)) / columnCount;
  return { x: document.page.margins.left + index * (width + GAP), width };
}

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Starts a page unless `height` fits on the current one. */
export function reserveHeight(document: PdfDocument, height: number): void {
  if (document.y + height > document.page.maxY()) document.addPage();
}

export function drawParagraph(document: PdfDocument, text: string, style: TextStyle = 'body'): void {
  const options = { width: getContentWidth(document), lineGap: 2.5 };
  // Inter has no glyph for a tab or a carriage return.
  const printableText = text.replace(/[\t\r]/g, ' ');
  applyTextStyle(document, style).text(printableText, document.page.margins.left, document.y, options);
}

/** Keeps the heading on one page with the first `contentHeight` of its section. */
export function drawHeading(document: PdfDocument, text: string, contentHeight = 40): void {
  reserveHeight(document, HEADING_HEIGHT + contentHeight);
  document.y += GAP;
  drawParagraph(document, text, 'heading');
  document.rect(document.page.margins.left, document.y + 2, getContentWidth(document), 0.75).fill(PDF_COLORS.border);
  document.y += GAP;
}

export function drawFields(document: PdfDocument, fields: PdfField[]): void {
  const { width } = getColumn(document, 0, FIELD_COLUMN_COUNT);
  for (const row of splitIntoRows(fields, FIELD_COLUMN_COUNT)) {
    const valueHeights = row.map(({ value }) => applyTextStyle(document, 'strong').heightOfString(value, { width }));
    const rowHeight = FIELD_LABEL_HEIGHT + Math.max(...valueHeights) + GAP;
    reserveHeight(document, rowHeight);
    const top = document.y;
    row.forEach(({ label, value }, index) => {
      const { x } = getColumn(document, index, FIELD_COLUMN_COUNT);
      applyTextStyle(document, 'caption').text(label, x, top, { width });
      applyTextStyle(document, 'strong').text(value, x, top + FIELD_LABEL_HEIGHT, { width });
    });
    document.y = top + rowHeight;
  }
}

/** Draws the car with `areas` marked, and `areaNames` beside it. */
export function drawDiagram(document: PdfDocument, areas: DamageArea[], areaNames: string[], frontLabel: string): void {
  const top = document.y;
  document.save().translate(document.page.margins.left, top).scale(DIAGRAM_SCALE).lineJoin('round');
  for (const { area, material, path } of CAR_SHAPES) {
    document.path(path);
    if (areas.includes(area)) document.lineWidth(2).fillAndStroke(PDF_COLORS.dangerMuted, PDF_COLORS.danger);
    else document.lineWidth(1).fillAndStroke(MATERIAL_COLORS[material], PDF_COLORS.borderStrong);
  }
  const labelX = CAR_FRONT_LABEL_CENTER.x - applyTextStyle(document, 'body').widthOfString(frontLabel) / 2;
  document.text(frontLabel, labelX, CAR_FRONT_LABEL_CENTER.y, { baseline: 'middle', lineBreak: false }).restore();

  const listOffset = CAR_DIAGRAM_WIDTH * DIAGRAM_SCALE + 2 * GAP;
  const options = { width: getContentWidth(document) - listOffset, lineGap: 3 };
  applyTextStyle(document, 'strong').text(
    areaNames.join('\n'),
    document.page.margins.left + listOffset,
    top + GAP,
    options,
  );
  document.y = Math.max(document.y, top + DIAGRAM_HEIGHT);
}

export function drawPhotos(document: PdfDocument, photos: PdfPhoto[]): void {
  for (const row of splitIntoRows(photos, PHOTO_COLUMN_COUNT)) {
    reserveHeight(document, PHOTO_ROW_HEIGHT);
    const top = document.y;
    row.forEach(({ jpeg, caption }, index) => {
      const { x, width } = getColumn(document, index, PHOTO_COLUMN_COUNT);
      document.rect(x, top, width, PHOTO_HEIGHT).fill(PDF_COLORS.surfaceMuted);
      if (jpeg) document.image(jpeg, x, top, { fit: [width, PHOTO_HEIGHT], align: 'center', valign: 'center' });
      applyTextStyle(document, 'caption').text(caption, x, top + PHOTO_HEIGHT + 5, { width });
    });
    document.y = top + PHOTO_ROW_HEIGHT;
  }
}

/** Writes `text` and the page number into the bottom margin of every page. */
export function drawFooters(document: PdfDocument, text: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const footer = `${text} · ${pageIndex + 1} / ${pageCount}`;
    const { page } = applyTextStyle(document, 'caption');
    document.text(footer, page.margins.left, page.maxY() + GAP, { lineBreak: false });
  }
}
