const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for comparing what people type. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII.test(lowerCaseText) ? lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '') : lowerCaseText;
}
