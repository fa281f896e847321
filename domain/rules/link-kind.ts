/** What a link in markdown may open. Null for every other address, which stays plain text. */
export function linkKind(href: string) {
  if (/^\/s(\/[\w-]+)+(\?[\w=&%-]*)?$/.test(href)) return 'lintel';
  if (/^https?:\/\/[^\s/]/.test(href)) return 'web';
  if (/^(mailto|tel):\S/.test(href)) return 'contact';
  return null;
}
