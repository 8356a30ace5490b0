import { buildBaselinedProject, buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { renderProject } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

const NO_BASELINE_TEXT = 'Save a baseline to see earned value';

/** A was baselined at 2 days and now takes 4; B was added later. */
const CHANGED_PROJECT = buildBaselinedProject({ tasks: { A: 4, B: 1 } }, { tasks: { A: 2 } });

const listBaselineDurations = (project) => project.baseline.tasks.map(({ durationDays }) => durationDays);

test('acceptance check 7: the table shows PV 500, EV 400, SPI 0.80 and CPI 0.80, and health is red', async () => {
  await renderProject(buildEarnedValueProject(40, 50_000), 'overview', { today: '2027-01-08' });
  expect(screen.getByText('Off track')).toBeOnTheScreen();

  await pressControl(/Open earned value$/);

  expect(screen.getByLabelText('Project: PV 500, EV 400, AC 500, SPI 0.80, CPI 0.80')).toBeOnTheScreen();
});

test('a row opens its exact budget and forecast cost', async () => {
  await renderProject(buildEarnedValueProject(40, 50_000), 'baseline');

  await pressControl(/^Project: PV/);

  expect(screen.getByText('US$1,000')).toBeOnTheScreen();
  expect(screen.getByText('US$1,250')).toBeOnTheScreen();
});

test('a summary has its own row, with a dash for an index whose denominator is 0', async () => {
  await renderProject(buildBaselinedProject({ tasks: { Site: { children: { A: 2 } } } }), 'baseline');

  expect(screen.getByLabelText('Site: PV 0, EV 0, AC 0, SPI —, CPI —')).toBeOnTheScreen();
});

test('changing the status date changes the planned value', async () => {
  await renderProject(buildEarnedValueProject(40), 'baseline');

  await pickDate(/^Status date/, '2027-01-05');

  expect(screen.getByLabelText(/^Project: PV 200,/)).toBeOnTheScreen();
});

test('saving the first baseline replaces the no-baseline text with the table', async () => {
  await renderProject(buildProject({ tasks: { A: 2 } }), 'baseline');
  expect(screen.getByText(NO_BASELINE_TEXT)).toBeOnTheScreen();

  await pressControl('Save baseline');

  expect(screen.getByLabelText(/^Project: PV/)).toBeOnTheScreen();
});

test.each([
  ['Overwrite', [4, 1]],
  ['Cancel', [2]],
])('answering %s to overwriting leaves the baseline durations %j', async (answer, expectedDurations) => {
  const app = await renderProject(CHANGED_PROJECT, 'baseline');

  await pressControl('Overwrite');
  await answerDialog(answer);

  expect(listBaselineDurations(app.getProject())).toEqual(expectedDurations);
});

test('only the new tasks can be added to the baseline', async () => {
  const app = await renderProject(CHANGED_PROJECT, 'baseline');

  await pressControl(/^Add 1 new task/);

  expect(listBaselineDurations(app.getProject())).toEqual([2, 1]);
});

test('clearing the baseline brings back the no-baseline text', async () => {
  await renderProject(CHANGED_PROJECT, 'baseline');

  await pressControl('Clear baseline');
  await answerDialog('Clear');

  expect(screen.getByText(NO_BASELINE_TEXT)).toBeOnTheScreen();
});

test('an empty project closes the screen and leads to the Gantt tab', async () => {
  const app = await renderProject(buildProject(), 'baseline');

  await pressControl('Add tasks first');

  expect(app.getPathname()).toBe('/project/project-1/gantt');
  expect(screen.queryByText(NO_BASELINE_TEXT, { includeHiddenElements: true })).toBeNull();
});
