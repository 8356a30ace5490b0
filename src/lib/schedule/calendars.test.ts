import { buildProject } from '@test/builders/build-project';
import { getDates, getFloatDays } from '@test/builders/schedule-queries';

import { createDerivedRules } from '../model/calendars';
import { DEFAULT_SCHEDULE_OPTIONS } from '../model/records';

const SIX_DAYS = { workingDays: [1, 2, 3, 4, 5, 6] };
const createDaysOff = (start, finish) =>
  createDerivedRules({ exceptions: [{ name: '', start, finish, intervals: [] }] });

describe('a 3-day elapsed cure after a pour that ends on Thursday', () => {
  const project = buildProject({
    tasks: { Pour: 4, Cure: { durationDays: 3, isElapsed: true }, Walls: 1 },
    dependencies: [
      ['Pour', 'Cure'],
      ['Cure', 'Walls'],
    ],
  });

  test('ends on Sunday', () => expect(getDates(project, 'Cure')).toEqual(['2027-01-07', '2027-01-10']));

  test('lets its successor start on Monday', () => expect(getDates(project, 'Walls')[0]).toBe('2027-01-11'));

  test('is critical', () => expect(getFloatDays(project, 'Cure').total).toBe(0));
});

test('an elapsed lag runs through the weekend', () => {
  const project = buildProject({ tasks: { A: 5, B: 1 }, dependencies: [['A', 'B', 'FS', 2, { isElapsed: true }]] });

  expect(getDates(project, 'B')[0]).toBe('2027-01-11');
});

test('a task works on the calendar that it names', () => {
  const project = buildProject({ calendars: { six: SIX_DAYS }, tasks: { A: { durationDays: 6, calendarId: 'six' } } });

  expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-09']);
});

test('a derived calendar inherits its base’s holidays', () => {
  const project = buildProject({
    calendar: { holidays: ['2027-01-04'] },
    calendars: { derived: createDerivedRules({ baseId: 'standard' }) },
    tasks: { A: { calendarId: 'derived' } },
  });

  expect(getDates(project, 'A')[0]).toBe('2027-01-05');
});

test.each([
  ['successor', '2027-01-11'],
  ['predecessor', '2027-01-12'],
])('a lag on the %s’s calendar starts a six-day task on %s', (lagCalendar, expectedStart) => {
  const project = buildProject({
    options: { ...DEFAULT_SCHEDULE_OPTIONS, lagCalendar },
    calendars: { six: SIX_DAYS },
    tasks: { A: 5, B: { calendarId: 'six' } },
    dependencies: [['A', 'B', 'FS', 1]],
  });

  expect(getDates(project, 'B')[0]).toBe(expectedStart);
});

describe('a resource with Monday and Tuesday off', () => {
  const resources = { Away: { calendar: createDaysOff('2027-01-04', '2027-01-05') }, Present: {} };

  test('delays its task', () => {
    const project = buildProject({ tasks: { A: 2 }, resources, assignments: [['A', 'Away']] });

    expect(getDates(project, 'A')).toEqual(['2027-01-06', '2027-01-07']);
  });

  test('extends a task that another resource starts', () => {
    const assignments = [
      ['A', 'Away'],
      ['A', 'Present'],
    ];

    expect(getDates(buildProject({ tasks: { A: 2 }, resources, assignments }), 'A')).toEqual([
      '2027-01-04',
      '2027-01-07',
    ]);
  });

  test('does not delay a task that ignores resource calendars', () => {
    const tasks = { A: { ignoresResourceCalendars: true } };

    expect(getDates(buildProject({ tasks, resources, assignments: [['A', 'Away']] }), 'A')[0]).toBe('2027-01-04');
  });

  test('is overridden by a task calendar with which it shares no time', () => {
    const project = buildProject({
      calendars: { weekends: { workingDays: [0, 6] } },
      tasks: { A: { calendarId: 'weekends' } },
      resources,
      assignments: [['A', 'Away']],
    });

    expect(getDates(project, 'A')[0]).toBe('2027-01-09');
  });
});

test('a milestone after work that ends at midnight is on the day that ends', () => {
  const project = buildProject({
    calendar: { workingDays: [0, 1, 2, 3, 4, 5, 6], hoursPerDay: 24 },
    tasks: { A: 2, M: 0 },
    dependencies: [['A', 'M']],
  });

  expect(getDates(project, 'M')).toEqual(['2027-01-05', '2027-01-05']);
});

test.each([null, '2027-01-13'])(
  'FNET holds with actualStart %s when one of two resources has that day off',
  (actualStart) => {
    const exceptions = [{ name: 'Leave', start: '2027-01-15', finish: '2027-01-15', intervals: [] }];
    const project = buildProject({
      tasks: { A: { durationDays: 3, constraintType: 'FNET', constraintDate: '2027-01-15', actualStart } },
      resources: { Ann: { calendar: createDerivedRules({ exceptions }) }, Bob: {} },
      assignments: [
        ['A', 'Ann'],
        ['A', 'Bob'],
      ],
    });

    expect(getDates(project, 'A')).toEqual(['2027-01-13', '2027-01-18']);
  },
);
