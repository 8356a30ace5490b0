import type { Job } from '../../jobs/job';
import type { OutputCell, OutputTable } from '../table/output-table';
import { getColumnLetters, SERIAL_EPOCH_DAY } from '../table/sheet';
import { buildRecords, buildXmlDocument, type XmlFields } from '../xml/build-xml';
import { SPREADSHEET_NAMESPACE, type CellStyle, type StyleTable } from './write-styles';

/** What the sheets of one workbook share. `stringIndexes` grows as they are written. */
export interface SharedParts {
  styles: StyleTable;
  stringIndexes: Map<string, number>;
}

// Excel's own limits.
const MAX_INDENT = 15;
const MAX_GROUP_DEPTH = 7;
const HEADER_HEIGHT = 32;

function getCellKind(cell: NonNullable<OutputCell>): CellStyle['kind'] {
  if (typeof cell === 'object') return cell.kind;
  return typeof cell === 'string' ? 'text' : 'number';
}

function getStoredValue(cell: NonNullable<OutputCell>, { stringIndexes }: SharedParts): number {
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'object') return cell.kind === 'date' ? cell.value - SERIAL_EPOCH_DAY : cell.value;
  if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
  return stringIndexes.get(cell)!;
}

/** Returns the worksheet part for `table`, with a frozen header row. */
export function* writeWorksheet(table: OutputTable, sharedParts: SharedParts): Job<Uint8Array> {
  const { columns, rows, outlineLevels = [] } = table;
  const columnLetters = columns.map((_, index) => getColumnLetters(index));
  // A column and its header take the alignment of its first value.
  const isTextColumn = columns.map((_, index) => typeof rows.find((row) => row[index] !== null)?.[index] === 'string');

  function buildRow(cells: OutputCell[], sheetIndex: number): XmlFields {
    const isHeader = sheetIndex === 0;
    const depth = (outlineLevels[sheetIndex - 1] ?? 1) - 1;
    const isBold = isHeader || outlineLevels[sheetIndex] > depth + 1;
    const cellElements: XmlFields[] = [];
    cells.forEach((cell, index) => {
      if (cell === null) return;
      const kind = isHeader ? 'header' : getCellKind(cell);
      const indent = columns[index].isIndented ? Math.min(depth, MAX_INDENT) : 0;
      cellElements.push({
        '@r': columnLetters[index] + (sheetIndex + 1),
        '@s': sharedParts.styles.getStyleIndex({ kind, isBold, indent, isLeftAligned: isTextColumn[index] }),
        '@t': typeof cell === 'string' ? 's' : undefined,
        v: getStoredValue(cell, sharedParts),
      });
    });
    const heightFields = isHeader ? { '@ht': HEADER_HEIGHT, '@customHeight': 1 } : undefined;
    return {
      '@r': sheetIndex + 1,
      ...heightFields,
      '@outlineLevel': Math.min(depth, MAX_GROUP_DEPTH) || undefined,
      c: cellElements,
    };
  }

  const sheetData = yield* buildRecords(
    'row',
    [columns.map(({ header }): OutputCell => header)].concat(rows),
    buildRow,
  );
  const maxDepth = outlineLevels.reduce((max, level) => Math.max(max, level - 1), 0);
  const worksheet: XmlFields = {
    '@xmlns': SPREADSHEET_NAMESPACE,
    sheetPr: { outlinePr: { '@summaryBelow': 0 } },
    dimension: { '@ref': `A1:${columnLetters[columns.length - 1]}${rows.length + 1}` },
    sheetViews: {
      sheetView: {
        '@workbookViewId': 0,
        pane: { '@ySplit': 1, '@topLeftCell': 'A2', '@activePane': 'bottomLeft', '@state': 'frozen' },
      },
    },
    sheetFormatPr: { '@defaultRowHeight': 15, '@outlineLevelRow': Math.min(maxDepth, MAX_GROUP_DEPTH) },
    cols: {
      col: columns.map(({ width }, index) => ({
        '@min': index + 1,
        '@max': index + 1,
        '@width': width,
        '@customWidth': 1,
      })),
    },
    sheetData,
  };
  return buildXmlDocument({ worksheet }, ['worksheet.sheetData']);
}
