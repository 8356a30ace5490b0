import type { TableGuess } from './table-guesses';

/** The task fields that a column can hold, with the label of each, in the order in which the preview offers them. */
export const TABLE_FIELD_LABELS = {
  name: 'Name',
  id: 'ID',
  code: 'Code',
  externalId: 'Unique ID',
  wbs: 'WBS',
  outlineLevel: 'Outline level',
  parent: 'Parent task',
  group: 'Phase or group',
  type: 'Type',
  milestone: 'Milestone',
  duration: 'Duration',
  start: 'Start',
  finish: 'Finish',
  pinned: 'Pinned',
  active: 'Active',
  calendar: 'Calendar',
  ignoresResourceCalendars: 'Ignore resource calendars',
  predecessors: 'Predecessors',
  successors: 'Successors',
  linkType: 'Link type',
  lag: 'Lag',
  percentComplete: 'Percent complete',
  status: 'Status',
  actualStart: 'Actual start',
  actualFinish: 'Actual finish',
  remainingDuration: 'Remaining duration',
  remainingFrom: 'Remaining from',
  constraintType: 'Constraint type',
  constraintDate: 'Constraint date',
  secondConstraintType: 'Second constraint type',
  secondConstraintDate: 'Second constraint date',
  deadline: 'Deadline',
  levelingDelay: 'Leveling delay',
  resources: 'Resources',
  resourceLoads: 'Resource loads',
  resourceRates: 'Resource rates',
  resourceCostsPerUse: 'Resource cost per use',
  resourceMaxUnits: 'Resource availability',
  resourceWork: 'Resource work',
  cost: 'Cost',
  actualCost: 'Actual cost',
  price: 'Price',
  actualPrice: 'Actual price',
  baselineStart: 'Baseline start',
  baselineFinish: 'Baseline finish',
  baselineDuration: 'Baseline duration',
  baselineCost: 'Baseline cost',
  notes: 'Notes',
  customField: 'Custom field',
} as const;

export type TableField = keyof typeof TABLE_FIELD_LABELS;

export const TABLE_FIELDS = Object.keys(TABLE_FIELD_LABELS) as TableField[];

/** `start` comes first, because the year of the others can depend on it. */
export const DATE_FIELDS = [
  'start',
  'finish',
  'actualStart',
  'actualFinish',
  'remainingFrom',
  'constraintDate',
  'secondConstraintDate',
  'deadline',
  'baselineStart',
  'baselineFinish',
] as const satisfies TableField[];

export type DateField = (typeof DATE_FIELDS)[number];

/** The fields that several columns can have. Jira, for one, writes a column for each link. */
export const LIST_FIELDS: readonly TableField[] = ['predecessors', 'successors', 'customField'];

/** The user's choices, by `TableColumn.index`; null ignores a column. A column without an entry keeps its detected field. */
export type ColumnMapping = Record<number, TableField | null>;

export interface TableColumn {
  /** 0 for column A. */
  index: number;
  /** The header's text, or "Column C" when it has none. */
  header: string;
  /** The first few values. */
  samples: string[];
  /** Null when the column is not imported. Only a field of `LIST_FIELDS` can have several columns. */
  field: TableField | null;
}

/** How a CSV file or a sheet was read, for the import preview. */
export interface TableSummary {
  /** Omitted for CSV. */
  sheetName?: string;
  columns: TableColumn[];
  guesses: TableGuess[];
}
