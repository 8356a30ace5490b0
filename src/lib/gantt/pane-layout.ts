import type { ColumnDefinition } from './columns';
import type { RowFrame } from './row-metrics';

/** How the screen is shared between the task list and the chart, and a row between its texts and its bar. */
export interface PaneLayout extends RowFrame {
  listWidth: number;
  chartWidth: number;
  /** True when the name has an upper tier of its own, across both panes. */
  hasNameTier: boolean;
  /** From the left edge to the end of the name's box. */
  nameWidth: number;
  /** Empty when the list is too narrow for columns and shows a caption under each name. */
  columns: ColumnDefinition[];
  /** True on a phone in landscape, where rows are lower and the overview strip is omitted. */
  isShort: boolean;
  fontScale: number;
  nameFontSize: number;
  nameLineHeight: number;
  /** The space above a row's first line of text. */
  textTop: number;
  /** The y of the caption under the name. */
  captionTop: number;
}

export interface PaneOptions {
  width: number;
  height: number;
  /** From 0 (chart only) to 1 (list only); null for the default at this width. */
  listFraction: number | null;
  fontScale: number;
  /** The columns that the user chose. */
  columns: readonly ColumnDefinition[];
  /** True when dates are written with their year. */
  hasLongDates: boolean;
}

/** Tablets, and phones in landscape, are at least this wide. */
const WIDE_LAYOUT_WIDTH = 560;
const MAX_SHORT_HEIGHT = 480;
/** A name needs this width to share its line with columns. */
const MIN_NAME_WIDTH = 230;
/** In a narrower list, a name needs the upper tier of both panes. */
const MIN_CAPTIONED_LIST_WIDTH = 190;
const MIN_PANE_WIDTH = 96;
const MAX_DEFAULT_LIST_FRACTION = 0.58;
const CAPTION_LINE_HEIGHT = 14;
const YEAR_WIDTH = 18;
/** The width to the left of the columns of a lower tier. */
const COLUMNS_INSET = 24;
/** Rows that are taller to hold large text keep bars of an ordinary size. */
const MAX_BAR_SCALE = 1.3;

/** In points at the default text size. `lowerTierHeight` holds the caption or the bar. */
const ROW_SIZES = {
  regular: { nameFontSize: 14, nameLineHeight: 18, lowerTierHeight: 18, textTop: 5, bottomPadding: 5, barHeight: 15 },
  short: { nameFontSize: 13, nameLineHeight: 16, lowerTierHeight: 13, textTop: 1, bottomPadding: 2, barHeight: 13 },
};

function scaleColumns({ columns, fontScale, hasLongDates }: PaneOptions): ColumnDefinition[] {
  return columns.map((column) => {
    const hasYear = hasLongDates && (column.key === 'start' || column.key === 'finish');
    return { ...column, width: Math.ceil((column.width + (hasYear ? YEAR_WIDTH : 0)) * fontScale) };
  });
}

function sumWidths(columns: readonly ColumnDefinition[]): number {
  return columns.reduce((sum, { width }) => sum + width, 0);
}

function getDefaultListWidth({ width, fontScale, hasLongDates }: PaneOptions): number {
  const captionWidth = (hasLongDates ? 196 : 164) * Math.max(1, fontScale);
  return Math.min(width * MAX_DEFAULT_LIST_FRACTION, Math.max(captionWidth, width / 3));
}

/** Puts the columns beside the name when both fit, else under it when the list is the wider pane, else omits them. */
function arrangeList(
  listWidth: number,
  options: PaneOptions,
): Pick<PaneLayout, 'columns' | 'hasNameTier' | 'nameWidth'> {
  const { width, fontScale } = options;
  const columns = scaleColumns(options);
  const nameWidth = listWidth - sumWidths(columns);
  if (columns.length > 0 && nameWidth >= MIN_NAME_WIDTH * fontScale) return { columns, hasNameTier: false, nameWidth };
  if (listWidth > width * MAX_DEFAULT_LIST_FRACTION + 1) {
    while (sumWidths(columns) > listWidth - COLUMNS_INSET) columns.pop();
    return { columns, hasNameTier: true, nameWidth: width };
  }
  const hasNameTier = width < WIDE_LAYOUT_WIDTH || listWidth < MIN_CAPTIONED_LIST_WIDTH * fontScale;
  return { columns: [], hasNameTier, nameWidth: hasNameTier ? width : listWidth };
}

export function getPaneLayout(options: PaneOptions): PaneLayout {
  const { width, height, listFraction, fontScale } = options;
  const listWidth = Math.round(listFraction === null ? getDefaultListWidth(options) : width * listFraction);
  const list = arrangeList(listWidth, options);
  const isShort = height <= MAX_SHORT_HEIGHT && width > height;
  const { nameFontSize, nameLineHeight, lowerTierHeight, textTop, bottomPadding, barHeight } =
    ROW_SIZES[isShort ? 'short' : 'regular'];
  const tierScale = Math.max(1, fontScale);
  const rowHeight = textTop + Math.ceil((nameLineHeight + lowerTierHeight) * tierScale) + bottomPadding;
  return {
    ...list,
    listWidth,
    chartWidth: Math.max(0, width - listWidth),
    isShort,
    fontScale,
    nameFontSize,
    nameLineHeight,
    textTop,
    captionTop: textTop + (nameLineHeight + (lowerTierHeight - CAPTION_LINE_HEIGHT) / 2) * tierScale,
    rowHeight,
    centerY: list.hasNameTier ? rowHeight - bottomPadding - (lowerTierHeight * tierScale) / 2 : rowHeight / 2,
    barHeight: barHeight * Math.min(tierScale, MAX_BAR_SCALE),
  };
}

/** Returns the list fraction for a divider released at `dividerX`. A pane too narrow to use closes. */
export function snapListFraction(dividerX: number, width: number): number {
  if (dividerX < MIN_PANE_WIDTH) return 0;
  return dividerX > width - MIN_PANE_WIDTH ? 1 : dividerX / width;
}
