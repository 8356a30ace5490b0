import { createRandomEditPicker } from '@test/builders/random-edits';
import { FULL_MODEL_FEATURES, buildRandomProject } from '@test/builders/random-project';

import { tryEdit } from '../../edits/try-edit';
import { parseProject, serializeProject } from '../../formats/gan/gan-document';
import { getDragTarget } from '../../gantt/bar-drag';
import { getDragImpact } from '../../gantt/drag-impact';
import { getBarSpan } from '../../gantt/bar-spans';
import { planTaskMove } from '../../edits/plan-task-move';
import { TASK_DEFAULTS } from '../../model/records';
import { calculateSchedule } from '../../schedule/calculate-schedule';
import { createSeededRandom } from '../../seeded-random';
import { createDisplayFormat } from '../../text/display-format';
import { describeFinish, describeMoves } from './describe-impact';
import { describeLosses } from './describe-losses';
import { getEditImpact } from './edit-impact';

const SEED_COUNT = 60;
const EDIT_COUNT = 40;
const FORMAT = createDisplayFormat('en-GB', '2027-01-04');

/** The loss that must be reported when a field is reset to its default. */
const EXPECTED_KINDS = {
  durationDays: 'duration',
  durationRange: 'range',
  calendarId: 'calendar',
  constraintType: 'constraint',
  constraintDate: 'constraint',
  secondConstraint: 'second-constraint',
  deadline: 'deadline',
  pinnedDates: 'pin',
  spanKind: 'span',
  levelingDelayDays: 'leveling',
  percentComplete: 'progress',
  actualStart: 'progress',
  actualFinish: 'progress',
  remainingWork: 'progress',
  fixedCost: 'price',
  code: 'code',
  customValues: 'custom-values',
  notes: 'notes',
};
const EMPTY_TASK = { ...TASK_DEFAULTS, durationDays: 0 };

function buildPlan(seed) {
  return buildRandomProject(seed, { ...FULL_MODEL_FEATURES, maxTaskCount: 12 });
}

function listRandomImpacts(seed) {
  let idCount = 0;
  const pickEdit = createRandomEditPicker(createSeededRandom(seed), () => `new-${idCount++}`);
  const seedImpacts = [];
  let project = buildPlan(seed);
  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex++) {
    const { label, edit } = pickEdit();
    const result = tryEdit(project, edit);
    if (!result.ok) continue;
    seedImpacts.push({ label, ...getEditImpact(project, result.project) });
    project = result.project;
  }
  return seedImpacts;
}

/** Schedules `project` as it is after a save and a restart, with no cached value. */
function scheduleSavedProject(project) {
  return calculateSchedule(parseProject(serializeProject(project)));
}

function sumActualCosts({ tasks, assignments }) {
  const amounts = [...tasks.map((task) => task.actualFixedCost), ...assignments.map((item) => item.actualCost)];
  return amounts.reduce((total, amount) => total + (amount ?? 0), 0);
}

const isEmptyField = (task, field) => JSON.stringify(task[field]) === JSON.stringify(EMPTY_TASK[field]);
const listRemovedIds = (before, after) =>
  before.map(({ id }) => id).filter((id) => after.every((item) => item.id !== id));

const seeds = Array.from({ length: SEED_COUNT }, (_, seed) => seed);
const impacts = seeds.flatMap(listRandomImpacts);

test('the previewed moves and finish equal those of the saved result', () => {
  for (const { before, after, moves, finishDay } of impacts) {
    const previousNodes = new Map(scheduleSavedProject(before).tasks.map((node) => [node.task.id, node]));
    const saved = scheduleSavedProject(after);
    const movedNodes = saved.tasks.filter((node) => {
      const previous = previousNodes.get(node.task.id) ?? node;
      const isMoved = previous.startDay !== node.startDay || previous.finishDay !== node.finishDay;
      return isMoved && node.isActive && !node.isSummary;
    });
    const describeNode = (node) => [node.task.id, node.startDay, node.finishDay];

    expect(moves.map((move) => describeNode(move.after))).toEqual(movedNodes.map(describeNode));
    expect(finishDay).toBe(saved.finishDay);
  }
});

test('every task field that is emptied is reported as lost', () => {
  for (const { before, after, losses } of impacts) {
    const expectedLosses = before.tasks.flatMap((task) => {
      const edited = after.tasks.find(({ id }) => id === task.id) ?? EMPTY_TASK;
      return Object.entries(EXPECTED_KINDS)
        .filter(([field]) => !isEmptyField(task, field) && isEmptyField(edited, field))
        .map(([, kind]) => `${task.id} ${kind}`);
    });

    expect(losses.map(({ task, kind }) => `${task.id} ${kind}`)).toEqual(expect.arrayContaining(expectedLosses));
  }
});

test.each([
  ['task', 'tasks', (loss) => loss.task.id],
  ['link', 'dependencies', (loss) => loss.dependency.id],
  ['assignment', 'assignments', (loss) => loss.assignment.id],
])('exactly the removed records are reported as a lost %s', (kind, listName, getId) => {
  for (const { before, after, losses } of impacts) {
    expect(losses.filter((loss) => loss.kind === kind).map(getId)).toEqual(
      listRemovedIds(before[listName], after[listName]),
    );
  }
});

test('a decrease in actual cost is reported', () => {
  for (const { before, after, losses } of impacts) {
    const reportedAmount = losses.reduce((total, { amount = 0 }) => total + amount, 0);

    expect(reportedAmount).toBeGreaterThanOrEqual(sumActualCosts(before) - sumActualCosts(after));
  }
});

test.each(['indent', 'outdent', 'change type', 'delete resource', 'unassign'])(
  '"%s" keeps the money spent',
  (label) => {
    const spentImpacts = impacts.filter((impact) => impact.label === label && sumActualCosts(impact.before) > 0);

    expect(spentImpacts.length).toBeGreaterThan(0);
    for (const { before, after } of spentImpacts) expect(sumActualCosts(after)).toBe(sumActualCosts(before));
  },
);

test('the description has the phrase of every kind of loss', () => {
  for (const { before, losses } of impacts) {
    for (const kind of new Set(losses.map((loss) => loss.kind))) {
      const phrase = describeLosses({ before, losses: losses.filter((loss) => loss.kind === kind) }, FORMAT);

      expect(describeLosses({ before, losses }, FORMAT)).toContain(phrase);
    }
  }
});

test('the note of a drag equals the result of releasing it', () => {
  for (const project of seeds.map(buildPlan)) {
    project.tasks.forEach(({ id: taskId }, index) => {
      const drag = { taskId, kind: 'move', dayDelta: index % 2 === 0 ? -9 : 3 };
      const target = getDragTarget(project, drag);
      if (target === null) return;
      const note = getDragImpact(project, drag, FORMAT);
      const result = tryEdit(project, () => planTaskMove(project, taskId, target.date, FORMAT).project);

      expect(note.outcome === 'blocked').toBe(!result.ok);
      if (!result.ok) return;
      const impact = getEditImpact(project, result.project);
      const saved = scheduleSavedProject(result.project);
      expect(note).toMatchObject({
        title: describeFinish(impact),
        detail: expect.stringContaining(describeMoves(impact)),
        span: getBarSpan(saved.workingTime, saved.tasks[index]),
      });
    });
  }
});
