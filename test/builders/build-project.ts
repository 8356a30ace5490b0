import { createCalendar, createRulesFromDayLengths, type DayLengths } from '@/lib/model/calendars';
import { projectSchema } from '@/lib/model/project-schema';
import { createAssignment, createDependency, createProject, createResource, createTask } from '@/lib/model/records';
import type {
  Assignment,
  Baseline,
  Calendar,
  Dependency,
  DependencyType,
  Project,
  Resource,
  Task,
} from '@/lib/model/types';

/** A duration in days (0 makes a milestone), or the task's fields. `children` makes a summary. */
export type TaskSpec = number | (Partial<Task> & { children?: Record<string, TaskSpec> });

export interface ProjectSpec extends Partial<
  Omit<Project, 'calendars' | 'tasks' | 'dependencies' | 'resources' | 'assignments'>
> {
  /** The project's calendar, whose ID is `standard`. Its `hoursPerDay` is also the project's. */
  calendar?: Partial<DayLengths>;
  /** Further calendars. Each key is the ID and the name. */
  calendars?: Record<string, Partial<DayLengths> | Partial<Calendar>>;
  /** The only baseline. */
  baseline?: Partial<Baseline>;
  /** Each key is the task's ID and, by default, its name. */
  tasks?: Record<string, TaskSpec>;
  dependencies?: [
    predecessorId: string,
    successorId: string,
    type?: DependencyType,
    lagDays?: number,
    fields?: Partial<Dependency>,
  ][];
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
  const {
    calendar,
    calendars = {},
    baseline,
    tasks = {},
    dependencies = [],
    resources = {},
    assignments = [],
    ...fields
  } = spec;
  return projectSchema.parse(
    createProject({
      id: 'project-1',
      name: 'Test plan',
      start: '2027-01-04',
      currency: 'USD',
      createdAt: '2027-01-01T09:00:00.000Z',
      hoursPerDay: calendar?.hoursPerDay ?? 8,
      calendars: [
        createCalendar(createRulesFromDayLengths(calendar)),
        ...Object.entries(calendars).map(([id, rules]) =>
          createCalendar({
            id,
            name: id,
            ...('week' in rules ? rules : createRulesFromDayLengths(rules as DayLengths)),
          }),
        ),
      ],
      baselines: baseline
        ? [
            {
              id: 'baseline-1',
              name: 'Baseline',
              savedAt: '2027-01-01T09:00:00.000Z',
              tasks: [],
              externalId: null,
              ...baseline,
            },
          ]
        : [],
      tasks: buildTasks(tasks, null),
      dependencies: dependencies.map(([predecessorId, successorId, type = 'FS', lagDays = 0, dependency]) =>
        createDependency({
          id: `${predecessorId}-${successorId}-${type}`,
          predecessorId,
          successorId,
          type,
          lagDays,
          ...dependency,
        }),
      ),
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
