import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, pressText, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { getTask } from '@/lib/model/outline';

const TODAY = '2027-01-06';

const PROJECT = buildProject({
  statusDate: TODAY,
  tasks: {
    Site: { children: { Dig: { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' }, Survey: 1, Dug: 0 } },
  },
  dependencies: [['Dig', 'Dug']],
  resources: { Diggers: { stdRate: 1000 }, Skip: { type: 'cost' } },
  assignments: [
    ['Dig', 'Diggers'],
    ['Dig', 'Skip', { actualCost: 12_050 }],
  ],
});

function renderProgress(taskId = 'Dig') {
  return renderProject(PROJECT, `progress/${taskId}`, { today: TODAY });
}

test('the step buttons change the percent by 5', async () => {
  const app = await renderProgress();

  await pressControl('Increase percent complete');
  await pressControl('Increase percent complete');
  await pressControl('Decrease percent complete');
  await pressControl('Save update');

  expect(getTask(app.getProject(), 'Dig').percentComplete).toBe(45);
});

test('the slider at 100 fills in the actual finish', async () => {
  await renderProgress();

  fireEvent(screen.getByLabelText('Percent complete'), 'valueChange', 100);
  await advanceTime();

  expect(screen.getByLabelText('Actual finish, Wed 6 Jan')).toBeOnTheScreen();
});

test('the effect on the project finish shows before anything is saved', async () => {
  const app = await renderProgress();

  await typeText('Days left', '6');

  expect(screen.getByLabelText(/^Project finishes 3 days later, Wed 13 Jan/)).toBeOnTheScreen();
  expect(getTask(app.getProject(), 'Dig').durationDays).toBe(5);
});

test('the intermediate 0 of a typed 0.5 days left does not finish the task', async () => {
  const app = await renderProgress('Survey');

  await typeText('Days left', '0');
  await typeText('Days left', '0,5');
  await pressControl('Save');

  expect(getTask(app.getProject(), 'Survey')).toMatchObject({ remainingWork: { days: 0.5 }, actualFinish: null });
});

test.each(['-2', 'soon'])('%s days left is not saved', async (text) => {
  const app = await renderProgress();

  await typeText('Days left', text);
  await pressControl('Save');

  expect(app.getPathname()).toBe('/project/project-1/progress/Dig');
  expect(app.getProject()).toEqual(PROJECT);
});

test('Done as planned records the planned dates', async () => {
  const app = await renderProgress('Survey');

  await pressControl(/^Done as planned/);
  await pressControl('Save update');

  expect(getTask(app.getProject(), 'Survey')).toMatchObject({ actualStart: '2027-01-04', actualFinish: '2027-01-04' });
});

test('an actual finish before the actual start shows its error and blocks saving', async () => {
  const app = await renderProgress();

  await pickDate(/^Actual finish/, '2027-01-01');
  expect(screen.getByText('Actual finish cannot be earlier than actual start')).toBeOnTheScreen();
  await pressControl('Save');

  expect(app.getProject()).toEqual(PROJECT);
});

test('Mark done saves the costs and notes with it, as one undo step', async () => {
  const app = await renderProgress();

  await typeText('Actual cost of Diggers', '1 250,50');
  await typeText('Notes', 'Rock at 2 m');
  await pressControl('Mark done');

  expect(getTask(app.getProject(), 'Dig')).toMatchObject({ percentComplete: 100, notes: 'Rock at 2 m' });
  expect(app.getProject().assignments.map(({ actualCost }) => actualCost)).toEqual([125_050, 12_050]);
  expect(app.stores.openProject.getState().undoLabel).toBe('update Dig');
});

test.each([
  ['', null],
  ['0', 0],
])('the actual cost %p is saved as %p', async (text, expectedCost) => {
  const app = await renderProgress();

  await typeText('Actual cost of Skip', text);
  await pressControl('Save');

  expect(app.getProject().assignments[1].actualCost).toBe(expectedCost);
});

test('an unreadable cost blocks the save with an error', async () => {
  const app = await renderProgress();
  await typeText('Notes', 'Rock at 2 m');

  await typeText('Actual cost of Diggers', 'a lot');
  await pressControl('Mark done');

  expect(screen.getByText('Enter an amount, such as 1200')).toBeOnTheScreen();
  expect(app.getProject()).toEqual(PROJECT);
});

test('a refused save keeps the other typed values', async () => {
  await renderProgress();
  await typeText('Notes', 'Rock at 2 m');

  await typeText('Actual cost of Diggers', 'a lot');
  await pressControl('Mark done');

  expect(screen.getByDisplayValue('Rock at 2 m')).toBeOnTheScreen();
});

test('a blank cost beside an entered one shows a note that it counts as 0', async () => {
  await renderProgress();

  expect(screen.getByText('Once one cost is entered, a blank one counts as 0.')).toBeOnTheScreen();
});

test('a refused save names the invalid cost', async () => {
  await renderProgress();

  await typeText('Actual cost of Skip', '-5');
  await pressControl('Save');

  expect(screen.getByText('Check the actual cost of Skip')).toBeOnTheScreen();
});

test('an Undo while the form is open shows the restored progress', async () => {
  await renderProject(PROJECT, 'overview', { today: TODAY });
  await pressControl('Mark Dig done');
  await pressControl(/^Dig,/);

  await pressText('Undo');

  expect(screen.getByLabelText('Actual finish, Not finished')).toBeOnTheScreen();
});

test('closing with changes asks first', async () => {
  await renderProgress();
  await typeText('Notes', 'Rock at 2 m');

  await pressControl('Close');
  await answerDialog('Keep editing');

  expect(screen.getByDisplayValue('Rock at 2 m')).toBeOnTheScreen();
});

test('a milestone takes one actual date', async () => {
  const app = await renderProgress('Dug');

  await pickDate(/^Actual date/, '2027-01-05');
  await pressControl('Save');

  expect(getTask(app.getProject(), 'Dug')).toMatchObject({
    percentComplete: 100,
    actualStart: '2027-01-05',
    actualFinish: '2027-01-05',
  });
});

test.each([
  ['a summary', 'Site', 'Site is 33% done'],
  ['a deleted task', 'deleted', 'This task is no longer here'],
])('%s shows an explanation instead of a form', async (_description, taskId, expectedText) => {
  await renderProgress(taskId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
