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
  cycleCount: 100,
  outlineDepth: 100,
  nameLength: 255,
  durationDays: 3650,
  lagDays: 365,
  minDate: '1970-01-01',
  maxDate: '2199-12-31',
} as const;
