import { clamp } from '../clamp';
import type { ColumnKey } from './row-text';

export interface Column {
  key: ColumnKey;
  width: number;
}

/** How the width of the screen is shared between the task list and the chart. */
export interface PaneLayout {
  listWidth: number;
  chartWidth: number;
  rowHeight: number;
  /** The part of the list that the columns leave. */
  nameWidth: number;
  /** Empty when the list is too narrow for columns and shows a caption under each name. */
  columns: Column[];
}

export interface PaneOptions {
  width: number;
  /** From 0 (chart only) to 1 (list only); null for the default at this width. */
  listFraction: number | null;
  fontScale: number;
  /** True when dates are written with their year. */
  hasLongDates: boolean;
}

/** Tablets, and phones in landscape, are at least this wide. */
const WIDE_LAYOUT_WIDTH = 560;

const COLUMN_ORDER: ColumnKey[] = ['wbs', 'duration', 'start', 'finish', 'float', 'progress'];
const REQUIRED_COLUMNS: ColumnKey[] = ['duration', 'start', 'finish', 'float'];
const OPTIONAL_COLUMNS: ColumnKey[] = ['wbs', 'progress'];
const MIN_NAME_WIDTH = 110;
const PREFERRED_NAME_WIDTH = 190;
const MIN_PANE_WIDTH = 96;
const MAX_DEFAULT_LIST_FRACTION = 0.62;

function getColumnWidth(key: ColumnKey, { fontScale, hasLongDates }: PaneOptions): number {
  const dateWidth = hasLongDates ? 88 : 56;
  const widths = { wbs: 70, duration: 48, start: dateWidth, finish: dateWidth, float: 50, progress: 46 };
  return Math.ceil(widths[key] * fontScale);
}

function sumColumnWidths(keys: readonly ColumnKey[], options: PaneOptions): number {
  return keys.reduce((sum, key) => sum + getColumnWidth(key, options), 0);
}

function selectColumns(listWidth: number, options: PaneOptions): Column[] {
  if (listWidth - sumColumnWidths(REQUIRED_COLUMNS, options) < MIN_NAME_WIDTH) return [];
  const keys = [...REQUIRED_COLUMNS];
  for (const key of OPTIONAL_COLUMNS) {
    if (listWidth - sumColumnWidths([...keys, key], options) >= PREFERRED_NAME_WIDTH) keys.push(key);
  }
  return COLUMN_ORDER.filter((key) => keys.includes(key)).map((key) => ({ key, width: getColumnWidth(key, options) }));
}

function getDefaultListWidth(options: PaneOptions): number {
  const { width, fontScale } = options;
  const maxWidth = width * MAX_DEFAULT_LIST_FRACTION;
  const requiredWidth = sumColumnWidths(REQUIRED_COLUMNS, options);
  if (width < WIDE_LAYOUT_WIDTH || requiredWidth + MIN_NAME_WIDTH > maxWidth) {
    return Math.min(maxWidth, Math.max(width * 0.42, 150) * Math.max(1, fontScale));
  }
  const fullWidth = sumColumnWidths(COLUMN_ORDER, options) + PREFERRED_NAME_WIDTH + 40;
  return Math.min(maxWidth, clamp(width * 0.45, requiredWidth + PREFERRED_NAME_WIDTH - 20, fullWidth));
}

export function getPaneLayout(options: PaneOptions): PaneLayout {
  const { width, listFraction, fontScale } = options;
  const listWidth = Math.round(listFraction === null ? getDefaultListWidth(options) : width * listFraction);
  const columns = selectColumns(listWidth, options);
  return {
    listWidth,
    chartWidth: Math.max(0, width - listWidth),
    rowHeight: Math.max(44, Math.ceil(32 * fontScale) + 12),
    nameWidth: columns.reduce((remainder, column) => remainder - column.width, listWidth),
    columns,
  };
}

/** Returns the list fraction for a divider released at `dividerX`. A pane too narrow to use closes. */
export function snapListFraction(dividerX: number, width: number): number {
  if (dividerX < MIN_PANE_WIDTH) return 0;
  return dividerX > width - MIN_PANE_WIDTH ? 1 : dividerX / width;
}
