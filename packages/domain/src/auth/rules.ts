export const INVITE_LIFETIME_DAYS = 7;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;
export const MIN_PASSWORD_LENGTH = 8;

const INVITE_TOKEN_PATTERN = /(?:^|#|%23)([\w-]{43})(?![\w-])/;

/** The token is the URL fragment, which browsers do not send, so no proxy logs it. */
export function buildInviteLink(baseUrl: string, inviteToken: string): string {
  return `${baseUrl}invite#${inviteToken}`;
}

/** Finds the token in a pasted link, a pasted mail body or the bare token. */
export function extractInviteToken(pastedText: string): string | null {
  return INVITE_TOKEN_PATTERN.exec(pastedText.trim())?.[1] ?? null;
}
