import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { concatenateBytes } from '../../collections';
import { runJobSync, type Job } from '../../jobs/job';
import { UnreadableFileError } from './unreadable-file-error';

/** The file's text is not in the encoding tried. The user can choose another. */
export class EncodingError extends UnreadableFileError {
  constructor(label: string) {
    super(`Its text is not ${label}, or the file is incomplete. Choose the encoding that it was saved in.`);
    this.name = 'EncodingError';
  }
}

/** The characters of bytes 128 to 255 in the two DOS code pages, which the WHATWG decoder does not have. */
const DOS_CHARACTERS: Record<string, string | undefined> = {
  cp437:
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
    '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
  cp850:
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
    '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0',
};

/** The bytes or characters that one step of a job converts. */
const CHUNK_LENGTH = 65_536;

/**
 * Decodes by the byte order mark, else by `label` (the user's choice, else what the format declares), else as UTF-8.
 * With `fatal` false, invalid bytes become U+FFFD instead of an `EncodingError`.
 */
export function* decodeInChunks(bytes: Uint8Array, label = 'UTF-8', { fatal } = { fatal: true }): Job<string> {
  const encoding = getBOMEncoding(bytes) ?? label;
  const dosCharacters = DOS_CHARACTERS[encoding];
  if (dosCharacters !== undefined) {
    return latin1toString(bytes).replace(/[\x80-\xff]/g, (byte) => dosCharacters[byte.charCodeAt(0) - 0x80]);
  }
  try {
    const decoder = new TextDecoder(encoding, { fatal });
    const texts: string[] = [];
    for (let index = 0; index < bytes.length; index += CHUNK_LENGTH) {
      texts.push(decoder.decode(bytes.subarray(index, index + CHUNK_LENGTH), { stream: true }));
      yield;
    }
    texts.push(decoder.decode());
    return texts.join('');
  } catch {
    throw new EncodingError(encoding);
  }
}

/** `decodeInChunks` without pausing. */
export function decodeText(bytes: Uint8Array, label?: string, options?: { fatal: boolean }): string {
  return runJobSync(decodeInChunks(bytes, label, options));
}

export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** `encodeUtf8` as a job. */
export function* encodeInChunks(text: string): Job<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const endsInSurrogatePair = (text.codePointAt(startIndex + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const endIndex = startIndex + CHUNK_LENGTH + (endsInSurrogatePair ? 1 : 0);
    yield;
    chunks.push(encodeUtf8(text.slice(startIndex, endIndex)));
    startIndex = endIndex;
  }
  return concatenateBytes(chunks);
}

const PEEK_BYTE_COUNT = 8192;

/** Returns the beginning of a file in any encoding, for reading the ASCII markers that name its format and encoding. */
export function peekText(bytes: Uint8Array): string {
  return new TextDecoder(getBOMEncoding(bytes) ?? 'latin1').decode(bytes.subarray(0, PEEK_BYTE_COUNT));
}

const CONTROL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** Removes the characters that XML 1.0 cannot hold. Tabs and line breaks stay. */
export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '');
}
