import type { Job } from '../../jobs/job';
import { parseRecords } from '../shared/xml/parse-xml';
import { type XmlElement } from '../shared/xml/xml-element';

// A number or a shared string, as Excel, LibreOffice and Google Sheets write it. It can hold no markup or entity.
const PLAIN_CELL = /<c r="([A-Z]+\d+)"(?: s="(\d+)")?(?: t="([sn])")?><v>([\d.E+-]+)<\/v><\/c>/g;
const PLAIN_ROW_TAGS = /^<row r="(\d+)"([^<>]*)><\/row>$/;
const OUTLINE_LEVEL = / outlineLevel="(\d+)"/;

/** Returns what the XML parser would for a row of plain cells, in a fraction of its time; null for any other row. */
function matchPlainRow(markup: string): XmlElement | null {
  const cells: XmlElement[] = [];
  const tags = markup.replace(PLAIN_CELL, (_, reference, style, type, value) => {
    cells.push({ '@r': reference, '@s': style, '@t': type, v: value });
    return '';
  });
  const match = PLAIN_ROW_TAGS.exec(tags);
  return match && { '@r': match[1], '@outlineLevel': OUTLINE_LEVEL.exec(match[2])?.[1], c: cells };
}

/** Parses the markup of each row, and keeps only the result of `readRow`. */
export function* mapRows<Result>(
  records: readonly string[],
  readRow: (row: XmlElement, index: number) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  for (const markup of records) {
    results.push(readRow(matchPlainRow(markup) ?? parseRecords([markup])[0], results.length));
    yield;
  }
  return results;
}
