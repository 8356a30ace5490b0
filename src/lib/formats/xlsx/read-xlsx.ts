import { toEpochDay } from '../../calendar/epoch-day';
import { mapJobs, type Job } from '../../jobs/job';
import type { DraftReader } from '../shared/format-types';
import { unguardFormula } from '../shared/table/formula-guard';
import { readSheets } from '../shared/table/read-sheets';
import { SERIAL_EPOCH_DAY, type Sheet } from '../shared/table/sheet';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { decodeXml, parseXml } from '../shared/xml/parse-xml';
import { mapRecords, splitRecords } from '../shared/xml/split-records';
import { getBoolean, getChild, getChildren, getText, type XmlElement } from '../shared/xml/xml-element';
import { readCellFormats } from './read-styles';
import { readRichText, readWorksheet, type WorkbookContext } from './read-worksheet';
import { createDamagedWorkbookError, toPartKey, unzipParts, type PackageParts } from './unzip-parts';

interface Relationship {
  id?: string;
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  path: string;
}

const SERIAL_EPOCH_DAY_1904 = toEpochDay('1904-01-01');

function* readPartText(parts: PackageParts, path: string): Job<string> {
  const bytes = parts.get(path);
  if (bytes === undefined) throw createDamagedWorkbookError();
  try {
    return yield* decodeXml(bytes);
  } catch {
    // A workbook states its encoding, so no choice of the user would help.
    throw createDamagedWorkbookError();
  }
}

/** Returns the parts that the part at `sourcePath` refers to; an empty path represents the package. */
function* readRelationships(parts: PackageParts, sourcePath: string): Job<Relationship[]> {
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf('/') + 1);
  const path = `${directory}_rels/${sourcePath.slice(directory.length)}.rels`;
  if (!parts.has(path)) return [];
  return getChildren(parseXml(yield* readPartText(parts, path)), 'Relationship').map((element) => {
    const target = getText(element, '@Target') ?? '';
    const targetPath = target.startsWith('/') ? target : directory + target;
    const type = (getText(element, '@Type') ?? '').split('/').pop()!;
    return { id: getText(element, '@Id'), type, path: toPartKey(targetPath.replace(/[^/]+\/\.\.\/|\.\//g, '')) };
  });
}

function* readSharedStrings(parts: PackageParts, path: string | undefined): Job<string[]> {
  if (path === undefined || !parts.has(path)) return [];
  const { records } = yield* splitRecords(yield* readPartText(parts, path), ['si']);
  return yield* mapRecords(records.si, readRichText);
}

function listVisibleSheets(workbook: XmlElement, relationships: Relationship[]): { name: string; path: string }[] {
  const paths = new Map(relationships.filter(({ type }) => type === 'worksheet').map(({ id, path }) => [id, path]));
  const usedPaths = new Set<string>();
  return getChildren(getChild(workbook, 'sheets'), 'sheet').flatMap((sheet) => {
    const path = paths.get(getText(sheet, '@id'));
    if (path === undefined || usedPaths.has(path) || (getText(sheet, '@state') ?? 'visible') !== 'visible') return [];
    usedPaths.add(path);
    return [{ name: getText(sheet, '@name') ?? '', path }];
  });
}

/** Returns the cells of each visible sheet of an xlsx file. */
export function* readWorkbook(bytes: Uint8Array): Job<Sheet[]> {
  const parts = yield* unzipParts(bytes);
  const workbookPath = (yield* readRelationships(parts, '')).find(({ type }) => type === 'officeDocument')?.path ?? '';
  if (!workbookPath.includes('workbook') || !parts.has(workbookPath)) {
    throw new UnreadableFileError('It is a zip archive with no Excel workbook in it. Save the table as .xlsx or CSV.');
  }
  const workbook = parseXml(yield* readPartText(parts, workbookPath));
  const relationships = yield* readRelationships(parts, workbookPath);
  const findPath = (type: string): string | undefined => relationships.find((item) => item.type === type)?.path;
  const stylesPath = findPath('styles');
  const sheetParts = listVisibleSheets(workbook, relationships);
  const strings = yield* readSharedStrings(parts, findPath('sharedStrings'));
  const context: WorkbookContext = {
    // A CSV export that was saved as a workbook has one sheet, and still has its guards.
    sharedStrings: sheetParts.length === 1 ? strings.map(unguardFormula) : strings,
    cellFormats:
      stylesPath && parts.has(stylesPath) ? readCellFormats(parseXml(yield* readPartText(parts, stylesPath))) : [],
    serialEpochDay: getBoolean(getChild(workbook, 'workbookPr'), '@date1904')
      ? SERIAL_EPOCH_DAY_1904
      : SERIAL_EPOCH_DAY,
  };

  const sheets = yield* mapJobs(sheetParts, function* ({ path }) {
    return yield* readWorksheet(yield* readPartText(parts, path), context);
  });
  return sheets.map((sheet, index) => ({ ...sheet, name: sheetParts[index].name }));
}

export const readXlsx: DraftReader = function* (bytes, options) {
  const sheets = yield* readWorkbook(bytes);
  return yield* readSheets(sheets, options);
};
