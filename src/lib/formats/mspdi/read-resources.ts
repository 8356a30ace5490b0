import { RESOURCE_TYPE_CODES } from '../shared/microsoft-project/codes';
import { parseIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { AssignmentRecord, ResourceRecord } from '../shared/microsoft-project/records';
import type { ElementFilter } from '../shared/xml/split-records';
import { getBoolean, getChild, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { getCost } from './mspdi-values';

export function readResource(element: XmlElement): ResourceRecord {
  const rates = getChildren(getChild(element, 'Rates'), 'Rate');
  return {
    uid: getNumber(element, 'UID'),
    name: getText(element, 'Name'),
    isNull: getBoolean(element, 'IsNull'),
    type: getBoolean(element, 'IsCostResource') ? RESOURCE_TYPE_CODES.indexOf('cost') : getNumber(element, 'Type'),
    maxUnits: getNumber(element, 'MaxUnits'),
    standardRate: getNumber(element, 'StandardRate') ?? getNumber(rates[0], 'StandardRate'),
    standardRateFormat: getNumber(element, 'StandardRateFormat'),
    hasSeveralRates: new Set(rates.map((rate) => getNumber(rate, 'StandardRate')).filter(Boolean)).size > 1,
    costPerUse: getCost(element, 'CostPerUse') ?? getCost(rates[0], 'CostPerUse'),
    materialLabel: getText(element, 'MaterialLabel'),
    hasDetails: (getText(element, 'Notes') ?? getText(element, 'EmailAddress')) !== undefined,
    calendarUid: getNumber(element, 'CalendarUID'),
  };
}

/** An element that `readAssignment` reads must be listed, or it never reaches the parser. */
export const ASSIGNMENT_FILTER: ElementFilter = {
  names: ['Assignment', 'UID', 'TaskUID', 'ResourceUID', 'Units', 'Work', 'Cost', 'ActualCost'],
};

export function readAssignment(element: XmlElement, minutesPerDay: number): AssignmentRecord {
  return {
    uid: getText(element, 'UID')?.trim(),
    taskUid: getText(element, 'TaskUID')?.trim() ?? '',
    resourceUid: getNumber(element, 'ResourceUID'),
    units: getNumber(element, 'Units'),
    workMinutes: parseIsoDuration(getText(element, 'Work'), minutesPerDay),
    cost: getCost(element, 'Cost'),
    actualCost: getCost(element, 'ActualCost'),
  };
}
