import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { renderProject } from '@test/support/render-app';
import { pickDate, pressControl, typeText } from '@test/support/user-actions';

import { createDayIntervals } from '@/lib/model/calendars';

const project = buildProject({ tasks: { A: 6 }, resources: { Crew: { stdRate: 4250 } } });
const getFinish = (app) => getDates(app.getProject(), 'A')[1];

test('several changes are saved as one undo step', async () => {
  const app = await renderProject(project, 'settings');
  await typeText('Project name', 'Depot');
  await pickDate(/^Start date/, '2027-02-01');
  await pressControl('Save');
  expect(app.getProject()).toMatchObject({ name: 'Depot', start: '2027-02-01' });

  act(() => app.stores.openProject.getState().undo());

  expect(app.getProject()).toEqual(project);
});

test('the effect on the finish shows before saving', async () => {
  await renderProject(project, 'settings');

  await pressControl('Saturday');

  expect(screen.getByText(/^Finish moves from Mon,? 11 Jan to Sat,? 9 Jan$/)).toBeOnTheScreen();
});

test('a range of holidays delays the work', async () => {
  const app = await renderProject(project, 'settings');
  await pressControl('Add holidays');
  await pickDate(/^First day/, '2027-01-05');
  await pickDate(/^Last day/, '2027-01-06');
  await pressControl('Add');

  await pressControl('Save');

  expect(getFinish(app)).toBe('2027-01-13');
});

test('a reversed range is refused in the sheet', async () => {
  await renderProject(project, 'settings');
  await pressControl('Add holidays');
  await pickDate(/^Last day/, '2027-01-01');

  await pressControl('Add');

  expect(screen.getByText('The last day cannot be before the first day')).toBeOnTheScreen();
});

test('an extra working day brings the finish forward', async () => {
  const app = await renderProject(project, 'settings');
  await pressControl('Add working days');
  await pickDate(/^First day/, '2027-01-09');
  await pressControl('Add');

  await pressControl('Save');

  expect(getFinish(app)).toBe('2027-01-09');
});

test('a holiday can be removed', async () => {
  const app = await renderProject(buildProject({ calendar: { holidays: ['2027-01-05'] } }), 'settings');
  await pressControl(/^Remove Tue/);

  await pressControl('Save');

  expect(app.getProject().calendars[0].exceptions).toEqual([]);
});

test('a weekday can have its own hours', async () => {
  const app = await renderProject(project, 'settings');
  fireEvent(screen.getByLabelText('Hours differ by day'), 'valueChange', true);
  await typeText('Friday hours', '4,5');

  await pressControl('Save');

  expect(app.getProject().calendars[0].week[5]).toEqual(createDayIntervals(4.5));
});

test('a change of currency says what happens to the amounts', async () => {
  await renderProject(project, 'settings');
  await pressControl(/^Currency/);

  await pressControl('Japanese yen, JPY');

  expect(screen.getByText(/no exchange rate is applied. 1 amount will be rounded/)).toBeOnTheScreen();
});

test('invalid hours block the save', async () => {
  const app = await renderProject(project, 'settings');
  await typeText('Hours per day', 'lots');

  await pressControl('Save');

  expect(screen.getAllByText('Enter a number of hours, such as 8')).not.toHaveLength(0);
  expect([app.getPathname(), app.getProject()]).toEqual(['/project/project-1/settings', project]);
});
