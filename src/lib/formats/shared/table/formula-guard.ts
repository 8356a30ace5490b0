// Apostrophes count as part of the prefix, so that text which itself starts with "'=" round-trips unchanged.
const FORMULA_START = /^'*(?:\s*[=+\-@]|[\t\r])/;
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Reverses `guardFormula`, and unwraps `="007"`, which other programs write to keep a spreadsheet from converting text. */
export function unguardFormula(text: string): string {
  if (text[0] === '=') return text.replace(TEXT_FORMULA, '$1');
  return text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text;
}
