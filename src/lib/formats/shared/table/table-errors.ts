import type { IsoDate } from '../../../model/types';
import { UnreadableFileError } from '../unreadable-file-error';
import type { TableSummary } from './table-fields';

/** No column of the table holds task names. The user can answer with `ReadOptions.columnMapping`. */
export class ColumnMappingError extends UnreadableFileError {
  readonly table: TableSummary;

  constructor(table: TableSummary) {
    super('None of its columns has a header such as “Name” or “Task”. Choose the column that holds the task names.');
    this.name = 'ColumnMappingError';
    this.table = table;
  }
}

/** A date as the file spells it, and what it means in each order. */
export interface DateOrderExample {
  text: string;
  dmy: IsoDate;
  mdy: IsoDate;
}

/** The order of day and month is ambiguous. The user can answer with `ReadOptions.dateOrder`. */
export class DateOrderError extends UnreadableFileError {
  /** One to three dates. */
  readonly examples: DateOrderExample[];

  constructor(examples: DateOrderExample[]) {
    super(`Its dates, such as ${examples[0].text}, could have the day or the month first. Choose the date order.`);
    this.name = 'DateOrderError';
    this.examples = examples;
  }
}
