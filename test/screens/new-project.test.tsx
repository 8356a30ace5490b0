import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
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

const source = buildProject({
  name: 'Depot',
  tasks: { A: { durationDays: 3, percentComplete: 50, actualStart: '2027-01-04', deadline: '2027-01-08' } },
});

test('Start from a project creates an unstarted copy at the new start date', async () => {
  const app = await openForm({ projects: [source] });
  await typeText('Project name', 'Yard');
  await pickDate(/^Start date/, '2027-02-01');
  await pressControl(/^Start from a project/);
  await pressControl(/^Depot/);

  await pressControl('Save');

  expect(app.getProject()).toMatchObject({
    name: 'Yard',
    originId: 'id-1',
    tasks: [{ percentComplete: 0, deadline: '2027-02-05' }],
  });
});

test('the menu of a card preselects its project as the source', async () => {
  await renderApp({ projects: [source] });

  await pressControl('Actions for Depot');
  await pressControl('Start a new project from this');

  expect(screen.getByLabelText(/^Start from a project.*Depot/)).toBeOnTheScreen();
});

test('an unreadable source shows an error', async () => {
  const app = await renderApp({ projects: [source], url: `/new-project?sourceId=${source.id}` });
  app.services.storage.putText(`${source.id}.gan`, '{');
  await typeText('Project name', 'Yard');

  await pressControl('Save');

  expect(screen.getByText('The project could not be copied')).toBeOnTheScreen();
});
