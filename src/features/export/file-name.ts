// At up to four bytes each, well inside the 255 bytes that file systems allow a name.
const MAX_CHARACTERS = 60;
/** What some file system or URL refuses, halves of characters, and marks that reorder text. */
const UNSAFE =
  /[\u0000-\u001f\u007f-\u009f\ud800-\udfff\u202a-\u202e\u2066-\u2069"#%*/:<>?[\\\]^`{|}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A rider's text as a file name that is safe wherever the file is sent. */
export function safeFileName(title: string, extension: string): string {
  const words = title
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  const stem = [...words]
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '');
  return `${WINDOWS_DEVICE.test(stem) ? `Ride ${stem}` : stem || 'Ride'}.${extension}`;
}
