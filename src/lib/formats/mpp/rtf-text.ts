import { latin1toString } from '@exodus/bytes/single-byte.js';

import { decodeText } from '../shared/text-codec';

/** The state that a group inherits and that its end restores. */
interface GroupState {
  isHidden: boolean;
  fontNumber: number;
  /** How many characters follow each `\u` for readers without Unicode. */
  fallbackCount: number;
}

/** A control word with its parameter, a hexadecimal byte, a control symbol, a brace, or plain text. */
const TOKEN = /\\([a-z]+)(-?\d+)? ?|\\'([\da-f]{2})|\\([^])|([{}])|([^\\{}\r\n]+)/gi;

const HIDDEN_DESTINATIONS = new Set(['*', 'fonttbl', 'colortbl', 'stylesheet', 'info', 'pict', 'object', 'fldinst']);

// prettier-ignore
const CHARACTERS = new Map(Object.entries({
  par: '\n', line: '\n', row: '\n', '\n': '\n', '\r': '\n', tab: '\t', cell: '\t', '~': '\u00a0', _: '-',
  emdash: '—', endash: '–', bullet: '•', lquote: '‘', rquote: '’', ldblquote: '“', rdblquote: '”',
}));

// prettier-ignore
const CODE_PAGE_BY_CHARSET: Record<number, number | undefined> = {
  0: 1252, 128: 932, 129: 949, 134: 936, 136: 950, 161: 1253, 162: 1254, 163: 1258, 177: 1255, 178: 1256, 186: 1257,
  204: 1251, 222: 874, 238: 1250,
};

const MULTIBYTE_ENCODINGS: Record<number, string | undefined> = {
  932: 'shift_jis',
  936: 'gb18030',
  949: 'euc-kr',
  950: 'big5',
};

function getEncoding(codePage: number): string {
  const isWindowsPage = codePage === 874 || (codePage >= 1250 && codePage <= 1258);
  return MULTIBYTE_ENCODINGS[codePage] ?? `windows-${isWindowsPage ? codePage : 1252}`;
}

/** Returns the plain text of an RTF document, without its pictures and embedded objects. */
export function extractRtfText(bytes: Uint8Array): string {
  const outerStates: GroupState[] = [];
  let state: GroupState = { isHidden: false, fontNumber: 0, fallbackCount: 1 };
  const codePageByFont = new Map<number, number | undefined>();
  let defaultCodePage = 1252;
  let text = '';
  // A character can span several tokens, so bytes are decoded only at the next control word or brace.
  let pendingBytes: number[] = [];
  let skipCount = 0;

  function appendBytes(characters: string): void {
    if (state.isHidden) return;
    for (let index = skipCount; index < characters.length; index++) pendingBytes.push(characters.charCodeAt(index));
    skipCount = Math.max(0, skipCount - characters.length);
  }

  function flushBytes(): void {
    if (pendingBytes.length === 0) return;
    const encoding = getEncoding(codePageByFont.get(state.fontNumber) ?? defaultCodePage);
    text += decodeText(Uint8Array.from(pendingBytes), encoding, { fatal: false });
    pendingBytes = [];
  }

  function applyControl(name: string, parameter: number): void {
    flushBytes();
    skipCount = 0;
    if (name === '{') outerStates.push({ ...state });
    else if (name === '}') state = outerStates.pop() ?? state;
    else if (name === 'ansicpg') defaultCodePage = parameter;
    else if (name === 'f' || name === 'deff') state.fontNumber = parameter;
    else if (name === 'fcharset') codePageByFont.set(state.fontNumber, CODE_PAGE_BY_CHARSET[parameter]);
    else if (name === 'uc') state.fallbackCount = Math.max(0, parameter);
    else if (HIDDEN_DESTINATIONS.has(name)) state.isHidden = true;
    else if (state.isHidden) return;
    else if (name === 'u') {
      text += String.fromCharCode(parameter);
      skipCount = state.fallbackCount;
    } else text += CHARACTERS.get(name) ?? '';
  }

  // Stale bytes of an earlier version can follow the terminator.
  const [source] = latin1toString(bytes).split('\0', 1);
  for (const [, word, parameter, hexByte, symbol, brace, plainText] of source.matchAll(TOKEN)) {
    if (hexByte !== undefined) appendBytes(String.fromCharCode(parseInt(hexByte, 16)));
    else if (plainText !== undefined) appendBytes(plainText);
    else if (symbol !== undefined && '\\{}'.includes(symbol)) appendBytes(symbol);
    else applyControl(word ?? symbol ?? brace, Number(parameter ?? 0));
  }
  flushBytes();
  return text.trimEnd();
}
