import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

import { serializeProject } from '@/lib/formats/gan/gan-document';

// Paint has no link or constraint that explains its late start, and its predecessor is not in the file.
const MSPDI = `<Project xmlns="http://schemas.microsoft.com/project"><Name>Clinic extension</Name>
  <StartDate>2027-01-04T08:00:00</StartDate><Tasks>
  <Task><UID>1</UID><Name>Dig</Name><OutlineLevel>1</OutlineLevel><Duration>PT24H0M0S</Duration>
    <Start>2027-01-04T08:00:00</Start><Finish>2027-01-06T17:00:00</Finish></Task>
  <Task><UID>2</UID><Name>Paint</Name><OutlineLevel>1</OutlineLevel><Duration>PT8H0M0S</Duration>
    <Start>2027-01-12T08:00:00</Start><Finish>2027-01-12T17:00:00</Finish>
    <PredecessorLink><PredecessorUID>9</PredecessorUID><Type>1</Type></PredecessorLink></Task>
  </Tasks></Project>`;

async function openPreview(file) {
  const app = await renderApp();
  app.services.filePicker.nextFile = file;
  await pressControl('Import');
  await advanceTime(500);
  return app;
}

async function createProject(app) {
  await pressControl('Create project');
  await advanceTime();
  return app.getProject();
}

const listProjectFiles = ({ services }) => services.storage.getFileNames().filter((name) => name.endsWith('.gan'));

test('a cancelled pick does nothing', async () => {
  const app = await openPreview(null);

  expect(app.getPathname()).toBe('/');
});

describe('a Microsoft Project file', () => {
  const file = createPickedFile('clinic.xml', MSPDI);

  test('the preview shows the task count', async () => {
    await openPreview(file);

    expect(screen.getByLabelText('Tasks: 2')).toBeOnTheScreen();
  });

  test('the preview shows how many dates match the file', async () => {
    await openPreview(file);

    expect(screen.getByText('2 of 2 dates match the file')).toBeOnTheScreen();
    expect(screen.getByText('1 task was adjusted to match')).toBeOnTheScreen();
  });

  test('the preview writes no project file', async () => {
    const app = await openPreview(file);

    expect(listProjectFiles(app)).toEqual([]);
  });

  test('a warning opens the names that it counts', async () => {
    await openPreview(file);

    await pressControl(/^1 link .*missing task/);

    expect(screen.getByText(/Paint/)).toBeOnTheScreen();
  });

  test('the new project opens in the Gantt tab with the file’s dates', async () => {
    const app = await openPreview(file);

    const project = await createProject(app);

    expect(app.getPathname()).toBe(`/project/${project.id}/gantt`);
    expect(getDates(project, project.tasks[1].id)[0]).toBe('2027-01-12');
  });

  test('Recalculate discards the dates that no link or constraint gives', async () => {
    const app = await openPreview(file);

    await pressControl(/^Recalculate/);
    const project = await createProject(app);

    expect(getDates(project, project.tasks[1].id)[0]).toBe('2027-01-04');
  });

  test('a double tap creates one project', async () => {
    const app = await openPreview(file);
    const button = screen.getByLabelText('Create project');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(listProjectFiles(app)).toHaveLength(1);
  });

  test('opening it from another app shows the preview', async () => {
    const app = await renderApp();

    act(() => app.services.incomingFiles.openFile(file));
    await advanceTime();
    await advanceTime(500);

    expect(screen.getByText('Clinic extension')).toBeOnTheScreen();
  });
});

test.each([
  ['truncated', createPickedFile('clinic.xml', MSPDI.slice(0, 300)), /incomplete|cut/i],
  ['empty', createPickedFile('clinic.xml', ''), /empty/],
  ['oversized', { ...createPickedFile('clinic.xml', MSPDI), readByteCount: async () => 61 * 1024 * 1024 }, /60 MB/],
  [
    'inaccessible',
    { name: 'clinic.xml', readByteCount: async () => 1, readBytes: () => Promise.reject(new Error('EACCES')) },
    /could not open/,
  ],
])('a file that is %s is refused with its cause', async (_state, file, expectedCause) => {
  const app = await openPreview(file);

  expect(screen.getByText('This file could not be read')).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  expect(listProjectFiles(app)).toEqual([]);
});

describe('a table', () => {
  test('an ambiguous date order is asked', async () => {
    const app = await openPreview(createPickedFile('plan.csv', 'Name,Start,Duration\nDig,03/02/2027,1'));

    await pressControl(/^Month first/);
    await advanceTime(500);

    expect((await createProject(app)).start).toBe('2027-03-02');
  });

  test('an undecodable file offers encodings with sample names', async () => {
    const bytes = Uint8Array.from('Name;Duration\nPrüfung;2', (character) => character.charCodeAt(0));
    const app = await openPreview(createPickedFile('plan.csv', bytes));
    await advanceTime(500);

    await pressControl('Western European (Windows), Prüfung');
    await advanceTime(500);

    expect((await createProject(app)).tasks[0].name).toBe('Prüfung');
  });

  test('a guessed year is shown and can be changed', async () => {
    const app = await openPreview(createPickedFile('plan.csv', 'Task,Start,End\nDig,1 Mar,3 Mar'));

    await pressControl(/^Year/);
    await pressControl('2028');
    await advanceTime(500);

    expect((await createProject(app)).start).toBe('2028-03-01');
  });

  test('guessed dates are not reported as matching', async () => {
    await openPreview(createPickedFile('plan.csv', 'Task,Start,End\nDig,1 Mar,3 Mar'));

    expect(screen.getByText('1 task has dates that were guessed or not read')).toBeOnTheScreen();
    expect(screen.queryByText(/dates match/)).toBeNull();
  });

  test('the column of names is asked when no header names it', async () => {
    const app = await openPreview(createPickedFile('plan.csv', 'Duration,Thingy,Other\n2,Dig,North\n3,Pour,South'));

    await pressControl(/^Thingy/);
    await advanceTime(500);

    expect((await createProject(app)).tasks.map(({ name }) => name)).toEqual(['Dig', 'Pour']);
  });

  test('a column can be mapped to another field', async () => {
    const app = await openPreview(createPickedFile('plan.csv', 'Name,Thingy\nDig,4'));

    await pressControl('Column Thingy: Custom field');
    await pressControl('Duration');
    await advanceTime(500);

    expect((await createProject(app)).tasks[0].durationDays).toBe(4);
  });
});

describe('a copy of a project that is on the phone', () => {
  const localProject = buildProject({ tasks: { A: 3 } });
  const returnedProject = buildProject({ tasks: { A: { durationDays: 3, notes: 'From site' } } });

  async function openCopy() {
    const app = await renderApp({ projects: [localProject] });
    app.services.filePicker.nextFile = createPickedFile('plan.gan', serializeProject(returnedProject));
    await pressControl('Open file');
    await advanceTime(500);
    return app;
  }

  test('Keep both adds a copy without changing the original', async () => {
    const app = await openCopy();

    await pressControl('Keep both');

    expect(app.getProject().name).toBe('Test plan copy');
    expect(app.services.storage.getText('project-1.gan')).toBe(serializeProject(localProject));
  });

  test('Merge opens the review of its updates', async () => {
    await openCopy();

    await pressControl('Merge');
    await advanceTime();
    await advanceTime(500);

    expect(screen.getByText('New note: “From site”')).toBeOnTheScreen();
  });
});
