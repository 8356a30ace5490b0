import { screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderApp, renderProject } from '@test/support/render-app';
import { answerDialog, pressControl, selectSegment } from '@test/support/user-actions';

import { LIMITS } from '@/lib/model/limits';

const WARNING_TITLE = 'Too large to open in Ganttfold';
const project = buildProject({ tasks: { Dig: 3 } });

async function exportAs(kind) {
  const { services } = await renderProject(project, 'export');
  jest.replaceProperty(LIMITS, 'fileBytes', 1);
  await selectSegment('Export as', kind);
  await pressControl(/^Share /);
  await advanceTime(500);
  return services.shareSheet.sharedFiles;
}

afterEach(() => jest.restoreAllMocks());

test('a plan file over the import limit is not shared when the warning is cancelled', async () => {
  const sharedFiles = await exportAs('Plan file');
  expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();

  await answerDialog('Cancel');

  expect(sharedFiles).toEqual([]);
});

test('a plan file over the import limit is shared when the warning is confirmed', async () => {
  const sharedFiles = await exportAs('Plan file');

  await answerDialog('Share');

  expect(sharedFiles).toHaveLength(1);
});

test('a PDF is shared without a warning, because it is never imported', async () => {
  expect(await exportAs('PDF')).toHaveLength(1);
});

test('Share a copy warns about a file over the import limit', async () => {
  await renderApp({ projects: [project] });
  jest.replaceProperty(LIMITS, 'fileBytes', 1);
  await pressControl('Actions for Test plan');

  await pressControl('Share a copy');

  expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
});
