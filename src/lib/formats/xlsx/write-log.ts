import { getEntrySubject, getReasonLabel, listReasonTotals, sortLog } from '../../analysis/delay-log';
import type { Job } from '../../jobs/job';
import type { Project } from '../../model/types';
import { DATE_WIDTH, toDateCell, type OutputTable } from '../shared/table/output-table';
import { writeWorkbook } from './write-xlsx';

const LOST_DAY_COLUMNS = [
  { header: 'Task days lost', width: 12 },
  { header: 'Project days lost', width: 12 },
];

/** Writes a workbook of the log's entries, latest first, and its totals by reason. */
export function writeLog(project: Project): Job<Uint8Array> {
  const entryTable: OutputTable = {
    name: 'Log',
    columns: [
      { header: 'Date', width: DATE_WIDTH },
      { header: 'Task', width: 40 },
      { header: 'Reason', width: 16 },
      ...LOST_DAY_COLUMNS,
      { header: 'Note', width: 60 },
    ],
    rows: sortLog(project.log).map((entry) => [
      toDateCell(entry.date),
      getEntrySubject(project, entry),
      entry.reason && getReasonLabel(entry.reason),
      entry.taskLostDays,
      entry.projectLostDays,
      entry.note || null,
    ]),
  };
  const totalTable: OutputTable = {
    name: 'Totals',
    columns: [{ header: 'Reason', width: 18 }, { header: 'Delays', width: 10 }, ...LOST_DAY_COLUMNS],
    rows: listReasonTotals(project.log).map(({ reason, entryCount, taskLostDays, projectLostDays }) => [
      getReasonLabel(reason),
      entryCount,
      taskLostDays,
      projectLostDays,
    ]),
  };
  return writeWorkbook([entryTable, totalTable], project.currency);
}
