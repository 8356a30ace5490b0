import { removeTime } from '../../calendar/epoch-day';
import { mapInBatches } from '../../jobs/job';
import type { CustomField, StoredDate } from '../../model/types';
import type { DraftAssignment, DraftDependency, DraftTask } from '../shared/draft';
import { createDraftTime } from '../shared/draft-time';
import type { ProjectReader } from '../shared/format-types';
import { createReaderWarnings } from '../shared/reader-warnings';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { CUSTOM_TEXT_FIELDS, PROGRAM_NAME, RECORD, TASK_FIELDS, type TaskField } from './mpx-fields';
import { createFieldReader, parseMpxDocument, restoreLineBreaks, type MpxRecord } from './mpx-records';
import { createValueReaders } from './mpx-values';
import type { ReadContext } from './read-context';
import { readMpxCalendars } from './read-mpx-calendar';
import { createLinkReader } from './read-mpx-links';
import { readResourceTable, readTaskCosts } from './read-mpx-resources';
import { BASELINE_KEY, readMpxTask } from './read-mpx-task';

const CONTENT_FIELDS: TaskField[] = ['Name', 'Duration', 'Start', 'Finish'];

/** Returns the row that represents the whole project, or null when the file has none. */
function findProjectRecord({ document, getField }: ReadContext): MpxRecord | null {
  const allRecords = document.listRecords(RECORD.task);
  const topRecords = allRecords.filter((record) => parseInt(getField(record, 'Outline Level'), 10) === 0);
  return topRecords.length === 1 && topRecords[0] === allRecords[0] ? allRecords[0] : null;
}

/** Returns the task records and their IDs, without blank rows and `projectRecord`. */
function listTaskRecords(
  { document, getField }: ReadContext,
  projectRecord: MpxRecord | null,
): { records: MpxRecord[]; keys: string[] } {
  const records: MpxRecord[] = [];
  const keys: string[] = [];
  document.listRecords(RECORD.task).forEach((record, index) => {
    if (record === projectRecord || CONTENT_FIELDS.every((field) => getField(record, field) === '')) return;
    records.push(record);
    keys.push(getField(record, 'ID').trim() || String(projectRecord === null ? index + 1 : index));
  });
  return { records, keys };
}

/** Lists the text fields that a task uses. This app's files give their names in comment records. */
function listCustomFields(tasks: DraftTask[], { document, isOwnFile }: ReadContext): CustomField[] {
  const comments = isOwnFile ? document.listRecords(RECORD.comment) : [];
  return CUSTOM_TEXT_FIELDS.flatMap((id) => {
    const name = comments.find(({ values }) => values[0] === id)?.values[1];
    const isUsed = name !== undefined || tasks.some(({ customValues }) => customValues?.[id] !== undefined);
    return isUsed ? { id, name: restoreLineBreaks(name ?? id), externalId: null } : [];
  });
}

/** Returns a function that gives each task in turn the WBS code that follows from the outline. */
function createWbsCounter(): (outlineLevel: number) => string {
  const counts: number[] = [];
  return (outlineLevel) => {
    const index = Math.max(0, Math.min(Math.floor(outlineLevel) - 1, counts.length));
    counts.splice(index, counts.length, (counts[index] ?? 0) + 1);
    return counts.join('.');
  };
}

/** The last minute of a day represents its end, which MPX cannot write. */
function toStatusDate(date: StoredDate | undefined): StoredDate | undefined {
  return date?.endsWith('T23:59') ? `${removeTime(date)}T24:00` : date;
}

/**
 * A truncation between records is detected when the project finishes after all of its tasks. One that removes only
 * tasks with earlier finishes cannot be distinguished from a shorter plan.
 */
function lacksLastTasks(tasks: DraftTask[], projectFinish: StoredDate | undefined): boolean {
  const leaves = tasks.filter(({ outlineLevel }, index) => !(tasks[index + 1]?.outlineLevel > outlineLevel));
  if (projectFinish === undefined || leaves.some(({ finish }) => finish === undefined)) return false;
  return leaves.every(({ finish }) => removeTime(finish!) < removeTime(projectFinish));
}

export const readMpx: ProjectReader = function* (bytes, { encoding, dateOrder }) {
  const document = yield* parseMpxDocument(bytes, encoding);
  yield;
  const fieldNumbers = document.getValues(RECORD.taskFieldNumbers);
  const fieldNames = document.getValues(RECORD.taskFieldNames);
  if (fieldNumbers.length + fieldNames.length === 0) throw new UnreadableFileError('It has no table of tasks.');
  const getField = createFieldReader(TASK_FIELDS, fieldNumbers, fieldNames);
  const warnings = createReaderWarnings();
  const readers = createValueReaders(document, getField, dateOrder, warnings);
  const isOwnFile = document.programName === PROGRAM_NAME;
  const context: ReadContext = { ...readers, document, getField, warnings, isOwnFile };
  const calendars = readMpxCalendars(context);
  const resourceTable = yield* readResourceTable(context, calendars);

  const projectRecord = findProjectRecord(context);
  const { records, keys } = listTaskRecords(context, projectRecord);
  yield;
  const taskContext = { ...context, workingTime: createDraftTime([calendars[0]]) };
  const tasksWithoutCosts = yield* mapInBatches(records, (record, index) =>
    readMpxTask(record, keys[index], taskContext),
  );
  const readLinks = createLinkReader(records, keys, context);
  const dependencies: DraftDependency[] = [];
  const assignments: DraftAssignment[] = [];
  const getNextWbsCode = createWbsCounter();
  const completeTask = (task: DraftTask, index: number): DraftTask => {
    const isSummary = tasksWithoutCosts[index + 1]?.outlineLevel > task.outlineLevel;
    const { assignments: taskAssignments, ...costs } = readTaskCosts(
      records[index],
      task,
      isSummary,
      resourceTable,
      context,
    );
    for (const assignment of taskAssignments) assignments.push(assignment);
    for (const dependency of readLinks(index)) dependencies.push(dependency);
    return { ...task, ...costs, code: task.code === getNextWbsCode(task.outlineLevel) ? undefined : task.code };
  };
  const tasks = yield* mapInBatches(tasksWithoutCosts, completeTask);

  const [title = '', , , , startText, finishText, scheduleFrom, currentDateText] = document.getValues(RECORD.project);
  if (Number(scheduleFrom) === 1) warnings.add('scheduled-from-finish');
  if (!isOwnFile && lacksLastTasks(tasks, readers.readDate(finishText, 'Project'))) warnings.add('possibly-incomplete');
  return {
    name: restoreLineBreaks(title),
    start: readers.readDate(startText, 'Project'),
    // In other programs' files, the current date is only the day on which the file was saved.
    statusDate: isOwnFile ? toStatusDate(readers.readDate(currentDateText, 'Project')) : undefined,
    currency: readers.currency,
    fixedCost:
      projectRecord === null ? undefined : readers.readNumber(getField(projectRecord, 'Fixed Cost'), 'Project'),
    hoursPerDay: readers.style.hoursPerDay,
    calendars,
    customFields: listCustomFields(tasks, context),
    baselines: [{ key: BASELINE_KEY, name: 'Baseline' }],
    tasks,
    dependencies,
    resources: resourceTable.resources,
    assignments,
    warnings: warnings.list(),
  };
};
