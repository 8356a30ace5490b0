import { projectSchema } from '@/lib/model/project-schema';
import { createAssignment, createResource } from '@/lib/model/records';
import type { Project } from '@/lib/model/types';
import { createSeededRandom } from '@/lib/seeded-random';

/** Adds work resources with rates to `project`, and assigns each to about a third of its tasks. */
export function addRandomStaffing(project: Project, seed: number): Project {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (max: number) => Math.floor(getRandom() * (max + 1));
  const resources = ['Ann', 'Bob', 'Crew'].map((name) =>
    createResource({ id: name, name, stdRate: pickInteger(1) * pickInteger(20_000) }),
  );
  const assignments = project.tasks
    .filter(({ type }) => type !== 'summary')
    .flatMap(({ id: taskId }) =>
      resources
        .filter(() => getRandom() < 0.3)
        .map(({ id }) =>
          createAssignment({ id: `${taskId}-${id}`, taskId, resourceId: id, units: pickInteger(200) / 100 }),
        ),
    );
  return projectSchema.parse({ ...project, resources, assignments });
}
