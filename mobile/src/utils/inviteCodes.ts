export const INVITE_CODE_PATTERN = /^[A-Z0-9]{6,8}$/;

const LINK_PATTERN = /\/join\/([\w-]+)/i;
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u2212-]/g;

/** Returns the code in text, which is a typed code or contains an invitation link. */
export function extractInviteCode(text: string): string {
  const code = LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Splits code into two groups, as in "K7PM-42QX". */
export function formatInviteCode(code: string): string {
  const groupLength = Math.ceil(code.length / 2);
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Returns the address of the printable page of code. */
export function getInvitePageUrl(apiBaseUrl: string, code: string): string {
  return `${apiBaseUrl}/join/${code}`;
}
