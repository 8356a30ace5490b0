import { scaleProgress, type Job } from '../../jobs/job';
import type { ProjectReader, ReadOptions } from '../shared/project-reader';
import { EncodingError } from '../shared/text-codec';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { detectFormat, type ImportedFile } from './detect-format';
import { DRAFT_READERS } from './draft-readers';

export interface EncodingSample {
  /** The value for `ReadOptions.encoding`. */
  encoding: string;
  label: string;
  /** Up to three task names, those that depend on the encoding first. */
  taskNames: string[];
}

const COMMON_ENCODINGS = [
  { encoding: 'utf-8', label: 'Unicode (UTF-8)' },
  { encoding: 'windows-1252', label: 'Western European (Windows)' },
  { encoding: 'macintosh', label: 'Western European (Mac)' },
  { encoding: 'windows-1250', label: 'Central European' },
  { encoding: 'windows-1251', label: 'Cyrillic' },
  { encoding: 'windows-1253', label: 'Greek' },
  { encoding: 'windows-1254', label: 'Turkish' },
  { encoding: 'windows-1255', label: 'Hebrew' },
  { encoding: 'windows-1256', label: 'Arabic' },
  { encoding: 'gb18030', label: 'Chinese, simplified' },
  { encoding: 'big5', label: 'Chinese, traditional' },
  { encoding: 'shift_jis', label: 'Japanese' },
  { encoding: 'euc-kr', label: 'Korean' },
];

const SAMPLE_COUNT = 3;
const NON_ASCII = /[^\x00-\x7f]/;

/** Returns null when `bytes` are not valid in `options.encoding`. */
function* readSampleNames(readDraft: ProjectReader, bytes: Uint8Array, options: ReadOptions): Job<string[] | null> {
  try {
    const names = (yield* readDraft(bytes, options)).tasks.map(({ name }) => name);
    return [...new Set(names.filter((name) => NON_ASCII.test(name)).concat(names))].slice(0, SAMPLE_COUNT);
  } catch (error) {
    if (error instanceof EncodingError) return null;
    // The import itself reports any other cause once the encoding is chosen.
    if (error instanceof UnreadableFileError) return [];
    throw error;
  }
}

/** Lists the common encodings in which `file` is valid text, each with task names as it would read them. */
export function* listEncodingSamples(file: ImportedFile, options: ReadOptions = {}): Job<EncodingSample[]> {
  const format = detectFormat(file);
  if (format === 'gan') return COMMON_ENCODINGS.map((entry) => ({ ...entry, taskNames: [] }));
  const samples: EncodingSample[] = [];
  for (const [index, { encoding, label }] of COMMON_ENCODINGS.entries()) {
    // Names do not depend on the date order, so any order avoids that question.
    const job = readSampleNames(DRAFT_READERS[format], file.bytes, {
      ...options,
      dateOrder: options.dateOrder ?? 'dmy',
      encoding,
    });
    const taskNames = yield* scaleProgress(job, index / COMMON_ENCODINGS.length, (index + 1) / COMMON_ENCODINGS.length);
    if (taskNames !== null) samples.push({ encoding, label, taskNames });
  }
  return samples;
}
