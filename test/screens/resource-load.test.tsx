import { buildProject } from '@test/builders/build-project';
import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { renderProject } from '@test/support/render-app';
import { pickDate, pressControl, selectSegment } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

import { createDerivedRules } from '@/lib/model/calendars';
import { lightColors } from '@/theme';

const LOAD_PATH = 'resources?view=load';
const CELL_LABEL = /, [\d.]+ of [\d.]+(, overloaded)?$/;
const OVERLOADED_CELL_LABEL = /2.0 of 1.0, overloaded$/;
const IN_JUNE = { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-06-07' } as const;

describe('acceptance check 6: two overlapping tasks at 1.0 on a resource with max 1.0', () => {
  test('show 2.0 on the overlap days, shaded', async () => {
    await renderProject(buildOverloadedProject(), 'resources');

    await selectSegment('View', 'Load');

    expect(screen.getAllByText('2.0')).toHaveLength(2);
    for (const cell of screen.getAllByLabelText(OVERLOADED_CELL_LABEL))
      expect(cell).toHaveStyle({ backgroundColor: lightColors.red });
    expect(screen.getByLabelText(/1.0 of 1.0$/)).toHaveStyle({ backgroundColor: lightColors.accentTint });
  });

  test('have their days listed', async () => {
    await renderProject(buildOverloadedProject(), LOAD_PATH);

    expect(screen.getByLabelText(/^Crew, Mon.* 4.* – Tue.* 5.* · 2.0 of 1.0$/)).toBeOnTheScreen();
  });

  test('raise a warning in Diagnostics', async () => {
    await renderProject(buildOverloadedProject(), 'diagnostics');

    expect(screen.getByText(/Crew.* overloaded/)).toBeOnTheScreen();
  });
});

test('a cell opens the tasks that contribute to it', async () => {
  await renderProject(buildOverloadedProject(), LOAD_PATH);

  await pressControl(OVERLOADED_CELL_LABEL);

  expect(screen.getByText('2.0 needed, 1.0 available')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wiring, .* no float, 1.0$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Alarms, .* 1 day of float, 1.0$/)).toBeOnTheScreen();
});

test('a listed day far from the view is drawn and selected when tapped', async () => {
  await renderProject(buildOverloadedProject({ tasks: { Setup: 1, Wiring: IN_JUNE, Alarms: IN_JUNE } }), LOAD_PATH);
  expect(screen.queryByLabelText(OVERLOADED_CELL_LABEL)).toBeNull();

  await pressControl(/^Crew, .* · 2.0 of 1.0$/);

  expect(screen.getAllByLabelText(OVERLOADED_CELL_LABEL, { includeHiddenElements: true })[0]).toBeSelected();
});

test('a listed day opens the tasks that contribute to it', async () => {
  await renderProject(buildOverloadedProject(), LOAD_PATH);

  await pressControl(/^Crew, .* · 2.0 of 1.0$/);

  expect(screen.getByText('Crew · Mon 4 Jan')).toBeOnTheScreen();
});

test('the month button goes to a picked date', async () => {
  await renderProject(buildOverloadedProject({ tasks: { Setup: 1, Wiring: IN_JUNE, Alarms: IN_JUNE } }), LOAD_PATH);

  await pickDate(/go to date$/, '2027-06-07');

  expect(screen.getAllByLabelText(OVERLOADED_CELL_LABEL)).toHaveLength(2);
});

test('a link opens the sheet of its cell', async () => {
  await renderProject(buildOverloadedProject(), `${LOAD_PATH}&resourceId=Crew&day=2027-01-06`);

  expect(screen.getByText('1.0 needed, 1.0 available')).toBeOnTheScreen();
});

test('an overload before the status date is shaded but not listed', async () => {
  await renderProject(buildOverloadedProject({ statusDate: '2027-01-06', isStatusDateApplied: false }), LOAD_PATH);

  expect(screen.getAllByLabelText(OVERLOADED_CELL_LABEL)).toHaveLength(2);
  expect(screen.getByText('The shaded days are before the status date')).toBeOnTheScreen();
});

