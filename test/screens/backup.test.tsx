import { act, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices, createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp } from '@test/support/render-app';
import { answerDialog, pressControl } from '@test/support/user-actions';

import { readBackup, writeBackup } from '@/lib/formats/gan/backup-file';
import { parseProject } from '@/lib/formats/gan/gan-document';
import { runJobSync } from '@/lib/jobs/job';
import { LIMITS } from '@/lib/model/limits';

const depot = buildProject({ id: 'depot', name: 'Depot', tasks: { A: 3 } });
const yard = buildProject({ id: 'yard', name: 'Yard', tasks: { B: 2 } });
const editedDepot = buildProject({
  id: 'depot',
  name: 'Depot',
  tasks: { A: 9 },
  updatedAt: '2027-01-09T09:00:00.000Z',
});
const [backupBytes] = runJobSync(
  writeBackup({
    date: '2027-01-04',
    projects: [
      { project: depot, isArchived: false },
      { project: yard, isArchived: true },
    ],
    omittedNames: [],
  }),
);

const readStoredProject = (app, id) => parseProject(app.services.storage.getText(`${id}.gan`));
const readSharedBackup = (app) => runJobSync(readBackup(app.services.shareSheet.sharedFiles[0].bytes));
const listNames = (app) =>
  app.stores.projectList
    .getState()
    .entries.map(({ summary }) => summary.name)
    .sort();

async function openBackup(app, bytes = backupBytes) {
  await act(async () => app.services.incomingFiles.openFile(createPickedFile('Backup.gan', bytes)));
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

async function chooseResolution(label) {
  await pressControl(/^Depot, .* on this phone/);
  await pressControl(label);
}

afterEach(() => jest.restoreAllMocks());

describe('Back up everything', () => {
  test('the file restores every project into an empty app', async () => {
    const oldApp = await renderApp({ projects: [depot, yard] });
    await pressControl('Back up everything');
    const [{ name, bytes }] = oldApp.services.shareSheet.sharedFiles;
    oldApp.unmount();
    const app = await renderApp();
    app.services.filePicker.nextFile = createPickedFile(name, bytes);

    await pressControl('Import');
    await advanceTime();
    await advanceTime();
    await pressControl('Restore 2 projects');

    expect(readStoredProject(app, 'depot')).toEqual(depot);
    expect(readStoredProject(app, 'yard')).toEqual(yard);
    expect(app.getPathname()).toBe('/');
  });

  test('a backup over the import limit is split into files that each restore', async () => {
    const app = await renderApp({ projects: [depot, yard] });
    jest.replaceProperty(LIMITS, 'fileBytes', backupBytes.length - 1);
    await pressControl('Back up everything');
    await answerDialog('Back up');
    const files = app.services.shareSheet.sharedFiles;
    app.unmount();
    const emptyApp = await renderApp();

    for (const { bytes } of files) {
      await openBackup(emptyApp, bytes);
      await pressControl('Restore 1 project');
    }

    expect(listNames(emptyApp)).toEqual(['Depot', 'Yard']);
  });

  test('includes an archived project', async () => {
    const app = await renderApp({ projects: [depot] });
    await pressControl('Actions for Depot');
    await pressControl('Archive');

    await pressControl('Back up everything');

    expect(readSharedBackup(app).projects).toEqual([{ project: depot, isArchived: true }]);
  });

  test('includes an unsaved project', async () => {
    const app = await renderApp();
    app.services.storage.isDiskFull = true;
    await act(() => app.stores.projectList.getState().addProject(depot));

    await pressControl('Back up everything');

    expect(readSharedBackup(app).projects).toMatchObject([{ project: depot }]);
  });

  test('names an unreadable project before sharing', async () => {
    const services = createFakeServices();
    const app = await renderApp({ services, projects: [depot, yard] });
    services.storage.putText('yard.gan', '{');

    await pressControl('Back up everything');

    expect(screen.getByText(/“Yard” could not be opened/)).toBeOnTheScreen();
    await answerDialog('Back up the rest');
    expect(readSharedBackup(app)).toMatchObject({ projects: [{ project: depot }], failures: [{ name: 'Yard' }] });
  });
});

describe('restoring into a used app', () => {
  test('keeps both versions of a changed project by default', async () => {
    const app = await renderApp({ projects: [editedDepot] });
    await openBackup(app);

    await pressControl('Restore 2 projects');

    expect(listNames(app)).toEqual(['Depot', 'Depot copy', 'Yard']);
    expect(readStoredProject(app, 'depot')).toEqual(editedDepot);
  });

  test('Replace overwrites the open project after a confirmation', async () => {
    const app = await renderApp({ projects: [editedDepot] });
    await pressControl(/^Depot/);
    await openBackup(app);
    await chooseResolution(/^Replace/);

    await pressControl('Restore 2 projects');
    await answerDialog('Replace');
    await pressControl(/^Depot/);

    expect(readStoredProject(app, 'depot')).toEqual(depot);
    expect(app.getProject()).toEqual(depot);
  });

  test('cancelling the confirmation writes nothing', async () => {
    const app = await renderApp({ projects: [editedDepot] });
    await openBackup(app);
    await chooseResolution(/^Replace/);

    await pressControl('Restore 2 projects');
    await answerDialog('Cancel');

    expect(listNames(app)).toEqual(['Depot']);
    expect(readStoredProject(app, 'depot')).toEqual(editedDepot);
  });

  test('Skip restores only the other projects', async () => {
    const app = await renderApp({ projects: [editedDepot] });
    await openBackup(app);
    await chooseResolution(/^Skip/);

    await pressControl('Restore 1 project');

    expect(listNames(app)).toEqual(['Depot', 'Yard']);
    expect(readStoredProject(app, 'depot')).toEqual(editedDepot);
  });

  test('an identical project is not duplicated', async () => {
    const app = await renderApp({ projects: [depot] });
    await openBackup(app);

    await pressControl('Restore 1 project');

    expect(listNames(app)).toEqual(['Depot', 'Yard']);
  });

  test('an archived project is restored as archived', async () => {
    const app = await renderApp({ projects: [depot] });
    await openBackup(app);

    await pressControl('Restore 1 project');

    expect(screen.getByLabelText('Archived, 1')).toBeOnTheScreen();
  });

  test('a project deleted since launch stays listed after its restore', async () => {
    const app = await renderApp({ projects: [depot, yard] });
    await act(() => app.stores.projectList.getState().deleteProject('depot'));
    await openBackup(app);

    await pressControl('Restore 1 project');
    await advanceTime();

    expect(listNames(app)).toEqual(['Depot', 'Yard']);
  });
});

test('the preview names a project that is missing from the file', async () => {
  const app = await renderApp();

  await openBackup(app, backupBytes.slice(0, -20));

  expect(screen.getByText('Yard')).toBeOnTheScreen();
  expect(screen.getByText('It is damaged or incomplete.')).toBeOnTheScreen();
});

test('a backup with a damaged header shows an error', async () => {
  const app = await renderApp();

  await openBackup(app, backupBytes.slice(0, 40));

  expect(screen.getByText('This backup could not be read')).toBeOnTheScreen();
});
