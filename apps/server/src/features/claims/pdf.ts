import { buffer } from 'node:stream/consumers';
import {
  CLAIM_CAUSE_LABELS,
  CLAIM_EVENT_LABELS,
  DAMAGE_AREA_LABELS,
  formatClaimAmount,
  formatDate,
  formatTime,
  formatVehicleName,
  getLocalDate,
  validateVin,
  VEHICLE_COLOUR_LABELS,
  type Claim,
  type SharedFile,
} from '@car-wash/domain';
import sharp from 'sharp';
import type { RequestContext } from '../../context';
import { createPdfFile, type PdfDocument } from '../../pdf/create-pdf-file';
import { getSite } from '../workspace/queries';
import {
  DIAGRAM_HEIGHT,
  drawDiagram,
  drawFields,
  drawFooters,
  drawHeading,
  drawParagraph,
  drawPhotos,
  PHOTO_ROW_HEIGHT,
  reserveHeight,
  type PdfField,
  type PdfPhoto,
} from './pdf-layout';
import { CLAIM_PDF_STRINGS } from './pdf-strings';

const EMPTY_VALUE = '—';
/** Keeps a claim with 10 photos small enough to mail. */
const PHOTO_MAX_PIXELS = 1200;
const TIMELINE_EVENT_HEIGHT = 40;

function formatInstant({ workspace, member }: RequestContext, instant: string): string {
  const date = formatDate(getLocalDate(instant, workspace.timezone), 'full', member.language);
  return `${date}, ${formatTime(instant, workspace.timezone)}`;
}

async function loadPhoto(context: RequestContext, photo: Claim['photos'][number], index: number): Promise<PdfPhoto> {
  const strings = CLAIM_PDF_STRINGS[context.member.language];
  const caption = `${strings.photo} ${index + 1} · ${formatInstant(context, photo.takenAt)}`;
  try {
    const jpeg = await sharp(await buffer(context.services.fileStore.readFile(photo.key)))
      .resize(PHOTO_MAX_PIXELS, PHOTO_MAX_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
    return { jpeg, caption };
  } catch (error) {
    context.services.logger.error({ err: error, key: photo.key }, 'Reading a claim photo failed');
    return { jpeg: null, caption: `${caption} · ${strings.photoUnavailable}` };
  }
}

function listDetailFields(context: RequestContext, claim: Claim): PdfField[] {
  const { language } = context.member;
  const strings = CLAIM_PDF_STRINGS[language];
  const missingCustomerValue = claim.isCustomerErased ? strings.erased : EMPTY_VALUE;
  const isVinValid = validateVin(claim.vin).status === 'valid';
  return [
    { label: strings.vehicle, value: formatVehicleName(claim) || EMPTY_VALUE },
    { label: strings.vin, value: isVinValid ? claim.vin : `${claim.vin} ${strings.checkDigitMismatch}` },
    { label: strings.colour, value: claim.colour ? VEHICLE_COLOUR_LABELS[claim.colour][language] : EMPTY_VALUE },
    { label: strings.customer, value: claim.customerName || missingCustomerValue },
    { label: strings.phone, value: claim.customerPhone || missingCustomerValue },
    { label: strings.plate, value: claim.plate || missingCustomerValue },
    { label: strings.reporter, value: claim.reporter.name },
    { label: strings.reportedAt, value: formatInstant(context, claim.createdAt) },
    { label: strings.washedAt, value: claim.washedAt ? formatInstant(context, claim.washedAt) : EMPTY_VALUE },
  ];
}

function drawDecision(document: PdfDocument, context: RequestContext, claim: Claim): void {
  const { language } = context.member;
  const strings = CLAIM_PDF_STRINGS[language];
  drawHeading(document, strings.decision);
  drawFields(document, [
    { label: strings.status, value: CLAIM_EVENT_LABELS[claim.status][language] },
    { label: strings.cause, value: claim.cause ? CLAIM_CAUSE_LABELS[claim.cause][language] : EMPTY_VALUE },
    { label: strings.amount, value: claim.amountCents === null ? EMPTY_VALUE : formatClaimAmount(claim.amountCents) },
  ]);
  if (claim.decisionNote) drawParagraph(document, claim.decisionNote);

  drawHeading(document, strings.timeline);
  for (const event of claim.timeline) {
    reserveHeight(document, TIMELINE_EVENT_HEIGHT);
    drawParagraph(document, CLAIM_EVENT_LABELS[event.kind][language], 'strong');
    drawParagraph(document, `${event.member.name} · ${formatInstant(context, event.occurredAt)}`, 'caption');
    document.moveDown(0.5);
  }
}

export async function createClaimPdf(context: RequestContext, claim: Claim): Promise<SharedFile> {
  const { workspace, member } = context;
  const strings = CLAIM_PDF_STRINGS[member.language];
  const site = await getSite(context, claim.siteId);
  const photos = await Promise.all(claim.photos.map((photo, index) => loadPhoto(context, photo, index)));
  const areaNames = claim.areas.map((area) => DAMAGE_AREA_LABELS[area][member.language]);
  const title = `${strings.title} ${claim.vin}`;

  return createPdfFile({ title }, (document) => {
    drawParagraph(document, strings.title, 'title');
    drawParagraph(document, `${workspace.name} · ${site.name}`);
    document.moveDown(1.5);
    drawFields(document, listDetailFields(context, claim));

    drawHeading(document, strings.damage, DIAGRAM_HEIGHT);
    drawDiagram(document, claim.areas, areaNames, strings.front);

    if (claim.description) {
      drawHeading(document, strings.description);
      drawParagraph(document, claim.description);
    }
    drawDecision(document, context, claim);

    drawHeading(document, strings.photos, PHOTO_ROW_HEIGHT);
    drawPhotos(document, photos);
    drawFooters(document, `${title} · ${strings.timezone}: ${workspace.timezone}`);
  });
}
