import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderProject } from '@test/support/render-app';
import { press } from '@test/support/user-actions';

import { serializeProject } from '@/lib/formats/gan/gan-document';

const localProject = buildProject({
  tasks: { Dig: 3, Pour: { durationDays: 2, notes: 'Mine' } },
  dependencies: [['Dig', 'Pour']],
});
const returnedProject = buildProject({
  tasks: {
    Dig: { durationDays: 3, percentComplete: 100, actualStart: '2027-01-04', actualFinish: '2027-01-08' },
    Pour: { durationDays: 2, notes: 'Theirs' },
    Extra: 1,
  },
  dependencies: [['Dig', 'Pour']],
});

async function openReview(project) {
  const app = await renderProject(localProject, 'overview');
  app.services.filePicker.nextFile = createPickedFile('site.gan', serializeProject(project));
  await press('Project menu');
  await press('Merge updates');
  await press('Choose a file');
  await advanceTime(500);
  return app;
}

test('new progress starts ticked, and a replaced note does not', async () => {
  await openReview(returnedProject);

  expect(screen.getByRole('checkbox', { name: /^Dig, Complete: 0% → 100%/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Pour, Notes: Mine → Theirs' })).not.toBeChecked();
});

test('the effect on the finish follows the ticks', async () => {
  await openReview(returnedProject);
  expect(screen.getByText('Project finishes 2 days later')).toBeOnTheScreen();

  await press(/^Dig, Complete/);

  expect(screen.getByText('Project finish stays the same')).toBeOnTheScreen();
});

test('only the ticked updates are applied', async () => {
  const app = await openReview(returnedProject);

  await press('Apply 1 update');

  expect(app.getProject().tasks).toEqual([returnedProject.tasks[0], localProject.tasks[1]]);
});

test('a merge is one undo step', async () => {
  const app = await openReview(returnedProject);
  await press(/^Pour, Notes/);
  await press('Apply 2 updates');

  await press('Project menu');
  await press('Undo merge updates');

  expect(app.getProject()).toEqual(localProject);
});

test('a structural difference is reported', async () => {
  await openReview(returnedProject);

  expect(screen.getByText('1 task is only in the file')).toBeOnTheScreen();
});

test('an identical copy has nothing to merge', async () => {
  await openReview(localProject);

  expect(screen.getByText('Nothing to merge')).toBeOnTheScreen();
});

test('a file of another project is refused', async () => {
  await openReview({ ...returnedProject, originId: 'other' });

  expect(screen.getByText('This is not a copy of this project')).toBeOnTheScreen();
});
