import ICAL from 'ical.js';

import { toIsoDate } from '../../calendar/epoch-day';
import { mapInBatches, type Job } from '../../jobs/job';
import type { ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { joinParagraphs, toPlainLine } from '../plain-text';
import { describeRow, describeStatus } from './describe-look-ahead';
import { getWorkRange, type LookAhead } from './look-ahead';

const MS_PER_MINUTE = 60_000;

/** A property in jCal (RFC 7265), from which the library escapes and folds its line. */
type Property = [name: string, parameters: object, type: string, value: string | number];

function listEventProperties(
  lookAhead: LookAhead,
  node: ScheduledTask,
  timestamp: string,
  format: DisplayFormat,
): Property[] {
  const { project } = lookAhead;
  const { firstDay, lastDay } = getWorkRange(lookAhead, node);
  const row = describeRow(lookAhead, node, format);
  const descriptionLines = [describeStatus(row), row.workers, project.name].filter((line) => line !== '');
  return [
    // Every copy of the plan gives a task the same UID, so a calendar moves its event instead of adding another.
    ['uid', {}, 'text', toPlainLine(`${node.task.id}.${project.originId}@ganttfold`)],
    // A calendar accepts the new dates only with a higher sequence number.
    ['sequence', {}, 'integer', Math.floor(Date.parse(timestamp) / MS_PER_MINUTE)],
    ['dtstamp', {}, 'date-time', `${timestamp.slice(0, 19)}Z`],
    ['dtstart', {}, 'date', toIsoDate(firstDay)],
    // The end is exclusive.
    ['dtend', {}, 'date', toIsoDate(lastDay + 1)],
    ['summary', {}, 'text', toPlainLine(row.name)],
    ['description', {}, 'text', joinParagraphs([descriptionLines])],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
}

/** Returns an iCalendar file with one all-day event for each task. `timestamp` is the present, in UTC. */
export function* writeLookAheadCalendar(lookAhead: LookAhead, timestamp: string, format: DisplayFormat): Job<string> {
  const events = yield* mapInBatches(lookAhead.nodes, (node) => [
    'vevent',
    listEventProperties(lookAhead, node, timestamp, format),
    [],
  ]);
  const properties: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Ganttfold//Look-ahead//EN'],
  ];
  return ICAL.stringify(['vcalendar', properties, events]);
}
