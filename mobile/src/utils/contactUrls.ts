/** Drops separators, and the "(0)" of "+49 (0)30 …", which is not dialled after a country code. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

export function getEmailUrl(address: string): string {
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
}
