import { getMinorDigits } from '../../model/money';
import type { XmlFields } from '../shared/xml/build-xml';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

export interface CellStyle {
  kind: 'header' | 'text' | 'number' | 'date' | 'time' | 'percent' | 'money';
  isBold: boolean;
  indent: number;
  isLeftAligned: boolean;
}

/** Collects the distinct cell styles of a workbook. */
export interface StyleTable {
  getStyleIndex(style: CellStyle): number;
  buildStyleSheet(): XmlFields;
}

const MONEY_FORMAT_ID = 165;
const DATE_FORMAT_ID = 164;
const TIME_FORMAT_ID = 166;
// 49 is the text format, under which even an edited cell is never parsed as a formula or a date.
const FORMAT_IDS = {
  header: 49,
  text: 49,
  number: 0,
  date: DATE_FORMAT_ID,
  time: TIME_FORMAT_ID,
  percent: 9,
  money: MONEY_FORMAT_ID,
};
const HEADER_FILL_ID = 2;
const HEADER_FILL_COLOR = 'FFE8ECF2';

function buildList(name: string, items: XmlFields[]): XmlFields {
  return { '@count': items.length, [name]: items };
}

function buildCellFormat({ kind, isBold, indent, isLeftAligned }: CellStyle): XmlFields {
  const isHeader = kind === 'header';
  return {
    '@numFmtId': FORMAT_IDS[kind],
    '@fontId': Number(isBold),
    '@fillId': isHeader ? HEADER_FILL_ID : 0,
    '@borderId': 0,
    '@xfId': 0,
    '@applyNumberFormat': 1,
    '@applyFont': 1,
    '@applyFill': 1,
    '@applyAlignment': 1,
    alignment: {
      '@horizontal': isLeftAligned ? 'left' : 'right',
      '@vertical': 'top',
      '@wrapText': isHeader ? 1 : undefined,
      // One step of indentation keeps a number apart from the text in the next column.
      '@indent': isLeftAligned ? indent || undefined : 1,
    },
  };
}

export function createStyleTable(currency: string): StyleTable {
  const styles: CellStyle[] = [];
  const indexesByKey = new Map<string, number>();
  const defaultFormat = { '@numFmtId': 0, '@fontId': 0, '@fillId': 0, '@borderId': 0 };
  const font = { sz: { '@val': 11 }, name: { '@val': 'Calibri' } };
  const decimals = '0'.repeat(getMinorDigits(currency));

  return {
    getStyleIndex(style) {
      const key = `${style.kind} ${style.isBold} ${style.indent} ${style.isLeftAligned}`;
      // Index 0 is the default format, so the count after the push is the new style's index.
      if (!indexesByKey.has(key)) indexesByKey.set(key, styles.push(style));
      return indexesByKey.get(key)!;
    },
    buildStyleSheet: () => ({
      '@xmlns': SPREADSHEET_NAMESPACE,
      numFmts: buildList('numFmt', [
        { '@numFmtId': DATE_FORMAT_ID, '@formatCode': 'yyyy\\-mm\\-dd' },
        { '@numFmtId': TIME_FORMAT_ID, '@formatCode': 'yyyy\\-mm\\-dd\\ hh:mm' },
        { '@numFmtId': MONEY_FORMAT_ID, '@formatCode': decimals ? `#,##0.${decimals}` : '#,##0' },
      ]),
      fonts: buildList('font', [font, { b: '', ...font }]),
      // The format reserves the first two fills.
      fills: buildList('fill', [
        { patternFill: { '@patternType': 'none' } },
        { patternFill: { '@patternType': 'gray125' } },
        { patternFill: { '@patternType': 'solid', fgColor: { '@rgb': HEADER_FILL_COLOR } } },
      ]),
      borders: buildList('border', [{ left: '', right: '', top: '', bottom: '', diagonal: '' }]),
      cellStyleXfs: buildList('xf', [defaultFormat]),
      cellXfs: buildList('xf', [{ ...defaultFormat, '@xfId': 0 }, ...styles.map(buildCellFormat)]),
      cellStyles: buildList('cellStyle', [{ '@name': 'Normal', '@xfId': 0, '@builtinId': 0 }]),
    }),
  };
}
