import { addDays } from '@/lib/calendar/epoch-day';
import { toStartInstant } from '@/lib/calendar/instant';
import { addTasks } from '@/lib/edits/add-tasks';
import { deleteAssignment, saveAssignment, setActualCost } from '@/lib/edits/assignments';
import { addNewTasksToBaseline, deleteBaseline, saveBaseline } from '@/lib/edits/baseline';
import { assignNamedResource, finishTasks } from '@/lib/edits/bulk-edits';
import { deleteAndCloseChains } from '@/lib/edits/close-chains';
import { deleteCustomField, saveCustomField } from '@/lib/edits/custom-fields';
import { deleteTasks } from '@/lib/edits/delete-tasks';
import { addDependency, linkTasksInSequence, removeDependency, updateDependency } from '@/lib/edits/dependencies';
import { duplicateTask } from '@/lib/edits/duplicate-task';
import { EditError } from '@/lib/edits/edit-error';
import { indentTasks } from '@/lib/edits/indent-tasks';
import { unpinTasks } from '@/lib/edits/keep-dates/unpin-tasks';
import { clearLeveling, setLevelingDelays } from '@/lib/edits/leveling';
import { moveTasks } from '@/lib/edits/move-tasks';
import { outdentTasks } from '@/lib/edits/outdent-tasks';
import { getPinnedDates } from '@/lib/edits/pinned-dates';
import { changeProgress, reopenTask, type ProgressChange } from '@/lib/edits/progress';
import { recordAsPlanned } from '@/lib/edits/record-as-planned';
import { reorderTask } from '@/lib/edits/reorder-task';
import { repeatTask } from '@/lib/edits/repeat-task';
import { deleteResource, saveResource } from '@/lib/edits/resources';
import { setStatusDate } from '@/lib/edits/status-date';
import { moveTaskToDate, setTaskDuration } from '@/lib/edits/task-dates';
import type { Edit } from '@/lib/edits/try-edit';
import { updateTask, type TaskChanges } from '@/lib/edits/update-task';
import { createAssignment, createResource, isDatedConstraint } from '@/lib/model/records';
import {
  CONSTRAINT_TYPES,
  DEPENDENCY_TYPES,
  RESOURCE_TYPES,
  TASK_TYPES,
  type IdGenerator,
  type Project,
} from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

interface RandomInputs {
  createId: IdGenerator;
  pickItem<Item>(items: readonly Item[]): Item;
  pickId(records: readonly { id: string }[]): string;
  pickTaskIds(project: Project): string[];
  pickDate(): string;
}

function createRandomInputs(getRandom: () => number, createId: IdGenerator): RandomInputs {
  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new EditError('There is nothing to pick');
    return items[Math.floor(getRandom() * items.length)];
  }
  const pickId = (records: readonly { id: string }[]) => pickItem(records).id;
  return {
    createId,
    pickItem,
    pickId,
    pickTaskIds: ({ tasks }) => [...new Set(Array.from({ length: pickItem([1, 1, 2, 3]) }, () => pickId(tasks)))],
    pickDate: () => addDays('2026-12-28', Math.floor(getRandom() * 60)),
  };
}

