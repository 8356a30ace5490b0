import { buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pickDate, pressControl, pressText, selectSegment } from '@test/support/user-actions';
import { act, screen } from '@testing-library/react-native';

import { END_OF_DAY, START_OF_DAY } from '@/lib/model/calendars';
import { getTask } from '@/lib/model/outline';

const TODAY = '2027-01-06';

const SITE_PLAN: ProjectSpec = {
  statusDate: TODAY,
  tasks: { Dig: { durationDays: 5, percentComplete: 40, actualStart: '2027-01-04' }, Pour: 2, Fence: 4, Poured: 0 },
  dependencies: [
    ['Dig', 'Pour'],
    ['Pour', 'Poured'],
  ],
  resources: { Diggers: {}, Fencers: {} },
  assignments: [
    ['Dig', 'Diggers'],
    ['Fence', 'Fencers'],
  ],
};

function createOneDayTasks(taskCount: number) {
  return Object.fromEntries(Array.from({ length: taskCount }, (_item, index) => [`Task ${index}`, 1]));
}

function renderOverview(spec: ProjectSpec = SITE_PLAN, today = TODAY) {
  return renderProject(buildProject(spec), 'overview', { today });
}

test('tasks of the same name are distinguished by their summary', async () => {
  const slab = { name: 'Slab', durationDays: 5 };
  await renderOverview({ tasks: { North: { children: { A: slab } }, South: { children: { B: slab } } } });

  expect(screen.getByText('South › Slab')).toBeOnTheScreen();
});

test('lists only the tasks that are active on the status date', async () => {
  await renderOverview();

  expect(screen.getByLabelText('Dig, Diggers · Until Fri 8 Jan, 40%, critical')).toBeOnTheScreen();
  expect(screen.queryByText('Pour')).toBeNull();
});

test('lists the upcoming milestones', async () => {
  await renderOverview();

  expect(screen.getByLabelText('Poured, Tue 12 Jan, in 6 days, critical')).toBeOnTheScreen();
});

test('a late task shows when it was due and by how much it is late', async () => {
  await renderOverview({ statusDate: TODAY, tasks: { Survey: 1 } });

  expect(screen.getByLabelText('Survey, Was due Mon 4 Jan, +2 days')).toBeOnTheScreen();
});

test('a day with no work shows what starts next', async () => {
  await renderOverview({ tasks: { Survey: 1 } }, '2027-01-01');

  expect(screen.getByText('No work is planned on this day')).toBeOnTheScreen();
  expect(screen.getByText('Starts Mon 4 Jan')).toBeOnTheScreen();
});

test('a day whose work is all done shows what starts next', async () => {
  await renderOverview({ statusDate: TODAY, tasks: { Dig: 3, Pour: 2 }, dependencies: [['Dig', 'Pour']] });

  await pressControl('Mark Dig done');

  expect(screen.getByRole('checkbox', { name: 'Mark Pour done' })).toBeOnTheScreen();
});

test('an empty project offers navigation to the Gantt tab', async () => {
  const app = await renderOverview({});

  await pressControl('Add tasks');

  expect(app.getPathname()).toBe('/project/project-1/gantt');
});

test('the resource filter applies to the lists', async () => {
  await renderOverview();

  await pressControl(/^Filter by resource/);
  await pressControl('Fencers');

  expect(screen.getByText('Fence')).toBeOnTheScreen();
  expect(screen.queryByText('Dig')).toBeNull();
});

test('an empty list names the resource of the filter', async () => {
  await renderOverview();

  await pressControl(/^Filter by resource/);
  await pressControl('Diggers');

  expect(screen.getByText('Nothing is late for Diggers')).toBeOnTheScreen();
});

test('a long list of late tasks is initially truncated above the milestones', async () => {
  await renderOverview({ tasks: createOneDayTasks(30) });

  expect(screen.getAllByText('Was due Mon 4 Jan')).toHaveLength(8);
  expect(screen.getByText('Milestones')).toBeOnTheScreen();
});

test('thousands of late tasks render only a window of rows', async () => {
  await renderOverview({ tasks: createOneDayTasks(2000) });

  await pressControl('Show all 2,000 late tasks');

  expect(screen.getAllByText('Was due Mon 4 Jan').length).toBeGreaterThan(8);
  expect(screen.getAllByText('Was due Mon 4 Jan').length).toBeLessThan(60);
});

