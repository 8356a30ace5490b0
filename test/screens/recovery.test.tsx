import { act, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderApp } from '@test/support/render-app';
import { pressControl } from '@test/support/user-actions';

import { parseProject } from '@/lib/formats/gan/gan-document';
import { decodeText } from '@/lib/formats/shared/text-codec';

jest.mock('@/screens/OverviewScreen', () => ({
  OverviewScreen() {
    if (jest.requireActual('@/state/project-context').useProject().name === 'Depot') throw new Error('Render fault');
    return null;
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

async function crashAfterRename() {
  const app = await renderApp({ projects: [buildProject({ tasks: { A: 3 } })] });
  await pressControl(/^Test plan/);
  act(() => void app.stores.openProject.getState().applyEdit('rename', (project) => ({ ...project, name: 'Depot' })));
  await advanceTime();
  return app;
}

test('after a render error the project can be shared with its last change', async () => {
  const { services } = await crashAfterRename();

  await pressControl('Share Depot');

  expect(parseProject(decodeText(services.shareSheet.sharedFiles[0].bytes)).name).toBe('Depot');
});

test('Back to projects leaves the screen that failed', async () => {
  await crashAfterRename();

  await pressControl('Back to projects');
  await advanceTime();

  expect(screen.getByText('1 plan on this phone')).toBeOnTheScreen();
});
