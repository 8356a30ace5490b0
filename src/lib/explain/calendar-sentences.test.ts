import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { createDerivedRules, createRulesFromDayLengths } from '../model/calendars';
import { createDisplayFormat } from '../text/display-format';
import { listCalendarSentences } from './calendar-sentences';

const FORMAT = createDisplayFormat('en-GB', '2027-01-04');
const SIX_DAYS = { Site: { workingDays: [1, 2, 3, 4, 5, 6] } };

function assignSam(rules: Parameters<typeof createDerivedRules>[0]): ProjectSpec {
  return { tasks: { A: 3 }, resources: { Sam: { calendar: createDerivedRules(rules) } }, assignments: [['A', 'Sam']] };
}

function assignSamWithLeave(start: string, finish: string): ProjectSpec {
  return assignSam({ exceptions: [{ name: '', start, finish, intervals: [] }] });
}

test.each<[string, ProjectSpec, string[]]>([
  ['days off that delay the start', assignSamWithLeave('2027-01-04', '2027-01-08'), ['Sam is off 4–8 Jan']],
  ['a day off within the task', assignSamWithLeave('2027-01-05', '2027-01-05'), ['Sam is off 5 Jan']],
  ['days off after the task', assignSamWithLeave('2027-02-01', '2027-02-05'), []],
  [
    'a shorter week',
    assignSam({ week: createRulesFromDayLengths({ workingDays: [1, 3] }).week }),
    ['Sam has different working hours'],
  ],
  [
    'a calendar that adds a day',
    { calendars: SIX_DAYS, tasks: { A: { durationDays: 7, calendarId: 'Site' } } },
    ['Works on the calendar Site'],
  ],
  ['a calendar that changes nothing', { calendars: SIX_DAYS, tasks: { A: { calendarId: 'Site' } } }, []],
  [
    'an elapsed duration',
    { tasks: { A: { isElapsed: true } } },
    ['Runs in calendar days, through nights and days off'],
  ],
])('the sentences for %s', (_description, spec, expectedSentences) => {
  const project = buildProject(spec);

  expect(listCalendarSentences(project, getScheduledTask(project, 'A'), FORMAT)).toEqual(expectedSentences);
});
