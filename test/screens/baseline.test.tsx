import { addBaseline, buildBaselinedProject, buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { renderProject } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { deleteTasks } from '@/lib/edits/delete-tasks';

const NO_BASELINE_TEXT = 'Save a baseline to see earned value';

/** A was baselined at 2 days and now takes 4; B was added later. */
const CHANGED_PROJECT = buildBaselinedProject({ tasks: { A: 4, B: 1 } }, { tasks: { A: 2 } });

const listBaselineDurations = (project) => project.baselines[0].tasks.map(({ durationDays }) => durationDays);

async function chooseBaselineAction(label: string): Promise<void> {
  await pressControl(/^Baselines:/);
  await pressControl('Actions for Baseline');
  await pressControl(label);
}

test('acceptance check 7: health is red at an SPI and CPI of 0.80', async () => {
  await renderProject(buildEarnedValueProject(40, 50_000), 'overview', { today: '2027-01-08' });
  expect(screen.getByText('Off track')).toBeOnTheScreen();
});

test('acceptance check 7: the table shows PV 500, EV 400, SPI 0.80 and CPI 0.80', async () => {
  await renderProject(buildEarnedValueProject(40, 50_000), 'overview', { today: '2027-01-08' });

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
  await renderProject(
    buildBaselinedProject({ tasks: { Site: { children: { A: 2 } }, B: { fixedCost: 100 } } }),
    'baseline',
  );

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

  expect(screen.getByLabelText(/^Project: Done/)).toBeOnTheScreen();
});

test.each([
  ['Overwrite', [4, 1]],
  ['Cancel', [2]],
])('answering %s to overwriting leaves the baseline durations %j', async (answer, expectedDurations) => {
  const app = await renderProject(CHANGED_PROJECT, 'baseline');

  await chooseBaselineAction('Overwrite');
  await answerDialog(answer);

  expect(listBaselineDurations(app.getProject())).toEqual(expectedDurations);
});

test('only the new tasks can be added to the baseline', async () => {
  const app = await renderProject(CHANGED_PROJECT, 'baseline');

  await pressControl(/^Add 1 new task/);

  expect(listBaselineDurations(app.getProject())).toEqual([2, 1]);
});

test('deleting the only baseline shows the empty state', async () => {
  await renderProject(CHANGED_PROJECT, 'baseline');

  await chooseBaselineAction('Delete');
  await answerDialog('Delete');

  expect(screen.getByText(NO_BASELINE_TEXT)).toBeOnTheScreen();
});

test('the empty state navigates to the Gantt tab', async () => {
  const app = await renderProject(buildProject(), 'baseline');

  await pressControl('Add tasks first');

  expect(app.getPathname()).toBe('/project/project-1/gantt');
  expect(screen.queryByText(NO_BASELINE_TEXT, { includeHiddenElements: true })).toBeNull();
});

test('switching to the start of the status date excludes that day from the planned value', async () => {
  await renderProject(buildEarnedValueProject(40), 'baseline');

  await fireEvent(screen.getByLabelText('Count that day’s work as due'), 'valueChange', false);

  expect(screen.getByLabelText(/^Project: PV 400,/)).toBeOnTheScreen();
});

test('a baseline with no costs shows percentages and date variances', async () => {
  await renderProject(CHANGED_PROJECT, 'baseline', { today: '2027-01-05' });

  expect(screen.getByLabelText('Planned by now: 40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('A: Done 0%, Planned 50%, Finish +2d')).toBeOnTheScreen();
});

test('a deleted task is listed with its planned value', async () => {
  const project = buildBaselinedProject({ tasks: { A: 1, Survey: { fixedCost: 25_000 } } });

  await renderProject(deleteTasks(project, ['Survey']), 'baseline', { today: '2027-01-05' });

  expect(screen.getByText('Survey')).toBeOnTheScreen();
  expect(screen.getByText('PV US$250')).toBeOnTheScreen();
});

describe('named baselines', () => {
  test('a new baseline takes the typed name and becomes active', async () => {
    await renderProject(CHANGED_PROJECT, 'baseline');

    await pressControl(/^Baselines:/);
    await pressControl('New baseline');
    await typeText('Name', 'After the flood');
    await pressControl('Save');

    expect(screen.getByLabelText(/^Baselines: After the flood/)).toBeOnTheScreen();
  });

  test('choosing another baseline measures against it', async () => {
    await renderProject(addBaseline(CHANGED_PROJECT, 'baseline-2'), 'baseline');

    await pressControl(/^Baselines:/);
    await pressControl(/^Baseline, Saved/);

    expect(screen.getByText(/^2 days after baseline/)).toBeOnTheScreen();
  });

  test('a baseline can be renamed', async () => {
    const app = await renderProject(CHANGED_PROJECT, 'baseline');

    await chooseBaselineAction('Rename');
    await typeText('Name', 'Contract');
    await pressControl('Save');

    expect(app.getProject().baselines[0].name).toBe('Contract');
  });

  test('a duplicate name shows an error at the field', async () => {
    await renderProject(addBaseline(CHANGED_PROJECT, 'baseline-2'), 'baseline');

    await chooseBaselineAction('Rename');
    await typeText('Name', 'Baseline 2');
    await pressControl('Save');

    expect(screen.getByText('Another baseline has this name')).toBeOnTheScreen();
  });
});
