import { projectSchema } from '@/lib/model/project-schema';
import { createAssignment, createCalendar, createProject, createResource, createTask } from '@/lib/model/records';
import type { Assignment, Calendar, DependencyType, Project, Resource, Task } from '@/lib/model/types';

/** A duration in days (0 makes a milestone), or the task's fields. `children` makes a summary. */
export type TaskSpec = number | (Partial<Task> & { children?: Record<string, TaskSpec> });

export interface ProjectSpec extends Partial<
  Omit<Project, 'calendar' | 'tasks' | 'dependencies' | 'resources' | 'assignments'>
> {
  calendar?: Partial<Calendar>;
  /** Each key is the task's ID and, by default, its name. */
  tasks?: Record<string, TaskSpec>;
  dependencies?: [predecessorId: string, successorId: string, type?: DependencyType, lagDays?: number][];
  resources?: Record<string, Partial<Resource>>;
  assignments?: [taskId: string, resourceId: string, fields?: Partial<Assignment>][];
}

function buildTasks(specs: Record<string, TaskSpec>, parentId: string | null): Task[] {
  return Object.entries(specs).flatMap(([id, spec]) => {
    const { children, ...fields } = typeof spec === 'number' ? { durationDays: spec, children: undefined } : spec;
    const leafType = fields.durationDays === 0 ? 'milestone' : 'task';
    const task = createTask({ id, name: id, parentId, type: children ? 'summary' : leafType, ...fields });
    return [task, ...buildTasks(children ?? {}, id)];
  });
}

/** Builds a valid project that by default starts on Monday 2027-01-04 and works Monday to Friday, 8 hours a day. */
export function buildProject(spec: ProjectSpec = {}): Project {
  const { calendar, tasks = {}, dependencies = [], resources = {}, assignments = [], ...fields } = spec;
  return projectSchema.parse(
    createProject({
      id: 'project-1',
      name: 'Test plan',
      start: '2027-01-04',
      currency: 'USD',
      createdAt: '2027-01-01T09:00:00.000Z',
      calendar: createCalendar(calendar),
      tasks: buildTasks(tasks, null),
      dependencies: dependencies.map(([predecessorId, successorId, type = 'FS', lagDays = 0]) => ({
        id: `${predecessorId}-${successorId}-${type}`,
        predecessorId,
        successorId,
        type,
        lagDays,
      })),
      resources: Object.entries(resources).map(([id, resource]) => createResource({ id, name: id, ...resource })),
      assignments: assignments.map(([taskId, resourceId, assignment]) =>
        createAssignment({ id: `${taskId}-${resourceId}`, taskId, resourceId, ...assignment }),
      ),
      ...fields,
    }),
  );
}

/** Returns a generator of the IDs `prefix-1`, `prefix-2` and so on. */
export function createSequentialIds(prefix = 'id'): () => string {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}
