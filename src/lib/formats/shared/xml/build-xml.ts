import { XMLBuilder, type XmlBuilderOptions } from 'fast-xml-parser';

import { mapInBatches, type Job } from '../../../jobs/job';
import { removeControlCharacters } from '../text-codec';
import { MAX_XML_DEPTH } from './parse-xml';
import { ATTRIBUTE_PREFIX } from './xml-element';

/** An element to write. A key is a child's name, `@` and an attribute's name, or `#text`. Undefined is omitted. */
export interface XmlFields {
  [name: string]: string | number | undefined | XmlFields | (XmlFields | string | number)[];
}

export const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};
// A reader turns a literal carriage return into a line feed, and any white space in an attribute into a space.
const TEXT_SPECIALS = /[&<>\r]/g;
const ATTRIBUTE_SPECIALS = /[&<>\t\n\r]/g;
// Most values hold none of these, and on Hermes one test is much faster than two replacements.
const SPECIAL_OR_CONTROL = /[&<>\x00-\x1f\ufffe\uffff]/;

function escapeSpecials(text: string, specials: RegExp): string {
  if (!SPECIAL_OR_CONTROL.test(text)) return text;
  return removeControlCharacters(text).replace(specials, (character) => ESCAPES[character]);
}

/** Returns `text` as the content of an element. */
export function escapeText(text: string): string {
  return escapeSpecials(text, TEXT_SPECIALS);
}

const BUILDER_OPTIONS: XmlBuilderOptions = {
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  maxNestedTags: MAX_XML_DEPTH,
  processEntities: false,
  tagValueProcessor: (_name, value) => (typeof value === 'string' ? escapeText(value) : value),
  attributeValueProcessor: (_name, value) =>
    typeof value === 'string' ? escapeSpecials(value, ATTRIBUTE_SPECIALS) : value,
};

const recordBuilder = new XMLBuilder(BUILDER_OPTIONS);

export function buildElement(name: string, fields: XmlFields): string {
  return recordBuilder.build({ [name]: fields });
}

/** Returns the markup of one element `name` for each item, to be placed in a document by `buildXmlDocument`. */
export function* buildRecords<Item>(
  name: string,
  items: readonly Item[],
  getFields: (item: Item, index: number) => XmlFields,
): Job<string> {
  const lines = yield* mapInBatches(items, (item, index) => buildElement(name, getFields(item, index)));
  return lines.join('\n');
}

/**
 * Returns `document`, whose one key is the root element, with a declaration. All text is escaped, except that
 * of the elements at `markupPaths` (such as `Project.Tasks`), whose value is the result of `buildRecords`.
 */
export function buildXmlDocument(document: XmlFields, markupPaths: string[] = []): string {
  const builder = new XMLBuilder({ ...BUILDER_OPTIONS, stopNodes: markupPaths });
  return `${DECLARATION}${builder.build(document)}\n`;
}
