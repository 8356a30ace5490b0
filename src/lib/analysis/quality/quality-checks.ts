import { measureBaselineExecution, measureMissedFinishes } from './baseline-measures';
import { measureCriticalPathContinuity, measureCriticalPathLength } from './critical-path-measures';
import { measureFinishToStartLinks, measureLags, measureLeads } from './link-measures';
import {
  LONG_SPAN_DAYS,
  measureHardConstraints,
  measureHighFloat,
  measureInvalidDates,
  measureLongDurations,
  measureMissingLinks,
  measureNegativeFloat,
  measureUnassignedTasks,
} from './task-measures';
import type { QualityCheck, QualityLimit } from './types';

const MAX_5_PERCENT: QualityLimit = { unit: 'percent', bound: 'max', value: 5 };
const MAX_ZERO: QualityLimit = { unit: 'count', bound: 'max', value: 0 };
const MIN_INDEX: QualityLimit = { unit: 'index', bound: 'min', value: 0.95 };

/** The 14-point schedule assessment of the US Defense Contract Management Agency (DCMA), in its order. */
export const QUALITY_CHECKS: readonly QualityCheck[] = [
  {
    id: 'missing-links',
    title: 'Missing links',
    meaning: 'Tasks with no predecessor or no successor, apart from the first and last',
    limit: MAX_5_PERCENT,
    measure: measureMissingLinks,
  },
  {
    id: 'leads',
    title: 'Leads',
    meaning: 'Links with a negative lag, which distorts float',
    limit: MAX_ZERO,
    measure: measureLeads,
  },
  {
    id: 'lags',
    title: 'Lags',
    meaning: 'Links with a wait that no task tracks',
    limit: MAX_5_PERCENT,
    measure: measureLags,
  },
  {
    id: 'finish-to-start-links',
    title: 'Finish-to-start links',
    meaning: 'The share of links of the clearest type',
    limit: { unit: 'percent', bound: 'min', value: 90 },
    measure: measureFinishToStartLinks,
  },
  {
    id: 'hard-constraints',
    title: 'Hard constraints',
    meaning: 'Tasks held to a date, whatever their links say',
    limit: MAX_5_PERCENT,
    measure: measureHardConstraints,
  },
  {
    id: 'high-float',
    title: 'High float',
    meaning: `Over ${LONG_SPAN_DAYS} days of float often means a missing link`,
    limit: MAX_5_PERCENT,
    measure: measureHighFloat,
  },
  {
    id: 'negative-float',
    title: 'Negative float',
    meaning: 'Tasks that are already too late for a constraint or deadline',
    limit: MAX_ZERO,
    measure: measureNegativeFloat,
  },
  {
    id: 'long-durations',
    title: 'Long tasks',
    meaning: `Tasks of over ${LONG_SPAN_DAYS} days are hard to track`,
    limit: MAX_5_PERCENT,
    measure: measureLongDurations,
  },
  {
    id: 'invalid-dates',
    title: 'Invalid dates',
    meaning: 'Work left to do in the past, or recorded in the future',
    limit: MAX_ZERO,
    measure: measureInvalidDates,
  },
  {
    id: 'unassigned-tasks',
    title: 'Tasks without resources',
    meaning: 'Work that has nobody and nothing assigned',
    limit: MAX_ZERO,
    measure: measureUnassignedTasks,
  },
  {
    id: 'missed-finishes',
    title: 'Missed baseline finishes',
    meaning: 'Tasks due so far that did not finish on time',
    limit: MAX_5_PERCENT,
    measure: measureMissedFinishes,
  },
  {
    id: 'critical-path-test',
    title: 'Critical path test',
    meaning: 'Extending a critical task extends the project by as much',
    limit: { unit: 'flag', bound: 'min', value: 1 },
    measure: measureCriticalPathContinuity,
  },
  {
    id: 'critical-path-length',
    title: 'Critical path length index',
    meaning: 'The time available, against the time that the work left needs',
    limit: MIN_INDEX,
    measure: measureCriticalPathLength,
  },
  {
    id: 'baseline-execution',
    title: 'Baseline execution index',
    meaning: 'Tasks finished, against the tasks due so far',
    limit: MIN_INDEX,
    measure: measureBaselineExecution,
  },
];
