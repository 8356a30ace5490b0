import type { EntityDecoderOptions } from 'fast-xml-parser';

import { UnreadableFileError } from '../unreadable-file-error';

const PREDEFINED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const REFERENCE = /&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g;
const MAX_CODE_POINT = 0x10ffff;

function resolveReference(reference: string, name: string | undefined, digits: string): string {
  if (name !== undefined) return PREDEFINED_ENTITIES[name];
  const codePoint = Number(`0${digits}`);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}

/**
 * Resolves XML's five entities and character references, and refuses declared entities, which can expand without bound.
 * It is stateless, whereas the parser's default decoder is rebuilt for every record.
 */
export const ENTITY_DECODER: EntityDecoderOptions = {
  decode: (text) => (text.includes('&') ? text.replace(REFERENCE, resolveReference) : text),
  addInputEntities(entities) {
    if (Object.keys(entities).length === 0) return;
    throw new UnreadableFileError(
      'It defines its own XML entities, which no plan needs and which are unsafe to expand.',
    );
  },
  setExternalEntities() {},
  setXmlVersion() {},
  reset() {},
};
