/** What to dial: the first number in the text, without its extension or the "(0)" of "+44 (0)117". */
export function dialledNumber(phone: string) {
  const number = /\+?[\d(][\d\s().–/-]*/.exec(phone.replace(/^\(\+/, '+'))?.[0] ?? '';
  return number.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** Encoded, so that an address cannot add a recipient or a subject. */
export function mailLink(email: string) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
