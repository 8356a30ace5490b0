import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';

import { getCalendarTime } from '../../calendar/project-calendars';
import { buildXmlDocument, type XmlFields } from '../shared/xml/build-xml';

function importPlan(tasks: XmlFields[], projectFields: XmlFields = {}) {
  const Task = tasks.map((task, index) => ({
    UID: index + 1,
    Name: `T${index + 1}`,
    OutlineLevel: 1,
    Duration: 'PT8H0M0S',
    ...task,
  }));
  const bytes = Buffer.from(
    buildXmlDocument({ Project: { StartDate: '2027-01-04T08:00:00', Tasks: { Task }, ...projectFields } }),
  );
  const { project, warnings } = importContent(bytes).outcomes.keep;
  return { ...project, rows: listTaskRows(project), warningCodes: warnings.map(({ code }) => code) };
}

function importCalendar(fields: XmlFields) {
  return importPlan([], { CalendarUID: 1, Calendars: { Calendar: { UID: 1, ...fields } } }).calendars[0];
}

function listExceptionDates(fields: XmlFields) {
  return importCalendar(fields).exceptions.map(({ start }) => start);
}

const getPeriod = (from: string, to: string) => ({ FromDate: `${from}T00:00:00`, ToDate: `${to}T23:59:00` });
const getHours = (FromTime: string, ToTime: string) => ({
  DayWorking: 1,
  WorkingTimes: { WorkingTime: { FromTime, ToTime } },
});

test.each(['Project1', 'Projekt1'])('the default title %s is replaced by the file name', (Title) => {
  expect(importPlan([{}], { Title }).name).toBe('Plan');
});

