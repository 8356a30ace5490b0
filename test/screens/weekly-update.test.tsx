import { buildSiteProject } from '@test/builders/site-project';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp, renderProject, type RenderedApp } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, pressText, selectSegment, typeText } from '@test/support/user-actions';
import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getTask } from '@/lib/model/outline';

function answerTask(taskName: string, answer: string): Promise<void> {
  return selectSegment(`Progress of ${taskName}`, answer, `Update of ${taskName}`);
}

async function openUpdate({ services }: RenderedApp, today: string): Promise<void> {
  services.clock.setToday(today);
  act(() => services.foreground.setForeground(true));
  await advanceTime();
  await pressControl(/^Update · \d due$/);
}

async function saveRestAsPlanned(): Promise<void> {
  await pressControl('Rest as planned');
  await pressControl('Save update');
}

function renderUpdate(today = '2027-01-11'): Promise<RenderedApp> {
  return renderProject(buildSiteProject(), 'update', { today });
}

async function runFourUpdates(): Promise<RenderedApp> {
  const app = await renderProject(buildSiteProject(), 'overview');

  await openUpdate(app, '2027-01-11');
  await saveRestAsPlanned();

  // Walls has 5 days left. With 7, it takes Sat 23 and Mon 25 too, which costs Roof only the Monday.
  await openUpdate(app, '2027-01-18');
  await answerTask('Walls', 'Days left');
  await pressControl('More days left for Walls');
  await pressControl('More days left for Walls');
  await pressControl('Weather');
  await pressControl('Add a note on Walls');
  await typeText('Note', 'Frost');
  await pressControl('Done');
  await pressControl('Save update');

  await openUpdate(app, '2027-01-25');
  await saveRestAsPlanned();

  await openUpdate(app, '2027-02-01');
  await answerTask('Roof', 'Not started');
  await pressControl('Materials');
  await saveRestAsPlanned();
  return app;
}

test('four weekly updates record the expected figures', async () => {
  const app = await runFourUpdates();

  const { history, log } = app.getProject();
  expect(history).toMatchObject([
    { statusDate: '2027-01-11', finish: '2027-01-29', percentComplete: 27, pv: 120_000, ev: 120_000, ac: 120_000 },
    { statusDate: '2027-01-18', finish: '2027-02-01', percentComplete: 50, pv: 240_000, ev: 220_000, ac: 220_000 },
    { statusDate: '2027-01-25', finish: '2027-02-01', percentComplete: 73, pv: 340_000, ev: 323_200, ac: 323_200 },
    { statusDate: '2027-02-01', finish: '2027-02-05', percentComplete: 77, pv: 440_000, ev: 340_000, ac: 340_000 },
  ]);
  expect(log).toMatchObject([
    { date: '2027-01-18', taskId: 'Walls', reason: 'weather', note: 'Frost', taskLostDays: 2, projectLostDays: 1 },
    { date: '2027-02-01', taskId: 'Roof', reason: 'materials', note: '', taskLostDays: 4, projectLostDays: 4 },
  ]);
});

test('after four weekly updates, Overview shows the finish with its cause', async () => {
  await runFourUpdates();

  expect(screen.getByLabelText('Finishes Fri 5 Feb, 5 days after baseline')).toBeOnTheScreen();
  expect(screen.getByText('Roof slipped 4 days: Materials')).toBeOnTheScreen();
  expect(screen.getByText('Was due Fri 29 Jan · Materials')).toBeOnTheScreen();
});

test('after four weekly updates, History shows the figures of an earlier one', async () => {
  await runFourUpdates();

  await pressControl(/^History/);

  expect(screen.getByText('Finish 1 Feb · SPI 0.92 · CPI 1.00')).toBeOnTheScreen();
});

