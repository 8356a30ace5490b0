const FIRST_FULL_WIDTH_CODE = 0x1100;
const DEFAULT_EM_WIDTH = 0.64;
const EM_WIDTHS_BY_CHARACTERS: [characters: string, emWidth: number][] = [
  [" .,:;!|'’·‹›iIjl", 0.29],
  ['frt()[]/-', 0.37],
  ['cksvxyzJ', 0.54],
  ['abdeghnopqu–', 0.59],
  ['ABCDEFGHKLNOPQRSTUVXYZ&', 0.71],
  ['mwMW%@…—', 0.92],
];
const EM_WIDTHS = new Map(
  EM_WIDTHS_BY_CHARACTERS.flatMap(([characters, emWidth]) =>
    [...characters].map((character) => [character.charCodeAt(0), emWidth] as const),
  ),
);

/** Multiplies the font size that is passed for semibold or bold text. */
export const BOLD_WIDTH_SCALE = 1.07;

/** Returns an upper estimate of the width of one line in a system font, for layout without measuring. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    emCount += EM_WIDTHS.get(code) ?? (code >= FIRST_FULL_WIDTH_CODE ? 1 : DEFAULT_EM_WIDTH);
  }
  return emCount * fontSize;
}
