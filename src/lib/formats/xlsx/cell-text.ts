/** Excel refuses a workbook with a longer cell. */
export const MAX_CELL_LENGTH = 32_767;
const MAX_LIST_ITEM_LENGTH = 600;

// A workbook writes a character that XML cannot hold as `_x0007_`, and so must escape text that looks like that too.
const ESCAPE = /_x([\da-f]{4})_/gi;
const ESCAPED_CHARACTERS = /_(?=x[\da-f]{4})|[^\t\n -\ufffd]/gi;

export function escapeCellText(text: string): string {
  return text.replace(ESCAPED_CHARACTERS, (character) => {
    return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  });
}

export function unescapeCellText(text: string): string {
  return text.replace(ESCAPE, (_, digits: string) => String.fromCharCode(parseInt(digits, 16)));
}

/** Shortens `text` to what a cell can hold, a list at a separator so that no name or link is split. */
export function limitCellText(text: string): string {
  if (text.length <= MAX_CELL_LENGTH) return text;
  const separatorIndex = text.lastIndexOf(';', MAX_CELL_LENGTH);
  return text.slice(0, separatorIndex > MAX_CELL_LENGTH - MAX_LIST_ITEM_LENGTH ? separatorIndex : MAX_CELL_LENGTH);
}
