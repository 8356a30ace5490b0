import { scaleProgress } from '../../jobs/job';
import type { DraftReader } from '../shared/project-reader';
import { readSheets } from '../shared/table/read-sheets';
import { readWorkbook } from './read-workbook';

export const readXlsx: DraftReader = function* (bytes, options) {
  const sheets = yield* scaleProgress(readWorkbook(bytes), 0, 0.85);
  return yield* scaleProgress(readSheets(sheets, options), 0.85, 1);
};
