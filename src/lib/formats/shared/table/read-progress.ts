import { parseBoolean } from '../terms/keywords';
import { createTermLookup } from '../../../text/term-index';
import { parseNumberCell, parsePercentCell } from './cell-parsers';
import type { CellParser, CellReader, ReadContext } from './cell-reader';
import { getCell, getCellText, getFieldText, type Row, type Table } from './sheet';
import type { TableField } from './table-fields';

const findStatusPercent = createTermLookup([
  [
    100,
    `Done, Complete, Completed, Finished, Closed, Erledigt, Abgeschlossen, Fertig, Terminé, Terminée, Achevé, Fait,
    Completado, Completada, Terminado, Terminada, Finalizado, Finalizada, Hecho, Concluído, Concluída, Feito,
    Completato, Completata, Fatto`,
  ],
  [0, 'Not started, To do, Open, Planned, Offen, À faire, Pendiente, Não iniciado, Da fare'],
]);

/** Returns 100 when the bare numbers of the progress column are fractions from 0 to 1, and 1 when they are percentages. */
function detectPercentFactor(table: Table<TableField>, rows: Row[], { style, warnings }: ReadContext): number {
  const cells = new Set(rows.map((row) => getCell(table, row, 'percentComplete') ?? ''));
  const values = [...cells].map((cell) => parseNumberCell(cell, style) ?? 0).filter((value) => value !== 0);
  if (values.length === 0 || values.some((value) => value > 1)) return 1;
  if (values.every((value) => value === 1)) warnings.add('percent-as-fraction');
  return 100;
}

/** Returns a function that gives the percent complete of a row, from its progress or else from its status. */
export function createProgressReader(
  table: Table<TableField>,
  rows: Row[],
  reader: CellReader<TableField>,
  context: ReadContext,
): (row: Row) => number | undefined {
  const factor = detectPercentFactor(table, rows, context);
  const parseProgress: CellParser<number> = (cell, style) => {
    const percent = parsePercentCell(cell);
    if (percent !== null) return percent;
    const value = parseNumberCell(cell, style);
    if (value !== null) return value * factor;
    const isDone = parseBoolean(getCellText(cell));
    return isDone === undefined ? findStatusPercent(getCellText(cell)) : Number(isDone) * 100;
  };
  return (row) =>
    reader.readValue(row, 'percentComplete', parseProgress) ?? findStatusPercent(getFieldText(table, row, 'status'));
}
