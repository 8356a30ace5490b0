import { importContent, listTaskRows } from '@test/builders/file-exchange';

import { getCosts } from '../../analysis/cost';
import { createRulesFromDayLengths } from '../../model/calendars';
import { getActiveBaseline } from '../../model/records';

const TASK = '<task id="0" name="A" start="2027-01-04" duration="2"/>';

function importBody(tasks: string, otherElements = '') {
  const xml = `<project name="Hall" version="3.2" view-date="2027-01-04"><tasks>${tasks}</tasks>${otherElements}</project>`;
  const { project, warnings } = importContent(xml).outcomes.keep;
  return { project, warnings, tasks: project.tasks, rows: listTaskRows(project) };
}

test('nested tasks give the outline, with notes and progress', () => {
  const { tasks, rows } = importBody(`<task id="0" name="S" start="2027-01-07" duration="3">
    <task id="1" name="A" start="2027-01-07" duration="3" complete="40"><notes><![CDATA[a <b>]]></notes></task></task>`);

  expect(rows[1]).toEqual({ name: 'A', level: 2, start: '2027-01-07', finish: '2027-01-11' });
  expect(tasks[1]).toMatchObject({ notes: 'a <b>', percentComplete: 40 });
});

test('the indentation around a note is trimmed', () => {
  const indentation = `\n${' '.repeat(16)}`;

  const { tasks } = importBody(
    `<task id="0" name="A"><notes>${indentation}<![CDATA[a\n b]]>${indentation}</notes></task>`,
  );

  expect(tasks[0].notes).toBe('a\n b');
});

test.each([
  [1, 'SS'],
  [2, 'FS'],
  [3, 'FF'],
  [4, 'SF'],
])('a link of type %i is %s, from the task that lists it', (code, type) => {
  const { project, tasks } =
    importBody(`<task id="0" name="A" duration="5"><depend id="1" type="${code}" difference="-1"/></task>
    <task id="1" name="B" duration="1"/>`);

  expect(project.dependencies).toMatchObject([
    { predecessorId: tasks[0].id, successorId: tasks[1].id, type, lagDays: -1 },
  ]);
});

test.each([
  [1, 'SNET'],
  [0, 'ASAP'],
])('a third date with constraint %i gives %s', (code, constraintType) => {
  const { tasks } = importBody(
    `<task id="0" name="A" start="2027-01-04" duration="1" thirdDate="2027-01-04" thirdDate-constraint="${code}"/>`,
  );

  expect(tasks[0].constraintType).toBe(constraintType);
});

test.each([0, 100])('a milestone at %i%% that follows a finish is at the start of the next working day', (percent) => {
  const { rows, tasks, warnings } =
    importBody(`<task id="0" name="A" start="2027-01-04" duration="5"><depend id="1" type="2"/></task>
    <task id="1" name="M" meeting="true" start="2027-01-11" duration="0" complete="${percent}"/>`);

  expect(rows[1].start).toBe('2027-01-11');
  expect(tasks[1]).toMatchObject({ isStartMilestone: true, constraintType: 'ASAP', pinnedDates: null });
  expect(warnings).toEqual([]);
});

test('an unlinked milestone keeps its date', () => {
  expect(
    importBody(`${TASK}<task id="1" name="M" meeting="true" start="2027-01-11" duration="1"/>`).rows[1].start,
  ).toBe('2027-01-11');
});

test.each([
  ['<default-week sun="0" mon="0" tue="0" wed="0" thu="0" fri="1" sat="1"/>', [0, 1, 2, 3, 4]],
  [
    '<calendar id="1"><default-week sun="1" mon="0" tue="0" wed="0" thu="0" fri="0" sat="0"/></calendar>',
    [1, 2, 3, 4, 5, 6],
  ],
  ['<default-week sun="1" sat="1"/><only-show-weekends value="true"/>', [0, 1, 2, 3, 4, 5, 6]],
])('the week %s is read', (week, workingDays) => {
  const { project } = importBody(TASK, `<calendars><day-types>${week}</day-types></calendars>`);

  expect(project.calendars[0].week).toEqual(createRulesFromDayLengths({ workingDays }).week);
});

