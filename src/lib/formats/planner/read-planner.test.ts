import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';

function importBody(body: string, calendarId = 1) {
  const xml = `<project name="Hall" mrproject-version="2" project-start="20270104T000000Z" calendar="${calendarId}">${body}</project>`;
  const { project, warnings } = importContent(xml).outcomes.keep;
  return { project, warnings, tasks: project.tasks };
}

test('nested tasks give the outline, with notes and progress', () => {
  const { project, tasks } = importBody(`<tasks>
    <task id="1" name="S"><task id="2" name="Pr&#xFC;fung" note="a&#10;b" work="57600" percent-complete="50"/></task>
    <task id="3" name="M" type="milestone" work="0"/></tasks>`);

  expect(listTaskRows(project).map(({ level }) => level)).toEqual([1, 2, 1]);
  expect(tasks).toMatchObject([
    { type: 'summary' },
    { name: 'Prüfung', notes: 'a\nb', durationDays: 2, percentComplete: 50 },
    { type: 'milestone' },
  ]);
});

test.each([
  ['fixed-work', 2],
  ['fixed-duration', 5],
])('a %s task with 150%% assigned lasts %i days', (scheduling, durationDays) => {
  const { tasks } =
    importBody(`<tasks><task id="1" name="A" work="86400" duration="144000" scheduling="${scheduling}"/></tasks>
    <resources><resource id="1" name="Ann" type="1"/><resource id="2" name="Bob" type="1"/></resources>
    <allocations><allocation task-id="1" resource-id="1" units="100"/><allocation task-id="1" resource-id="2" units="50"/></allocations>`);

  expect(tasks[0].durationDays).toBe(durationDays);
});

test('without a work start, a start after working hours is on the next working day', () => {
  const { project } = importBody(
    '<tasks><task id="1" name="A" work="28800" start="20270108T170000Z" end="20270112T000000Z"/></tasks>',
  );

  expect(listTaskRows(project)).toMatchObject([{ start: '2027-01-11', finish: '2027-01-11' }]);
});

test.each(['FS', 'SS'])('an %s lag is in calendar days', (type) => {
  const { project } = importBody(`<tasks>
    <task id="1" name="A" type="milestone" start="20270108T170000Z" end="20270108T170000Z"/>
    <task id="2" name="B" work="28800"><predecessors>
      <predecessor id="1" predecessor-id="1" type="${type}" lag="259200"/>
    </predecessors></task></tasks>`);

  expect(project.dependencies).toMatchObject([{ type, lagDays: 3, isElapsed: true }]);
});

test('a constraint applies to a task but not to a summary', () => {
  const constraint = '<constraint type="must-start-on" time="20270111T000000Z"/>';
  const { tasks } = importBody(
    `<tasks><task id="1" name="S">${constraint}<task id="2" name="A">${constraint}</task></task></tasks>`,
  );

  expect(tasks).toMatchObject([{ constraintType: 'ASAP' }, { constraintType: 'MSO', constraintDate: '2027-01-11' }]);
});

test('a derived calendar inherits what it does not override', () => {
  const { project } = importBody(
    `<calendars><calendar id="1" name="Base">
      <default-week mon="0" tue="0" wed="0" thu="0" fri="0" sat="1" sun="1"/>
      <overridden-day-types><overridden-day-type id="0"><interval start="0900" end="1630"/></overridden-day-type></overridden-day-types>
      <days><day date="20270106" type="day-type" id="1"/></days>
      <calendar id="2" name="Site">
        <default-week mon="1" tue="2" wed="2" thu="2" fri="2" sat="3" sun="2"/>
        <overridden-day-types><overridden-day-type id="3"><interval start="2000" end="0000"/></overridden-day-type></overridden-day-types>
        <days><day date="20270110" type="day-type" id="0"/></days>
      </calendar></calendar></calendars>`,
    2,
  );

  const [site, base] = project.calendars;
  expect(project).toMatchObject({ calendarId: site.id, hoursPerDay: 7.5 });
  expect(site).toMatchObject({
    baseId: base.id,
    week: [null, [], null, null, null, null, [{ start: 1200, end: 1440 }]],
    exceptions: [{ start: '2027-01-10', intervals: [{ start: 540, end: 990 }] }],
  });
  expect(base.exceptions).toMatchObject([{ start: '2027-01-06', intervals: [] }]);
});

test('the allocation of a material is its quantity', () => {
  const { project } = importBody(`<tasks><task id="1" name="A" work="28800"/></tasks>
    <resources><resource id="1" name="Sand" type="2" std-rate="12.5"/></resources>
    <allocations><allocation task-id="1" resource-id="1" units="300"/></allocations>`);

  expect(project.resources).toMatchObject([{ type: 'material', stdRate: 1250 }]);
  expect(project.assignments).toMatchObject([{ quantity: 3 }]);
});

test('a resource works on the calendar that it names', () => {
  const { project } = importBody(`<calendars><calendar id="1" name="Default"/><calendar id="2" name="Site"/></calendars>
    <resources><resource id="1" name="Ann" type="1" calendar="2"/></resources>`);

  expect(project.resources[0].calendar?.baseId).toBe(project.calendars[1].id);
});

test('a task property is a custom field, named by its label', () => {
  const { project, tasks } =
    importBody(`<properties><property name="zone" type="text" owner="task" label="Zone"/></properties>
    <tasks><task id="1" name="A"><properties><property name="zone" value="North"/></properties></task></tasks>`);

  expect(project.customFields).toMatchObject([{ name: 'Zone' }]);
  expect(Object.values(tasks[0].customValues)).toEqual(['North']);
});

test('the notes of a resource are reported', () => {
  const { warnings } = importBody('<resources><resource id="1" name="Ann" type="1" note="Part time"/></resources>');

  expect(warnings).toMatchObject([{ code: 'resource-details', subjects: ['Ann'] }]);
});

test.each([
  ['a task tag in a comment', '<!-- <task id="9"> --><task id="1" name="A"/>', 'A'],
  ['a > in a name', '<task id="1" name="A > B"/>', 'A > B'],
])('%s does not change the outline', (_, markup, name) => {
  const { tasks } = importBody(`<tasks>${markup}<task id="2" name="C"/></tasks>`);

  expect(tasks).toMatchObject([{ name, type: 'task' }, { name: 'C' }]);
});

test.each(['<task id="1">', '</task>'])('the unbalanced tag %s is refused', (tag) => {
  expect(() => importBody(`<tasks>${tag}</tasks>`)).toThrow(matchReason(/damaged/));
});

test('a file over the task limit is refused with that limit', () => {
  expect(() => importBody(`<tasks>${'<task id="1"/>'.repeat(20_001)}</tasks>`)).toThrow(matchReason(/20,000 tasks/));
});
