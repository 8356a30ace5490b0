import { toIsoDate } from '../../calendar/epoch-day';
import { mapInBatches, scaleProgress } from '../../jobs/job';
import { isLinkFromFinish } from '../../model/records';
import type { IsoDate } from '../../model/types';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import type { DraftAssignment, DraftDependency, DraftTask } from '../shared/draft';
import type { ProjectReader } from '../shared/project-reader';
import { createReaderWarnings } from '../shared/reader-warnings';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { PROGRAM_NAME, RECORD, TASK_FIELDS, type TaskField } from './mpx-fields';
import { createFieldReader, parseMpxDocument, restoreLineBreaks, type MpxRecord } from './mpx-records';
import { createValueReaders } from './mpx-values';
import type { ReadContext } from './read-context';
import { readMpxCalendar } from './read-mpx-calendar';
import { createLinkReader } from './read-mpx-links';
import { readResourceTable, readTaskCosts } from './read-mpx-resources';
import { readMpxTask } from './read-mpx-task';

const CONTENT_FIELDS: TaskField[] = ['Name', 'Duration', 'Start', 'Finish'];

/** Returns the task records and their IDs, without blank rows and the row that stands for the whole project. */
function listTaskRecords({ document, getField }: ReadContext): { records: MpxRecord[]; keys: string[] } {
  const allRecords = document.listRecords(RECORD.task);
  const topRecords = allRecords.filter((record) => parseInt(getField(record, 'Outline Level'), 10) === 0);
  const projectRecord = topRecords.length === 1 && topRecords[0] === allRecords[0] ? allRecords[0] : null;
  const records: MpxRecord[] = [];
  const keys: string[] = [];
  allRecords.forEach((record, index) => {
    if (record === projectRecord || CONTENT_FIELDS.every((field) => getField(record, field) === '')) return;
    records.push(record);
    keys.push(getField(record, 'ID').trim() || String(projectRecord === null ? index + 1 : index));
  });
  return { records, keys };
}

/** Without a time of day, a milestone that follows a finish is at the end of its day. */
function getMilestoneDates({ key, durationDays, start }: DraftTask, links: DraftDependency[]): Partial<DraftTask> {
  if (durationDays !== 0 || start === undefined || start.workedMinutes !== undefined) return {};
  const followsFinish = links.some(({ successorKey, type }) => successorKey === key && isLinkFromFinish(type));
  return followsFinish ? { start: { date: start.date, workedMinutes: MINUTES_PER_DAY } } : {};
}

export const readMpx: ProjectReader = function* (bytes, { encoding, dateOrder }) {
  const document = yield* scaleProgress(parseMpxDocument(bytes, encoding), 0, 0.2);
  yield 0.2;
  const fieldNumbers = document.getValues(RECORD.taskFieldNumbers);
  const fieldNames = document.getValues(RECORD.taskFieldNames);
  if (fieldNumbers.length + fieldNames.length === 0) throw new UnreadableFileError('It has no table of tasks.');
  const getField = createFieldReader(TASK_FIELDS, fieldNumbers, fieldNames);
  const warnings = createReaderWarnings();
  const readers = createValueReaders(document, getField, dateOrder, warnings);
  const fileClock = readMpxCalendar(document, readers, warnings);
  const isOwnFile = document.programName === PROGRAM_NAME;
  const context: ReadContext = { ...readers, ...fileClock, document, getField, warnings, isOwnFile };
  const resourceTable = yield* scaleProgress(readResourceTable(context), 0.2, 0.3);

  const { records, keys } = listTaskRecords(context);
  yield 0.3;
  const taskJob = mapInBatches(records, (record, index) => readMpxTask(record, keys[index], context));
  const tasksWithoutCosts = yield* scaleProgress(taskJob, 0.3, 0.7);
  const readLinks = createLinkReader(records, keys, context);
  const dependencies: DraftDependency[] = [];
  const assignments: DraftAssignment[] = [];
  const completeTask = (task: DraftTask, index: number): DraftTask => {
    const isSummary = tasksWithoutCosts[index + 1]?.outlineLevel > task.outlineLevel;
    const costs = readTaskCosts(records[index], task, isSummary, resourceTable, context);
    for (const assignment of costs.assignments) assignments.push(assignment);
    const links = readLinks(index);
    for (const dependency of links) dependencies.push(dependency);
    return {
      ...task,
      ...getMilestoneDates(task, links),
      fixedCost: costs.fixedCost,
      actualFixedCost: costs.actualFixedCost,
    };
  };
  const tasks = yield* scaleProgress(mapInBatches(tasksWithoutCosts, completeTask), 0.7, 1);

  const [title = '', , , , startText, , scheduleFrom, currentDateText] = document.getValues(RECORD.project);
  if (Number(scheduleFrom) === 1) warnings.add('scheduled-from-finish');
  const readProjectDate = (text?: string): IsoDate | undefined => {
    const date = readers.readDate(text, 'Project');
    return date && toIsoDate(date.day);
  };
  return {
    name: restoreLineBreaks(title),
    start: readProjectDate(startText),
    // In other programs' files, the current date is merely the day on which the file was saved.
    statusDate: isOwnFile ? readProjectDate(currentDateText) : undefined,
    currency: readers.currency,
    calendar: fileClock.calendar,
    tasks,
    dependencies,
    resources: resourceTable.resources,
    assignments,
    warnings: warnings.list(),
  };
};
