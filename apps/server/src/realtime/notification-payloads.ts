import type { ServerEvent } from './events';

/** `NOTIFY` refuses 8,000 bytes. Events hold only ASCII, so a character is a byte, and the header fits in the rest. */
const MAX_FRAGMENT_LENGTH = 7900;
const PAYLOAD_PATTERN = /^(\S+) (\d+) (.*)$/;

/** Encodes `events` as `NOTIFY` payloads of the form `<senderId> <count of later fragments> <JSON fragment>`. */
export function encodePayloads(senderId: string, events: ServerEvent[]): string[] {
  const json = JSON.stringify(events);
  const fragmentCount = Math.ceil(json.length / MAX_FRAGMENT_LENGTH);
  return Array.from({ length: fragmentCount }, (_, index) => {
    const fragment = json.slice(index * MAX_FRAGMENT_LENGTH, (index + 1) * MAX_FRAGMENT_LENGTH);
    return `${senderId} ${fragmentCount - index - 1} ${fragment}`;
  });
}

/**
 * Creates a function that takes payloads and returns the events of each completed batch, except those of
 * `ownSenderId`. One buffer suffices: PostgreSQL delivers the payloads of a transaction together and in order.
 */
export function createPayloadDecoder(ownSenderId: string): (payload: string) => ServerEvent[] {
  const fragments: string[] = [];
  return (payload) => {
    const [, senderId, laterFragmentCount, fragment] = PAYLOAD_PATTERN.exec(payload) ?? [];
    if (fragment === undefined || senderId === ownSenderId) return [];
    fragments.push(fragment);
    return laterFragmentCount === '0' ? JSON.parse(fragments.splice(0).join('')) : [];
  };
}
