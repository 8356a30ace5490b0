import { groupBy } from '../collections';
import { changeCurrency } from '../edits/change-currency';
import type { CalendarRules, Project } from '../model/types';
import type { TaskMatches } from './match-tasks';
import { normalizeName } from './resemblance';

type IdMapper = (fileId: string) => string;

/** A copy of the plan can hold an ID that `localIds` use for something else, such as after a corrected match. */
function createIdMapper(
  matches: ReadonlyMap<string, string>,
  localRecords: readonly { id: string }[],
  file: Project,
): IdMapper {
  const localIds = new Set(localRecords.map(({ id }) => id));
  return (fileId) => matches.get(fileId) ?? (localIds.has(fileId) ? `${fileId}-${file.id}` : fileId);
}

function mapIdsByName(
  localRecords: readonly { id: string; name: string }[],
  fileRecords: readonly { id: string; name: string }[],
  file: Project,
): IdMapper {
  const recordsByName = groupBy(localRecords, ({ name }) => normalizeName(name));
  const matches = new Map<string, string>();
  for (const { id, name } of fileRecords) {
    const localId = recordsByName.get(normalizeName(name))?.shift()?.id;
    if (localId !== undefined) matches.set(id, localId);
  }
  return createIdMapper(matches, localRecords, file);
}

/**
 * Returns the plan of `file` in the currency of `local`, with the local ID on each record that both have. Resources,
 * calendars and custom fields correspond by name. Its baselines, log and history are not mapped.
 */
export function alignFile(local: Project, file: Project, matches: TaskMatches): Project {
  const { tasks, dependencies, resources, assignments, calendars, customFields } = changeCurrency(file, local.currency);
  const mapTaskId = createIdMapper(matches, local.tasks, file);
  const mapResourceId = mapIdsByName(local.resources, resources, file);
  const mapCalendarId = mapIdsByName(local.calendars, calendars, file);
  const mapFieldId = mapIdsByName(local.customFields, customFields, file);
  const mapBase = <Rules extends CalendarRules>(rules: Rules): Rules => ({
    ...rules,
    baseId: rules.baseId && mapCalendarId(rules.baseId),
  });
  const mapValues = (values: Record<string, string>): Record<string, string> =>
    customFields.length === 0
      ? values
      : Object.fromEntries(Object.entries(values).map(([fieldId, value]) => [mapFieldId(fieldId), value]));
  return {
    ...file,
    calendarId: mapCalendarId(file.calendarId),
    calendars: calendars.map((calendar) => ({ ...mapBase(calendar), id: mapCalendarId(calendar.id) })),
    customFields: customFields.map((field) => ({ ...field, id: mapFieldId(field.id) })),
    tasks: tasks.map((task) => ({
      ...task,
      id: mapTaskId(task.id),
      parentId: task.parentId && mapTaskId(task.parentId),
      calendarId: task.calendarId && mapCalendarId(task.calendarId),
      customValues: mapValues(task.customValues),
    })),
    dependencies: dependencies.map((link) => ({
      ...link,
      predecessorId: mapTaskId(link.predecessorId),
      successorId: mapTaskId(link.successorId),
    })),
    resources: resources.map((resource) => ({
      ...resource,
      id: mapResourceId(resource.id),
      calendar: resource.calendar && mapBase(resource.calendar),
    })),
    assignments: assignments.map((assignment) => ({
      ...assignment,
      taskId: mapTaskId(assignment.taskId),
      resourceId: mapResourceId(assignment.resourceId),
    })),
  };
}
