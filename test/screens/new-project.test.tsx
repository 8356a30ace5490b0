import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, typeText } from '@test/support/user-actions';

import { createRulesFromDayLengths } from '@/lib/model/calendars';

async function openForm(options) {
  const app = await renderApp(options);
  await pressControl('New project');
  return app;
}

test('creates and opens a project with the name, start date and preset', async () => {
  const app = await openForm();
  await typeText('Project name', '  Depot ');
  await pickDate(/^Start date/, '2027-02-01');
  await pressControl(/^Monday to Saturday/);

  await pressControl('Save');

  expect(app.getPathname()).toBe('/project/id-1/gantt');
  expect(app.getProject()).toMatchObject({
    name: 'Depot',
    start: '2027-02-01',
    calendars: [createRulesFromDayLengths({ workingDays: [1, 2, 3, 4, 5, 6] })],
  });
});

test('takes its currency and calendar from Settings', async () => {
  const app = await openForm({ settings: { currency: 'AED', workingDays: [0, 1, 2, 3, 4], hoursPerDay: 9 } });
  await typeText('Project name', 'Depot');

  await pressControl('Save');

  expect(app.getProject()).toMatchObject({
    currency: 'AED',
    hoursPerDay: 9,
    calendars: [createRulesFromDayLengths({ workingDays: [0, 1, 2, 3, 4], hoursPerDay: 9 })],
  });
});

test('a blank name is refused at its field', async () => {
  const app = await openForm();

  await pressControl('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(app.stores.projectList.getState().entries).toEqual([]);
});

test('a double tap on Save creates one project', async () => {
  const app = await openForm();
  await typeText('Project name', 'Depot');
  const saveButton = screen.getByLabelText('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(app.stores.projectList.getState().entries).toHaveLength(1);
});

test('closing asks before a typed name is lost', async () => {
  const app = await openForm();
  await typeText('Project name', 'Depot');

  await pressControl('Close');
  await answerDialog('Keep editing');

  expect(app.getPathname()).toBe('/new-project');
});

test('closing asks before a chosen week is lost', async () => {
  const app = await openForm();
  await pressControl(/^Every day/);

  await pressControl('Close');
  await answerDialog('Keep editing');

  expect(app.getPathname()).toBe('/new-project');
});
