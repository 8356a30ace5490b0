import { sumSubtrees } from '../../model/outline';
import { getActiveBaseline } from '../../model/records';
import type { BaselineTask, CustomField, Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link } from '../../schedule/types';
import { assignFileIds } from '../shared/file-ids';
import { listTaskLinks } from '../shared/file-values';
import { CUSTOM_TEXT_FIELDS, MIN_UNIQUE_ID, STATUS_DATE_FLAG, type TaskField } from './mpx-fields';

/** The file's IDs of each work resource, by resource ID. */
type ResourceIds = Map<string, { id: number; uniqueId: number }>;

export interface WriteContext {
  project: Project;
  /** The columns of the task table. */
  fields: TaskField[];
  textFields: { field: TaskField; customField: CustomField }[];
  /** Incoming, by task index. */
  links: (readonly Link[])[];
  uniqueIds: number[];
  baselinesByTaskId: Map<string, BaselineTask>;
  /** By task index, with the task's descendants. */
  baselineCosts: number[];
  resourceIds: ResourceIds;
}

export type TaskValues = Partial<Record<TaskField, string | number>>;

const WRITTEN_TASK_FIELDS: TaskField[] = [
  'ID',
  'Unique ID',
  'Name',
  'WBS',
  'Outline Level',
  'Summary',
  'Milestone',
  'Fixed',
  'Duration',
  'Start',
  'Finish',
  'Predecessors',
  'Constraint Type',
  'Constraint Date',
  'Delay',
  'Total Slack',
  'Critical',
  '% Complete',
  'Actual Start',
  'Actual Finish',
  'Remaining Duration',
  'Resume',
  'Work',
  'Cost',
  'Fixed Cost',
  'Actual Cost',
  'Baseline Start',
  'Baseline Finish',
  'Baseline Duration',
  'Baseline Cost',
  STATUS_DATE_FLAG,
];

export function createWriteContext(project: Project, resourceIds: ResourceIds): WriteContext {
  const textFields = project.customFields
    .slice(0, CUSTOM_TEXT_FIELDS.length)
    .map((customField, index) => ({ field: CUSTOM_TEXT_FIELDS[index], customField }));
  const baselinesByTaskId = new Map(getActiveBaseline(project)?.tasks.map((saved) => [saved.taskId, saved]));
  const ownBaselineCosts = project.tasks.map(({ id }) => baselinesByTaskId.get(id)?.cost ?? 0);
  return {
    project,
    fields: [...WRITTEN_TASK_FIELDS, ...textFields.map(({ field }) => field)],
    textFields,
    links: listTaskLinks(getSchedule(project), 'successor'),
    uniqueIds: assignFileIds(project.tasks, MIN_UNIQUE_ID),
    baselinesByTaskId,
    baselineCosts: sumSubtrees(project.tasks, ownBaselineCosts),
    resourceIds,
  };
}
