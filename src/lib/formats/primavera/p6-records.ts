import type { CalendarException, StoredDate, TimeInterval } from '../../model/types';
import { P6_SCHEMA, type FieldSchema, type FieldValues } from './p6-schema';
import type { P6Warnings } from './p6-warnings';

export type RecordKind = keyof typeof P6_SCHEMA;

type RecordOf<Fields extends Record<string, FieldSchema>> = {
  -readonly [Name in keyof Fields]?: FieldValues[Fields[Name][0]];
};

/** A field is undefined when the file leaves it out or empty. Enumerations keep the spelling of their format. */
export type P6Record<Kind extends RecordKind> = RecordOf<(typeof P6_SCHEMA)[Kind]['fields']>;

export type P6Records = { [Kind in RecordKind]: P6Record<Kind>[] };

export type P6Project = P6Record<'projects'>;
export type P6Activity = P6Record<'activities'>;

export interface P6WorkTimes {
  /** Indexed by weekday; 0 is Sunday. Undefined when the file gives none. */
  week: TimeInterval[][] | undefined;
  exceptions: CalendarException[];
}

/** What a reader passes to `buildDraft`: the records of every project in the file. */
export interface P6File extends P6Records {
  currency: string | undefined;
  /** Called only for the calendars that the chosen project uses. */
  readWorkTimes(calendar: P6Record<'calendars'>): P6WorkTimes;
}

export const RECORD_KINDS = Object.keys(P6_SCHEMA) as RecordKind[];

export function createEmptyRecords(): P6Records {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []])) as unknown as P6Records;
}

const MAX_SUBJECT_LENGTH = 40;
const DATE_TIME = /^(\d{4}-\d\d-\d\d)(?:[ T](\d\d?):(\d\d))?/;

function parseDate(text: string): StoredDate | undefined {
  const match = DATE_TIME.exec(text);
  if (match === null) return undefined;
  return match[2] === undefined ? match[1] : `${match[1]}T${match[2].padStart(2, '0')}:${match[3]}`;
}

/** P6 writes the decimal separator of the sender's locale, and no group separator. */
function parseDecimal(text: string): number | undefined {
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}

/** A field of the schema, with the `source` that a format finds it by: a column index or an element name. */
export interface BoundField<Source> {
  name: string;
  type: keyof FieldValues;
  source: Source;
}

/** Lists the fields of `kind` for which `findSource` returns a source. */
export function bindFields<Source>(
  kind: RecordKind,
  findSource: (field: FieldSchema) => Source | null,
): BoundField<Source>[] {
  return Object.entries<FieldSchema>(P6_SCHEMA[kind].fields).flatMap(([name, field]) => {
    const source = findSource(field);
    return source === null ? [] : [{ name, type: field[0], source }];
  });
}

/** Builds one record. A number or date that cannot be parsed is left out, with a warning. */
export function readRecord<Kind extends RecordKind, Source>(
  fields: readonly BoundField<Source>[],
  getFieldText: (source: Source) => string | undefined,
  warnings: P6Warnings,
): P6Record<Kind> {
  const record: Record<string, string | number> = {};
  for (let index = 0; index < fields.length; index++) {
    const { name, type, source } = fields[index];
    const text = getFieldText(source)?.trim();
    if (!text) continue;
    const value = type === 'text' ? text : type === 'number' ? parseDecimal(text) : parseDate(text);
    if (value === undefined) warnings.add('unreadable-value', text.slice(0, MAX_SUBJECT_LENGTH));
    else record[name] = value;
  }
  return record as P6Record<Kind>;
}

export function indexById<Item extends { id?: string }>(items: readonly Item[]): Map<string | undefined, Item> {
  return new Map(items.filter(({ id }) => id !== undefined).map((item) => [item.id, item]));
}
