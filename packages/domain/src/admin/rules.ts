import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '../geo';
import type { MemberInvite } from './member-contract';

export type InviteState = MemberInvite['mailStatus'] | 'expired';

export function getInviteState(invite: MemberInvite, now: string): InviteState {
  return invite.expiresAt <= now ? 'expired' : invite.mailStatus;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere of `-97.7277`, `97,7277° W` or `97°43'39.7"W`. */
function createAnglePattern(hemisphereLetters: string): string {
  return String.raw`([+-])?(${NUMBER})(?:\s*°(?:\s*(${NUMBER})')?(?:\s*(${NUMBER})")?)?\s*([${hemisphereLetters}])?`;
}
// `O` is "oeste", Spanish for west.
const POSITION_PATTERN = new RegExp(`^${createAnglePattern('NS')}[\\s,;]+${createAnglePattern('EWO')}$`);
const ANGLE_GROUP_COUNT = 5;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_DEGREE = 3600;
/** Six decimal places resolve about 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;
const MAX_POSITION_TEXT_LENGTH = 100;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function convertAngleToDegrees([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const parsePart = (text = '0'): number => Number(text.replace(',', '.'));
  const magnitude =
    parsePart(degrees) + parsePart(minutes) / MINUTES_PER_DEGREE + parsePart(seconds) / SECONDS_PER_DEGREE;
  const isNegative = sign === '-' || ['S', 'W', 'O'].includes(hemisphere ?? '');
  return roundCoordinate(isNegative ? -magnitude : magnitude);
}

/** Parses a latitude and a longitude as map apps copy them. Returns null for any other text. */
function parseSitePosition(input: string): Coordinates | null {
  const text = input
    .toUpperCase()
    .replace(/[()]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .trim();
  // `30,24` is one number with a decimal comma, not a pair.
  if (/^[+-]?\d+,\d+$/.test(text)) return null;
  const groups = POSITION_PATTERN.exec(text)?.slice(1);
  if (!groups) return null;
  return {
    lat: convertAngleToDegrees(groups.slice(0, ANGLE_GROUP_COUNT)),
    lng: convertAngleToDegrees(groups.slice(ANGLE_GROUP_COUNT)),
  };
}

export function formatSitePosition({ lat, lng }: Coordinates): string {
  return `${roundCoordinate(lat)}, ${roundCoordinate(lng)}`;
}

/** Converts a form field's text to coordinates, or to null when blank. */
export const sitePositionTextSchema = z
  .string()
  .max(MAX_POSITION_TEXT_LENGTH)
  .transform((text, context): Coordinates | null => {
    if (text.trim() === '') return null;
    const position = parseSitePosition(text);
    if (coordinatesSchema.safeParse(position).success) return position;
    context.addIssue(position ? 'position_out_of_range' : 'position_format');
    return z.NEVER;
  });
