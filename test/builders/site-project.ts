import { createDayIntervals, createDerivedRules } from '@/lib/model/calendars';
import type { Project } from '@/lib/model/types';

import { addBaseline } from './baselined-project';
import { buildProject, type ProjectSpec } from './build-project';

const SIX_DAY_WEEK = createDerivedRules({ week: [null, null, null, null, null, null, createDayIntervals(8)] });

/**
 * Builds a baselined plan of January 2027 that costs $200 a day. Dig runs from Mon 4 to Fri 8. Walls, whose
 * bricklayers work Saturdays too, runs from Sat 9 to Fri 22. Roof runs from Mon 25 to Fri 29, the day of Handover.
 */
export function buildSiteProject(fields: ProjectSpec = {}): Project {
  return addBaseline(
    buildProject({
      tasks: {
        Dig: { durationDays: 5, fixedCost: 100_000 },
        Walls: { durationDays: 12, fixedCost: 240_000 },
        Roof: { durationDays: 5, fixedCost: 100_000 },
        Handover: 0,
      },
      dependencies: [
        ['Dig', 'Walls'],
        ['Walls', 'Roof'],
        ['Roof', 'Handover'],
      ],
      resources: { Bricklayers: { calendar: SIX_DAY_WEEK } },
      assignments: [['Walls', 'Bricklayers']],
      ...fields,
    }),
  );
}