test('with no status date, an overload before today is shaded lightly and not listed', async () => {
  await renderProject(buildOverloadedProject({ start: '2026-12-28' }), LOAD_PATH);

  expect(screen.getAllByLabelText(OVERLOADED_CELL_LABEL)[0]).toHaveStyle({ backgroundColor: lightColors.redTint });
  expect(screen.getByText('The shaded days are in the past')).toBeOnTheScreen();
});

test('a small overload is shown with enough decimals to exceed the max', async () => {
  await renderProject(buildOverloadedProject({ assignments: [['Wiring', 'Crew', { units: 1.004 }]] }), LOAD_PATH);

  await pressControl(/^Crew, Mon 4 Jan, 1.004 of/);

  expect(screen.getByText('1.004 needed, 1.000 available')).toBeOnTheScreen();
});

test('a resource that manages its own labour has load but no overload', async () => {
  await renderProject(buildOverloadedProject({ resources: { Crew: { managesOwnLabor: true } } }), LOAD_PATH);

  expect(screen.getByLabelText('Crew, Mon 4 Jan, 2.0')).toHaveStyle({ backgroundColor: lightColors.accentTint });
});

test('Load is still shown after a visit to another tab', async () => {
  await renderProject(buildOverloadedProject(), 'resources');
  await selectSegment('View', 'Load');

  await pressControl('Overview');
  await pressControl('Resources');

  expect(screen.getByLabelText('Level')).toBeOnTheScreen();
});

test('the sheet of a day off shows its name', async () => {
  const exceptions = [{ name: 'Training', start: '2027-01-05', finish: '2027-01-05', intervals: [] }];
  const resources = { Crew: { calendar: createDerivedRules({ exceptions }) } };
  await renderProject(buildOverloadedProject({ resources }), LOAD_PATH);

  await pressControl('Crew, Tue 5 Jan, day off');

  expect(screen.getByLabelText('Day off, Training')).toBeOnTheScreen();
});

test('work on a task’s own calendar gets weekend columns', async () => {
  const project = buildOverloadedProject({
    calendars: { weekends: { workingDays: [0, 6] } },
    tasks: { Wiring: 3, Alarms: { durationDays: 2, calendarId: 'weekends' } },
  });

  await renderProject(project, LOAD_PATH);

  expect(screen.getByLabelText('Crew, Sat 9 Jan, 1.0 of 1.0')).toBeOnTheScreen();
});

describe('the week view', () => {
  test('gives each week its hours and its peak', async () => {
    await renderProject(buildOverloadedProject(), LOAD_PATH);

    await pressControl('Weeks');

    expect(screen.getByLabelText(/^Crew, .*, 40 h, peak 2.0 of 1.0, overloaded$/)).toBeOnTheScreen();
  });

  test('opens the tasks of the whole week', async () => {
    await renderProject(buildOverloadedProject({ dependencies: [['Wiring', 'Alarms']] }), LOAD_PATH);
    await pressControl('Weeks');

    await pressControl(/peak 1.0 of 1.0$/);

    expect(screen.getAllByLabelText(/^(Wiring|Alarms), /)).toHaveLength(2);
  });
});

test('with more resources than fit, the list of overloads opens on request', async () => {
  const resources = Object.fromEntries(
    ['Crew', ...Array.from({ length: 40 }, (_, index) => `R${index}`)].map((id) => [id, {}]),
  );
  await renderProject(buildOverloadedProject({ resources }), LOAD_PATH);
  expect(screen.queryByLabelText(/ · 2.0 of 1.0$/)).toBeNull();

  await pressControl('Overloaded days, 2');

  expect(screen.getByLabelText(/ · 2.0 of 1.0$/)).toBeOnTheScreen();
});

test('of 500 resources over ten years, only the cells near the view are drawn', async () => {
  const resourceIds = Array.from({ length: 500 }, (_, index) => `Crew ${index}`);
  const project = buildProject({
    tasks: { Programme: 2600 },
    resources: Object.fromEntries(resourceIds.map((id) => [id, {}])),
    assignments: resourceIds.map((id) => ['Programme', id]),
  });

  await renderProject(project, LOAD_PATH);

  expect(screen.getAllByLabelText(CELL_LABEL).length).toBeLessThan(700);
});
