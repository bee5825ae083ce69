import type { Claim } from '@car-wash/domain';

/** Keeps letters and digits only, so that `ABC-1234` equals `abc1234` and no LIKE wildcard remains. */
function compactText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

/** Returns the value of `claims.search_text`. */
export function buildSearchText({ vin, plate, customerName }: Pick<Claim, 'vin' | 'plate' | 'customerName'>): string {
  return [vin, plate, customerName].map(compactText).join(' ');
}

/** Returns one LIKE pattern for each word of `search`. */
export function buildSearchPatterns(search: string): string[] {
  return search
    .split(/\s+/)
    .map(compactText)
    .filter(Boolean)
    .map((word) => `%${word}%`);
}
