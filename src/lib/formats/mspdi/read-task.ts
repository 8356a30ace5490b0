import { joinNotes } from '../shared/draft';
import { TENTHS_PER_MINUTE, toLag } from '../shared/microsoft-project/codes';
import { parseIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { BaselineRecord, CustomValueRecord, LinkRecord, TaskRecord } from '../shared/microsoft-project/records';
import type { ElementFilter } from '../shared/xml/split-records';
import { getBoolean, getChildren, getNumber, getText, type XmlElement } from '../shared/xml/xml-element';
import { getCost, getDate } from './mspdi-values';

export interface TaskContext {
  minutesPerDay: number;
  /** The values of every lookup table, by `ValueID`. */
  lookupValues: Map<string | undefined, string | undefined>;
}

/** An element that this module reads must be listed, or it never reaches the parser. */
export const TASK_FILTER: ElementFilter = {
  names: `Task PredecessorLink Baseline ExtendedAttribute OutlineCode
    PredecessorUID LagFormat LinkLag Type Number Start Finish Duration DurationFormat Cost
    FieldID Value ValueID OutlineNumber UID ID Name IsNull OutlineLevel WBS Summary
    Milestone Manual Active ExternalTask IsSubproject ManualStart ManualFinish CalendarUID
    IgnoreResourceCalendar ConstraintType ConstraintDate Deadline LevelingDelay
    PercentComplete ActualStart ActualFinish RemainingDuration Stop Resume FixedCost
    ActualCost Notes HyperlinkAddress`.split(/\s+/),
  defaultTexts: { Active: '1', Manual: '0', ConstraintType: '0', DurationFormat: '7', LinkLag: '0', LagFormat: '7' },
};

function readLinks(element: XmlElement): LinkRecord[] {
  return getChildren(element, 'PredecessorLink').flatMap((link) => {
    const predecessorUid = getText(link, 'PredecessorUID')?.trim();
    if (!predecessorUid) return [];
    const lagFormat = getNumber(link, 'LagFormat');
    const lag = toLag(getNumber(link, 'LinkLag'), lagFormat);
    return [{ predecessorUid, type: getNumber(link, 'Type'), lag, lagFormat }];
  });
}

function readBaseline(element: XmlElement, { minutesPerDay }: TaskContext): BaselineRecord {
  return {
    number: getNumber(element, 'Number') ?? 0,
    start: getDate(element, 'Start'),
    finish: getDate(element, 'Finish'),
    durationMinutes: parseIsoDuration(getText(element, 'Duration'), minutesPerDay),
    durationFormat: getNumber(element, 'DurationFormat'),
    cost: getCost(element, 'Cost'),
  };
}

function readCustomValues(element: XmlElement, { lookupValues }: TaskContext): CustomValueRecord[] {
  return getChildren(element, 'ExtendedAttribute')
    .concat(getChildren(element, 'OutlineCode'))
    .flatMap((attribute) => {
      const fieldId = getNumber(attribute, 'FieldID');
      const value = getText(attribute, 'Value') ?? lookupValues.get(getText(attribute, 'ValueID'));
      return fieldId === undefined || value === undefined ? [] : [{ fieldId, value }];
    });
}

function readOutlineNumberLevel(element: XmlElement): number | undefined {
  const outlineNumber = getText(element, 'OutlineNumber')?.trim();
  return outlineNumber === '0' ? 0 : outlineNumber?.split('.').length;
}

export function readTask(element: XmlElement, context: TaskContext): TaskRecord {
  const { minutesPerDay } = context;
  return {
    uid: getText(element, 'UID')?.trim(),
    id: getNumber(element, 'ID'),
    name: getText(element, 'Name'),
    isNull: getBoolean(element, 'IsNull'),
    outlineLevel: getNumber(element, 'OutlineLevel') ?? readOutlineNumberLevel(element),
    wbs: getText(element, 'WBS'),
    isSummary: getBoolean(element, 'Summary'),
    isMilestone: getBoolean(element, 'Milestone'),
    isManual: getBoolean(element, 'Manual'),
    isActive: getBoolean(element, 'Active'),
    isExternal: getBoolean(element, 'ExternalTask') || getBoolean(element, 'IsSubproject'),
    start: getDate(element, 'Start') ?? getDate(element, 'ManualStart'),
    finish: getDate(element, 'Finish') ?? getDate(element, 'ManualFinish'),
    durationMinutes: parseIsoDuration(getText(element, 'Duration'), minutesPerDay),
    durationFormat: getNumber(element, 'DurationFormat'),
    calendarUid: getNumber(element, 'CalendarUID'),
    ignoresResourceCalendar: getBoolean(element, 'IgnoreResourceCalendar'),
    constraintType: getNumber(element, 'ConstraintType'),
    constraintDate: getDate(element, 'ConstraintDate'),
    deadline: getDate(element, 'Deadline'),
    levelingDelayMinutes: (getNumber(element, 'LevelingDelay') ?? 0) / TENTHS_PER_MINUTE,
    percentComplete: getNumber(element, 'PercentComplete'),
    actualStart: getDate(element, 'ActualStart'),
    actualFinish: getDate(element, 'ActualFinish'),
    remainingMinutes: parseIsoDuration(getText(element, 'RemainingDuration'), minutesPerDay),
    stop: getDate(element, 'Stop'),
    resume: getDate(element, 'Resume'),
    fixedCost: getCost(element, 'FixedCost'),
    cost: getCost(element, 'Cost'),
    actualCost: getCost(element, 'ActualCost'),
    notes: joinNotes(getText(element, 'Notes'), getText(element, 'HyperlinkAddress')),
    links: readLinks(element),
    baselines: getChildren(element, 'Baseline').map((baseline) => readBaseline(baseline, context)),
    customValues: readCustomValues(element, context),
  };
}
