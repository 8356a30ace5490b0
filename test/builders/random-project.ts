import fc from 'fast-check';

import { addDays } from '@/lib/calendar/epoch-day';
import { createCalendar, createRulesFromDayLengths } from '@/lib/model/calendars';
import { projectSchema } from '@/lib/model/project-schema';
import { createDependency, createTask, isDatedConstraint, isLinkToFinish } from '@/lib/model/records';
import {
  CONSTRAINT_TYPES,
  DEPENDENCY_TYPES,
  type Dependency,
  type DependencyType,
  type Project,
  type Task,
} from '@/lib/model/types';
import { createSeededRandom } from '@/lib/seeded-random';

import { buildProject } from './build-project';
import { addRandomDetails, type RandomDetailFeatures } from './random-details';

/** Each feature is off by default, which gives a flat plan of whole-day tasks with FS links. */
export interface RandomProjectFeatures extends RandomDetailFeatures {
  maxTaskCount?: number;
  hasOutline?: boolean;
  hasMilestones?: boolean;
  hasAllLinkTypes?: boolean;
  hasLags?: boolean;
  hasFractions?: boolean;
  hasConstraints?: boolean;
  hasProgress?: boolean;
  hasCustomCalendar?: boolean;
}

export const ALL_FEATURES: RandomProjectFeatures = {
  hasOutline: true,
  hasMilestones: true,
  hasAllLinkTypes: true,
  hasLags: true,
  hasFractions: true,
  hasConstraints: true,
  hasProgress: true,
  hasCustomCalendar: true,
};

/** `ALL_FEATURES` is a plan on one calendar with no resources. This adds all else that the model holds. */
export const FULL_MODEL_FEATURES: RandomProjectFeatures = {
  ...ALL_FEATURES,
  hasTaskCalendars: true,
  hasResources: true,
  hasElapsedTime: true,
  hasPinnedTasks: true,
  hasInactiveTasks: true,
  hasSpanningTasks: true,
  hasRemainingWork: true,
  hasScheduleOptions: true,
  hasDescriptiveFields: true,
};

const START = '2027-01-04';

/** Builds a valid, acyclic project that depends only on `seed` and `features`. */
export function buildRandomProject(seed: number, features: RandomProjectFeatures = {}): Project {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)];
  const pickDate = () => addDays(START, pickInteger(0, 40));
  const isPicked = (feature: boolean | undefined, probability: number) => !!feature && getRandom() < probability;

  function pickLeafFields(): Partial<Task> {
    const isMilestone = isPicked(features.hasMilestones, 0.15);
    const durationDays = pickInteger(1, 8) - (isPicked(features.hasFractions, 0.3) ? pickItem([0.25, 0.5]) : 0);
    const fields: Partial<Task> = isMilestone ? { type: 'milestone' } : { durationDays };
    if (isPicked(features.hasConstraints, 0.25)) {
      fields.constraintType = pickItem(CONSTRAINT_TYPES);
      fields.constraintDate = isDatedConstraint(fields.constraintType) ? pickDate() : null;
    }
    if (isPicked(features.hasConstraints, 0.1)) fields.deadline = pickDate();
    if (isPicked(features.hasProgress, 0.3)) {
      fields.percentComplete = isMilestone ? 100 : pickItem([20, 50, 100]);
      fields.actualStart = pickDate();
      const actualFinish = addDays(fields.actualStart, isMilestone ? 0 : pickInteger(0, 9));
      fields.actualFinish = fields.percentComplete === 100 ? actualFinish : null;
    }
    return fields;
  }

  const taskCount = pickInteger(1, features.maxTaskCount ?? 25);
  const tasks: Task[] = [];
  const dependencies: Dependency[] = [];
  const openSummaries: Task[] = [];
  for (let index = 0; index < taskCount; index++) {
    if (tasks[index - 1]?.type !== 'summary' && getRandom() < 0.3) openSummaries.pop();
    const isSummary = index < taskCount - 1 && isPicked(features.hasOutline, 0.2);
    const task = createTask({
      id: `task-${index}`,
      name: `Task ${index}`,
      parentId: openSummaries.at(-1)?.id ?? null,
      ...(isSummary ? { type: 'summary' } : pickLeafFields()),
    });

    // Links from earlier tasks other than ancestors cannot form a loop.
    const predecessors = tasks.filter((candidate) => !openSummaries.includes(candidate) && getRandom() < 1.3 / index);
    for (const predecessor of predecessors) {
      const type: DependencyType = isPicked(features.hasAllLinkTypes, 0.5) ? pickItem(DEPENDENCY_TYPES) : 'FS';
      if (isSummary && isLinkToFinish(type)) continue;
      const lagDays = isPicked(features.hasLags, 0.3) ? pickInteger(-2, 4) : 0;
      const id = `link-${dependencies.length}`;
      dependencies.push(createDependency({ id, predecessorId: predecessor.id, successorId: task.id, type, lagDays }));
    }
    tasks.push(task);
    if (isSummary) openSummaries.push(task);
  }

  const calendar = isPicked(features.hasCustomCalendar, 0.7)
    ? createCalendar(
        createRulesFromDayLengths({
          workingDays: pickItem([
            [1, 2, 3, 4, 5],
            [1, 2, 3, 4, 5, 6],
          ]),
          weekdayHours: isPicked(features.hasFractions, 0.3) ? [{ weekday: 5, hours: 4 }] : [],
          holidays: [pickItem(['2027-01-06', '2027-01-18']), '2027-02-01'],
          exceptions: [{ date: '2027-01-17', hours: 8 }],
        }),
      )
    : createCalendar();
  const statusDate = isPicked(features.hasProgress, 0.5) ? pickDate() : null;
  const project = { ...buildProject({ start: START, statusDate }), calendars: [calendar], tasks, dependencies };
  return projectSchema.parse(addRandomDetails(project, getRandom, features));
}

export function createProjectArbitrary(features: RandomProjectFeatures = {}): fc.Arbitrary<Project> {
  return fc.noBias(fc.nat()).map((seed) => buildRandomProject(seed, features));
}
