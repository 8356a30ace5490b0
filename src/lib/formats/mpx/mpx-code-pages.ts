import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

/** The labels for `decodeText`, by the name in an MPX file's first record. */
const ENCODING_LABELS: Record<string, string | undefined> = {
  ANSI: 'windows-1252',
  MAC: 'macintosh',
  RU: 'windows-1251',
  ZH: 'gbk',
  850: 'cp850',
  437: 'cp437',
};

/** A `codePageName` that MPX does not define is taken as a label itself, so an unknown one gives `EncodingError`. */
export function getEncodingLabel(codePageName: string): string {
  const name = codePageName.trim().toUpperCase() || 'ANSI';
  return ENCODING_LABELS[name] ?? name;
}

export interface CodePage {
  name: string;
  /** The characters of the text that the code page lacks, and what is written for each. */
  substitutes: Map<string, string>;
  encode(text: string): Uint8Array;
}

const NON_ASCII = /[^\x00-\x7f]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Fewer programs know these two, so they are written only for their own scripts.
const SCRIPTS = { RU: /[\u0400-\u04ff]/, ZH: /[\u4e00-\u9fff]/ };
// ZH means GB 2312: the part of GBK in which both bytes are at least this.
const MIN_GB2312_BYTE = 0xa1;

function createCodePage(name: string, characters: string[]): CodePage {
  const isMultibyte = name === 'ZH';
  const encodeStrictly = (isMultibyte ? createMultibyteEncoder : createSinglebyteEncoder)(ENCODING_LABELS[name]!);

  function canEncode(text: string): boolean {
    try {
      const bytes = encodeStrictly(text);
      return !isMultibyte || bytes[0] < 0x80 || bytes.every((byte) => byte >= MIN_GB2312_BYTE);
    } catch {
      return false;
    }
  }

  const substitutes = new Map<string, string>();
  for (const character of characters.filter((candidate) => !canEncode(candidate))) {
    const baseLetter = character.normalize('NFD').replace(COMBINING_MARKS, '');
    substitutes.set(character, canEncode(baseLetter) ? baseLetter : '?');
  }
  const substituteCharacter = (character: string) => substitutes.get(character) ?? character;
  const encodeText = (text: string) =>
    encodeStrictly(substitutes.size > 0 ? text.replace(NON_ASCII, substituteCharacter) : text);
  return { name, substitutes, encode: encodeText };
}

/** Returns the code page that lacks the fewest characters of `text`; ANSI on a tie. */
export function selectCodePage(text: string): CodePage {
  const characters = [...new Set(text.match(NON_ASCII))];
  let selected = createCodePage('ANSI', characters);
  for (const [name, script] of Object.entries(SCRIPTS)) {
    if (!script.test(text)) continue;
    const codePage = createCodePage(name, characters);
    if (codePage.substitutes.size < selected.substitutes.size) selected = codePage;
  }
  return selected;
}
