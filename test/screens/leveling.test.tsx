import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pressControl, selectSegment, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { countLeveledTasks } from '@/lib/edits/leveling';
import * as leveler from '@/lib/leveling/level-project';

const LOAD_PATH = 'resources?view=load';

test('the preview shows the moved task and the new finish', async () => {
  await renderProject(buildOverloadedProject(), 'leveling');

  expect(await screen.findByText('Alarms')).toBeOnTheScreen();
  expect(screen.getByText('+3d')).toBeOnTheScreen();
  expect(screen.getByText('2 days later')).toBeOnTheScreen();
});

test('the preview does not change the project', async () => {
  const { getProject } = await renderProject(buildOverloadedProject(), 'leveling');

  expect(countLeveledTasks(getProject())).toBe(0);
});

test('the summary gives the overloaded days and the peak, before and after', async () => {
  await renderProject(buildOverloadedProject(), 'leveling');

  expect(screen.getByLabelText('Overloaded days: 2 → 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Peak overload: +1.0 → 0')).toBeOnTheScreen();
});

test('a cell’s fix is previewed for its resource', async () => {
  await renderProject(buildOverloadedProject(), `${LOAD_PATH}&resourceId=Crew&day=2027-01-04`);

  await pressControl('Preview a fix');

  expect(screen.getByLabelText('Resource, Crew')).toBeOnTheScreen();
});

test('within float, a remaining overload is listed with its cause', async () => {
  await renderProject(buildOverloadedProject({ tasks: { Wiring: 3, Alarms: 3 } }), 'leveling');

  await selectSegment('How far tasks may move', 'Within float only');

  expect(screen.getByText(/Not enough float to move Wiring and Alarms/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Apply leveling')).toBeNull();
});

test('the preview updates after an edit of a resource that is still overloaded', async () => {
  await renderProject(
    buildOverloadedProject({ assignments: [['Wiring', 'Crew', { units: 2 }]] }),
    'leveling?resourceId=Crew',
  );

  await pressControl(/^Crew, .* 2.0 of 1.0/);
  await typeText('Max units', '2');
  await pressControl('Save');

  expect(screen.getByText('Nothing to level')).toBeOnTheScreen();
});

test('applying removes the overload in one undo step', async () => {
  const project = buildOverloadedProject();
  const { getProject } = await renderProject(project, LOAD_PATH);

  await pressControl('Level');
  await advanceTime();
  await pressControl('Apply leveling');
  expect(screen.getByText('No one is overbooked')).toBeOnTheScreen();
  await pressControl('Undo level resources');

  expect(getProject().tasks).toEqual(project.tasks);
});

test('leveling can be cleared', async () => {
  const project = buildOverloadedProject({ tasks: { Wiring: 3, Alarms: { durationDays: 2, levelingDelayDays: 3 } } });
  const { getProject } = await renderProject(project, LOAD_PATH);

  await pressControl('Clear leveling');

  expect(countLeveledTasks(getProject())).toBe(0);
});

describe('after leveling', () => {
  const tasks = { Wiring: 3, Alarms: { durationDays: 2, levelingDelayDays: 3 } };

  test('delays that prevent an overload are not offered for clearing', async () => {
    await renderProject(buildOverloadedProject({ tasks }), 'resources');
    await advanceTime(500);

    expect(screen.queryByText('Unneeded delays')).toBeNull();
  });

  test('raising the units offers to clear the delays', async () => {
    const { getProject } = await renderProject(buildOverloadedProject({ tasks }), 'resources');
    await pressControl(/^Crew, Work/);
    await typeText('Max units', '2');
    await pressControl('Save');
    await advanceTime(500);

    await pressControl('Clear them');

    expect(countLeveledTasks(getProject())).toBe(0);
  });

  test('with the last resource deleted, Load offers to clear the delays', async () => {
    await renderProject(buildOverloadedProject({ tasks, resources: {}, assignments: [] }), LOAD_PATH);
    await advanceTime(500);

    expect(screen.getByText('1 task can start earlier')).toBeOnTheScreen();
    expect(screen.getByLabelText('Clear leveling')).toBeOnTheScreen();
  });
});

test('a running preview can be cancelled and started again', async () => {
  await renderProject(buildOverloadedProject(), LOAD_PATH);

  fireEvent.press(screen.getByLabelText('Level'));
  await pressControl('Cancel');
  expect(screen.getByText('Preview cancelled')).toBeOnTheScreen();
  await pressControl('Try again');

  expect(screen.getByLabelText('Apply leveling')).toBeOnTheScreen();
});

test('a preview that fails shows an error', async () => {
  jest.spyOn(leveler, 'levelProject').mockImplementationOnce(function* () {
    yield 0;
    throw new RangeError('Array buffer allocation failed');
  });

  await renderProject(buildOverloadedProject(), 'leveling');

  expect(screen.getByText('This plan could not be leveled')).toBeOnTheScreen();
});

test('a plan with no overload has nothing to level', async () => {
  await renderProject(buildOverloadedProject({ dependencies: [['Wiring', 'Alarms']] }), 'leveling');

  expect(screen.getByText('Nothing to level')).toBeOnTheScreen();
});
