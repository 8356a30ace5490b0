import { formatIsoDuration, parseIsoDuration } from './iso-duration';

/** Converts between a custom value as Project stores it and as users read it. */
interface ValueCodec {
  /** Returns undefined for a stored value that means "none". */
  toText(value: string, minutesPerDay: number): string | undefined;
  /** Returns undefined for a text that the field cannot hold. */
  toValue(text: string, minutesPerDay: number): string | undefined;
}

export interface TaskField {
  fieldId: number;
  /** Project's English name, such as `Text1`. */
  name: string;
  codec: ValueCodec;
}

const NUMBER_TEXT = /^-?\d+(\.\d+)?$/;
const DATE_TEXT = /^\d{4}-\d\d-\d\d \d\d:\d\d$/;
const DAYS_TEXT = /^(\d+(?:\.\d+)?)d$/;
const FLAG_VALUES = new Map([
  ['Yes', '1'],
  ['No', '0'],
]);

export function roundNumber(value: number): string {
  return String(Number(value.toFixed(4)));
}

const TEXT_CODEC: ValueCodec = { toText: (value) => value, toValue: (text) => text };
const NUMBER_CODEC: ValueCodec = {
  toText: (value) => value,
  toValue: (text) => (NUMBER_TEXT.test(text) ? text : undefined),
};
const COST_CODEC: ValueCodec = {
  toText: (value) => (NUMBER_TEXT.test(value) ? roundNumber(Number(value) / 100) : value),
  toValue: (text) => (NUMBER_TEXT.test(text) ? roundNumber(Number(text) * 100) : undefined),
};
const FLAG_CODEC: ValueCodec = {
  toText: (value) => (/^(1|true|yes)$/i.test(value) ? 'Yes' : 'No'),
  toValue: (text) => FLAG_VALUES.get(text),
};
const DATE_CODEC: ValueCodec = {
  toText: (value) => (value === 'NA' ? undefined : value.replace(/^(\d{4}-\d\d-\d\d)T(\d\d:\d\d).*/, '$1 $2')),
  toValue: (text) => (DATE_TEXT.test(text) ? `${text.replace(' ', 'T')}:00` : undefined),
};
const DURATION_CODEC: ValueCodec = {
  toText(value, minutesPerDay) {
    const minutes = parseIsoDuration(value, minutesPerDay);
    return minutes === undefined ? value : `${roundNumber(minutes / minutesPerDay)}d`;
  },
  toValue(text, minutesPerDay) {
    const match = DAYS_TEXT.exec(text);
    return match === null ? undefined : formatIsoDuration(Number(match[1]) * minutesPerDay);
  },
};

/** The ID of a task field is this plus its index. */
export const TASK_FIELD_BASE = 0x0b400000;

/** Each run is the index of its first field, its number of fields, and the step between their indexes. */
function listFields(
  prefix: string,
  codec: ValueCodec,
  runs: [first: number, count: number, step?: number][],
): TaskField[] {
  return runs
    .flatMap(([first, count, step = 1]) => Array.from({ length: count }, (_, index) => first + index * step))
    .map((fieldIndex, index) => ({ fieldId: TASK_FIELD_BASE + fieldIndex, name: `${prefix}${index + 1}`, codec }));
}

// prettier-ignore
export const TEXT_FIELDS = listFields('Text', TEXT_CODEC, [[51, 5, 3], [66, 5], [317, 20]]);

// prettier-ignore
const TASK_FIELDS = [
  ...TEXT_FIELDS,
  ...listFields('Start', DATE_CODEC, [[52, 5, 3], [282, 5, 2]]),
  ...listFields('Finish', DATE_CODEC, [[53, 5, 3], [283, 5, 2]]),
  ...listFields('Date', DATE_CODEC, [[265, 10]]),
  ...listFields('Flag', FLAG_CODEC, [[72, 10], [292, 10]]),
  ...listFields('Number', NUMBER_CODEC, [[87, 5], [302, 15]]),
  ...listFields('Duration', DURATION_CODEC, [[103, 3], [275, 7]]),
  ...listFields('Cost', COST_CODEC, [[106, 3], [258, 7]]),
];

const FIELD_BY_ID = new Map(TASK_FIELDS.map((field) => [field.fieldId, field]));

/** Returns undefined for an outline code, an enterprise field and a field of resources. */
export function findTaskField(fieldId: number): TaskField | undefined {
  return FIELD_BY_ID.get(fieldId);
}
