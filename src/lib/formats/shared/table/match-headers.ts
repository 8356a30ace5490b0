import { addToGroup } from '../../../collections';
import type { DurationStyle } from '../../../text/parse-duration';
import { normalizeCharacters } from '../../../text/term-index';
import { parseTimeUnit, type TimeUnit } from '../../../text/time-units';
import { namesVariant, toConceptKey, toHeaderKey } from './header-keys';

/** Pairs of a field and its comma-separated headers, best first. A field can have several entries. */
export type HeaderTerms<Field extends string> = readonly (readonly [Field, string])[];

export interface HeaderMatcher<Field extends string> {
  isKnownHeader(header: string): boolean;
  /** Gives each field its best column, and each column at most one field. `acceptsColumn` can reject a pair. */
  matchHeaders(
    headers: string[],
    acceptsColumn?: (field: Field, columnIndex: number) => boolean,
  ): Partial<Record<Field, number>>;
}

/** Marks the column of a custom field whose name an import would map to another field. */
export const CUSTOM_PREFIX = 'Custom: ';

export const MAX_HEADER_LENGTH = 60;
const BRACKETED_TEXT = /[([]([^)\]]*)[)\]]?/;
const LAST_WORD = /[\s_,-]+(?:(?:in|en|em)[\s_]+)?([^\s_,-]+)$/i;
const ELAPSED_HEADER = /elapsed|[ck]alend|naturales|corridos/i;
const ITALIAN_HEADER = /durata/i;
const NUMBERED_LINK_HEADER = /^((?:predecessor|successor|dependency)s?)\s*\d$/i;
const MONEY_UNIT = /\s(?:in )?(?:[kKMT]? ?(?:[$€£]|EUR|USD|GBP|CHF)|thousands|millions)$/;
const ALTERNATIVE_SEPARATOR = /[/\n]/;
const OTHER_SCRIPTS = /[\u0370-\u1fff\u3040-\ud7ff]+/g;
const LATIN_WORD = /[a-z]{2}/i;

/** Returns the unit that a header states, as in "Duration (hours)", "Durée en semaines" or "Weeks". */
export function getHeaderUnit(header: string): TimeUnit | undefined {
  const unitText = BRACKETED_TEXT.exec(normalizeCharacters(header))?.[1] ?? LAST_WORD.exec(header)?.[1] ?? header;
  return parseTimeUnit(unitText.replace(/^(?:in|en|em) /i, ''))?.unit;
}

/** Returns how the durations under `header` are to be read. */
export function getHeaderStyle(header: string): Partial<DurationStyle> {
  return {
    defaultUnit: getHeaderUnit(header),
    isElapsedByDefault: ELAPSED_HEADER.test(header),
    language: ITALIAN_HEADER.test(header) ? 'it' : undefined,
  };
}

/** Returns `header` itself, then without its remark or unit, then each half of "Name / Title" or "开始 Start". */
function listSpellings(header: string): string[] {
  if (namesVariant(BRACKETED_TEXT.exec(header)?.[1] ?? '')) return [header];
  const bareHeader = header
    .replace(BRACKETED_TEXT, '')
    .trim()
    .replace(NUMBERED_LINK_HEADER, '$1')
    .replace(MONEY_UNIT, '');
  const lastWordMatch = LAST_WORD.exec(bareHeader);
  const hasUnit = lastWordMatch !== null && lastWordMatch[1].length > 1 && parseTimeUnit(lastWordMatch[1]) !== null;
  const headerWithoutUnit = hasUnit ? bareHeader.slice(0, lastWordMatch.index) : bareHeader;
  const latinParts = [header.replace(OTHER_SCRIPTS, ' ')].filter((part) => LATIN_WORD.test(part));
  const halves = [...bareHeader.split(ALTERNATIVE_SEPARATOR), ...latinParts];
  return [...new Set([header, bareHeader, headerWithoutUnit, ...halves])];
}

function indexEntries(terms: HeaderTerms<string>, toKey: (header: string) => string): Map<string, number[]> {
  const entryIndexesByKey = new Map<string, number[]>();
  terms.forEach(([, headers], entryIndex) => {
    for (const key of new Set(headers.split(',').map(toKey))) {
      if (key !== '') addToGroup(entryIndexesByKey, key, entryIndex);
    }
  });
  return entryIndexesByKey;
}

/** With `matchesConcepts`, a header also matches a term that has the same words in another order or language. */
export function createHeaderMatcher<Field extends string>(
  terms: HeaderTerms<Field>,
  { matchesConcepts = false } = {},
): HeaderMatcher<Field> {
  const keyFunctions = matchesConcepts ? [toHeaderKey, toConceptKey] : [toHeaderKey];
  const entryIndexesByKey: Map<string, number[]>[] = [];

  /** A closer match has a lower `rank`: "Duration" precedes "Total duration" and "Duration (hours)". */
  function findEntries(header: string): { entryIndex: number; rank: number }[] {
    if (header === '' || header.length > MAX_HEADER_LENGTH || header.startsWith(CUSTOM_PREFIX)) return [];
    let rank = 0;
    for (const spelling of listSpellings(normalizeCharacters(header))) {
      for (const [index, toKey] of keyFunctions.entries()) {
        entryIndexesByKey[index] ??= indexEntries(terms, toKey);
        const entryIndexes = entryIndexesByKey[index].get(toKey(spelling));
        if (entryIndexes) return entryIndexes.map((entryIndex) => ({ entryIndex, rank }));
        rank++;
      }
    }
    return [];
  }

  return {
    isKnownHeader: (header) => findEntries(header).length > 0,
    matchHeaders(headers, acceptsColumn = () => true) {
      const matches = headers
        .flatMap((header, columnIndex) => findEntries(header).map((match) => ({ ...match, columnIndex })))
        .sort((a, b) => a.entryIndex - b.entryIndex || a.rank - b.rank || a.columnIndex - b.columnIndex);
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
