import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { advanceTime, renderProject } from '@test/support/render-app';
import { answerDialog, pickDate, pressControl, typeText } from '@test/support/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openProjectScreen } from '@/components/navigation/routes';
import { replaceTaskFields } from '@/lib/edits/save-record';

const PLAN = buildProject({ tasks: { Dig: 3, Pour: 2 }, dependencies: [['Dig', 'Pour']] });
const PINNED_PLAN = buildProject({
  tasks: {
    Dig: 3,
    Pour: { durationDays: 2, externalId: '2', pinnedDates: { start: '2027-01-11', finish: '2027-01-12' } },
  },
  dependencies: [['Dig', 'Pour']],
});

async function openScreen(project, path, options?) {
  const app = await renderProject(project, 'diagnostics', options);
  act(() => openProjectScreen(project.id, path));
  await advanceTime();
  return app;
}

async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

describe('Start and Finish', () => {
  test('picking a start moves the task there', async () => {
    const app = await openScreen(PLAN, 'task/Pour');

    await pickDate(/^Start,/, '2027-01-12');
    await pressControl('Save');

    expect(getDates(app.getProject(), 'Pour')).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('picking a finish sets the duration', async () => {
    const app = await openScreen(PLAN, 'task/Pour');

    await pickDate(/^Finish,/, '2027-01-12');
    await pressControl('Save');

    expect(app.getProject().tasks[1].durationDays).toBe(4);
  });

  test('picking the finish of started work sets its days left', async () => {
    const tasks = { Dig: { durationDays: 3, percentComplete: 30, actualStart: '2027-01-04' } };
    const app = await openScreen(buildProject({ statusDate: '2027-01-06', tasks }), 'task/Dig');

    await pickDate(/^Finish,/, '2027-01-12');
    await pressControl('Save');

    expect(app.getProject().tasks[0]).toMatchObject({ durationDays: 3, remainingWork: { days: 5 } });
  });

  test('a finish before the start is refused', async () => {
    await openScreen(PLAN, 'task/Pour');

    await pickDate(/^Finish,/, '2027-01-05');

    expect(screen.getByText('Choose a finish after the start')).toBeOnTheScreen();
  });

  test('part-day work shows its finish time', async () => {
    await openScreen(buildProject({ tasks: { Inspect: 0.125 } }), 'task/Inspect');

    expect(screen.getByLabelText(/^Finish, Mon 4 Jan, 0?9:00/)).toBeOnTheScreen();
  });

  test('part-day work shows its duration in hours', async () => {
    await openScreen(buildProject({ tasks: { Inspect: 0.125 } }), 'task/Inspect');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('1 hour');
  });
});

test('a plain task hides the optional fields', async () => {
  await openScreen(PLAN, 'task/Dig');

  expect(screen.queryAllByLabelText(/^(Works on|Price|Pinned|Spans its links|Inactive|Code)/)).toEqual([]);
});

test('a duration typed as 3ed runs over the weekend', async () => {
  const app = await openScreen(PLAN, 'task/Pour');

  await typeText('Duration', '3ed');
  await pressControl('Save');

  expect(getDates(app.getProject(), 'Pour')).toEqual(['2027-01-06', '2027-01-09']);
});

test('a duration of 0 saves a milestone', async () => {
  const app = await openScreen(PLAN, 'task/Pour');

  await typeText('Duration', '0');
  await pressControl('Save');

  expect(app.getProject().tasks[1].type).toBe('milestone');
});

test('"Works on" sets the calendar of the task', async () => {
  const project = buildProject({ calendars: { Weekends: { workingDays: [0, 6] } }, tasks: { Dig: 2 } });
  const app = await openScreen(project, 'task/Dig');

  await pressControl(/^Works on/);
  await pressControl('Weekends');
  await pressControl('Save');

  expect(getDates(app.getProject(), 'Dig')).toEqual(['2027-01-09', '2027-01-10']);
});

test('a price, its actual cost and a code are saved', async () => {
  const app = await openScreen(PLAN, 'task/Dig');

  await pressControl('More options');
  await typeText('Price', '1200.50');
  await typeText('Actual cost', '300');
  await typeText('Code', ' A100 ');
  await pressControl('Save');

  expect(app.getProject().tasks[0]).toMatchObject({ fixedCost: 120_050, actualFixedCost: 30_000, code: 'A100' });
});

test('an unreadable price is refused at its field', async () => {
  const app = await openScreen(PLAN, 'task/Dig');

  await pressControl('More options');
  await typeText('Price', 'a lot');
  await pressControl('Save');

  expect(screen.getByText('Enter an amount, such as 1200')).toBeOnTheScreen();
  expect(app.getProject()).toEqual(PLAN);
});

test.each([
  ['Pinned', { pinnedDates: { start: '2027-01-07', finish: '2027-01-08' } }],
  ['Inactive', { isActive: false }],
  ['Spans its links', { spanKind: 'links' }],
])('switching on "%s" saves %j', async (label, expectedFields) => {
  const app = await openScreen(PLAN, 'task/Pour');

  await pressControl('More options');
  await setSwitch(label, true);
  await pressControl('Save');

  expect(app.getProject().tasks[1]).toMatchObject(expectedFields);
});

test('unpinning keeps an unsaved start', async () => {
  const app = await openScreen(PINNED_PLAN, 'task/Pour');

  await pickDate(/^Start,/, '2027-01-13');
  await setSwitch('Pinned', false);

  expect(app.getProject().tasks[1].pinnedDates).toBeNull();
  expect(getDates(app.getProject(), 'Pour')).toEqual(['2027-01-13', '2027-01-14']);
});

test('"Unpin all" on the Overview removes imported pins and keeps the dates', async () => {
  const app = await renderProject(PINNED_PLAN, 'overview');

  await pressControl('Unpin all');

  expect(app.getProject().tasks[1].pinnedDates).toBeNull();
  expect(getDates(app.getProject(), 'Pour')).toEqual(getDates(PINNED_PLAN, 'Pour'));
});

test('a second constraint can be removed', async () => {
  const project = buildProject({ tasks: { Dig: { secondConstraint: { type: 'FNLT', date: '2027-01-20' } } } });
  const app = await openScreen(project, 'task/Dig');

  await pressControl('Clear finish no later than');
  await pressControl('Save');

  expect(app.getProject().tasks[0].secondConstraint).toBeNull();
});

test('picking the day of an imported date again keeps its time', async () => {
  const app = await openScreen(buildProject({ tasks: { Dig: { deadline: '2027-01-20T13:00' } } }), 'task/Dig');

  await pickDate(/^Deadline/, '2027-01-20');
  await typeText('Name', 'Dig out');
  await pressControl('Save');

  expect(app.getProject().tasks[0].deadline).toBe('2027-01-20T13:00');
});

describe('custom fields', () => {
  const project = buildProject({
    customFields: [{ id: 'area', name: 'Area', externalId: '188743731' }],
    tasks: { Dig: { customValues: { area: 'North' } } },
  });

  test('a new field takes a value', async () => {
    const app = await openScreen(PLAN, 'task/Dig');

    await pressControl('More options');
    await pressControl('Add a custom field');
    await typeText('Field name', 'Area');
    await pressControl('Add field');
    await typeText('Area', 'North');
    await pressControl('Save');

    const { customFields, tasks } = app.getProject();
    expect(tasks[0].customValues).toEqual({ [customFields[0].id]: 'North' });
  });

  test('a blank value is removed', async () => {
    const app = await openScreen(project, 'task/Dig');

    await typeText('Area', ' ');
    await pressControl('Save');

    expect(app.getProject().tasks[0].customValues).toEqual({});
  });

  test('a renamed field keeps its external ID', async () => {
    const app = await openScreen(project, 'task/Dig');

    await pressControl('More options');
    await pressControl('Rename or delete Area');
    await typeText('Field name', 'Zone');
    await pressControl('Rename field');

    expect(app.getProject().customFields).toEqual([{ id: 'area', name: 'Zone', externalId: '188743731' }]);
  });

  test('a deleted field loses its saved and unsaved values', async () => {
    const app = await openScreen(project, 'task/Dig');

    await typeText('Area', 'South');
    await pressControl('More options');
    await pressControl('Rename or delete Area');
    await pressControl('Delete field');
    await answerDialog('Delete');
    await pressControl('Save');

    expect(app.getProject().tasks[0].customValues).toEqual({});
  });
});

describe('a note of 1 MB', () => {
  const notes = 'a'.repeat(5000) + 'b'.repeat(5000) + 'c'.repeat(990_000);
  const project = buildProject({ tasks: { Dig: { notes } } });

  test.each(['task/Dig', 'progress/Dig'])('gives the input of %s only its first part', async (path) => {
    await openScreen(project, path);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(5000));
  });

  test('keeps the rest when one part is edited', async () => {
    const app = await openScreen(project, 'task/Dig');

    await pressControl('Next part of the note');
    await typeText('Notes', 'edited');
    await pressControl('Save');

    expect(app.getProject().tasks[0].notes === notes.replace(/b+/, 'edited')).toBe(true);
  });
});

describe('an assignment', () => {
  const project = buildProject({
    tasks: { Dig: 1 },
    resources: { Crew: { stdRate: 1000 } },
    assignments: [['Dig', 'Crew']],
  });

  test('opened from an unsaved task previews the cost of the unsaved duration', async () => {
    await openScreen(project, 'task/Dig');

    await typeText('Duration', '5');
    await pressControl(/^Crew/);

    expect(screen.getByText('Planned cost · 1 unit · 40 h')).toBeOnTheScreen();
  });

  test('made from an unsaved resource takes its unsaved max units', async () => {
    const app = await openScreen({ ...project, assignments: [] }, 'resource/Crew');

    await typeText('Max units', '0.5');
    await pressControl('Assign to tasks');
    await pressControl(/^1 Dig/);
    await pressControl('Assign to 1 task');

    expect(app.getProject().assignments[0].units).toBe(0.5);
  });

  test('saves its work in hours', async () => {
    const app = await openScreen(project, 'task/Dig');

    await pressControl(/^Crew/);
    await typeText('Work', '3');
    await pressControl('Save');

    expect(app.getProject().assignments[0].workHours).toBe(3);
  });
});

test('a lag can count calendar days', async () => {
  const app = await openScreen(PLAN, 'task/Pour');

  await pressControl(/^1 Dig/);
  await typeText('Lag', '3ed');
  await pressControl('Save');

  expect(app.getProject().dependencies[0]).toMatchObject({ lagDays: 3, isElapsed: true });
});

test('"Stopped until" pauses started work', async () => {
  const tasks = { Dig: { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' } };
  const app = await openScreen(buildProject({ statusDate: '2027-01-06', tasks }), 'progress/Dig');

  await pickDate(/^Stopped until/, '2027-01-18');
  await pressControl('Save');

  expect(getDates(app.getProject(), 'Dig')).toEqual(['2027-01-04', '2027-01-20']);
});

test.each([
  ['settings', 'Project name', (project) => ({ ...project, start: '2027-02-01' })],
  ['progress/Dig', 'Notes', (project) => replaceTaskFields(project, 'Dig', { actualStart: '2027-01-05' })],
])('saving %s does not reapply a change that was undone while it was open', async (path, label, edit) => {
  const app = await renderProject(PLAN, 'diagnostics');
  act(() => void app.stores.openProject.getState().applyEdit('change', edit));
  act(() => openProjectScreen(PLAN.id, path));
  await advanceTime();

  await typeText(label, 'Typed');
  act(() => void app.stores.openProject.getState().undo());
  await pressControl('Save');

  expect(getDates(app.getProject(), 'Dig')).toEqual(getDates(PLAN, 'Dig'));
});
