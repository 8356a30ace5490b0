import { buildProject } from '@test/builders/build-project';

import { parseProject, serializeProject } from '@/lib/formats/gan/gan-document';
import { decodeText, encodeUtf8 } from '@/lib/formats/shared/text-codec';

import { evaluateBundle, readBundle } from './bundle-runtime';
import { listAppWorkletCodes, listPlainFunctionCalls, listUnboundNames } from './worklet-faults';

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundle = readBundle(platform);
  let app;

  /** Stores a plan named `name` where another app's file would be, and returns its URL. */
  function putFile(name) {
    const project = buildProject({
      name,
      tasks: { Dig: 3, Pour: 2, Handover: 0 },
      dependencies: [['Dig', 'Pour']],
      resources: { Crew: {} },
      assignments: [['Dig', 'Crew']],
    });
    const url = `${platform === 'ios' ? 'file:///documents/Inbox' : 'content://mail'}/${name}.gan`;
    app.disk.bytesByUri.set(url, encodeUtf8(serializeProject(project)));
    return url;
  }

  function listSavedProjectNames() {
    const files = [...app.disk.bytesByUri].filter(([uri]) => /^file:\/\/\/documents\/[^/]+\.gan$/.test(uri));
    return files.map(([, bytes]) => parseProject(decodeText(bytes)).name);
  }

  async function createProjectAndVisitTabs() {
    await app.pressControl(/^Create project$/);
    await app.selectTab(/^Gantt/);
    await app.pressControl(/^Dig,/);
    await app.selectTab(/^Overview/);
    await app.selectTab(/^Resources/);
    await app.waitForText(/^Crew/);
    await app.selectTab(/^Diagnostics/);
  }

  beforeEach(() => {
    app = evaluateBundle(platform, bundle);
  });

  afterEach(() => {
    app.dispose();
    expect(app.errors).toEqual([]);
  });

  test('reaches Project List, opens two files, creates the second as a project and shows each tab', async () => {
    app.startSurface();
    await app.waitForText(/^Projects$/);
    app.openUrl(putFile('Depot'));
    await app.waitForText(/^Depot$/);
    app.openUrl(putFile('Shed'));
    await app.waitForText(/^Shed$/);

    await createProjectAndVisitTabs();

    expect(listSavedProjectNames()).toEqual(['Shed']);
  });

  test('opens the file that launched it', async () => {
    app.startSurface(putFile('Depot'));

    await app.waitForText(/^Depot$/);
  });

  test('opens a file that arrives during start-up', async () => {
    app.openUrl(putFile('Depot'));
    app.startSurface();

    await app.waitForText(/^Depot$/);
  });

  test('has no worklet that uses an unbound name', () => {
    const codes = listAppWorkletCodes(bundle);

    expect(codes).not.toEqual([]);
    expect(codes.flatMap(listUnboundNames)).toEqual([]);
  });

  test('has no worklet that calls a function that is not a worklet', async () => {
    app.startSurface(putFile('Depot'));
    await createProjectAndVisitTabs();

    expect(listPlainFunctionCalls(bundle, app.worklets)).toEqual([]);
  });

  if (platform === 'android') {
    test('opens a second file in a second activity', async () => {
      app.startSurface(putFile('Depot'));
      await app.waitForText(/^Depot$/);
      await app.stopSurface();

      app.startSurface(putFile('Shed'));

      await app.waitForText(/^Shed$/);
    });

    test('keeps an unsaved project when its activity is recreated', async () => {
      app.disk.isFull = true;
      app.startSurface(putFile('Depot'));
      await app.pressControl(/^Create project$/);
      await app.waitForText(/^Changes are not saved$/);
      await app.stopSurface();

      app.startSurface();

      await app.waitForText(/^Changes are not saved$/);
    });
  }
});
