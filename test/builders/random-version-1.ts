// test/fixtures/version-1/random-results.json holds what release 1.0.0 calculated for these documents, so never change
// what a seed gives.
import { createSeededRandom } from '@/lib/seeded-random';

const START_MS = Date.parse('2027-01-04');
const DAY_MS = 86_400_000;
const LINK_TYPES = { task: ['FS', 'FS', 'FS', 'SS', 'FF', 'SF'], milestone: ['FS', 'FF'], summary: ['FS'] };

/**
 * Returns a version 1 `.gan` document. It avoids what version 2 corrects: a constraint on a non-working day, and a
 * milestone with a constraint other than SNET or with a link from a start.
 */
export function buildRandomVersion1Document(seed: number): string {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = <Item>(items: Item[]) => items[pickInteger(0, items.length - 1)];
  const isPicked = (probability: number) => getRandom() < probability;
  const toDate = (dayCount: number) => new Date(START_MS + dayCount * DAY_MS).toISOString().slice(0, 10);
  // The only holidays are Wednesdays.
  const pickWorkingDate = () => toDate(7 * pickInteger(0, 5) + pickItem([0, 1, 3, 4]));

  function pickLeafFields() {
    const isMilestone = isPicked(0.15);
    const constraintTypes = isMilestone ? ['SNET'] : ['ALAP', 'SNET', 'SNLT', 'FNET', 'FNLT', 'MSO', 'MFO'];
    const constraintType = isPicked(0.25) ? pickItem(constraintTypes) : 'ASAP';
    const percentComplete = isPicked(0.3) ? pickItem(isMilestone ? [100] : [20, 50, 100]) : 0;
    const startDayCount = pickInteger(0, 30);
    return {
      type: isMilestone ? 'milestone' : 'task',
      durationDays: isMilestone ? 0 : pickInteger(1, 8) - pickItem([0, 0, 0, 0.25, 0.5]),
      constraintType,
      constraintDate: constraintType === 'ASAP' || constraintType === 'ALAP' ? null : pickWorkingDate(),
      deadline: isPicked(0.1) ? pickWorkingDate() : null,
      levelingDelayDays: isPicked(0.2) ? pickInteger(1, 6) : 0,
      percentComplete,
      actualStart: percentComplete > 0 ? toDate(startDayCount) : null,
      actualFinish: percentComplete === 100 ? toDate(startDayCount + (isMilestone ? 0 : pickInteger(0, 9))) : null,
    };
  }

  const summaryFields = {
    type: 'summary',
    durationDays: 0,
    constraintType: 'ASAP',
    constraintDate: null,
    deadline: null,
    levelingDelayDays: 0,
    percentComplete: 0,
    actualStart: null,
    actualFinish: null,
  };
  const taskCount = pickInteger(3, 16);
  const tasks = [];
  const dependencies = [];
  const assignments = [];
  const summaryIds: string[] = [];
  for (let index = 0; index < taskCount; index++) {
    if (tasks[index - 1]?.type !== 'summary' && isPicked(0.3)) summaryIds.pop();
    const isSummary = index < taskCount - 1 && isPicked(0.2);
    const id = `task-${index}`;
    const fields = isSummary ? summaryFields : pickLeafFields();
    for (const predecessor of tasks.filter((task) => !summaryIds.includes(task.id) && isPicked(1.3 / index))) {
      const type = pickItem(LINK_TYPES[fields.type]);
      const lagDays = isPicked(0.3) ? pickInteger(-2, 4) : 0;
      dependencies.push({
        id: `${predecessor.id}-${id}`,
        predecessorId: predecessor.id,
        successorId: id,
        type,
        lagDays,
      });
    }
    tasks.push({ id, parentId: summaryIds.at(-1) ?? null, name: id, notes: '', ...fields });
    if (isSummary) summaryIds.push(id);
    for (const resourceId of ['work', 'material', 'cost'].filter(() => !isSummary && isPicked(0.4))) {
      const amounts = { units: pickItem([0.35, 1, 2]), quantity: pickInteger(1, 9), costAmount: pickInteger(1, 9999) };
      assignments.push({ id: `${id}-${resourceId}`, taskId: id, resourceId, actualCost: null, ...amounts });
    }
  }

  const project = {
    id: 'project',
    originId: 'project',
    name: `Plan ${seed}`,
    start: toDate(pickInteger(0, 6)),
    statusDate: isPicked(0.5) ? toDate(pickInteger(0, 30)) : null,
    isStatusDateApplied: isPicked(0.9),
    currency: 'EUR',
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    calendar: {
      workingDays: pickItem([
        [1, 2, 3, 4, 5],
        [1, 2, 3, 4, 5, 6],
        [0, 1, 2, 3, 4, 5, 6],
      ]),
      hoursPerDay: pickItem([8, 8, 7.5, 10, 24]),
      weekdayHours: isPicked(0.3) ? [{ weekday: 5, hours: 4 }] : [],
      holidays: isPicked(0.6) ? ['2027-01-13', '2027-01-27'] : [],
      exceptions: isPicked(0.3) ? [{ date: '2027-01-17', hours: 6 }] : [],
    },
    tasks,
    dependencies,
    resources: ['work', 'material', 'cost'].map((type) => ({
      id: type,
      name: type,
      type,
      maxUnits: 1,
      stdRate: pickInteger(1, 9999),
      costPerUse: pickItem([0, 500]),
      materialLabel: null,
    })),
    assignments,
    baseline: null,
  };
  return JSON.stringify({ format: 'ganttfold', formatVersion: 1, project });
}
