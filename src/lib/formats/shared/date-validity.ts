import { memoizeByValue } from '../../memoize';
import { dateSchema } from '../../model/value-schemas';

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

type DateValidity = 'valid' | 'invalid' | 'out-of-range';

const checkDateSchema = memoizeByValue((date: string): DateValidity => {
  const { error } = dateSchema.safeParse(date);
  if (error === undefined) return 'valid';
  return error.issues[0].code === 'invalid_format' ? 'invalid' : 'out-of-range';
});

export function getDateValidity(text: string): DateValidity {
  return ISO_DATE.test(text) ? checkDateSchema(text) : 'invalid';
}

/** Returns whether `text` is a `YYYY-MM-DD` date that exists and lies in the supported years. */
export function isValidDate(text: string): boolean {
  return getDateValidity(text) === 'valid';
}
