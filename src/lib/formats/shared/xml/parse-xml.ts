import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Job } from '../../../jobs/job';
import { formatLimit, LIMITS } from '../../../model/limits';
import { decodeInChunks, peekText } from '../text-codec';
import { UnreadableFileError } from '../unreadable-file-error';
import { ATTRIBUTE_PREFIX, getChild, getChildren, type XmlElement } from './xml-element';
import { ENTITY_DECODER } from './xml-entities';

const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)["']/;

/** Allows for formats that nest their tasks, so that an outline past its limit is refused by that limit's name. */
export const MAX_XML_DEPTH = 2 * LIMITS.outlineDepth;

const MAX_TAG_COUNT = 1_000_000;
const MAX_TEXT_LENGTH = 8_000_000;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  ignoreDeclaration: true,
  ignorePiTags: true,
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  entityDecoder: ENTITY_DECODER,
  // Drops the indentation between elements; undefined keeps a value as it is.
  tagValueProcessor: (_name, value, _path, _hasAttributes, isLeaf) => (isLeaf || value.trim() ? undefined : ''),
});

/** Decodes by the byte order mark, else by the user's `encoding`, else by the XML declaration, else as UTF-8. */
export function* decodeXml(bytes: Uint8Array, encoding?: string): Job<string> {
  return (yield* decodeInChunks(bytes, encoding ?? DECLARED_ENCODING.exec(peekText(bytes))?.[1])).trimStart();
}

export function createDamagedXmlError(): UnreadableFileError {
  return new UnreadableFileError('Its XML is damaged or incomplete. Ask for the file to be saved and sent again.');
}

export function createOversizedXmlError(): UnreadableFileError {
  return new UnreadableFileError(
    `It holds far more data than a plan of ${formatLimit(LIMITS.taskCount)} tasks and ${formatLimit(LIMITS.dependencyCount)} links, which is the limit.`,
  );
}

/** The parser's time and memory grow with the number of tags and with the length of each text. */
function checkMarkupSize(text: string): void {
  if (text.length <= MAX_TAG_COUNT) return;
  let tagCount = 0;
  for (let index = 0; index < text.length; tagCount++) {
    const nextIndex = text.indexOf('<', index + 1);
    const endIndex = nextIndex === -1 ? text.length : nextIndex;
    if (tagCount === MAX_TAG_COUNT || endIndex - index > MAX_TEXT_LENGTH) throw createOversizedXmlError();
    index = endIndex;
  }
}

function parseDocument(text: string): XmlElement {
  try {
    return parser.parse(text);
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    const isTooDeep = error instanceof Error && error.message === 'Maximum nested tags exceeded';
    throw isTooDeep
      ? new UnreadableFileError(`An outline can be up to ${LIMITS.outlineDepth} levels deep.`)
      : createDamagedXmlError();
  }
}

/** Returns the root element of `text`. Throws `UnreadableFileError` unless it is well-formed. */
export function parseXml(text: string): XmlElement {
  checkMarkupSize(text);
  // The parser alone accepts truncated documents and mismatched tags.
  if (XMLValidator.validate(text) !== true) throw createDamagedXmlError();
  const document = parseDocument(text);
  const root = getChild(document, Object.keys(document)[0]);
  if (root === undefined) throw createDamagedXmlError();
  return root;
}

const END_MARKER = 'end-of-records';

/**
 * `parseXml` for some of many records of one name. Validating would add half to the parse time, so this checks only
 * that the tags balance: the records and an element appended to them must all come out as siblings.
 */
export function parseRecords(records: readonly string[]): XmlElement[] {
  const markup = records.join('');
  checkMarkupSize(markup);
  const document = parseDocument(`${markup}<${END_MARKER}/>`);
  const names = Object.keys(document);
  const elements = getChildren(document, names[0]);
  if (names.length !== 2 || names[1] !== END_MARKER || elements.length !== records.length) {
    throw createDamagedXmlError();
  }
  return elements;
}
