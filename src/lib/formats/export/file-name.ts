// Characters that a file system forbids, that end the path of a file URI, or that reverse the displayed name.
const UNSAFE_CHARACTERS = /[\x00-\x1f\x7f<>:"/\\|?*%#\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
// At four UTF-8 bytes a character, the name with its extension stays under the usual limit of 255 bytes.
const MAX_CHARACTER_COUNT = 58;

/** Returns a name for an export of `projectName` that is valid on phones and desktops. `extension` has no leading dot. */
export function getExportFileName(projectName: string, extension: string): string {
  const safeName = projectName.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(safeName)
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${WINDOWS_DEVICE_NAME.test(baseName) ? `${baseName} plan` : baseName || 'Plan'}.${extension}`;
}
