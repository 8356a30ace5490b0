import { formatCount } from '../../text/quantities';
import type { FileWarning } from './draft';

export interface WarningText {
  getMessage(count: number): string;
  detail: string;
}

/** Returns the texts of a warning whose message reads "1 link was left out" or "3 links were left out". */
export function describeCount(singular: string, complement: string, detail: string): WarningText {
  return {
    getMessage: (count) => `${formatCount(count, singular)} ${count === 1 ? 'was' : 'were'} ${complement}`,
    detail,
  };
}

export interface WarningCollector<Code extends string> {
  /** Records one occurrence of `code`. `subject` names the task, resource or cell. */
  add(code: Code, subject?: string): void;
  /** Returns one warning for each recorded code, in order of first occurrence. */
  list(): FileWarning[];
}

export function createWarningCollector<Code extends string>(texts: Record<Code, WarningText>): WarningCollector<Code> {
  const occurrencesByCode = new Map<Code, { count: number; subjects: string[] }>();
  return {
    add(code, subject) {
      const occurrences = occurrencesByCode.get(code) ?? { count: 0, subjects: [] };
      occurrencesByCode.set(code, occurrences);
      occurrences.count++;
      if (subject !== undefined) occurrences.subjects.push(subject);
    },
    list: () =>
      [...occurrencesByCode].map(([code, { count, subjects }]) => ({
        code,
        message: texts[code].getMessage(count),
        detail: texts[code].detail,
        count,
        subjects,
      })),
  };
}
