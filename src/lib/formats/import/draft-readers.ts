import { readCsv } from '../csv/read-csv';
import { readGanttProject } from '../ganttproject/read-ganttproject';
import { readMpp } from '../mpp/read-mpp';
import { readMpx } from '../mpx/read-mpx';
import { readMspdi } from '../mspdi/read-mspdi';
import { readPlanner } from '../planner/read-planner';
import { readP6Xml } from '../primavera/read-p6-xml';
import { readXer } from '../primavera/read-xer';
import type { FormatId } from '../shared/format-labels';
import type { DraftReader } from '../shared/format-types';
import { readXlsx } from '../xlsx/read-xlsx';

/** A native file needs no reader, because it holds a project rather than a draft. */
export const DRAFT_READERS: Record<Exclude<FormatId, 'gan'>, DraftReader> = {
  mpp: readMpp,
  mspdi: readMspdi,
  xer: readXer,
  p6xml: readP6Xml,
  mpx: readMpx,
  planner: readPlanner,
  ganttproject: readGanttProject,
  csv: readCsv,
  xlsx: readXlsx,
};
