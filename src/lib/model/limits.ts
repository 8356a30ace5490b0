export const LIMITS = {
  fileBytes: 60 * 1024 * 1024,
  taskCount: 20_000,
  dependencyCount: 100_000,
  resourceCount: 2_000,
  calendarCount: 500,
  /** The days that all calendar exceptions cover together. */
  exceptionDayCount: 500_000,
  baselineCount: 20,
  customFieldCount: 200,
  logEntryCount: 10_000,
  historyRecordCount: 200,
  historyMilestoneCount: 12,
  cycleCount: 100,
  outlineDepth: 100,
  nameLength: 255,
  durationDays: 3650,
  lagDays: 365,
  lostDays: 100_000,
  units: 100_000,
  workHours: 1e9,
  quantity: 1e9,
  minHoursPerDay: 0.25,
  maxHoursPerDay: 24,
  minDate: '1970-01-01',
  maxDate: '2199-12-31',
} as const;

/** The highest percent of work that is not finished. */
export const MAX_UNFINISHED_PERCENT = 99;

/** The years from `minDate` to `maxDate`, for messages. */
export const YEAR_RANGE_TEXT = `from ${LIMITS.minDate.slice(0, 4)} to ${LIMITS.maxDate.slice(0, 4)}`;

/** Returns a whole-number limit as messages write it, such as "20,000". */
export function formatLimit(limit: number): string {
  return String(limit).replace(/\B(?=(\d{3})+$)/g, ',');
}
