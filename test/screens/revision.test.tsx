import { screen } from '@testing-library/react-native';
import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp, renderProject } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

import { replaceTaskFields } from '@/lib/edits/save-record';

const STARTED = { percentComplete: 40, actualStart: '2027-01-04' };
const project = buildProject({
  tasks: { Dig: { durationDays: 5, ...STARTED }, Pour: 2, Cure: 1, Strip: { durationDays: 1, notes: 'Mine' } },
  dependencies: [['Dig', 'Pour']],
});
const REVISION_CSV = 'Name,Start,Duration,Predecessors\nDig,2027-01-04,5,\nPour,,6,1\nCure,,1,\nRemove forms,,3,';

async function openRevision(content = REVISION_CSV) {
  const app = await renderProject(project, 'overview');
  app.services.filePicker.nextFile = createPickedFile('Test plan.csv', content);
  await pressControl('Project menu');
  await pressControl('Changes and forecasts');
  await pressControl('New revision');
  await pressControl('Choose a file');
  await advanceTime(500);
  await advanceTime(500);
  return app;
}

test('the import preview offers a similar file as a revision', async () => {
  const { services } = await renderApp({ projects: [project] });
  services.filePicker.nextFile = createPickedFile('Test plan.csv', REVISION_CSV);
  await pressControl('Open file');
  await advanceTime(500);
  await advanceTime(500);

  await pressControl('Compare as a revision');
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.getByText('4 days from Pour')).toBeOnTheScreen();
});

test('using a revision is one undo step', async () => {
  const app = await openRevision();
  await pressControl('Use this revision');
  expect(app.getProject().tasks.slice(0, 2)).toMatchObject([STARTED, { durationDays: 6 }]);

  await pressControl('Project menu');
  await pressControl('Undo use revision');

  expect(app.getProject()).toEqual(project);
});

test('a corrected match transfers the records of the task', async () => {
  const app = await openRevision();

  await pressControl(/^Remove forms/);
  await pressControl(/^4 Strip/);
  await advanceTime(500);
  await pressControl('Use this revision');

  expect(app.getProject().tasks.at(-1)).toMatchObject({ name: 'Remove forms', notes: 'Mine' });
});

test('the user chooses where both have progress', async () => {
  const app = await openRevision('Name,Start,Duration,% Complete\nDig,2027-01-04,5,20\nPour,,2,\nCure,,1,\nStrip,,1,');

  await pressControl(/^1 task has progress in both/);
  await pressControl(/^Dig, Complete: 40% → 20%/);
  await pressControl('Back');
  await advanceTime(500);
  await pressControl('Use this revision');

  expect(app.getProject().tasks[0].percentComplete).toBe(20);
});

test('an unrelated file shows a warning', async () => {
  await openRevision('Name,Duration\nDesign,1\nCode,2\nTest,1');

  expect(screen.getByText('This looks like another plan')).toBeOnTheScreen();
});

test('the comparison with a baseline is shared as a PDF', async () => {
  const { services } = await renderProject(
    replaceTaskFields(addBaseline(project), 'Pour', { durationDays: 5 }),
    'baseline',
  );

  await pressControl(/^What changed/);
  await pressControl('Share PDF');
  await advanceTime(500);

  expect(services.pdfPrinter.printedDocuments[0].html).toContain('3 days from Pour');
});
