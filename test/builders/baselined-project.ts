import { saveBaseline } from '@/lib/edits/baseline';
import { END_OF_DAY } from '@/lib/model/calendars';
import type { Project } from '@/lib/model/types';

import { buildProject, type ProjectSpec } from './build-project';

export const BASELINE_TIMESTAMP = '2027-01-01T09:00:00.000Z';

export function addBaseline(project: Project, id = 'baseline-1'): Project {
  return saveBaseline(project, { id, savedAt: BASELINE_TIMESTAMP });
}

/** Builds the project `current`, with the baseline that was saved when it was `{ ...current, ...original }`. */
export function buildBaselinedProject(current: ProjectSpec, original: ProjectSpec = {}): Project {
  const [baseline] = addBaseline(buildProject({ ...current, statusDate: null, ...original })).baselines;
  return buildProject({ ...current, baseline });
}

/** Builds one baselined task of 10 days that costs $1,000, with the status date at the end of day 5. */
export function buildEarnedValueProject(percentComplete: number, actualCost: number | null = null): Project {
  return buildBaselinedProject({
    statusDate: '2027-01-08',
    statusTime: END_OF_DAY,
    tasks: { Build: { durationDays: 10, percentComplete, actualStart: '2027-01-04' } },
    resources: { Fee: { type: 'cost' } },
    assignments: [['Build', 'Fee', { costAmount: 100_000, actualCost }]],
  });
}
