import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { createFakeServices, createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pickDate, pressControl, selectSegment } from '@test/support/user-actions';

import { getResource } from '@/lib/model/assignment-index';
import { getTask } from '@/lib/model/outline';
import { lightColors } from '@/theme';

const project = buildProject({
  name: 'Site: north/east',
  statusDate: '2027-01-04',
  tasks: { Dig: 3, Pour: 2, Cure: 5, Fence: { durationDays: 1.5, deadline: '2027-02-01' }, Handover: 0 },
  dependencies: [
    ['Dig', 'Pour'],
    ['Pour', 'Cure', 'SS', 1],
  ],
  resources: { Crew: { stdRate: 4500 } },
  assignments: [['Dig', 'Crew', { units: 0.5 }]],
});

function describeContent(plan) {
  const getName = (taskId) => getTask(plan, taskId).name;
  return {
    tasks: plan.tasks.map(({ name, type, durationDays }) => [name, type, durationDays]),
    links: plan.dependencies.map((link) => [
      getName(link.predecessorId),
      getName(link.successorId),
      link.type,
      link.lagDays,
    ]),
    assignments: plan.assignments.map(({ taskId, resourceId, units }) => [
      getName(taskId),
      getResource(plan, resourceId).name,
      units,
    ]),
  };
}

async function chooseFormat(label) {
  await selectSegment('Export as', 'Plan file');
  await pressControl(/^Format/);
  await pressControl(label);
}

async function pressShare(label) {
  await pressControl(label);
  await advanceTime(500);
}

test('acceptance check 10: an exported Microsoft Project file imports with equal tasks, links and assignments', async () => {
  const app = await renderProject(project, 'export');
  await chooseFormat('Microsoft Project XML');
  await pressShare('Share Microsoft Project XML file');
  const [{ name, bytes }] = app.services.shareSheet.sharedFiles;
  await pressControl('Back');
  await pressControl('Back');

  app.services.filePicker.nextFile = createPickedFile(name, bytes);
  await pressControl('Open file');
  await advanceTime(500);
  await pressControl('Create project');

  expect(app.getProject().id).not.toBe(project.id);
  expect(describeContent(app.getProject())).toEqual(describeContent(project));
});

test('acceptance check 11: the share sheet gets a PDF with the bars and the status line', async () => {
  const { services } = await renderProject(project, 'gantt', { settings: { defaultZoom: 'week' } });
  await pressControl('Project menu');
  await pressControl('Export');

  await pressShare('Share PDF');

  const [{ html }] = services.pdfPrinter.printedDocuments;
  const barPattern = new RegExp(
    `<path [^>]*Q[^>]*fill="(${lightColors.taskRemaining}|${lightColors.criticalRemaining})"`,
    'g',
  );
  const statusLinePattern = new RegExp(`<path [^>]*stroke="${lightColors.accent}"`, 'g');
  // The legend adds two bars and one line.
  expect(html.match(barPattern)).toHaveLength(4 + 2);
  expect(html.match(statusLinePattern)).toHaveLength(1 + 1);
  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Site north east.pdf', mimeType: 'application/pdf' }]);
});

test('the PDF has light colours in the dark appearance', async () => {
  const { services } = await renderProject(project, 'export', { settings: { appearance: 'dark' } });

  await pressShare('Share PDF');

  expect(services.pdfPrinter.printedDocuments[0].html).toContain(`fill="${lightColors.text}">Dig<`);
});

test('a date range omits the tasks outside it', async () => {
  const { services } = await renderProject(project, 'export');

  await pickDate(/^From/, '2027-01-12');
  await pressShare('Share PDF');

  expect(services.pdfPrinter.printedDocuments[0].html.match(/>(Dig|Pour|Cure)</g)).toEqual(['>Cure<']);
});

test('a range without tasks disables sharing with a notice', async () => {
  await renderProject(project, 'export');

  await pickDate(/^From/, '2027-06-01');

  expect(screen.getByText('There are no tasks to show')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share PDF')).toBeDisabled();
});

test('an image is captured once its full-size view is laid out', async () => {
  const { services } = await renderProject(project, 'export');
  await selectSegment('Export as', 'Image');

  await pressControl('Share image');
  fireEvent(screen.getByTestId('export-image'), 'layout');
  await advanceTime(500);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Site north east.png', mimeType: 'image/png' }]);
});

test('an image that is too large offers a PDF', async () => {
  const tasks = Object.fromEntries(Array.from({ length: 300 }, (_value, index) => [`T${index}`, 1]));
  await renderProject(buildProject({ tasks }), 'export');
  await selectSegment('Export as', 'Image');

  await pressControl('Make a PDF instead');

  expect(screen.getByLabelText('Share PDF')).toBeEnabled();
});

test('the losses of a format are listed before sharing', async () => {
  await renderProject(project, 'export');

  await chooseFormat('Planner');

  expect(screen.getByText('What this format cannot hold')).toBeOnTheScreen();
  expect(screen.getByLabelText(/deadline/)).toBeOnTheScreen();
});

test('a full disk shows an error', async () => {
  const services = createFakeServices({ shareSheet: { shareFile: () => Promise.reject(new Error('ENOSPC')) } });
  await renderProject(project, 'export', { services });
  await selectSegment('Export as', 'Plan file');

  await pressShare('Share Ganttfold file');

  expect(screen.getByText('The file could not be created')).toBeOnTheScreen();
});

test('the share button is enabled after a failure', async () => {
  const services = createFakeServices({ shareSheet: { shareFile: () => Promise.reject(new Error('ENOSPC')) } });
  await renderProject(project, 'export', { services });
  await selectSegment('Export as', 'Plan file');

  await pressShare('Share Ganttfold file');

  expect(screen.getByLabelText('Share Ganttfold file')).toBeEnabled();
});
