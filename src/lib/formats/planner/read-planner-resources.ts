import { createDerivedRules } from '../../model/calendars';
import type { Calendar } from '../../model/types';
import type { DraftResource } from '../shared/draft';
import type { ReaderWarnings } from '../shared/reader-warnings';
import { getKey } from '../shared/xml/nested-tasks';
import { getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { MATERIAL_RESOURCE } from './planner-values';

function hasDetails(element: XmlElement): boolean {
  const properties = getChildren(getChild(element, 'properties'), 'property');
  const texts = [
    getText(element, '@email'),
    getText(element, '@note'),
    ...properties.map((item) => getText(item, '@value')),
  ];
  return texts.some((text) => text !== undefined && text !== '0');
}

/**
 * A derived calendar with the name of the only resource that uses it becomes that resource's own, and is removed from
 * the calendars that are returned. The first of `fileCalendars` is the project's.
 */
export function readPlannerResources(
  elements: XmlElement[],
  fileCalendars: Calendar[],
  warnings: ReaderWarnings,
): { resources: DraftResource[]; calendars: Calendar[] } {
  const [projectCalendar] = fileCalendars;
  const calendarsById = new Map(fileCalendars.map((calendar) => [calendar.id, calendar]));
  const useCounts = new Map<string | null, number>();
  const usedIds = [...fileCalendars.map(({ baseId }) => baseId), ...elements.map((item) => getKey(item, '@calendar'))];
  for (const id of usedIds) useCounts.set(id, (useCounts.get(id) ?? 0) + 1);
  const ownCalendars = new Set<Calendar>();

  function readCalendar(element: XmlElement): DraftResource['calendar'] {
    const calendar = calendarsById.get(getKey(element, '@calendar'));
    if (calendar === undefined || calendar === projectCalendar) return undefined;
    const { id, name, baseId, week, exceptions } = calendar;
    const isOwn = baseId !== null && name === getText(element, '@name') && useCounts.get(id) === 1;
    if (!isOwn) return createDerivedRules({ baseId: id });
    ownCalendars.add(calendar);
    return createDerivedRules({ baseId: baseId === projectCalendar.id ? null : baseId, week, exceptions });
  }

  const resources = elements.map((element): DraftResource => {
    const name = getText(element, '@name') ?? '';
    if (hasDetails(element)) warnings.add('resource-details', name);
    const resource = { key: getKey(element), name, stdRate: getNumber(element, '@std-rate') };
    return getNumber(element, '@type') === MATERIAL_RESOURCE
      ? { ...resource, type: 'material' }
      : { ...resource, type: 'work', calendar: readCalendar(element) };
  });
  return { resources, calendars: fileCalendars.filter((calendar) => !ownCalendars.has(calendar)) };
}
