import type { DraftReader } from '../shared/project-reader';
import { readSheets } from '../shared/table/read-sheets';
import { readWorkbook } from './read-workbook';

export const readXlsx: DraftReader = function* (bytes, options) {
  const sheets = yield* readWorkbook(bytes);
  return yield* readSheets(sheets, options);
};
