import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';

export interface CellFormat {
  /** What a number in the cell means. */
  kind: 'number' | 'date' | 'time' | 'percent';
  indent: number;
  /** The symbol or code of a currency format. */
  currencySymbol?: string;
}

const LITERAL_PARTS = /"[^"]*"|[\\_*].|\[(?!h+\]|m+\])[^\]]*\]|general/gi;
// "[$£-809]" names a symbol and a locale, and "[$-409]" only a locale.
const CURRENCY_SYMBOL = /\[\$([^\]-]+)|"\s*([A-Z]{3}|R\$)\s*"|([£¥\u20a0-\u20bf]|(?<!\[)\$)/;

function findCurrencySymbol(formatCode = ''): string | undefined {
  return CURRENCY_SYMBOL.exec(formatCode)?.slice(1).find(Boolean);
}

function getBuiltInKind(formatId: number): CellFormat['kind'] {
  const isInRange = (min: number, max: number): boolean => formatId >= min && formatId <= max;
  if (isInRange(9, 10)) return 'percent';
  if (isInRange(18, 21) || isInRange(45, 47)) return 'time';
  // 27 to 36 and 50 to 58 are the dates of East Asian locales.
  return isInRange(14, 22) || isInRange(27, 36) || isInRange(50, 58) ? 'date' : 'number';
}

function getCustomKind(formatCode: string): CellFormat['kind'] {
  const symbols = formatCode.replace(LITERAL_PARTS, '').toLowerCase();
  if (symbols.includes('%')) return 'percent';
  if (/[dy]|mmm/.test(symbols)) return 'date';
  return symbols.includes('h') ? 'time' : 'number';
}

/** Returns the format of each cell style in `styles.xml`, by style index. */
export function readCellFormats(styleSheet: XmlElement | undefined): CellFormat[] {
  const codesById = new Map(
    getChildren(getChild(styleSheet, 'numFmts'), 'numFmt').map((format) => [
      getNumber(format, '@numFmtId'),
      getText(format, '@formatCode') ?? '',
    ]),
  );
  return getChildren(getChild(styleSheet, 'cellXfs'), 'xf').map((style) => {
    const formatId = getNumber(style, '@numFmtId') ?? 0;
    const indent = getNumber(getChild(style, 'alignment'), '@indent') ?? 0;
    const formatCode = codesById.get(formatId);
    const kind = formatCode === undefined ? getBuiltInKind(formatId) : getCustomKind(formatCode);
    return { kind, indent, currencySymbol: findCurrencySymbol(formatCode) };
  });
}