/** Some of the values are out of range, so that refusals are exercised too. */
const RANDOM_EDITS: Record<string, (project: Project, inputs: RandomInputs) => Project> = {
  add: (project, { createId, pickItem }) =>
    addTasks(
      project,
      ['Dig', 'Prüfung “1”', '基础'].map((name) => ({
        id: createId(),
        name,
        durationDays: pickItem([0, 0.5, 3]),
        depth: pickItem([0, 0, 1, 2]),
      })),
      {
        afterTaskId: pickItem([null, ...project.tasks.map(({ id }) => id)]),
        isLinkedToPrevious: pickItem([true, false]),
        isInsertedBetween: pickItem([true, false]),
        createId,
      },
    ),
  rename: (project, { createId, pickId, pickItem }) =>
    updateTask(project, pickId(project.tasks), { name: pickItem([' ', createId()]), notes: 'a\nb' }, createId),
  'change type': (project, { createId, pickId, pickItem }) =>
    updateTask(project, pickId(project.tasks), { type: pickItem(TASK_TYPES) }, createId),
  setConstraint(project, { createId, pickId, pickItem, pickDate }) {
    const constraintType = pickItem(CONSTRAINT_TYPES);
    const constraintDate = isDatedConstraint(constraintType) ? pickDate() : null;
    return updateTask(
      project,
      pickId(project.tasks),
      { constraintType, constraintDate, deadline: pickItem([null, pickDate()]) },
      createId,
    );
  },
  move: (project, { pickId, pickDate }) => moveTaskToDate(project, pickId(project.tasks), pickDate()),
  resize: (project, { pickId, pickItem }) =>
    setTaskDuration(project, pickId(project.tasks), pickItem([-1, 0, 0.25, 7])),
  'set options'(project, { createId, pickId, pickItem }) {
    const changes = pickItem<TaskChanges>([
      { isActive: pickItem([true, false]) },
      { spanKind: pickItem(['links', null] as const) },
      { isElapsed: pickItem([true, false]), calendarId: pickId(project.calendars) },
      { fixedCost: 12_000, code: createId() },
    ]);
    return updateTask(project, pickId(project.tasks), changes, createId);
  },
  pinTask(project, { createId, pickItem }) {
    const node = pickItem(getSchedule(project).tasks);
    return updateTask(project, node.task.id, { pinnedDates: getPinnedDates(node) }, createId);
  },
  unpin: (project, { pickTaskIds }) => unpinTasks(project, pickTaskIds(project)),
  reopen: (project, { pickId }) => reopenTask(project, pickId(project.tasks)),
  'record as planned': (project, { pickDate }) => recordAsPlanned(project, toStartInstant(pickDate())),
  'add custom field': (project, { createId }) =>
    saveCustomField(project, { id: createId(), name: createId(), externalId: null }),
  'delete custom field': (project, { pickId }) => deleteCustomField(project, pickId(project.customFields)),
  delete: (project, { pickTaskIds }) => deleteTasks(project, pickTaskIds(project)),
  'delete and close chains': (project, { createId, pickTaskIds }) =>
    deleteAndCloseChains(project, pickTaskIds(project), createId),
  duplicate: (project, { createId, pickId }) => duplicateTask(project, pickId(project.tasks), createId(), createId),
  indent: (project, { pickTaskIds }) => indentTasks(project, pickTaskIds(project)),
  outdent: (project, { createId, pickTaskIds }) => outdentTasks(project, pickTaskIds(project), createId),
  'move in outline'(project, { createId, pickItem, pickTaskIds }) {
    const taskIds = pickTaskIds(project);
    const { id, parentId } = pickItem(project.tasks.filter((task) => !taskIds.includes(task.id)));
    return moveTasks(project, taskIds, { parentId, afterTaskId: pickItem([null, id]) }, createId);
  },
  repeat: (project, { createId, pickId }) =>
    repeatTask(project, pickId(project.tasks), { frequency: 'weekly', occurrenceCount: 2 }, createId(), createId),
  'assign to selection': (project, { createId, pickTaskIds }) =>
    assignNamedResource(project, pickTaskIds(project), 'Ann', createId),
  'finish selection': (project, { pickTaskIds, pickDate }) => finishTasks(project, pickTaskIds(project), pickDate()),
  reorder: (project, { pickId, pickItem }) =>
    reorderTask(project, pickId(project.tasks), pickItem(['up', 'down'] as const)),
  link: (project, { createId, pickId, pickItem }) =>
    addDependency(project, {
      id: createId(),
      predecessorId: pickId(project.tasks),
      successorId: pickId(project.tasks),
      type: pickItem(DEPENDENCY_TYPES),
      lagDays: pickItem([0, 0, -2, 1.5, 400]),
    }),
  'link in sequence': (project, { createId, pickTaskIds }) =>
    linkTasksInSequence(project, pickTaskIds(project), createId),
  'edit link': (project, { pickId, pickItem }) =>
    updateDependency(project, pickId(project.dependencies), {
      successorId: pickId(project.tasks),
      type: pickItem(DEPENDENCY_TYPES),
    }),
  unlink: (project, { pickId }) => removeDependency(project, pickId(project.dependencies)),
  'update progress'(project, { pickId, pickItem, pickDate }) {
    const change = pickItem<ProgressChange>([
      { kind: 'percent', percentComplete: pickItem([0, 40, 100, 120]) },
      { kind: pickItem(['actual-start', 'actual-finish'] as const), date: pickItem([null, pickDate()]) },
      { kind: 'days-left', daysLeft: pickItem([0, 2]) },
      { kind: 'stopped-until', date: pickItem([null, pickDate()]) },
      { kind: pickItem(['done', 'done-as-planned'] as const) },
    ]);
    return changeProgress(project, pickId(project.tasks), change, pickDate());
  },
  'set status date': (project, { pickItem, pickDate }) => setStatusDate(project, pickItem([null, pickDate()])),
  'save baseline': (project, { createId }) => saveBaseline(project, { id: createId(), savedAt: project.createdAt }),
  'extend baseline': addNewTasksToBaseline,
  'delete baseline': (project) =>
    project.activeBaselineId === null ? project : deleteBaseline(project, project.activeBaselineId),
  'save resource'(project, { createId, pickItem }) {
    const id = pickItem([createId(), ...project.resources.map((resource) => resource.id)]);
    return saveResource(
      project,
      createResource({ id, name: id, type: pickItem(RESOURCE_TYPES), stdRate: pickItem([0, 2550]) }),
    );
  },
  'delete resource': (project, { pickId }) => deleteResource(project, pickId(project.resources)),
  assign: (project, { createId, pickId }) =>
    saveAssignment(
      project,
      createAssignment({ id: createId(), taskId: pickId(project.tasks), resourceId: pickId(project.resources) }),
    ),
  'set actual cost': (project, { pickId, pickItem }) =>
    setActualCost(project, pickId(project.assignments), pickItem([0, 900])),
  unassign: (project, { pickId }) => deleteAssignment(project, pickId(project.assignments)),
  level: (project, { pickItem }) =>
    setLevelingDelays(
      project,
      project.tasks.map(({ type }) => (type === 'task' ? pickItem([0, 2]) : 0)),
    ),
  'clear leveling': clearLeveling,
};

export const RANDOM_EDIT_LABELS = Object.keys(RANDOM_EDITS);

/** Returns a function that gives an edit of a random kind, with random inputs, on each call. */
export function createRandomEditPicker(
  getRandom: () => number,
  createId: IdGenerator,
): () => { label: string; edit: Edit } {
  const inputs = createRandomInputs(getRandom, createId);
  return () => {
    const label = inputs.pickItem(RANDOM_EDIT_LABELS);
    return { label, edit: (project) => RANDOM_EDITS[label](project, inputs) };
  };
}