describe('tasks', () => {
  test('the project row and blank rows are skipped', () => {
    const { rows } = importPlan([{ UID: 0, OutlineLevel: 0 }, { IsNull: 1 }, {}]);

    expect(rows.map(({ name }) => name)).toEqual(['T3']);
  });

  test('a fixed cost on the project row joins the price of the longest top-level task', () => {
    const { tasks } = importPlan([
      { UID: 0, OutlineLevel: 0, FixedCost: 50_000, Cost: 50_700 },
      {},
      { Duration: 'PT24H0M0S', FixedCost: 700, Cost: 700 },
    ]);

    expect(tasks.map(({ fixedCost }) => fixedCost)).toEqual([0, 50_700]);
  });

  test('days are counted in the file’s minutes per day', () => {
    expect(importPlan([{ Duration: 'PT15H0M0S' }], { MinutesPerDay: 450 }).tasks[0].durationDays).toBe(2);
  });

  test.each([20, 52])('a duration in format %d comes from the dates', (DurationFormat) => {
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

  test('an actual start with no other progress value does not pin the task', () => {
    expect(importPlan([{ ActualStart: '2027-01-04T08:00:00', PercentComplete: 0 }]).tasks[0].actualStart).toBeNull();
  });

  describe('baselines', () => {
    const Baseline = [3, 0].map((number) => ({
      Number: number,
      Start: '2027-01-04T08:00:00',
      Finish: `2027-01-0${5 + number}T17:00:00`,
    }));

    test('are read with their numbers', () => {
      expect(importPlan([{ Baseline }]).baselines).toMatchObject([
        { name: 'Baseline', externalId: '0', tasks: [{ durationDays: 2 }] },
        { name: 'Baseline 3', externalId: '3', tasks: [{ durationDays: 5 }] },
      ]);
    });

    test('have number 0 as the active one', () => {
      const { baselines, activeBaselineId } = importPlan([{ Baseline }]);

      expect(baselines.find(({ id }) => id === activeBaselineId)?.externalId).toBe('0');
    });
  });

  test.each([
    [{ UID: 42 }, { externalId: '42' }],
    [{ Active: 0 }, { isActive: false }],
    [{ WBS: 'A.10' }, { code: 'A.10' }],
    [{ WBS: '1' }, { code: null }],
    [
      { Duration: 'PT72H0M0S', DurationFormat: 8 },
      { durationDays: 3, isElapsed: true },
    ],
    [{ FixedCost: 500, Cost: 700 }, { fixedCost: 700 }],
    [
      { Start: '2027-01-11T08:00:00', LevelingDelay: 100800 },
      { levelingDelayDays: 5, constraintType: 'ASAP' },
    ],
    [
      { Manual: 1, Start: '2027-01-10T08:00:00', Finish: '2027-01-10T17:00:00' },
      { pinnedDates: { start: '2027-01-10T08:00', finish: '2027-01-10T17:00' } },
    ],
    [
      {
        PercentComplete: 50,
        ActualStart: '2027-01-04T08:00:00',
        Resume: '2027-01-07T08:00:00',
        RemainingDuration: 'PT4H0M0S',
      },
      { remainingWork: { days: 0.5, from: '2027-01-07T08:00' } },
    ],
  ])('%j is read as %j', (task, expected) => {
    expect(importPlan([task])).toMatchObject({ tasks: [expected], warningCodes: [] });
  });

  test.each([
    ['external-task', { ExternalTask: 1 }],
    ['invalid-date', { Start: '2027-13-01T08:00:00' }],
  ])('reports %s', (code, task) => {
    expect(importPlan([task]).warningCodes).toEqual([code]);
  });
});

describe('custom fields', () => {
  test.each([
    ['Text1', 188743731, 'North', 'North'],
    ['Flag1', 188743752, '1', 'Yes'],
    ['Cost1', 188743786, '12550', '125.5'],
    ['Duration1', 188743783, 'PT20H0M0S', '2.5d'],
    ['Date1', 188743945, '2027-02-01T08:00:00', '2027-02-01 08:00'],
  ])('%s is read as its display text', (name, FieldID, Value, expected) => {
    const { customFields, tasks } = importPlan([{ ExtendedAttribute: { FieldID, Value } }]);

    expect(customFields[0].name).toEqual(name);
    expect(Object.values(tasks[0].customValues)).toEqual([expected]);
  });

  test('an outline code takes its alias and its value from the lookup table', () => {
    const OutlineCode = { FieldID: 188744096, Alias: 'Trade', Values: { Value: { ValueID: 7, Value: 'Roofing' } } };

    const { customFields, tasks } = importPlan([{ OutlineCode: { FieldID: 188744096, ValueID: 7 } }], {
      OutlineCodes: { OutlineCode },
    });

    expect(customFields[0].name).toBe('Trade');
    expect(Object.values(tasks[0].customValues)).toEqual(['Roofing']);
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

  test('a rate shown per day is converted from the hourly value that is stored', () => {
    expect(importResource({ StandardRate: 50, StandardRateFormat: 3 }, {}).resources).toMatchObject([
      { stdRate: 40000, rateUnit: 'day' },
    ]);
  });

  test('work below the duration is kept', () => {
    expect(importResource({}, { Work: 'PT3H0M0S' }).assignments[0].workHours).toBe(3);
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

  test('a currency symbol is the fallback for a missing code', () => {
    expect(importPlan([], { CurrencySymbol: '£' }).currency).toBe('GBP');
  });
});

describe('calendars', () => {
  test('a day that ends at 00:00 runs to midnight', () => {
    const calendar = importCalendar({ WeekDays: { WeekDay: { DayType: 7, ...getHours('18:00:00', '00:00:00') } } });

    expect(calendar.week[6]).toEqual([{ start: 18 * 60, end: 24 * 60 }]);
  });

  test('a derived calendar adds to its base', () => {
    const Calendar = [
      { UID: 1, WeekDays: { WeekDay: { DayType: 6, DayWorking: 0 } } },
      { UID: 2, BaseCalendarUID: 1, WeekDays: { WeekDay: { DayType: 1, DayWorking: 1 } } },
    ];

    const { week } = getCalendarTime(importPlan([], { CalendarUID: 2, Calendars: { Calendar } })).pattern;

    expect(week.map((intervals) => intervals.length > 0)).toEqual([true, true, true, true, true, false, false]);
  });

  test('a task works on the calendar that it names', () => {
    const Calendar = [{ UID: 1 }, { UID: 2, WeekDays: { WeekDay: { DayType: 7, DayWorking: 1 } } }];

    const { rows } = importPlan([{ CalendarUID: 2, Duration: 'PT48H0M0S' }], { Calendars: { Calendar } });

    expect(rows[0].finish).toBe('2027-01-09');
  });

  test('the derived calendar of a resource belongs to that resource', () => {
    const Exceptions = {
      Exception: { Name: 'Leave', TimePeriod: getPeriod('2027-01-04', '2027-01-05'), DayWorking: 0 },
    };

    const { calendars, resources } = importPlan([], {
      Calendars: { Calendar: [{ UID: 1 }, { UID: 2, BaseCalendarUID: 1, Exceptions }] },
      Resources: { Resource: { UID: 1, Name: 'Ann', CalendarUID: 2 } },
    });

    expect(calendars).toHaveLength(1);
    expect(resources[0].calendar).toMatchObject({ baseId: null, externalId: '2', exceptions: [{ name: 'Leave' }] });
  });

  test('an exception in the older form is an inclusive range', () => {
    const WeekDay = { DayType: 0, DayWorking: 0, TimePeriod: getPeriod('2027-01-08', '2027-01-11') };

    expect(importCalendar({ WeekDays: { WeekDay } }).exceptions).toEqual([
      { name: '', start: '2027-01-08', finish: '2027-01-11', intervals: [] },
    ]);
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

    expect(listExceptionDates({ Exceptions: { Exception } })).toEqual(expected);
  });

  test('a work week changes the hours within its period', () => {
    const WorkWeek = {
      TimePeriod: getPeriod('2027-01-04', '2027-01-17'),
      WeekDays: { WeekDay: { DayType: 7, ...getHours('08:00:00', '12:00:00') } },
    };

    expect(importCalendar({ WorkWeeks: { WorkWeek } }).exceptions).toMatchObject([
      { start: '2027-01-09', finish: '2027-01-09', intervals: [{ start: 480, end: 720 }] },
      { start: '2027-01-16', finish: '2027-01-16', intervals: [{ start: 480, end: 720 }] },
    ]);
  });

  test('a holiday overrides a work week', () => {
    const WorkWeek = {
      TimePeriod: getPeriod('2027-01-04', '2027-01-10'),
      WeekDays: { WeekDay: { DayType: 3, ...getHours('06:00:00', '18:00:00') } },
    };
    const Exception = { Name: 'Shutdown', TimePeriod: getPeriod('2027-01-04', '2027-01-08'), DayWorking: 0 };

    expect(importCalendar({ Exceptions: { Exception }, WorkWeeks: { WorkWeek } }).exceptions).toMatchObject([
      { name: 'Shutdown' },
    ]);
  });
});

test('another kind of Project XML is refused', () => {
  expect(() => importContent('<Project Sdk="Microsoft.NET.Sdk"/>')).toThrow(
    matchReason(/not a Microsoft Project plan/),
  );
});

describe('timephased work', () => {
  const buildWork = (actualHours: number, remainingHours: number) => ({
    Assignments: {
      Assignment: {
        TaskUID: 1,
        ResourceUID: -65535,
        TimephasedData: [
          { Type: 2, Value: `PT${actualHours}H0M0S` },
          { Type: 1, Value: `PT${remainingHours}H0M0S` },
        ],
      },
    },
  });

  test.each([
    [8, 0, 100],
    [2, 6, 25],
    [0, 8, 0],
  ])('of %d actual and %d remaining hours gives %d% when no task has a percent', (actual, remaining, expected) => {
    expect(importPlan([{}], buildWork(actual, remaining)).tasks[0].percentComplete).toBe(expected);
  });

  test('does not override a stated percent', () => {
    expect(importPlan([{ PercentComplete: 50 }], buildWork(8, 0)).tasks[0].percentComplete).toBe(50);
  });
});

test('a hyperlink is appended to the notes', () => {
  const { tasks } = importPlan([{ Notes: 'See drawing', HyperlinkAddress: 'https://example.com/a' }]);

  expect(tasks[0].notes).toBe('See drawing\n\nhttps://example.com/a');
});

test('the email address of a resource is reported as omitted', () => {
  const Resources = { Resource: { UID: 1, Name: 'Crew', EmailAddress: 'crew@example.com' } };

  expect(importPlan([], { Resources }).warningCodes).toEqual(['resource-details']);
});

test('a task keeps an overlong name in its notes', () => {
  const name = 'x'.repeat(300);

  expect(importPlan([{ Name: name }]).tasks[0].notes).toBe(name);
});
