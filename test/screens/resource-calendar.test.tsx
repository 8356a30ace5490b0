import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { renderProject } from '@test/support/render-app';
import { pickDate, pressControl, selectSegment } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { getCosts } from '@/lib/analysis/cost';

const PROJECT = buildProject({
  tasks: { Frame: 10 },
  resources: { Carpenter: { stdRate: 4000 } },
  assignments: [['Frame', 'Carpenter']],
});

async function openWorkingWeek() {
  const app = await renderProject(PROJECT, 'resource/Carpenter');
  await pressControl(/^Working week and days off/);
  return app;
}

test('a week off delays the task at no cost', async () => {
  const { getProject } = await openWorkingWeek();
  await pressControl('Add days off');
  await pickDate(/^First day/, '2027-01-11');
  await pickDate(/^Last day/, '2027-01-15');
  await pressControl('Add');

  await pressControl('Save');

  expect(getDates(getProject(), 'Frame')[1]).toBe('2027-01-22');
  expect(getCosts(getProject()).projectCost).toBe(320_000);
});

test('a six-day week finishes the task sooner', async () => {
  const { getProject } = await openWorkingWeek();
  await pressControl('Saturday');

  await pressControl('Save');

  expect(getDates(getProject(), 'Frame')[1]).toBe('2027-01-14');
});

test('a week that is changed back leaves the resource with no calendar', async () => {
  const { getProject } = await openWorkingWeek();
  await pressControl('Saturday');
  await pressControl('Saturday');

  await pressControl('Save');

  expect(getProject().resources[0].calendar).toBeNull();
});

test('a rate can be per day', async () => {
  const { getProject } = await renderProject(PROJECT, 'resource/Carpenter');
  await selectSegment('Rate per', 'Per day');

  await pressControl('Save');

  expect(getCosts(getProject()).projectCost).toBe(40_000);
});

test('“Manages own labour” is saved', async () => {
  const { getProject } = await openWorkingWeek();
  fireEvent(screen.getByLabelText('Manages own labour'), 'valueChange', true);

  await pressControl('Save');

  expect(getProject().resources[0].managesOwnLabor).toBe(true);
});
