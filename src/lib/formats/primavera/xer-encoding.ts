import { getBOMEncoding } from '@exodus/bytes/encoding.js';

import type { Job } from '../../jobs/job';
import { decodeInChunks, peekText } from '../shared/text-codec';
import { createP6Warnings } from './p6-warnings';
import { parseXerTables } from './xer-tables';

/** The first match applies. Windows uses code page 1252 for every other language. */
const CODE_PAGES: [languageTag: RegExp, encoding: string][] = [
  [/^zh-(?!Hans)(?:Hant|TW|HK|MO)\b/, 'big5'],
  [/^zh\b/, 'gb18030'],
  [/^ja\b/, 'shift_jis'],
  [/^ko\b/, 'euc-kr'],
  [/^th\b/, 'windows-874'],
  [/^(?:bs|cs|hr|hu|pl|ro|sk|sl|sq|sr-Latn)\b/, 'windows-1250'],
  [/^(?:be|bg|kk|ky|mk|mn|ru|sr|uk)\b/, 'windows-1251'],
  [/^el\b/, 'windows-1253'],
  [/^(?:az|tr|uz)\b/, 'windows-1254'],
  [/^(?:he|iw)\b/, 'windows-1255'],
  [/^(?:ar|fa|ur)\b/, 'windows-1256'],
  [/^(?:et|lt|lv)\b/, 'windows-1257'],
  [/^vi\b/, 'windows-1258'],
];

/** Returns the encoding that P6 writes on a Windows PC set to the language of the BCP 47 `languageTag`. */
export function getWindowsEncoding(languageTag = 'en'): string {
  return CODE_PAGES.find(([pattern]) => pattern.test(languageTag))?.[1] ?? 'windows-1252';
}

/**
 * Decodes by the byte order mark, else by `encoding`. Invalid bytes are replaced, not refused: the table of currency
 * symbols is often invalid in the encoding that suits the names. A carriage return alone becomes a line feed.
 */
export function* decodeXer(bytes: Uint8Array, encoding: string): Job<string> {
  return (yield* decodeInChunks(bytes, encoding, { fatal: false })).replace(/\r(?!\n)/g, '\n');
}

export function isXer(bytes: Uint8Array): boolean {
  return peekText(bytes).trimStart().startsWith('ERMHDR');
}

/** Returns the undecoded names of the activities, WBS nodes and resources, one to a line. */
export function* extractXerNames(bytes: Uint8Array): Job<Uint8Array> {
  if (getBOMEncoding(bytes) !== null) return bytes;
  // This encoding maps each byte to a character whose low 8 bits are that byte.
  const { records } = yield* parseXerTables(yield* decodeXer(bytes, 'x-user-defined'), createP6Warnings());
  const names = [...records.activities, ...records.wbsNodes, ...records.resources].map(({ name }) => name).join('\n');
  return new Uint8Array(names.length).map((_, index) => names.charCodeAt(index));
}