test('beneath a screen that a link opened, it renders nothing until it is shown', async () => {
  await renderProject(buildProject(SITE_PLAN), 'baseline', { today: TODAY });
  expect(screen.queryByText('Dig', { includeHiddenElements: true })).toBeNull();

  await pressControl('Back');

  expect(screen.getByText('Dig')).toBeOnTheScreen();
});

describe('marking a task done', () => {
  test('acceptance check 8: Mark done finishes it on the status date and reschedules its successors', async () => {
    const app = await renderOverview(SITE_PLAN, '2027-01-07');

    await pressControl(/^Dig,/);
    await pressControl('Mark done');

    expect(getTask(app.getProject(), 'Dig')).toMatchObject({ percentComplete: 100, actualFinish: TODAY });
    expect(getDates(app.getProject(), 'Pour')).toEqual(['2027-01-07', '2027-01-08']);
    expect(screen.getByRole('checkbox', { name: 'Mark Dig done' })).toBeChecked();
  });

  test('the check control sets the actual finish', async () => {
    const app = await renderOverview();

    await pressControl('Mark Dig done');

    expect(getTask(app.getProject(), 'Dig').actualFinish).toBe(TODAY);
  });

  test('the check control shows the effect on the project finish', async () => {
    await renderOverview();

    await pressControl('Mark Dig done');

    expect(screen.getByText('Project finishes 1 day earlier')).toBeOnTheScreen();
  });

  test.each([
    ['Undo', () => pressText('Undo')],
    ['unchecking it straight away', () => pressControl('Mark Dig done')],
  ])('%s restores the earlier percent', async (_description, revert) => {
    const app = await renderOverview();
    await pressControl('Mark Dig done');

    await revert();

    expect(getTask(app.getProject(), 'Dig').percentComplete).toBe(40);
  });

  test('unchecking it after another check restores only its own percent', async () => {
    const app = await renderOverview();
    await pressControl('Mark Dig done');
    await pressControl('Mark Fence done');

    await pressControl('Mark Dig done');

    expect(getTask(app.getProject(), 'Dig')).toMatchObject({ percentComplete: 40, actualFinish: null });
    expect(getTask(app.getProject(), 'Fence').percentComplete).toBe(100);
  });

  test('unchecking a task that was finished elsewhere opens its progress', async () => {
    const app = await renderOverview({
      tasks: { Dig: { durationDays: 3, percentComplete: 100, actualStart: '2027-01-04', actualFinish: TODAY } },
    });

    await pressControl('Mark Dig done');

    expect(app.getPathname()).toBe('/project/project-1/progress/Dig');
  });
});

