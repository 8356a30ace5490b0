import type { Job } from '../../jobs/job';
import { findTaskField, roundNumber, TASK_FIELD_BASE } from '../shared/microsoft-project/custom-fields';
import { formatIsoDuration } from '../shared/microsoft-project/iso-duration';
import type { CustomFieldRecord, CustomValueRecord } from '../shared/microsoft-project/records';
import { parseProps, type MppStorage } from './mpp-storage';
import { readVariableValues, type Field, type Row, type Table } from './mpp-table';
import { decodeDateTime, decodeMinutes, decodeNumber, decodeString, sliceView } from './mpp-values';

const FIELD_TYPE = { duration: 0x03, number: 0x05, flag: 0x0b, date: 0x13, cost: 0x65 };
const ALIASES_KEY = 0x04400001;

/** Holds the entries of every lookup table. */
const LOOKUP_STORAGE_NAME = 'TBkndOutlCode';
const LOOKUP_VALUE_FIELD = 22;
/** What a row stores in place of a value that was selected from a lookup table. */
const LOOKUP_REFERENCE = { marker: 0x0701, uid: 2, byteCount: 26 };

/** The field after each outline code holds its value. */
const OUTLINE_CODES = Array.from({ length: 10 }, (_, index) => ({
  fieldId: TASK_FIELD_BASE + 416 + 2 * index,
  name: `Outline Code${index + 1}`,
}));

/** Lists the outline codes, and the task fields that the author named. */
export function readCustomFields(storage: MppStorage): CustomFieldRecord[] {
  const fields = new Map<number, CustomFieldRecord>(OUTLINE_CODES.map((code) => [code.fieldId, code]));
  const stream = storage.findStream('TBkndTask/Props');
  const aliases = stream && parseProps(stream).get(ALIASES_KEY);
  // A count at 8 is followed by pairs of a field ID and the offset of its name, which counts from 4.
  for (let index = 0; aliases !== undefined && index < aliases.getUint32(8, true); index++) {
    const fieldId = aliases.getUint32(12 + 8 * index, true);
    const alias = decodeString(sliceView(aliases, 4 + aliases.getUint32(16 + 8 * index, true)));
    fields.set(fieldId, { ...fields.get(fieldId), fieldId, alias });
  }
  return [...fields.values()];
}

/** Returns undefined for zero, which Project stores for "none". */
function formatValue(value: DataView | undefined, type: number): string | undefined {
  switch (type) {
    case FIELD_TYPE.number:
    case FIELD_TYPE.cost: {
      const text = roundNumber(decodeNumber(value) ?? 0);
      return text === '0' ? undefined : text;
    }
    case FIELD_TYPE.duration: {
      const minutes = decodeMinutes(value);
      return minutes ? formatIsoDuration(minutes) : undefined;
    }
    case FIELD_TYPE.date:
      return decodeDateTime(value);
    default:
      return decodeString(value);
  }
}

function isLookupReference(value: DataView | undefined): value is DataView {
  return value?.byteLength === LOOKUP_REFERENCE.byteCount && value.getUint16(0, true) === LOOKUP_REFERENCE.marker;
}

function findCustomFieldId({ id }: Field): number | undefined {
  const fieldId = TASK_FIELD_BASE + id;
  return (findTaskField(fieldId) ?? OUTLINE_CODES.find((code) => code.fieldId === fieldId - 1))?.fieldId;
}

/** Returns a function that reads the custom values of a row of `taskTable`. */
export function* createCustomValueReader(
  storage: MppStorage,
  taskTable: Table,
): Job<(row: Row) => CustomValueRecord[]> {
  const lookupValues = (yield* readVariableValues(storage, LOOKUP_STORAGE_NAME)).get(LOOKUP_VALUE_FIELD);
  const usedFields = [...taskTable.fields.values()]
    .filter(({ id, type }) => type === FIELD_TYPE.flag || taskTable.hasVariableValues(id))
    .flatMap((field) => {
      const fieldId = findCustomFieldId(field);
      return fieldId === undefined ? [] : [{ field, fieldId }];
    });

  function readValue(row: Row, { id, type }: Field): string | undefined {
    if (type === FIELD_TYPE.flag) return row.getFlag(id) ? '1' : undefined;
    const value = row.getValue(id);
    const isReference = isLookupReference(value);
    return formatValue(isReference ? lookupValues?.get(value.getInt32(LOOKUP_REFERENCE.uid, true)) : value, type);
  }
  return (row) => {
    const values: CustomValueRecord[] = [];
    for (const { field, fieldId } of usedFields) {
      const value = readValue(row, field);
      if (value !== undefined) values.push({ fieldId, value });
    }
    return values;
  };
}
