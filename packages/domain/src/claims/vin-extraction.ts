import { hasMatchingCheckDigit, VIN_LENGTH } from './vin';
import { hasKnownManufacturer } from './vin-makes';

const MAX_SCANNED_TEXT_LENGTH = 10_000;
const LABEL_WORD = 'VIN';
/** `VIN`, `V.I.N.`, and the French and Spanish `NIV`. */
const LABEL_PATTERN = /\b(V\.?I\.?N|N\.?I\.?V)/g;
/** ISO 3779 requires the last four characters to be digits. */
const VIN_STRUCTURE = /^[A-HJ-NPR-Z1-9][A-HJ-NPR-Z0-9]{12}\d{4}$/;

interface Word {
  text: string;
  lineIndex: number;
}

/** 17 consecutive characters of the scanned text. */
interface Candidate {
  text: string;
  source: 'word' | 'words_of_one_line' | 'words_of_several_lines' | 'part_of_word';
  followsLabel: boolean;
}

interface ScoredVin {
  vin: string;
  score: number;
}

function splitIntoWords(scannedText: string): Word[] {
  const text = scannedText.slice(0, MAX_SCANNED_TEXT_LENGTH).toUpperCase().replace(LABEL_PATTERN, ` ${LABEL_WORD} `);
  return text
    .split('\n')
    .flatMap((line, lineIndex) => (line.match(/[A-Z0-9]+/g) ?? []).map((word) => ({ text: word, lineIndex })));
}

/** Lists the candidates that start in `firstWord`. */
function listCandidates(firstWord: Word, followingWords: Word[], followsLabel: boolean): Candidate[] {
  // Code 39 door labels put an import marker, `I`, before the VIN.
  const text = firstWord.text.replace(/^I(?=.{17}$)/, '');
  if (text.length === VIN_LENGTH) return [{ text, source: 'word', followsLabel }];
  if (text.length > VIN_LENGTH) {
    return Array.from({ length: text.length - VIN_LENGTH + 1 }, (_, index) => ({
      text: text.slice(index, index + VIN_LENGTH),
      source: 'part_of_word',
      followsLabel,
    }));
  }

  let joinedText = text;
  for (const word of followingWords) {
    joinedText += word.text;
    if (joinedText.length === VIN_LENGTH) {
      const source = word.lineIndex === firstWord.lineIndex ? 'words_of_one_line' : 'words_of_several_lines';
      return [{ text: joinedText, source, followsLabel }];
    }
  }
  return [];
}

/** Returns null unless `candidate` has enough evidence. One string in 11 passes the check digit by chance. */
function scoreCandidate({ text, source, followsLabel }: Candidate): ScoredVin | null {
  const vin = text.replace(/[OQ]/g, '0').replace(/I/g, '1');
  if (!VIN_STRUCTURE.test(vin)) return null;
  const hasCheckDigit = hasMatchingCheckDigit(vin);
  if (vin !== text && !hasCheckDigit) return null;

  const hasManufacturer = hasKnownManufacturer(vin);
  const isAccepted = {
    word: hasManufacturer || followsLabel || (hasCheckDigit && /[A-Z]/.test(vin)),
    words_of_one_line: hasManufacturer || (followsLabel && hasCheckDigit),
    words_of_several_lines: hasCheckDigit && (hasManufacturer || followsLabel),
    part_of_word: hasCheckDigit && hasManufacturer,
  }[source];
  const evidence = [hasCheckDigit, hasManufacturer, followsLabel, source === 'word'];
  return isAccepted ? { vin, score: evidence.filter(Boolean).length } : null;
}

/** Finds the VIN in recognized text or barcode data. O, Q and I are corrected only when the check digit then matches. */
export function extractVin(scannedText: string): string | null {
  const words = splitIntoWords(scannedText);
  const [bestMatch] = words
    .flatMap((word, index) =>
      listCandidates(word, words.slice(index + 1, index + VIN_LENGTH), words[index - 1]?.text === LABEL_WORD),
    )
    .flatMap((candidate) => scoreCandidate(candidate) ?? [])
    .sort((first, second) => second.score - first.score);
  return bestMatch?.vin ?? null;
}
