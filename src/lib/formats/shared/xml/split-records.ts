import { BATCH_SIZE, type Job } from '../../../jobs/job';
import { createDamagedXmlError, createOversizedXmlError, parseRecords, parseXml } from './parse-xml';
import type { XmlElement } from './xml-element';

export interface SplitDocument<Name extends string> {
  /** The root element without its records. */
  root: XmlElement;
  /** The unparsed markup of each record, so that a caller can check counts before it calls `mapRecords`. */
  records: Record<Name, string[]>;
}

/** The rows of a full Excel sheet, which can all be present for their formatting alone. */
const MAX_RECORD_COUNT = 2 ** 20;

const TERMINATORS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>' };

function findEndIndex(text: string, terminator: string, fromIndex: number): number {
  const index = text.indexOf(terminator, fromIndex);
  if (index === -1) throw createDamagedXmlError();
  return index + terminator.length;
}

// The attributes of a tag, whose values can hold a `>`, and its end.
const TAG_END = /[^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>/y;

export interface Tag {
  name: string;
  kind: 'start' | 'end' | 'empty';
  startIndex: number;
  endIndex: number;
}

/** Returns a function that finds the next tag of an element in `names`, outside comments and CDATA; null at the end. */
export function createTagScanner(text: string, names: readonly string[]): () => Tag | null {
  const boundary = new RegExp(`<(?:!--|!\\[CDATA\\[|(/?)(?:\\w+:)?(${names.join('|')})(?=[\\s/>]))`, 'g');
  return () => {
    for (let match = boundary.exec(text); match !== null; match = boundary.exec(text)) {
      const [token, slash, name] = match;
      if (name === undefined) {
        boundary.lastIndex = findEndIndex(text, TERMINATORS[token], boundary.lastIndex);
        continue;
      }
      TAG_END.lastIndex = boundary.lastIndex;
      if (!TAG_END.test(text)) throw createDamagedXmlError();
      const endIndex = (boundary.lastIndex = TAG_END.lastIndex);
      const openingKind = text[endIndex - 2] === '/' ? 'empty' : 'start';
      return { name, kind: slash === '/' ? 'end' : openingKind, startIndex: match.index, endIndex };
    }
    return null;
  };
}

/** Extracts the outermost elements named in `names` from `text`, and parses the remainder. */
export function* splitRecords<Name extends string>(text: string, names: readonly Name[]): Job<SplitDocument<Name>> {
  const records = Object.fromEntries(names.map((name) => [name, [] as string[]])) as Record<Name, string[]>;
  const findNextTag = createTagScanner(text, names);
  const remainingParts: string[] = [];
  let partIndex = 0;
  let depth = 0;
  for (let tag = findNextTag(); tag !== null; tag = findNextTag()) {
    const { name, kind, startIndex, endIndex } = tag;
    if (depth === 0) {
      remainingParts.push(text.slice(partIndex, startIndex).trim());
      partIndex = startIndex;
    }
    if (kind === 'end') depth--;
    else if (kind === 'start') depth++;
    if (depth !== 0) continue;
    const recordCount = records[name as Name].push(text.slice(partIndex, endIndex));
    if (recordCount > MAX_RECORD_COUNT) throw createOversizedXmlError();
    partIndex = endIndex;
    if (recordCount % BATCH_SIZE === 0) yield;
  }
  if (depth !== 0) throw createDamagedXmlError();
  remainingParts.push(text.slice(partIndex));
  return { root: parseXml(remainingParts.join('')), records };
}

/** Each call of the parser has a fixed cost, so small records share one. This much markup takes a few milliseconds. */
const BATCH_LENGTH = 4096;

/** Bounds the search for an end tag, which a damaged file can lack. A larger element is left to the parser. */
const MAX_INNER_TAG_COUNT = 40;

/**
 * The elements of a record to parse. Most fields of a desktop program's record are never read, and removing one is
 * several times as fast as parsing it.
 */
export interface ElementFilter {
  /** The elements to keep at any depth, with the record's own. */
  names: readonly string[];
  /** By name: the text with which an element means the same as its absence. */
  defaultTexts?: Record<string, string>;
}

function compileFilter({ names, defaultTexts = {} }: ElementFilter): (markup: string) => string {
  const content = `[^<]*(?:<(?!/\\1>)[^<]*){0,${MAX_INNER_TAG_COUNT}}`;
  const otherElement = `(?!(?:${names.join('|')})>)(\\w+)>${content}</\\1>`;
  const defaultElements = Object.entries(defaultTexts).map(([name, text]) => `${name}>${text}</${name}>`);
  const skippedElement = new RegExp(`<(?:${[otherElement, ...defaultElements].join('|')})\\s*`, 'g');
  // Tags inside a CDATA section are text.
  return (markup) => (markup.includes('<![CDATA[') ? markup : markup.replace(skippedElement, ''));
}

/** Parses `records` a few at a time, so that only the results of `readRecord` stay in memory. */
export function* mapRecords<Result>(
  records: readonly string[],
  readRecord: (record: XmlElement, index: number) => Result,
  filter?: ElementFilter,
): Job<Result[]> {
  const filterElements = filter && compileFilter(filter);
  const results: Result[] = [];
  while (results.length < records.length) {
    let endIndex = results.length;
    for (let length = 0; length < BATCH_LENGTH && endIndex < records.length; endIndex++) {
      length += records[endIndex].length;
    }
    const batch = records.slice(results.length, endIndex);
    for (const element of parseRecords(filterElements ? batch.map(filterElements) : batch)) {
      results.push(readRecord(element, results.length));
    }
    yield;
  }
  return results;
}
