import { screen } from '@testing-library/react-native';
import { buildProjectRow, buildTaskRow, buildXer } from '@test/builders/primavera-files';
import { createPickedFile } from '@test/fakes/create-fake-services';
import { advanceTime, renderApp } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

async function openPreview(content: string | Uint8Array) {
  const app = await renderApp();
  app.services.filePicker.nextFile = createPickedFile('depot.xer', content);
  await pressControl('Import');
  await advanceTime(500);
  return app;
}

test('the preview of a file with one project offers no choice', async () => {
  await openPreview(buildXer());

  expect(screen.getByText('depot.xer · Primavera XER')).toBeOnTheScreen();
  expect(screen.queryByText(/in this file/)).toBeNull();
});

test('the user can choose the smaller of two projects', async () => {
  const TASK = [buildTaskRow(1), buildTaskRow(2, { proj_id: 2 }), buildTaskRow(3, { proj_id: 2 })];
  await openPreview(buildXer({ PROJECT: [buildProjectRow(1), buildProjectRow(2)], TASK }));

  await pressControl(/One of 2 in this file/);
  await pressControl('P1');
  await advanceTime(500);

  expect(screen.getByLabelText('Tasks: 1')).toBeOnTheScreen();
});

test('the sample names follow the chosen encoding', async () => {
  await openPreview(Buffer.from(buildXer({ TASK: [buildTaskRow(1, { task_name: '\xcd\xdd\xd1' })] }), 'latin1'));

  await pressControl(/^Text encoding.*ÍÝÑ/);
  await advanceTime(500);
  await pressControl(/^Arabic/);
  await advanceTime(500);

  expect(screen.getByText(/look wrong: حفر/)).toBeOnTheScreen();
});
