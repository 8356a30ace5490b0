import { test } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';
import { buildExample } from '@test/builders/example-project';

import { writeBackup } from '@/lib/formats/gan/backup-file';
import { runJobSync } from '@/lib/jobs/job';
import { openApp, pickFile } from '../../../e2e/support/open-app';
import { captureScreen } from '../capture';
import { tapButton } from '../tap-button';

const TODAY = '2027-03-10';
const EXAMPLE = buildExample(TODAY);
const BRIDGE = buildProject({
  id: 'bridge',
  name: '滨江大桥 Sanierung der Nordrampe mit Entwässerung und Lärmschutzwand',
  tasks: { Survey: 20, 'Nordrampe für den Verkehr freigegeben': 0 },
  dependencies: [['Survey', 'Nordrampe für den Verkehr freigegeben']],
});
const STUDIO = buildProject({ id: 'studio', name: 'Garden studio', start: TODAY, tasks: { Frame: 5 } });
const DEPOT = buildProject({ id: 'depot', name: 'Depot roof', tasks: { Strip: 5 } });

test('archive and start from a project', async ({ page }) => {
  await openApp(page, { projects: [EXAMPLE, BRIDGE, STUDIO], today: TODAY });
  await tapButton(page, 'Actions for Garden studio');
  await tapButton(page, 'Archive');
  await tapButton(page, /^Archived, 1/);
  await captureScreen(page, 'projects-archived');
  await tapButton(page, /^Actions for 滨江/);
  await tapButton(page, 'Start a new project from this');
  await captureScreen(page, 'new-project-from-source');
});

test('restore a backup', async ({ page }) => {
  const projects = [EXAMPLE, BRIDGE, STUDIO, DEPOT].map((project) => ({ project, isArchived: project === DEPOT }));
  const [content] = runJobSync(writeBackup({ date: '2027-03-01', projects, omittedNames: ['Harbour wall'] }));
  const editedProjects = [EXAMPLE, BRIDGE].map((project) => ({ ...project, updatedAt: '2027-03-11T09:00:00.000Z' }));
  await openApp(page, { projects: [...editedProjects, STUDIO], today: TODAY });
  await pickFile(page, 'Open file', { name: 'Ganttfold backup 2027-03-01.gan', content });
  await page.getByText('Will be added').waitFor();
  await captureScreen(page, 'restore');
  await tapButton(page, /^Example.*on this phone/);
  await captureScreen(page, 'restore-conflict');
});
