import { parseBoolean } from '../terms/keywords';
import { createTermLookup, normalizeCharacters } from '../../../text/term-index';
import { parseNumberCell, parsePercentCell } from './cell-parsers';
import { recordGuess, type CellParser, type CellReader, type ReadContext } from './cell-reader';
import type { RowDates } from './read-row-dates';
import type { TaskRow } from './select-task-rows';
import { getCellText, getFieldText, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

const findStatusPercent = createTermLookup([
  [
    100,
    `Done, Complete, Completed, Finished, Closed, Erledigt, Abgeschlossen, Fertig, Terminé, Terminée, Achevé, Fait,
    Completado, Completada, Terminado, Terminada, Finalizado, Finalizada, Hecho, Concluído, Concluída, Feito,
    Completato, Completata, Fatto, Resolved, Voltooid, Gereed, Klaar, Завершено, Завершена, Выполнено, Готово, 完了, 完成,
    已完成`,
  ],
  [
    0,
    `Not started, To do, Open, Planned, Offen, Nicht begonnen, À faire, Pendiente, Não iniciado, Da fare, Niet gestart,
    Не начато, 未着手, 未开始, 未開始`,
  ],
]);

const findInProgressStatus = createTermLookup([
  [
    true,
    `In progress, Started, Ongoing, Underway, Doing, Working on it, In review, WIP, In Arbeit, In Bearbeitung, Begonnen,
    En cours, En curso, En progreso, En proceso, Em andamento, In corso, Bezig, In uitvoering, В работе, Выполняется,
    進行中, 対応中, 作業中, 进行中`,
  ],
]);

// Earned value's 50/50 rule, which Microsoft Planner applies to this status too.
const IN_PROGRESS_PERCENT = 50;

/** Returns 100 when the bare numbers of the progress column are fractions from 0 to 1, and 1 when they are percentages. */
function detectPercentFactor(table: Table<TableField>, rows: Row[], context: ReadContext): number {
  const { style, options } = context;
  const cells = new Set(rows.map((row) => normalizeCharacters(getFieldText(table, row, 'percentComplete'))));
  const values = [...cells].map((cell) => parseNumberCell(cell, style) ?? 0).filter((value) => value !== 0);
  if (values.length === 0 || values.some((value) => value > 1)) return 1;
  if (values.some((value) => value !== 1)) return 100;
  const isFraction = options.isProgressFraction ?? true;
  recordGuess(context, { name: 'isProgressFraction', value: isFraction, choices: [true, false] });
  return isFraction ? 100 : 1;
}

/** Returns a function that gives the percent complete of a row, from its progress, or else its remaining duration or status. */
export function createProgressReader(
  table: Table<TableField>,
  rows: Row[],
  reader: CellReader<TableField>,
  context: ReadContext,
): (row: TaskRow, dates: RowDates, remainingFraction?: number) => number | undefined {
  const factor = detectPercentFactor(table, rows, context);
  const parseProgress: CellParser<number> = (cell, style) => {
    const percent = parsePercentCell(cell);
    if (percent !== null) return percent;
    const value = parseNumberCell(cell, style);
    if (value !== null) return value * factor;
    const isDone = parseBoolean(getCellText(cell));
    return isDone === undefined ? findStatusPercent(getCellText(cell)) : Number(isDone) * 100;
  };
  return (row, { start, actualStart, actualFinish }, remainingFraction) => {
    const statusText = getFieldText(table, row, 'status');
    const isProgressAStatus = findInProgressStatus(getFieldText(table, row, 'percentComplete'));
    const percent = isProgressAStatus ? undefined : reader.readValue(row, 'percentComplete', parseProgress);
    if (percent !== undefined) return percent;
    const statusPercent = findStatusPercent(statusText);
    if (statusPercent !== undefined || actualFinish !== undefined) return statusPercent;

    const isInProgress = isProgressAStatus || findInProgressStatus(statusText);
    // Progress would make the planned start an actual one, which cannot lie after today.
    const isStarted = actualStart !== undefined || (isInProgress && (start?.date ?? '') <= context.options.today);
    if (!isStarted) return undefined;
    if (remainingFraction !== undefined && remainingFraction < 1) return (1 - remainingFraction) * 100;
    if (!isInProgress) return undefined;
    context.warnings.add('status-as-percent', row.name);
    return IN_PROGRESS_PERCENT;
  };
}
