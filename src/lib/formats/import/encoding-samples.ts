import type { Job } from '../../jobs/job';
import { extractXerNames, isXer } from '../primavera/xer-encoding';
import { decodeInChunks, EncodingError } from '../shared/text-codec';

export interface EncodingSample {
  /** The value for `ReadOptions.encoding`. */
  encoding: string;
  label: string;
  /** The first few values of the file that depend on the encoding. */
  texts: string[];
}

const COMMON_ENCODINGS = [
  { encoding: 'utf-8', label: 'Unicode (UTF-8)' },
  { encoding: 'windows-1252', label: 'Western European (Windows)' },
  { encoding: 'macintosh', label: 'Western European (Mac)' },
  { encoding: 'cp850', label: 'Western European (DOS)' },
  { encoding: 'windows-1250', label: 'Central European' },
  { encoding: 'windows-1257', label: 'Baltic' },
  { encoding: 'windows-1251', label: 'Cyrillic' },
  { encoding: 'windows-1253', label: 'Greek' },
  { encoding: 'windows-1254', label: 'Turkish' },
  { encoding: 'windows-1255', label: 'Hebrew' },
  { encoding: 'windows-1256', label: 'Arabic' },
  { encoding: 'windows-874', label: 'Thai' },
  { encoding: 'windows-1258', label: 'Vietnamese' },
  { encoding: 'gb18030', label: 'Chinese, simplified' },
  { encoding: 'big5', label: 'Chinese, traditional' },
  { encoding: 'shift_jis', label: 'Japanese' },
  { encoding: 'euc-kr', label: 'Korean' },
];

const SAMPLE_COUNT = 3;
const SAMPLE_TEXT_LENGTH = 4096;
const MAX_VALUE_LENGTH = 40;
const NON_ASCII = /[^\x00-\x7f]/;
// What ends a value in CSV, MPX, XML and JSON.
const VALUE_SEPARATOR = /[,;|"<>\t\r\n]/;

function truncateValue(value: string): string {
  return [...value].slice(0, MAX_VALUE_LENGTH).join('');
}

function sampleValues(text: string): string[] {
  const startIndex = Math.max(0, text.search(NON_ASCII) - MAX_VALUE_LENGTH);
  const values = text.slice(startIndex, startIndex + SAMPLE_TEXT_LENGTH).split(VALUE_SEPARATOR);
  const samples = values.filter((value) => NON_ASCII.test(value)).map((value) => value.trim());
  return [...new Set(samples)].slice(0, SAMPLE_COUNT).map(truncateValue);
}

/** Lists the common encodings in which `fileBytes` are valid text, each with a few values as it reads them. */
export function* listEncodingSamples(fileBytes: Uint8Array): Job<EncodingSample[]> {
  // An XER file starts with currency symbols, which can be invalid in the encoding of its names.
  const bytes = isXer(fileBytes) ? yield* extractXerNames(fileBytes) : fileBytes;
  const samples: EncodingSample[] = [];
  for (const [index, { encoding, label }] of COMMON_ENCODINGS.entries()) {
    yield index / COMMON_ENCODINGS.length;
    try {
      samples.push({ encoding, label, texts: sampleValues(yield* decodeInChunks(bytes, encoding)) });
    } catch (error) {
      if (!(error instanceof EncodingError)) throw error;
    }
  }
  return samples;
}

/** Returns a few of `names` by which the user can check whether they were decoded correctly. */
export function selectSampleNames(names: readonly string[]): string[] {
  const nonAsciiNames = names.filter((name) => NON_ASCII.test(name));
  return [...new Set(nonAsciiNames.length > 0 ? nonAsciiNames : names)].slice(0, SAMPLE_COUNT).map(truncateValue);
}
