import { mapJobs, type Job } from '../../jobs/job';
import { memoizeByValue } from '../../memoize';
import { findCurrency } from '../../model/money';
import type { ProjectDraft } from '../shared/draft';
import type { ReadOptions } from '../shared/format-types';
import { decodeXml } from '../shared/xml/parse-xml';
import { mapRecords, splitRecords, type ElementFilter } from '../shared/xml/split-records';
import { getChild, getChildren, getText, type XmlElement } from '../shared/xml/xml-element';
import { buildDraft } from './build-draft';
import {
  bindFields,
  createEmptyRecords,
  readRecord,
  RECORD_KINDS,
  type P6File,
  type P6Record,
  type P6Records,
  type RecordKind,
} from './p6-records';
import { P6_SCHEMA } from './p6-schema';
import { createP6Warnings, type P6Warnings } from './p6-warnings';
import { readXmlWorkTimes } from './xml-calendar';

interface ReadContext {
  records: P6Records;
  calendarElements: Map<string | undefined, XmlElement>;
  warnings: P6Warnings;
}

/** The kinds whose elements are children of an `Activity`. */
const ACTIVITY_CHILD_KINDS = ['activityCodes', 'userFieldValues'] as const;
/** The kinds whose elements are children of the root or of a project. */
const LISTED_KINDS = RECORD_KINDS.filter((kind) => !['projects', ...ACTIVITY_CHILD_KINDS].includes(kind));
/** These are removed unparsed: they can be large, or hold elements with the names of records. */
const SKIPPED_NAMES = ['ProjectList', 'ExternalProject', 'ActivityPeriodActual', 'ResourceAssignmentPeriodActual'];
const RECORD_NAMES = [...LISTED_KINDS.map((kind) => P6_SCHEMA[kind].element), ...SKIPPED_NAMES];

const getElementFields = memoizeByValue((kind: RecordKind) => bindFields(kind, ([, , element]) => element));

function readElement<Kind extends RecordKind>(kind: Kind, element: XmlElement, warnings: P6Warnings): P6Record<Kind> {
  return readRecord<Kind, string>(getElementFields(kind), (name) => getText(element, name), warnings);
}

/** Returns the elements that `addRecord` reads of a record; undefined for a calendar, which is not filtered. */
function createFilter(kind: RecordKind): ElementFilter | undefined {
  if (kind === 'calendars') return undefined;
  const kinds = kind === 'activities' ? [kind, ...ACTIVITY_CHILD_KINDS] : [kind];
  const fields = kinds.flatMap((each) => getElementFields(each));
  return {
    names: ['ObjectId', ...kinds.map((each) => P6_SCHEMA[each].element), ...fields.map(({ source }) => source)],
  };
}

function addRecord(context: ReadContext, kind: RecordKind, element: XmlElement, projectId: string | undefined): void {
  const { records, warnings } = context;
  const id = getText(element, 'ObjectId')?.trim();
  records[kind].push({ projectId, ...readElement(kind, element, warnings) } as P6Record<typeof kind>);
  if (kind === 'calendars') context.calendarElements.set(id, element);
  if (kind !== 'activities') return;
  for (const childKind of ACTIVITY_CHILD_KINDS) {
    for (const child of getChildren(element, P6_SCHEMA[childKind].element)) {
      records[childKind].push({ ...readElement(childKind, child, warnings), activityId: id });
    }
  }
}

/** Parses the records that were extracted from the root or, with `projectId`, out of that project. */
function* addRecords(context: ReadContext, markupsByName: Record<string, string[]>, projectId?: string): Job<void> {
  const getMarkups = (kind: RecordKind): string[] => markupsByName[P6_SCHEMA[kind].element];
  yield* mapJobs(LISTED_KINDS, (kind) =>
    mapRecords(getMarkups(kind), (element) => addRecord(context, kind, element, projectId), createFilter(kind)),
  );
}

function* addProject(context: ReadContext, markup: string): Job<void> {
  const { root, records } = yield* splitRecords(markup, RECORD_NAMES);
  const project = readElement('projects', root, context.warnings);
  context.records.projects.push(project);
  yield* addRecords(context, records, project.id);
}

function* readFile(text: string, warnings: P6Warnings): Job<P6File> {
  const context: ReadContext = { records: createEmptyRecords(), calendarElements: new Map(), warnings };
  const { root, records } = yield* splitRecords(text, ['Project', 'BaselineProject', ...RECORD_NAMES]);
  yield* addRecords(context, records);

  yield* mapJobs([...records.Project, ...records.BaselineProject], (markup) => addProject(context, markup));
  const currency = getChild(getChild(root, 'DisplayCurrency') ?? root, 'Currency');
  return {
    ...context.records,
    currency: findCurrency(getText(currency, 'Id')),
    readWorkTimes: ({ id }) => readXmlWorkTimes(context.calendarElements.get(id)),
  };
}

export function* readP6Xml(bytes: Uint8Array, options: ReadOptions): Job<ProjectDraft> {
  const warnings = createP6Warnings();
  const file = yield* readFile(yield* decodeXml(bytes, options.encoding), warnings);
  return yield* buildDraft(file, options.projectKey, warnings);
}
