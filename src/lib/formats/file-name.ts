// Reserved on some file system, or refused in a URI on Android.
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|[\]{}^`]/g;
/** At up to four bytes each in UTF-8, this leaves room for the extension within the limit of 255 bytes. */
const MAX_CHARACTER_COUNT = 58;

/** Returns a name that is safe on every phone and desktop. `extension` includes its dot. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...words]
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return (baseName || 'Plan') + extension;
}
