import type { Job } from '../../jobs/job';
import { findCurrency } from '../../model/money';
import type { ProjectDraft } from '../shared/draft';
import type { ReadOptions } from '../shared/format-types';
import { buildDraft } from './build-draft';
import { createP6Warnings } from './p6-warnings';
import { readXerWorkTimes } from './xer-calendar';
import { decodeXer, getWindowsEncoding } from './xer-encoding';
import { parseXerTables } from './xer-tables';

export function* readXer(bytes: Uint8Array, options: ReadOptions): Job<ProjectDraft> {
  const text = yield* decodeXer(bytes, options.encoding ?? getWindowsEncoding(options.languageTag));
  const warnings = createP6Warnings();
  const { header, records } = yield* parseXerTables(text, warnings);
  const file = { ...records, currency: findCurrency(header.at(-1)), readWorkTimes: readXerWorkTimes };
  return yield* buildDraft(file, options.projectKey, warnings);
}
