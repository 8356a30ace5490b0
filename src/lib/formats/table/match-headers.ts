import { foldText } from '../../text/fold-text';
import { normalizeCharacters } from '../terms/term-index';
import { parseTimeUnit, type TimeUnit } from '../terms/time-units';

/** Pairs of a field and its comma-separated headers, best first. A field can have several entries. */
export type HeaderTerms<Field extends string> = readonly (readonly [Field, string])[];

export interface HeaderMatcher<Field extends string> {
  isKnownHeader(header: string): boolean;
  /** Gives each field its best column, and each column at most one field. `acceptsColumn` can veto a pair. */
  matchHeaders(
    headers: string[],
    acceptsColumn?: (field: Field, columnIndex: number) => boolean,
  ): Partial<Record<Field, number>>;
}

const MAX_HEADER_LENGTH = 60;
const WORDS = /[a-z0-9ß°º]+|[%#]/g;
const STOP_WORDS = new Set('of the de del des du d la las los l da das do dos di della'.split(' '));
const PLURAL_ENDING = /([a-z])s$/;
const BRACKETED_TEXT = /[([]([^)\]]*)[)\]]?/;
const LAST_WORD = /[\s_,-]+(?:(?:in|en|em)[\s_]+)?([^\s_,-]+)$/i;
const ALTERNATIVE_SEPARATOR = /[/\n]/;

/** Gives "Fecha de inicio", "FECHA_INICIO" and "FechaInicio" the same key. */
function toHeaderKey(header: string): string {
  const words = foldText(header).match(WORDS) ?? [];
  const keptWords = words.filter((word) => !STOP_WORDS.has(word));
  return keptWords.map((word) => word.replace(PLURAL_ENDING, '$1')).join('');
}

/** Returns the unit that a header states, as in "Duration (hours)", "Durée en semaines" or "Weeks". */
export function getHeaderUnit(header: string): TimeUnit | undefined {
  const unitText = BRACKETED_TEXT.exec(normalizeCharacters(header))?.[1] ?? LAST_WORD.exec(header)?.[1] ?? header;
  return parseTimeUnit(unitText.replace(/^(?:in|en|em) /i, ''))?.unit;
}

/** Returns `header` itself, then without its remark or unit, then each half of "Name / Title". */
function listSpellings(header: string): string[] {
  const bareHeader = header.replace(BRACKETED_TEXT, '').trim();
  const lastWordMatch = LAST_WORD.exec(bareHeader);
  const hasUnit = lastWordMatch !== null && lastWordMatch[1].length > 1 && parseTimeUnit(lastWordMatch[1]) !== null;
  const headerWithoutUnit = hasUnit ? bareHeader.slice(0, lastWordMatch.index) : bareHeader;
  return [...new Set([header, bareHeader, headerWithoutUnit, ...bareHeader.split(ALTERNATIVE_SEPARATOR)])];
}

function indexEntries(terms: HeaderTerms<string>): Map<string, number[]> {
  const entryIndexesByKey = new Map<string, number[]>();
  terms.forEach(([, headers], entryIndex) => {
    for (const key of headers.split(',').map(toHeaderKey)) {
      entryIndexesByKey.set(key, [...(entryIndexesByKey.get(key) ?? []), entryIndex]);
    }
  });
  return entryIndexesByKey;
}

export function createHeaderMatcher<Field extends string>(terms: HeaderTerms<Field>): HeaderMatcher<Field> {
  let entryIndexesByKey: Map<string, number[]> | undefined;

  /** `spellingIndex` is 0 for an exact match, which wins over a loose one: "Duration" over "Duration hours". */
  function findEntries(header: string): { entryIndex: number; spellingIndex: number }[] {
    if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
    entryIndexesByKey ??= indexEntries(terms);
    for (const [spellingIndex, spelling] of listSpellings(normalizeCharacters(header)).entries()) {
      const entryIndexes = entryIndexesByKey.get(toHeaderKey(spelling));
      if (entryIndexes) return entryIndexes.map((entryIndex) => ({ entryIndex, spellingIndex }));
    }
    return [];
  }

  return {
    isKnownHeader: (header) => findEntries(header).length > 0,
    matchHeaders(headers, acceptsColumn = () => true) {
      const matches = headers
        .flatMap((header, columnIndex) => findEntries(header).map((match) => ({ ...match, columnIndex })))
        .sort(
          (a, b) => a.entryIndex - b.entryIndex || a.spellingIndex - b.spellingIndex || a.columnIndex - b.columnIndex,
        );
      const columnIndexes: Partial<Record<Field, number>> = {};
      const usedIndexes = new Set<number>();
      for (const { entryIndex, columnIndex } of matches) {
        const [field] = terms[entryIndex];
        if (field in columnIndexes || usedIndexes.has(columnIndex) || !acceptsColumn(field, columnIndex)) continue;
        columnIndexes[field] = columnIndex;
        usedIndexes.add(columnIndex);
      }
      return columnIndexes;
    },
  };
}
