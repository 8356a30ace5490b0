import { createDerivedRules } from '../model/calendars';
import type { CalendarRules, Project } from '../model/types';
import type { DecimalSeparator } from '../text/parse-number';
import { createRulesForm, parseRulesForm, type RulesForm } from './calendar-form';

/** A resource with no calendar starts from the project's. */
export function createResourceCalendarForm(
  project: Project,
  calendar: CalendarRules | null,
  decimalSeparator: DecimalSeparator,
): RulesForm {
  const rules = calendar ?? createDerivedRules();
  return createRulesForm(project, rules, rules.baseId ?? project.calendarId, decimalSeparator);
}

/** Returns null when `form` adds nothing to the project's calendar. Throws `EditError`. */
export function parseResourceCalendarForm({ hoursPerDay }: Project, form: RulesForm): CalendarRules | null {
  const rules = parseRulesForm(form, hoursPerDay);
  const isInherited = rules.week.every((intervals) => intervals === null) && rules.exceptions.length === 0;
  return isInherited && rules.baseId === null && rules.externalId === null ? null : rules;
}
