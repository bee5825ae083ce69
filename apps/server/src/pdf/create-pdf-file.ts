import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { SharedFile } from '@car-wash/domain';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

const { resolve: resolveModulePath } = createRequire(import.meta.url);

/** Arguments of `document.font`. Inter is embedded because pdfkit's built-in fonts cover Latin-1 only. */
export const PDF_FONTS = {
  regular: resolveModulePath('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolveModulePath('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** The app's light theme. */
export const PDF_COLORS = {
  text: '#0B1B33',
  textMuted: '#52627A',
  surfaceMuted: '#E9EEF5',
  border: '#E1E7F0',
  borderStrong: '#7C8BA1',
  primary: '#0A5CE0',
  danger: '#C0262D',
  dangerMuted: '#FDE7E7',
};

const DEFAULT_MARGIN_POINTS = 48;

interface PdfFileOptions {
  /** The document's title, from which the file name is derived. */
  title: string;
  marginPoints?: number;
}

function createFileName(title: string): string {
  const asciiWords = title
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[A-Za-z0-9]+/g) ?? ['document'];
  return `${asciiWords.join('-')}.pdf`;
}

/** Runs `drawContent` on a US Letter document. Pages are buffered, so it can revisit them with `switchToPage`. */
export async function createPdfFile(
  { title, marginPoints = DEFAULT_MARGIN_POINTS }: PdfFileOptions,
  drawContent: (document: PdfDocument) => void,
): Promise<SharedFile> {
  const document = new PDFDocument({
    size: 'LETTER',
    margin: marginPoints,
    font: PDF_FONTS.regular,
    bufferPages: true,
    info: { Title: title },
  });
  drawContent(document.fillColor(PDF_COLORS.text));
  document.end();
  const content = await buffer(document);
  return { fileName: createFileName(title), mimeType: 'application/pdf', base64: content.toString('base64') };
}
