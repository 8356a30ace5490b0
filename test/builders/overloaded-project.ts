import type { Project } from '@/lib/model/types';

import { buildProject, type ProjectSpec } from './build-project';

/** Crew has one unit, and both Wiring (4 to 6 January) and Alarms (4 to 5 January) need all of it. */
export function buildOverloadedProject(spec: ProjectSpec = {}): Project {
  return buildProject({
    tasks: { Wiring: 3, Alarms: 2 },
    resources: { Crew: { stdRate: 5000 } },
    assignments: [
      ['Wiring', 'Crew'],
      ['Alarms', 'Crew'],
    ],
    ...spec,
  });
}
