import { mkdir, readdir } from 'node:fs/promises';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = 'screenshots';
const OUTPUT_DIRECTORY_NAME = 'contact-sheets';
const CELL = { width: 390, height: 844, captionHeight: 26 };
const COLUMN_COUNT = 5;
const CELLS_PER_SHEET = 10;
const BACKGROUND = '#d6dde8';

function createCell(directory: string, fileName: string): Promise<Buffer> {
  const caption = `<svg width="${CELL.width}" height="${CELL.captionHeight}"><text x="4" y="19" font-size="16" font-family="sans-serif">${fileName}</text></svg>`;
  return sharp(`${directory}/${fileName}`)
    .resize(CELL.width, CELL.height, { fit: 'contain', position: 'top', background: BACKGROUND })
    .extend({ top: CELL.captionHeight, background: BACKGROUND })
    .composite([{ input: Buffer.from(caption), gravity: 'north' }])
    .toBuffer();
}

async function writeContactSheets(featureName: string): Promise<void> {
  const directory = `${SCREENSHOT_DIRECTORY}/${featureName}`;
  const cells = await Promise.all((await readdir(directory)).sort().map((fileName) => createCell(directory, fileName)));
  for (let index = 0; index < cells.length; index += CELLS_PER_SHEET) {
    const sheetCells = cells.slice(index, index + CELLS_PER_SHEET);
    const join = { across: Math.min(COLUMN_COUNT, sheetCells.length), shim: 12, background: BACKGROUND };
    const sheet = sheetCells.length > 1 ? sharp(sheetCells, { join }) : sharp(sheetCells[0]);
    await sheet.toFile(
      `${SCREENSHOT_DIRECTORY}/${OUTPUT_DIRECTORY_NAME}/${featureName}-${index / CELLS_PER_SHEET + 1}.png`,
    );
  }
}

await mkdir(`${SCREENSHOT_DIRECTORY}/${OUTPUT_DIRECTORY_NAME}`, { recursive: true });
const featureNames = process.argv.length > 2 ? process.argv.slice(2) : await readdir(SCREENSHOT_DIRECTORY);
for (const featureName of featureNames) {
  if (featureName !== OUTPUT_DIRECTORY_NAME) await writeContactSheets(featureName);
}