test('a delay’s note is typed in the input that moves its sheet above the keyboard', async () => {
  const SheetTextInput = (props) => <TextInput {...props} testID="sheet-input" />;
  const services = { ...createFakeServices(), SheetTextInput };
  await renderProject(buildSiteProject(), 'update', { today: '2027-01-18', services });
  await answerTask('Walls', 'Not started');

  await pressControl('Add a note on Walls');

  expect(screen.getByTestId('sheet-input')).toHaveAccessibleName('Note');
});

test('an update as planned is saved as On track in three taps', async () => {
  await renderProject(buildSiteProject(), 'overview', { today: '2027-01-11' });

  await pressControl('Update · 2 due');
  await pressControl('Rest as planned');
  await pressControl('Save update');

  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^SPI 1.00/)).toBeOnTheScreen();
});

test('the footer shows the finish before anything is saved', async () => {
  const app = await renderUpdate();

  await answerTask('Dig', 'Not started');

  expect(screen.getByLabelText(/5 days later, Fri 5 Feb/)).toBeOnTheScreen();
  expect(app.getProject().statusDate).toBeNull();
});

test('“Rest as planned” does not start work that waits for a delayed task', async () => {
  await renderUpdate();
  await answerTask('Dig', 'Days left');

  await pressControl('Rest as planned');

  expect(screen.getByText(/^Waits for Dig/)).toBeOnTheScreen();
});

test('saving asks before it records tasks that have no answer', async () => {
  const app = await renderUpdate();

  await pressControl('Save update');
  expect(app.getProject().statusDate).toBeNull();
  await answerDialog('Save');

  expect(getTask(app.getProject(), 'Dig').actualFinish).toBe('2027-01-08T17:00');
});

test('one Undo reverts the whole update', async () => {
  const app = await renderUpdate();
  const project = app.getProject();
  await answerTask('Dig', 'Not started');
  await saveRestAsPlanned();

  await pressText('Undo');

  expect(app.getProject()).toEqual(project);
});

test('Undo keeps the answers of the update', async () => {
  await renderUpdate();
  await answerTask('Dig', 'Not started');
  await saveRestAsPlanned();

  await pressText('Undo');
  await pressControl('Update · 2 due');

  expect(screen.getByText('2 of 2 answered')).toBeOnTheScreen();
});

test('answers persist after a restart', async () => {
  const { services, unmount } = await renderUpdate();
  await answerTask('Dig', 'Days left');
  await pressControl('More days left for Dig');
  act(() => services.foreground.setForeground(false));
  await advanceTime();
  unmount();

  await renderApp({ services });
  await pressControl(/^Test plan,/);
  await pressControl('Update · 2 due');

  expect(screen.getByText('2 days left')).toBeOnTheScreen();
});

test('the full form’s changes are saved with the update, at its date', async () => {
  const app = await renderUpdate('2027-01-13');

  await pressControl(/^Walls, Planned/);
  await pressControl('Mark done');
  expect(getTask(app.getProject(), 'Walls').actualFinish).toBeNull();
  await saveRestAsPlanned();

  expect(getTask(app.getProject(), 'Walls').actualFinish).toBe('2027-01-13');
});

test('the full form previews the delay of the work that waits for its task', async () => {
  await renderUpdate('2027-01-27');

  await pressControl(/^Walls, Planned/);
  await typeText('Days left', '1');

  expect(screen.getByText(/^Project finishes 3 days later/)).toBeOnTheScreen();
});

test('an update cannot end before the status date', async () => {
  await renderProject(buildSiteProject({ statusDate: '2027-01-06' }), 'update', { today: '2027-01-11' });

  await pressControl(/^Change the date of the update/);
  await pickDate('Choose a date', '2027-01-04');

  expect(screen.getByText('Choose Wed 6 Jan or a later day')).toBeOnTheScreen();
  expect(screen.getByText('Update to Mon 11 Jan')).toBeOnTheScreen();
});

test('before the work begins, nothing is due', async () => {
  await renderUpdate('2027-01-01');

  expect(screen.getByText('Nothing was due')).toBeOnTheScreen();
});
