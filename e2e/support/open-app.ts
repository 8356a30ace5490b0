import type { Page } from '@playwright/test';

import { serializeProject } from '@/lib/formats/gan/gan-document';
import type { IsoDate, Project } from '@/lib/model/types';

interface OpenAppOptions {
  /** Stored before the app starts. */
  projects?: Project[];
  today?: IsoDate;
  url?: string;
}

/** Writes to the database of dev/stand-ins/browser-storage.ts, from a page on which the app is not running. */
export async function storeProjects(page: Page, projects: Project[]): Promise<void> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (files) =>
      new Promise((resolve) => {
        const request = indexedDB.open('ganttfold');
        request.onupgradeneeded = () => request.result.createObjectStore('files', { keyPath: 'name' });
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          for (const { name, text } of files) {
            const bytes = new TextEncoder().encode(text);
            transaction.objectStore('files').put({ name, bytes, byteCount: bytes.length, modifiedAt: 1 });
          }
          transaction.oncomplete = () => resolve(null);
        };
      }),
    projects.map((project) => ({ name: `${project.id}.gan`, text: serializeProject(project) })),
  );
}

export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { projects = [], today = '2027-01-04', url = '/' } = options;
  await page.clock.setSystemTime(`${today}T12:00:00Z`);
  if (projects.length > 0) await storeProjects(page, projects);
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
}

/** Starts the app on a screen of `project`. `path` is relative to the project, as in `gantt` or `task/A`. */
export async function openProject(page: Page, project: Project, path: string, today?: IsoDate): Promise<void> {
  await openApp(page, { projects: [project], today, url: `/project/${project.id}/${path}` });
  await page.getByText('Opening project').waitFor({ state: 'hidden' });
}

/** Taps the button that opens the file picker, and picks `file`: a path, or a name with its content. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: string | { name: string; content: string | Uint8Array },
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).tap();
  const payload =
    typeof file === 'string' ? file : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.content) };
  await (await chooser).setFiles(payload);
}
