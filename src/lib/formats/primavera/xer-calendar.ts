import { MAX_DAY, MIN_DAY, toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { WEEKDAYS } from '../../model/calendars';
import type { CalendarException, TimeInterval } from '../../model/types';
import { parseMinuteOfDay } from './p6-calendars';
import type { P6Record, P6WorkTimes } from './p6-records';
import { createDamagedXerError } from './xer-tables';

/** `(0||name(key|value|key|value)(children))` */
interface DataNode {
  name: string;
  attributes: string[];
  children: DataNode[];
}

const SERIAL_DAY_ZERO = toEpochDay('1899-12-30');
const NODE_BOUNDARY = /\(\d+\|\|([^()]*)\(([^()]*)\)\(|\)\)/y;

/** Returns the root node, or undefined when `text` does not follow the grammar. */
function parseNodes(text: string): DataNode | undefined {
  const document: DataNode = { name: '', attributes: [], children: [] };
  const openNodes = [document];
  NODE_BOUNDARY.lastIndex = 0;
  do {
    const match = NODE_BOUNDARY.exec(text);
    if (match === null) return undefined;
    if (match[1] === undefined) {
      openNodes.pop();
    } else {
      const node: DataNode = { name: match[1], attributes: match[2].split('|'), children: [] };
      openNodes[openNodes.length - 1].children.push(node);
      openNodes.push(node);
    }
  } while (openNodes.length > 1);
  return document.children[0];
}

function findChild(node: DataNode | undefined, name: string): DataNode | undefined {
  return node?.children.find((child) => child.name === name);
}

function getAttribute({ attributes }: DataNode, key: string): string | undefined {
  const index = attributes.indexOf(key);
  return index === -1 ? undefined : attributes[index + 1];
}

function readShifts(day: DataNode | undefined): TimeInterval[] {
  return (day?.children ?? []).flatMap((shift) => {
    const start = parseMinuteOfDay(getAttribute(shift, 's'));
    const end = parseMinuteOfDay(getAttribute(shift, 'f'));
    return start === undefined || end === undefined ? [] : [{ start, end }];
  });
}

function readException(node: DataNode): CalendarException[] {
  const day = SERIAL_DAY_ZERO + Math.floor(Number(getAttribute(node, 'd')));
  if (!(day >= MIN_DAY && day <= MAX_DAY)) return [];
  return [{ name: '', start: toIsoDate(day), finish: toIsoDate(day), intervals: readShifts(node) }];
}

/** Parses the `clndr_data` column. */
export function readXerWorkTimes({ name = '', data = '' }: P6Record<'calendars'>): P6WorkTimes {
  const text = data.replace(/[\s\x7f]+/g, '');
  const root = parseNodes(text);
  if (root === undefined && text !== '') throw createDamagedXerError(`Its calendar “${name}” is damaged`);
  const days = findChild(root, 'DaysOfWeek');
  return {
    week: days && WEEKDAYS.map((weekday) => readShifts(findChild(days, String(weekday + 1)))),
    exceptions: (findChild(root, 'Exceptions')?.children ?? []).flatMap(readException),
  };
}
