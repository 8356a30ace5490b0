const SPACE = 0x20;
const FIRST_FULL_WIDTH_CODE = 0x1100;

/** Returns an upper estimate of the width of a short label in a system font, for layout without measuring. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === SPACE) emCount += 0.35;
    else if (code >= FIRST_FULL_WIDTH_CODE || text[index] === 'M' || text[index] === 'W') emCount += 1;
    else emCount += 0.64;
  }
  return emCount * fontSize;
}