describe('health', () => {
  test.each([
    [44, 'Off track', 'Less work is done than planned: SPI is 0.88'],
    [45, 'At risk', 'Less work is done than planned: SPI is 0.90'],
    [49, 'At risk', 'Less work is done than planned: SPI is 0.98'],
    [50, 'On track', 'Nothing is late or overloaded'],
  ])('%d percent done when half is planned is %s', async (percentComplete, expectedLabel, expectedReason) => {
    await renderProject(buildEarnedValueProject(percentComplete), 'overview');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('an overload is At risk', async () => {
    await renderOverview({
      ...SITE_PLAN,
      assignments: [
        ['Dig', 'Diggers'],
        ['Fence', 'Diggers'],
      ],
    });

    expect(screen.getByText('At risk')).toBeOnTheScreen();
  });

  test('overloaded resources are counted', async () => {
    await renderOverview({
      ...SITE_PLAN,
      assignments: [
        ['Dig', 'Diggers'],
        ['Fence', 'Diggers'],
      ],
    });

    expect(screen.getByLabelText(/^Overloaded 1/)).toBeOnTheScreen();
  });

  test('a late milestone is Off track', async () => {
    await renderOverview({ tasks: { Permit: 0 } });

    expect(screen.getByText('Off track')).toBeOnTheScreen();
    expect(screen.getByText('The milestone Permit is late')).toBeOnTheScreen();
  });
});

describe('the status date', () => {
  test('can be chosen from the title', async () => {
    await renderOverview();

    await pressControl(/^Change status date/);
    await pickDate('Choose a date', '2027-01-08');

    expect(screen.getByText('Fri 8 January')).toBeOnTheScreen();
  });

  test('in the past can be moved to today', async () => {
    const app = await renderOverview(SITE_PLAN, '2027-01-11');

    await pressControl(/^Change status date/);
    await pressControl('Move to today');

    expect(app.getProject().statusDate).toBe('2027-01-11');
  });

  test('is offered when overdue work lies in the past', async () => {
    const app = await renderOverview({ tasks: { Survey: 1 } });

    await pressControl('Set status date to today');

    expect(getDates(app.getProject(), 'Survey')).toEqual([TODAY, TODAY]);
  });

  test('of an imported plan moves unfinished work only when asked', async () => {
    const app = await renderOverview({ ...SITE_PLAN, isStatusDateApplied: false });

    await pressControl('Reschedule unfinished work');

    expect(getDates(app.getProject(), 'Fence')[0]).toBe(TODAY);
    expect(screen.queryByLabelText('Reschedule unfinished work')).toBeNull();
  });

  test('when not set follows today as the app returns to the foreground', async () => {
    const { services } = await renderOverview({ ...SITE_PLAN, statusDate: null });

    services.clock.setToday('2027-01-11');
    act(() => services.foreground.setForeground(true));
    await advanceTime();

    expect(screen.getByText('Mon 11 January')).toBeOnTheScreen();
  });
});

describe('the cutoff within the status date', () => {
  test('“Set to today” means the start of today', async () => {
    const app = await renderOverview({ tasks: { Dig: 5 } });

    await pressControl(/^Change status date/);
    await pressControl('Set to today');

    expect(app.getProject()).toMatchObject({ statusDate: TODAY, statusTime: START_OF_DAY });
  });

  test('a picked date means its end', async () => {
    const app = await renderOverview();

    await pressControl(/^Change status date/);
    await pickDate('Choose a date', '2027-01-05');

    expect(app.getProject()).toMatchObject({ statusDate: '2027-01-05', statusTime: END_OF_DAY });
  });

  test('a past one shows its age', async () => {
    await renderOverview(SITE_PLAN, '2027-01-13');

    expect(screen.getByText('Status date · 7 days ago')).toBeOnTheScreen();
  });

  test('the menu switches to the end of the day', async () => {
    await renderOverview();

    await pressControl(/^Change status date/);
    await pressControl('End of day');

    expect(screen.getByText('Status date · end of day')).toBeOnTheScreen();
  });
});

test('a plan with all work done reads Finished', async () => {
  await renderOverview({ tasks: { Dig: { percentComplete: 100, actualStart: '2027-01-04', actualFinish: TODAY } } });

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test.each([
  ['This week', 'Fence', 'Pour'],
  ['3 weeks', 'Pour', 'Roof'],
])('%s lists %s but not %s', async (period, listedName, unlistedName) => {
  const startOn = (constraintDate: string) => ({ constraintType: 'SNET', constraintDate }) as const;
  await renderOverview({
    tasks: { Dig: 3, Fence: startOn('2027-01-08'), Pour: startOn('2027-01-26'), Roof: startOn('2027-01-27') },
  });

  await selectSegment('Period', period);

  expect(screen.getByText(listedName)).toBeOnTheScreen();
  expect(screen.queryByText(unlistedName)).toBeNull();
});

test('a late task can be marked done', async () => {
  const app = await renderOverview({ tasks: { Survey: 1 } });

  await pressControl('Mark Survey done');

  expect(getTask(app.getProject(), 'Survey').percentComplete).toBe(100);
});

test.each([
  ['Recover time', 'recover'],
  ['Finish confidence', 'confidence'],
  ['History', 'history'],
])('the finish navigates to %s', async (label, path) => {
  const app = await renderOverview();

  await pressControl(/^Finishes Tue 12 Jan/);
  await pressControl(label);

  expect(app.getPathname()).toBe(`/project/project-1/${path}`);
});

test('“Keep pinned” dismisses the offer to unpin', async () => {
  await renderOverview({ tasks: { Dig: { externalId: '1', pinnedDates: { start: TODAY, finish: TODAY } } } });

  await pressControl('Keep pinned');

  expect(screen.queryByLabelText('Unpin all')).toBeNull();
});
