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
  /** For the first record. */
  name: string;
  /** Differs from the label of `name` for a script that MPX has no name for. */
  label: string;
  /** The characters of the text that the code page lacks, and what is written for each. */
  substitutes: Map<string, string>;
  encode(text: string): Uint8Array;
}

const NON_ASCII = /[^\x00-\x7f]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/**
 * Each is written only for its own script. ANSI means the code page of the PC that reads the file, so it represents
 * those that MPX has no name for.
 */
const SCRIPT_CODE_PAGES = [
  { name: 'RU', label: 'windows-1251', script: /[\u0400-\u04ff]/ },
  { name: 'ZH', label: 'gbk', script: /[\u4e00-\u9fff]/ },
  { name: 'ANSI', label: 'windows-1253', script: /[\u0370-\u03ff]/ },
  { name: 'ANSI', label: 'windows-1255', script: /[\u0590-\u05ff]/ },
  { name: 'ANSI', label: 'windows-1256', script: /[\u0600-\u06ff]/ },
  { name: 'ANSI', label: 'windows-874', script: /[\u0e00-\u0e7f]/ },
  { name: 'ANSI', label: 'shift_jis', script: /[\u3040-\u30ff]/ },
  { name: 'ANSI', label: 'euc-kr', script: /[\uac00-\ud7af]/ },
];
const MULTIBYTE_LABELS = ['gbk', 'shift_jis', 'euc-kr'];
// ZH means GB 2312: the part of GBK in which both bytes are at least this.
const MIN_GB2312_BYTE = 0xa1;

function createCodePage(name: string, label: string, characters: string[]): CodePage {
  const isMultibyte = MULTIBYTE_LABELS.includes(label);
  const encodeStrictly = (isMultibyte ? createMultibyteEncoder : createSinglebyteEncoder)(label);

  function canEncode(text: string): boolean {
    try {
      const bytes = encodeStrictly(text);
      return name !== 'ZH' || bytes[0] < 0x80 || bytes.every((byte) => byte >= MIN_GB2312_BYTE);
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
  return { name, label, substitutes, encode: encodeText };
}

/** Returns the code page that lacks the fewest characters of `text`; ANSI on a tie. */
export function selectCodePage(text: string): CodePage {
  const characters = [...new Set(text.match(NON_ASCII))];
  let selected = createCodePage('ANSI', getEncodingLabel('ANSI'), characters);
  for (const { name, label, script } of SCRIPT_CODE_PAGES) {
    if (!script.test(text)) continue;
    const codePage = createCodePage(name, label, characters);
    if (codePage.substitutes.size < selected.substitutes.size) selected = codePage;
  }
  return selected;
}
