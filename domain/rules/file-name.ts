/** At four bytes a character, this stays within the 255 bytes that file systems allow. */
const NAME_MAX_CHARS = 60;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d) *(\.|$))/i;

/** A name that Windows, macOS and Linux all accept as one file, with its accents and extension. */
export function safeFileName(name: string) {
  const cleaned = name.normalize('NFC').replace(/[\p{C}<>:"/\\|?*]+/gu, '_');
  const extension = /\.\w{1,8}$/.exec(cleaned)?.[0] ?? '';
  const stem = [...cleaned.slice(0, cleaned.length - extension.length)]
    .slice(0, NAME_MAX_CHARS - extension.length)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${stem || 'file'}${extension}`.replace(WINDOWS_DEVICE, '_');
}
