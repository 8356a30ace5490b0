import { foldText } from './fold-text';

const NON_ASCII = /[\u0080-\uffff]/;
const PUNCTUATION = /[\s._\-/\\'’"()[\]:?*,（）：]+/g;

/** Returns the value of a term in any case, with or without accents, spaces and punctuation. */
type TermLookup<Value> = (text: string) => Value | undefined;

export function normalizeTerm(text: string): string {
  return foldText(text).replace(PUNCTUATION, '');
}

/** Each entry pairs a value with its comma-separated spellings. A spelling that is listed twice keeps its first value. */
export function createTermLookup<Value>(entries: readonly (readonly [Value, string])[]): TermLookup<Value> {
  let valuesByTerm: Map<string, Value> | undefined;
  return (text) => {
    // Built on first use, which keeps hundreds of Unicode normalizations out of the app's start.
    valuesByTerm ??= new Map(
      entries
        .flatMap(([value, spellings]) => spellings.split(',').map((term) => [normalizeTerm(term), value] as const))
        .reverse(),
    );
    return valuesByTerm.get(text) ?? valuesByTerm.get(normalizeTerm(text));
  };
}

/** Replaces full-width characters, no-break spaces and decomposed accents with their ordinary forms. */
export function normalizeCharacters(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFKC') : text;
}
