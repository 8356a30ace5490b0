import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

import { serializeProject } from '@/lib/formats/gan/gan-document';
import { listUpdates } from '@/lib/merge/updates';
import { stampChanges } from '@/lib/model/change-stamps';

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

const twoNotesProject = buildProject({
  tasks: { Dig: { durationDays: 3, notes: 'Clay' }, Pour: { durationDays: 2, notes: 'Mine' } },
});

function openReview(returned, local = localProject) {
  return chooseFile(createPickedFile('site.gan', serializeProject(returned)), local);
}

async function chooseFile(file, local = localProject) {
  const app = await renderProject(local, 'overview');
  app.services.filePicker.nextFile = file;
  await pressControl('Project menu');
  await pressControl('Merge updates');
  await pressControl('Choose a file');
  await advanceTime(500);
  return app;
}

test('new progress is checked by default', async () => {
  await openReview(returnedProject);

  expect(screen.getByRole('checkbox', { name: /^1 Dig, Complete: 0% → 100%/ })).toBeChecked();
});

test('a replaced note is unchecked by default', async () => {
  await openReview(returnedProject);

  expect(screen.getByRole('checkbox', { name: /^2 Pour, Your note/ })).not.toBeChecked();
});

test('the effect on the finish depends on the checked updates', async () => {
  await openReview(returnedProject);
  expect(screen.getByText('Project finishes 2 days later')).toBeOnTheScreen();

  await pressControl(/^1 Dig, Complete/);

  expect(screen.getByText('Project finish stays the same')).toBeOnTheScreen();
});

test('only the checked updates are applied', async () => {
  const app = await openReview(returnedProject);

  await pressControl('Apply 1 update');

  expect(app.getProject().tasks).toEqual([returnedProject.tasks[0], localProject.tasks[1]]);
});

test('a merge is one undo step', async () => {
  const app = await openReview(returnedProject);
  await pressControl(/^2 Pour, Your note/);
  await pressControl('Apply 2 updates');

  await pressControl('Project menu');
  await pressControl('Undo merge updates');

  expect(app.getProject()).toEqual(localProject);
});

test('Tick all selects every update of its section', async () => {
  await openReview(buildProject({ tasks: { Dig: { durationDays: 3, notes: 'Rock' }, Pour: 2 } }), twoNotesProject);

  await pressControl('Tick all');

  expect(screen.getByLabelText('Apply 2 updates')).toBeEnabled();
});

test('declining every update is recorded, so that none is offered again', async () => {
  const sentProject = buildProject({ tasks: { Dig: 3 } });
  const addNote = (project, notes) => stampChanges(project, { ...project, tasks: [{ ...project.tasks[0], notes }] });
  const siteProject = addNote({ ...sentProject, id: 'site' }, 'Rock');
  const app = await openReview(siteProject, addNote(sentProject, 'Clay'));

  await pressControl('Keep my values');

  expect(app.getProject().tasks[0].notes).toBe('Clay');
  expect(listUpdates(app.getProject(), siteProject)).toEqual([]);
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

test('a table with an ambiguous reading offers import instead', async () => {
  await chooseFile(createPickedFile('plan.csv', 'Name,Start\nDig,03/02/2027'));

  await pressControl('Import it as a new project');
  await advanceTime(500);

  expect(screen.getByText('Does the day or the month come first?')).toBeOnTheScreen();
});

test('a copy of the project can be shared before a file is chosen', async () => {
  const { services } = await renderProject(localProject, 'merge');

  await pressControl('Share a copy');

  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Test plan.gan' }]);
});
