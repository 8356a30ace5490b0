import type { FileWarning } from './draft';

export interface WarningText {
  getMessage(count: number): string;
  detail: string;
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
