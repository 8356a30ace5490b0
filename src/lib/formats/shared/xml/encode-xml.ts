import { concatenateBytes } from '../../../collections';
import type { Job } from '../../../jobs/job';
import { encodeUtf8 } from '../text-codec';
import { buildElement, DECLARATION, type XmlFields } from './build-xml';

/** Markup as UTF-8, in pieces, so that no step of a large export handles the text of the whole document. */
export type XmlChunks = Uint8Array[];

/** Each call of the encoder has a fixed cost, so records share one. This much markup takes about a millisecond. */
const CHUNK_LENGTH = 8192;

/** Returns one element `name` for each item. */
export function* encodeRecords<Item>(
  name: string,
  items: readonly Item[],
  getFields: (item: Item, index: number) => XmlFields,
): Job<XmlChunks> {
  const chunks: XmlChunks = [];
  let markup = '';
  for (let index = 0; index < items.length; index++) {
    markup += `${buildElement(name, getFields(items[index], index))}\n`;
    if (markup.length < CHUNK_LENGTH && index < items.length - 1) continue;
    chunks.push(encodeUtf8(markup));
    markup = '';
    yield;
  }
  return chunks;
}

/** Returns the element `name` with `fields`, followed by `children`. */
export function encodeElement(name: string, fields: XmlFields, children: XmlChunks): XmlChunks {
  const endTag = `</${name}>`;
  const markup = buildElement(name, fields);
  const head = markup.endsWith(endTag) ? markup.slice(0, -endTag.length) : markup.replace(/\/>$/, '>');
  return [encodeUtf8(head)].concat(children, encodeUtf8(`${endTag}\n`));
}

/** Returns the document whose root element is `root`, with a declaration. */
export function joinXmlDocument(root: XmlChunks): Uint8Array {
  return concatenateBytes([encodeUtf8(DECLARATION)].concat(root));
}
