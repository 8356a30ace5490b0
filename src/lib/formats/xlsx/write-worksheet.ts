import { mapInBatches, type Job } from '../../jobs/job';
import { MINUTES_PER_DAY } from '../../model/calendars';
import type { OutputCell, OutputTable } from '../shared/table/output-table';
import { getColumnLetters, SERIAL_EPOCH_DAY } from '../shared/table/sheet';
import { buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';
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
  if (typeof cell === 'object') {
    if (cell.kind === 'time') return cell.value / MINUTES_PER_DAY - SERIAL_EPOCH_DAY;
    return cell.kind === 'date' ? cell.value - SERIAL_EPOCH_DAY : cell.value;
  }
  if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
  return stringIndexes.get(cell)!;
}

/** Returns the worksheet part for `table`, with a frozen header row. */
export function* writeWorksheet(table: OutputTable, sharedParts: SharedParts): Job<string> {
  const { columns, rows, outlineLevels = [] } = table;
  const columnLetters = columns.map((_, index) => getColumnLetters(index));
  // A column and its header take the alignment of its first value.
  const isTextColumn = columns.map((_, index) => typeof rows.find((row) => row[index] !== null)?.[index] === 'string');

  // Text goes to the shared strings, so a row holds only numbers and needs no escaping. The XML builder would take
  // several times as long.
  function formatRow(cells: OutputCell[], sheetIndex: number): string {
    const isHeader = sheetIndex === 0;
    const rowNumber = sheetIndex + 1;
    const depth = (outlineLevels[sheetIndex - 1] ?? 1) - 1;
    const isBold = isHeader || outlineLevels[sheetIndex] > depth + 1;
    const cellElements = cells.map((cell, index) => {
      if (cell === null) return '';
      const kind = isHeader ? 'header' : getCellKind(cell);
      const indent = columns[index].isIndented ? Math.min(depth, MAX_INDENT) : 0;
      const styleIndex = sharedParts.styles.getStyleIndex({ kind, isBold, indent, isLeftAligned: isTextColumn[index] });
      const typeAttribute = typeof cell === 'string' ? ' t="s"' : '';
      const value = getStoredValue(cell, sharedParts);
      return `<c r="${columnLetters[index]}${rowNumber}" s="${styleIndex}"${typeAttribute}><v>${value}</v></c>`;
    });
    const heightAttributes = isHeader ? ` ht="${HEADER_HEIGHT}" customHeight="1"` : '';
    const groupAttribute = depth > 0 ? ` outlineLevel="${Math.min(depth, MAX_GROUP_DEPTH)}"` : '';
    return `<row r="${rowNumber}"${heightAttributes}${groupAttribute}>${cellElements.join('')}</row>`;
  }

  const headerRow: OutputCell[] = columns.map(({ header }) => header);
  const sheetData = (yield* mapInBatches([headerRow].concat(rows), formatRow)).join('');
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
  yield;
  return buildXmlDocument({ worksheet }, ['worksheet.sheetData']);
}
