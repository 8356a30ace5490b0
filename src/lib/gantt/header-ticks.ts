import { fromDayjs, getWeekday, toDayjs, type EpochDay } from '../calendar/epoch-day';
import { getDayOfMonth, type DisplayFormat } from '../text/display-format';
import type { Extent } from './bar-paths';
import { estimateTextWidth } from './text-width';
import { getX, type TimeWindow } from './time-scale';

/** The space between a label and the start of its period. */
export const TICK_PADDING = 3;

/** One period of a header row, clipped to the window. */
export interface HeaderTick {
  startDay: EpochDay;
  x: number;
  width: number;
  /** Empty when no form of the label fits. */
  label: string;
  /** An upper estimate, and never more than `width` less `TICK_PADDING`. */
  labelWidth: number;
}

export interface HeaderTicks {
  /** The upper row: months or years. */
  major: HeaderTick[];
  /** The lower row: days, weeks, months or quarters. */
  minor: HeaderTick[];
  /** True when each minor tick is one day, whose label belongs in the middle. */
  isMinorCentered: boolean;
}

export interface HeaderOptions {
  /** 0 is Sunday. */
  weekStart: number;
  format: DisplayFormat;
  fontSize: number;
}

interface TimeUnit {
  minDayCount: number;
  /** The widest label of the shortest form, which decides whether the unit is usable at a day width. */
  sampleLabel: string;
  getStartDay(day: EpochDay): EpochDay;
  getNextStartDay(startDay: EpochDay): EpochDay;
  /** Longest first. */
  labelForms: ((startDay: EpochDay) => string)[];
}

function createMonthUnit(monthCount: number, sampleLabel: string, labelForms: TimeUnit['labelForms']): TimeUnit {
  return {
    minDayCount: monthCount * 28,
    sampleLabel,
    getStartDay(day) {
      const month = toDayjs(day).startOf('month');
      return fromDayjs(month.subtract((month.year() * 12 + month.month()) % monthCount, 'month'));
    },
    getNextStartDay: (startDay) => fromDayjs(toDayjs(startDay).add(monthCount, 'month')),
    labelForms,
  };
}

/** Returns the pairs of units that a header can show, finest first. */
function listUnitPairs({ weekStart, format }: HeaderOptions): { major: TimeUnit | null; minor: TimeUnit }[] {
  const formatDate = (day: EpochDay): string => `${getDayOfMonth(day)}`;
  const formatYear = (day: EpochDay): string => `${toDayjs(day).year()}`;
  const day: TimeUnit = {
    minDayCount: 1,
    sampleLabel: '28',
    getStartDay: (startDay) => startDay,
    getNextStartDay: (startDay) => startDay + 1,
    labelForms: [(startDay) => `${format.formatNarrowWeekday(startDay)} ${formatDate(startDay)}`, formatDate],
  };
  const week: TimeUnit = {
    minDayCount: 7,
    sampleLabel: '28 ',
    getStartDay: (anyDay) => anyDay - ((getWeekday(anyDay) - weekStart + 7) % 7),
    getNextStartDay: (startDay) => startDay + 7,
    labelForms: [formatDate],
  };
  const monthOfYear = createMonthUnit(1, '', [
    format.formatMonthWithYear,
    (startDay) => `${format.formatShortMonth(startDay)} ${formatYear(startDay)}`,
    format.formatShortMonth,
  ]);
  const month = createMonthUnit(1, 'Sept', [format.formatShortMonth]);
  const quarter = createMonthUnit(3, 'Q4', [(startDay) => `Q${toDayjs(startDay).month() / 3 + 1}`]);
  const createYearUnit = (yearCount: number): TimeUnit => createMonthUnit(yearCount * 12, '2000', [formatYear]);
  return [
    { major: monthOfYear, minor: day },
    { major: monthOfYear, minor: week },
    { major: createYearUnit(1), minor: month },
    { major: createYearUnit(1), minor: quarter },
    ...[1, 5, 50].map((yearCount) => ({ major: null, minor: createYearUnit(yearCount) })),
  ];
}

function buildTicks(unit: TimeUnit, timeWindow: TimeWindow, fontSize: number): HeaderTick[] {
  const startDays: EpochDay[] = [];
  for (let day = unit.getStartDay(timeWindow.startDay); day < timeWindow.endDay; day = unit.getNextStartDay(day)) {
    startDays.push(day);
  }
  const canFit = (label: string, width: number): boolean => estimateTextWidth(label, fontSize) + TICK_PADDING <= width;
  // Whole periods share one form, so that a row does not alternate between "M 4" and "28".
  const sharedForms = unit.labelForms.filter((formatLabel) =>
    startDays.every((day) => canFit(formatLabel(day), unit.minDayCount * timeWindow.dayWidth)),
  );
  return startDays.map((startDay, index) => {
    const x = Math.max(0, getX(timeWindow, startDay));
    const width = getX(timeWindow, startDays[index + 1] ?? timeWindow.endDay) - x;
    // A week's label is the date of its first day, which would mislabel a week that the window clips.
    const isCutWeek = unit.minDayCount === 7 && startDay < timeWindow.startDay;
    const forms = sharedForms.length > 0 ? sharedForms : unit.labelForms;
    const labels = isCutWeek ? [] : forms.map((formatLabel) => formatLabel(startDay));
    const label = labels.find((candidate) => canFit(candidate, width)) ?? '';
    return { startDay, x, width, label, labelWidth: estimateTextWidth(label, fontSize) };
  });
}

/** Returns the two header rows for `timeWindow`, in the finest units whose labels fit. */
export function getHeaderTicks(timeWindow: TimeWindow, options: HeaderOptions): HeaderTicks {
  const pairs = listUnitPairs(options);
  const { major, minor } =
    pairs.find(
      ({ minor: unit }) =>
        estimateTextWidth(unit.sampleLabel, options.fontSize) + 2 * TICK_PADDING <=
        unit.minDayCount * timeWindow.dayWidth,
    ) ?? pairs[pairs.length - 1];
  return {
    major: major === null ? [] : buildTicks(major, timeWindow, options.fontSize),
    minor: buildTicks(minor, timeWindow, options.fontSize),
    isMinorCentered: minor.minDayCount === 1,
  };
}

/**
 * Returns the minor ticks whose labels do not overlap `marker`. The label of a month or more moves past it if it can.
 */
export function avoidMarker({ minor, isMinorCentered }: HeaderTicks, marker: Extent, dayWidth: number): HeaderTick[] {
  return minor.flatMap((tick) => {
    const { x, width, labelWidth } = tick;
    const labelX = x + (isMinorCentered ? (width - labelWidth) / 2 : TICK_PADDING);
    if (labelX + labelWidth <= marker.left || labelX >= marker.right) return [tick];
    const remainingWidth = x + width - marker.right;
    const canMove = Math.round(width / dayWidth) > 7 && labelWidth + TICK_PADDING <= remainingWidth;
    return canMove ? [{ ...tick, x: marker.right, width: remainingWidth }] : [];
  });
}
