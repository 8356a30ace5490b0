import { createAssignment, createDependency, createProject, createResource, createTask } from '@/lib/model/records';
import type { Project } from '@/lib/model/types';

/** Returns the rows of numbers between the line that starts with `heading` and the next line of asterisks. */
function readTable(text: string, heading: string): number[][] {
  const headingIndex = text.indexOf(heading);
  if (headingIndex < 0) throw new SyntaxError(`text has no ${heading} section`);
  const [section] = text.slice(headingIndex).split('*');
  return section
    .split('\n')
    .filter((line) => /^\s*\d/.test(line))
    .map((line) => line.trim().split(/\s+/).map(Number));
}

/** Converts a single-mode PSPLIB instance (`.sm`) to a project in which one period is one working day. */
export function readInstance(text: string): Project {
  const requests = readTable(text, 'REQUESTS/DURATIONS');
  const [capacities] = readTable(text, 'RESOURCEAVAILABILITIES');
  return createProject({
    id: 'psplib',
    name: 'PSPLIB instance',
    start: '2027-01-04',
    currency: 'USD',
    createdAt: '2027-01-01T00:00:00.000Z',
    tasks: requests.map(([job, , durationDays]) =>
      createTask({ id: `${job}`, name: `Job ${job}`, type: durationDays === 0 ? 'milestone' : 'task', durationDays }),
    ),
    dependencies: readTable(text, 'PRECEDENCE RELATIONS').flatMap(([job, , , ...successors]) =>
      successors.map((successor) =>
        createDependency({ id: `${job}-${successor}`, predecessorId: `${job}`, successorId: `${successor}` }),
      ),
    ),
    resources: capacities.map((maxUnits, index) => createResource({ id: `R${index}`, name: `R${index}`, maxUnits })),
    assignments: requests.flatMap(([job, , , ...demands]) =>
      demands
        .map((units, index) =>
          createAssignment({ id: `${job}-R${index}`, taskId: `${job}`, resourceId: `R${index}`, units }),
        )
        .filter(({ units }) => units > 0),
    ),
  });
}
