import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';

import { buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';

function importPlan(tasks: XmlFields[], projectFields: XmlFields = {}) {
  const Task = tasks.map((task, index) => ({
    UID: index + 1,
    Name: `T${index + 1}`,
    OutlineLevel: 1,
    Duration: 'PT8H0M0S',
    ...task,
  }));
  const bytes = buildXmlDocument({ Project: { StartDate: '2027-01-04T08:00:00', Tasks: { Task }, ...projectFields } });
  const { project, warnings } = importContent(bytes).outcomes.keep;
  return { ...project, rows: listTaskRows(project), warningCodes: warnings.map(({ code }) => code) };
}

function importCalendar(fields: XmlFields) {
  return importPlan([], { CalendarUID: 1, Calendars: { Calendar: { UID: 1, ...fields } } }).calendar;
}

const getPeriod = (from: string, to: string) => ({ FromDate: `${from}T00:00:00`, ToDate: `${to}T23:59:00` });
const getHours = (FromTime: string, ToTime: string) => ({
  DayWorking: 1,
  WorkingTimes: { WorkingTime: { FromTime, ToTime } },
});

describe('tasks', () => {
  test('the project row and blank rows are skipped', () => {
    const { rows } = importPlan([{ UID: 0, OutlineLevel: 0 }, { IsNull: 1 }, {}]);

    expect(rows.map(({ name }) => name)).toEqual(['T3']);
  });

  test('days are counted in the file’s minutes per day', () => {
    expect(importPlan([{ Duration: 'PT15H0M0S' }], { MinutesPerDay: 450 }).tasks[0].durationDays).toBe(2);
  });

  test.each([20, 52, 8])('a duration in format %d comes from the dates', (DurationFormat) => {
    const task = { Start: '2027-01-04T08:00:00', Finish: '2027-01-06T17:00:00', Duration: 'PT5H0M0S', DurationFormat };

    expect(importPlan([task]).tasks[0].durationDays).toBe(3);
  });

  test('a finish at midnight belongs to the previous day', () => {
    expect(importPlan([{ Start: '2027-01-04T08:00:00', Finish: '2027-01-09T00:00:00' }]).rows[0].finish).toBe(
      '2027-01-08',
    );
  });

  test('a constraint date of 1970-01-01 means none', () => {
    expect(importPlan([{ ConstraintType: 4, ConstraintDate: '1970-01-01T00:00:00' }]).tasks[0].constraintType).toBe(
      'ASAP',
    );
  });

  test('an actual start with no sign of progress does not pin the task', () => {
    expect(importPlan([{ ActualStart: '2027-01-04T08:00:00', PercentComplete: 0 }]).tasks[0].actualStart).toBeNull();
  });

  test('only baseline 0 is read', () => {
    const Baseline = [1, 0].map((number) => ({
      Number: number,
      Start: '2027-01-04T08:00:00',
      Finish: `2027-01-0${5 + number}T17:00:00`,
    }));

    expect(importPlan([{ Baseline }]).baseline?.tasks).toMatchObject([
      { finish: '2027-01-05', durationDays: 2, cost: 0 },
    ]);
  });

  test.each([
    ['manual-task', { Manual: 1 }],
    ['inactive-task', { Active: 0 }],
    ['external-task', { ExternalTask: 1 }],
    ['custom-field', { ExtendedAttribute: { Value: 'x' } }],
    ['invalid-date', { Start: '2027-13-01T08:00:00' }],
  ])('reports %s', (code, task) => {
    expect(importPlan([task]).warningCodes).toEqual([code]);
  });
});

describe('links', () => {
  test.each([
    [9600, 7, '2027-01-13'],
    [28800, 8, '2027-01-11'],
    [28800, 40, '2027-01-11'],
    [40, 19, '2027-01-13'],
    [-4800, 53, '2027-01-08'],
  ])(
    'after a task that ends on Friday, LinkLag %d in format %d gives a start on %s',
    (LinkLag, LagFormat, expected) => {
      const { rows } = importPlan([
        { Duration: 'PT40H0M0S' },
        { PredecessorLink: { PredecessorUID: 1, Type: 1, LinkLag, LagFormat } },
      ]);

      expect(rows[1].start).toBe(expected);
    },
  );

  test('an empty link is ignored without a warning', () => {
    expect(importPlan([{ PredecessorLink: '' }])).toMatchObject({ dependencies: [], warningCodes: [] });
  });
});

describe('resources', () => {
  const importResource = (resource: XmlFields, assignment: XmlFields) =>
    importPlan([{}], {
      Resources: {
        Resource: [
          { UID: 0, Name: 'Sin asignar' },
          { UID: 1, Name: 'R', ...resource },
        ],
      },
      Assignments: {
        Assignment: [
          { TaskUID: 1, ResourceUID: -65535 },
          { TaskUID: 1, ResourceUID: 1, ...assignment },
        ],
      },
    });

  test('rates are whole currency units and costs are hundredths', () => {
    expect(importResource({ StandardRate: 12.5, CostPerUse: 300 }, { Units: 0.5, ActualCost: 450 })).toMatchObject({
      resources: [{ type: 'work', stdRate: 1250, costPerUse: 300 }],
      assignments: [{ units: 0.5, actualCost: 450 }],
    });
  });

  test('a calculated actual cost of 0 is not an entered one', () => {
    expect(importResource({}, { ActualCost: 0 }).assignments[0].actualCost).toBeNull();
  });

  test('a material used at a rate takes its total from the work', () => {
    expect(importResource({ Type: 0 }, { Units: 2, Work: 'PT10H0M0S' }).assignments[0].quantity).toBe(10);
  });

  test('a cost resource takes the assignment’s cost', () => {
    expect(importResource({ Type: 0, IsCostResource: 1 }, { Cost: 30000 }).assignments[0].costAmount).toBe(30000);
  });

  test('a nameless resource with no rate is a placeholder', () => {
    expect(importResource({ Name: undefined }, {})).toMatchObject({ resources: [], assignments: [], warningCodes: [] });
  });

  test('a currency symbol stands in for a missing code', () => {
    expect(importPlan([], { CurrencySymbol: '£' }).currency).toBe('GBP');
  });
});

describe('calendars', () => {
  test('a day that ends at 00:00 runs to midnight', () => {
    const calendar = importCalendar({ WeekDays: { WeekDay: { DayType: 7, ...getHours('18:00:00', '00:00:00') } } });

    expect(calendar.weekdayHours).toEqual([{ weekday: 6, hours: 6 }]);
  });

  test('a derived calendar adds to its base', () => {
    const Calendar = [
      { UID: 1, WeekDays: { WeekDay: { DayType: 6, DayWorking: 0 } } },
      { UID: 2, BaseCalendarUID: 1, WeekDays: { WeekDay: { DayType: 1, DayWorking: 1 } } },
    ];

    expect(importPlan([], { CalendarUID: 2, Calendars: { Calendar } }).calendar.workingDays).toEqual([0, 1, 2, 3, 4]);
  });

  test('the calendar that most tasks name becomes the project’s', () => {
    const Calendar = [{ UID: 1 }, { UID: 2, WeekDays: { WeekDay: { DayType: 7, DayWorking: 1 } } }];

    const plan = importPlan([{ CalendarUID: 2 }, { CalendarUID: 2 }, { CalendarUID: -1 }], {
      CalendarUID: 1,
      Calendars: { Calendar },
    });

    expect([plan.calendar.workingDays.length, plan.warningCodes]).toEqual([6, ['task-calendar']]);
  });

  test('an exception in the older form is an inclusive range', () => {
    const WeekDay = { DayType: 0, DayWorking: 0, TimePeriod: getPeriod('2027-01-08', '2027-01-11') };

    expect(importCalendar({ WeekDays: { WeekDay } }).holidays).toEqual(['2027-01-08', '2027-01-11']);
  });

  test.each([
    ['every 30 days', { Type: 7, Period: 30 }, ['2027-01-04', '2027-02-03', '2027-03-05']],
    ['every sixth Friday', { Type: 6, Period: 6, DaysOfWeek: 32 }, ['2027-01-08', '2027-02-19']],
    ['the 15th of every second month', { Type: 4, Period: 2, MonthDay: 15 }, ['2027-01-15', '2027-03-15']],
    ['each last Monday', { Type: 5, MonthItem: 4, MonthPosition: 4 }, ['2027-01-25', '2027-02-22', '2027-03-29']],
    ['2 February', { Type: 2, Month: 1, MonthDay: 2 }, ['2027-02-02']],
    ['the third Monday of January', { Type: 3, Month: 0, MonthItem: 4, MonthPosition: 2 }, ['2027-01-18']],
  ])('an exception recurs on %s', (_, recurrence, expected) => {
    const Exception = { TimePeriod: getPeriod('2027-01-04', '2027-03-31'), DayWorking: 0, ...recurrence };

    expect(importCalendar({ Exceptions: { Exception } }).holidays).toEqual(expected);
  });

  test('a work week changes the hours within its period', () => {
    const WorkWeek = {
      TimePeriod: getPeriod('2027-01-04', '2027-01-17'),
      WeekDays: { WeekDay: { DayType: 7, ...getHours('08:00:00', '12:00:00') } },
    };

    expect(importCalendar({ WorkWeeks: { WorkWeek } }).exceptions).toEqual([
      { date: '2027-01-09', hours: 4 },
      { date: '2027-01-16', hours: 4 },
    ]);
  });
});

test('another kind of Project XML is refused', () => {
  expect(() => importContent('<Project Sdk="Microsoft.NET.Sdk"/>')).toThrow(
    matchReason(/not a Microsoft Project plan/),
  );
});
