import { buildProject } from '@test/builders/build-project';
import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { renderProject } from '@test/support/render-app';
import { pickDate, pressControl, selectSegment } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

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
