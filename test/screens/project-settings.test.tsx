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

test('an extra working day moves the finish earlier', async () => {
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

test('a change of currency shows its effect on the amounts', async () => {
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
  expect(app.getPathname()).toBe('/project/project-1/settings');
  expect(app.getProject()).toEqual(project);
});

test('removing a working day inside a range of holidays makes it a holiday again', async () => {
  const app = await renderProject(project, 'settings');
  await pressControl('Add holidays');
  await pickDate(/^First day/, '2027-01-05');
  await pickDate(/^Last day/, '2027-01-07');
  await pressControl('Add');
  await pressControl('Add working days');
  await pickDate(/^First day/, '2027-01-06');
  await pressControl('Add');

  await pressControl(/^Remove Wed/);
  await pressControl('Save');

  expect(getFinish(app)).toBe('2027-01-14');
});

test('a change of the hours per day previews the cost', async () => {
  const staffedProject = buildProject({
    tasks: { A: 5 },
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['A', 'Crew']],
  });
  await renderProject(staffedProject, 'settings');

  await typeText('Hours per day', '10');

  expect(screen.getByText(/^Cost goes from \D+400 to \D+500$/)).toBeOnTheScreen();
});

test('a country’s public holidays are added with their names', async () => {
  const app = await renderProject(project, 'settings');
  await pressControl('Add public holidays');
  await typeText('Search countries and regions', 'scotland');

  await pressControl('United Kingdom: Scotland');
  await pressControl('Save');

  expect(app.getProject().calendars[0].exceptions).toContainEqual({
    name: 'Good Friday',
    start: '2027-03-26',
    finish: '2027-03-26',
    intervals: [],
  });
});

describe('a six-day calendar', () => {
  async function addSixDayCalendar() {
    const app = await renderProject(
      buildProject({ calendar: { holidays: ['2027-01-05'] }, tasks: { A: 5 } }),
      'settings',
    );
    await pressControl(/^Add a calendar/);
    await pressControl(/^Six days/);
    return app;
  }

  test('reschedules the plan when it becomes the project calendar', async () => {
    const app = await addSixDayCalendar();

    await pressControl('Use for the whole project');
    await pressControl('Back');
    await pressControl('Save');

    expect(getFinish(app)).toBe('2027-01-09');
  });

  test('stays open while its name is empty', async () => {
    await addSixDayCalendar();
    await typeText('Calendar name', ' ');

    await pressControl('Back');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });
});

test('a calendar that a task works on cannot be deleted', async () => {
  await renderProject(
    buildProject({ calendars: { Nights: {} }, tasks: { Pour: { calendarId: 'Nights' } } }),
    'settings',
  );

  await pressControl(/^Nights/);

  expect(screen.getByLabelText('Delete calendar')).toBeDisabled();
  expect(screen.getByText('Used by Pour')).toBeOnTheScreen();
});

test('“Finish by” is saved', async () => {
  const app = await renderProject(project, 'settings');
  await pickDate(/^Finish by/, '2027-02-26');

  await pressControl('Save');

  expect(app.getProject().finishBy).toBe('2027-02-26');
});
