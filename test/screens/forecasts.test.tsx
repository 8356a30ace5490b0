import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pickDate, pressControl, pressText, selectSegment, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { replaceTaskFields } from '@/lib/edits/save-record';
import { getTask } from '@/lib/model/outline';

const PLAN = buildProject({
  tasks: { Steel: 17, Roof: 15, Fit: 5, Handover: 0 },
  dependencies: [
    ['Steel', 'Fit'],
    ['Roof', 'Fit'],
    ['Fit', 'Handover'],
  ],
});
/** It finishes on 5 February, three days after its baseline of 2 February. */
const LATE_PLAN = replaceTaskFields(addBaseline(PLAN), 'Steel', { durationDays: 20 });

describe('Recover time', () => {
  test('shows the maximum gain of a task and the next driving path', async () => {
    await renderProject(LATE_PLAN, 'recover');

    expect(await screen.findByText('Can give 5 days, then Roof drives')).toBeOnTheScreen();
  });

  test('a cut counts towards the target and leaves the project unchanged', async () => {
    const { getProject } = await renderProject(LATE_PLAN, 'recover');

    await pressControl('Shorten Steel');

    expect(screen.getByText('1 of 3 days')).toBeOnTheScreen();
    expect(getTask(getProject(), 'Steel').durationDays).toBe(20);
  });

  test('applying the suggestion gives the previewed finish', async () => {
    const { getProject } = await renderProject(LATE_PLAN, 'recover');
    await pressControl('Suggest');
    expect(screen.getByText('5 Feb → 2 Feb')).toBeOnTheScreen();

    await pressControl('Apply 1 change');

    expect(getDates(getProject(), 'Handover')[1]).toBe('2027-02-02');
  });

  test('a suggested task is listed once', async () => {
    await renderProject(LATE_PLAN, 'recover');

    await pressControl('Suggest');

    expect(screen.getAllByLabelText('Shorten Steel')).toHaveLength(1);
  });

  test('a plan with no baseline uses a picked date as the target', async () => {
    await renderProject(PLAN, 'recover');

    await pickDate(/^Aiming for/, '2027-01-29');

    expect(screen.getByText('0 of 2 days')).toBeOnTheScreen();
  });

  test('a date driven by a constraint lists no task', async () => {
    const tasks = { Dig: 3, Opening: { durationDays: 0, constraintType: 'MSO', constraintDate: '2027-03-01' } };

    await renderProject(buildProject({ tasks }), 'recover');

    expect(screen.getByText('No task can gain time')).toBeOnTheScreen();
  });
});

describe('Finish confidence', () => {
  const ONE_TASK = buildProject({ tasks: { Build: 20 }, finishBy: '2027-02-26' });

  test('shows the date that 80% of the runs reach', async () => {
    await renderProject(ONE_TASK, 'confidence');

    // 26 − √(0.2 × 8 × 6) = 22.9 working days from 4 January.
    expect(screen.getByText('Wed 3 February')).toBeOnTheScreen();
  });

  test('shows the chance of “Finish by”', async () => {
    await renderProject(ONE_TASK, 'confidence');

    expect(screen.getByLabelText('Due · 100%: 26 Feb')).toBeOnTheScreen();
  });

  test('Firm narrows the result', async () => {
    await renderProject(ONE_TASK, 'confidence');

    await selectSegment('How sure the durations are', 'Firm');
    await advanceTime();

    // 22 − √(0.2 × 3 × 2) = 20.9 working days.
    expect(screen.getByText('Mon 1 February')).toBeOnTheScreen();
  });

  test('can target a milestone', async () => {
    await renderProject(PLAN, 'confidence');

    await pressControl(/^Looking at, /);
    await pressText('Handover');
    await advanceTime(500);

    expect(screen.getByText('8 in 10 chance of reaching it by')).toBeOnTheScreen();
  });

  test('the editor stores a task’s own range', async () => {
    const { getProject } = await renderProject(ONE_TASK, 'task/Build');
    await pressControl('More options');
    fireEvent(screen.getByLabelText(/^Best and worst case/), 'valueChange', true);

    await typeText('Worst case', '40');
    await pressControl('Save');

    expect(getTask(getProject(), 'Build').durationRange).toEqual({ bestDays: 18, worstDays: 40 });
  });
});

test.each(['recover', 'confidence'])('%s links to the Gantt when the plan is empty', async (path) => {
  await renderProject(buildProject(), path);

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});