test('a yearly holiday repeats past the plan, except where a dated event overrides it', () => {
  const { project } = importBody(
    TASK,
    `<calendars><date year="2028" month="5" date="1" type="WORKING_DAY"/><date year="" month="5" date="1"/>
      <date year="2027" month="3" date="1" type="NEUTRAL"/></calendars>`,
  );

  expect(project.calendars[0].exceptions.map(({ start, intervals }) => [start, intervals.length > 0])).toEqual([
    ['2027-05-01', false],
    ['2028-05-01', true],
    ['2029-05-01', false],
  ]);
});

describe('a resource with a vacation', () => {
  const importVacation = (start: string, end: string) =>
    importBody(
      TASK,
      `<resources><resource id="0" name="Ann"/></resources><allocations><allocation task-id="0" resource-id="0"/></allocations>
      <vacations><vacation start="${start}" end="${end}" resourceid="0"/></vacations>`,
    );

  test('has days off up to the day before its end', () => {
    expect(importVacation('2027-02-01', '2027-02-08').project.resources[0].calendar?.exceptions).toMatchObject([
      { start: '2027-02-01', finish: '2027-02-07', intervals: [] },
    ]);
  });

  test('does not lengthen a task that runs through it', () => {
    const { tasks, rows } = importVacation('2027-01-05', '2027-01-06');

    expect(tasks[0]).toMatchObject({ durationDays: 2, ignoresResourceCalendars: true, pinnedDates: null });
    expect(rows[0].finish).toBe('2027-01-05');
  });
});

test('a custom property has its default value on a task with none', () => {
  const { project, tasks } = importBody(`<taskproperties><taskproperty id="tpd3" name="name" type="default"/>
    <taskproperty id="tpc0" name="Zone" type="custom" valuetype="text" defaultvalue="Site"/></taskproperties>${TASK}
    <task id="1" name="B"><customproperty taskproperty-id="tpc0" value="North"/></task>`);

  expect(project.customFields).toMatchObject([{ name: 'Zone' }]);
  expect(tasks.map(({ customValues }) => Object.values(customValues))).toEqual([['Site'], ['North']]);
});

test.each([
  ['true', 40_000],
  ['false', 100_000],
])('with cost-calculated %s, a task with a daily rate and an entered cost costs %i', (isCalculated, cost) => {
  const { project } = importBody(
    `<task id="0" name="A" start="2027-01-04" duration="2" cost-manual-value="1000" cost-calculated="${isCalculated}"/>`,
    `<resources><resource id="0" name="Ann"><rate name="standard" value="400"/></resource></resources>
    <allocations><allocation task-id="0" resource-id="0" load="50.0"/></allocations>`,
  );

  expect(getCosts(project).projectCost).toBe(cost);
});

test('the latest baseline is active', () => {
  const { project } = importBody(
    TASK,
    `<previous><previous-tasks name="Bid"><previous-task id="0" start="2027-01-04" duration="1"/></previous-tasks>
      <previous-tasks name="Contract"><previous-task id="0" start="2027-01-08" duration="2"/></previous-tasks></previous>`,
  );

  expect(getActiveBaseline(project)?.tasks).toMatchObject([
    { start: '2027-01-08', finish: '2027-01-11', durationDays: 2 },
  ]);
});

test('every baseline is imported', () => {
  const { project } = importBody(
    TASK,
    `<previous><previous-tasks name="Bid"><previous-task id="0" start="2027-01-04" duration="1"/></previous-tasks>
      <previous-tasks name="Contract"><previous-task id="0" start="2027-01-08" duration="2"/></previous-tasks></previous>`,
  );

  expect(project.baselines.map(({ name }) => name)).toEqual(['Contract', 'Bid']);
});

test.each([0, 100])('a summary that closes with an unlinked milestone at %i%% keeps its finish', (percent) => {
  const { rows } = importBody(`<task id="0" name="S" start="2027-01-04" duration="2">
    <task id="1" name="M" meeting="true" start="2027-01-06" duration="0" complete="${percent}"/>
    <task id="2" name="A" start="2027-01-04" duration="2"/></task>`);

  expect(rows.map(({ finish }) => finish)).toEqual(['2027-01-05', '2027-01-06', '2027-01-05']);
});

test.each([
  ['https://example.com/a%20b', 'https://example.com/a%20b'],
  ['https%3A%2F%2Fexample.com%2Fa', 'https://example.com/a'],
  ['http://', ''],
])('the web link %s gives the notes %j', (webLink, expected) => {
  expect(importBody(`<task id="0" name="A" webLink="${webLink}"/>`).tasks[0].notes).toBe(expected);
});
