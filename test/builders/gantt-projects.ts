import { addDays } from '@/lib/calendar/epoch-day';
import type { Project } from '@/lib/model/types';

import { buildProject, type ProjectSpec, type TaskSpec } from './build-project';

const FIVE_YEARS_IN_DAYS = 1826;

/** A plan of `taskCount` three-day tasks whose starts spread over five years, each linked to one 40 rows below. */
export function buildFiveYearProject(taskCount: number): Project {
  const tasks: Record<string, TaskSpec> = {};
  const dependencies: ProjectSpec['dependencies'] = [];
  for (let index = 0; index < taskCount; index++) {
    const constraintDate = addDays('2027-01-04', Math.floor((index * FIVE_YEARS_IN_DAYS) / taskCount));
    tasks[`Task ${index + 1}`] = { durationDays: 3, constraintType: 'SNET', constraintDate };
    if (index >= 40) dependencies.push([`Task ${index - 39}`, `Task ${index + 1}`, 'SS']);
  }
  return buildProject({ name: 'Five-year programme', tasks, dependencies });
}
