import { parseArgs } from 'node:util';

import dayjs from 'dayjs';

import { isValidDate } from '../../src/lib/formats/shared/date-validity';
import type { DateMode } from '../../src/lib/formats/import/import-types';
import type { ReadOptions } from '../../src/lib/formats/shared/format-types';
import type { IsoDate } from '../../src/lib/model/types';

export const USAGE = `Usage: npm run -s plan -- <command> [options]

Commands:
  inspect FILE           Import and schedule FILE, and print it as JSON
  level FILE             As inspect, after leveling resources
  convert INPUT OUTPUT   Export INPUT in the format of OUTPUT's extension

Options:
  --recalculate          Do not keep the dates stored in the file
  --encoding LABEL       The text encoding, such as windows-1252
  --date-order dmy|mdy   The order of day and month in a table
  --today YYYY-MM-DD     The date to use as today`;

const PATH_COUNTS = { inspect: 1, level: 1, convert: 2 };

export interface CliArguments {
  command: keyof typeof PATH_COUNTS;
  paths: string[];
  dateMode: DateMode;
  readOptions: ReadOptions;
  today: IsoDate;
}

export class UsageError extends Error {}

function isCommand(name: string): name is CliArguments['command'] {
  return Object.hasOwn(PATH_COUNTS, name);
}

function parseOptions(args: string[]) {
  const text = { type: 'string' } as const;
  const options = { recalculate: { type: 'boolean' }, encoding: text, 'date-order': text, today: text } as const;
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

export function parseArguments(args: string[]): CliArguments {
  const { values, positionals } = parseOptions(args);
  const [command = '', ...paths] = positionals;
  if (!isCommand(command)) throw new UsageError(`command must be inspect, level or convert, received "${command}"`);
  if (paths.length !== PATH_COUNTS[command]) {
    throw new UsageError(`${command} takes ${PATH_COUNTS[command]} path(s), received ${paths.length}`);
  }
  const { recalculate, encoding, today = dayjs().format('YYYY-MM-DD') } = values;
  const dateOrder = values['date-order']?.toLowerCase();
  if (dateOrder !== undefined && dateOrder !== 'dmy' && dateOrder !== 'mdy') {
    throw new UsageError(`--date-order must be dmy or mdy, received "${dateOrder}"`);
  }
  if (!isValidDate(today))
    throw new UsageError(`--today must be a YYYY-MM-DD date from 1970 to 2199, received "${today}"`);
  return {
    command,
    paths,
    dateMode: recalculate ? 'recalculate' : 'keep',
    readOptions: { encoding, dateOrder },
    today,
  };
}
