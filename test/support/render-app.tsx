import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Settings } from '@/lib/model/settings';
import type { Project } from '@/lib/model/types';
import { ServicesProvider } from '@/services/services-context';
import { createStores, type Stores } from '@/state/stores';
import { StoresProvider } from '@/state/stores-context';

import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';

interface RenderOptions {
  /** Stored before the app starts. */
  projects?: Project[];
  settings?: Partial<Settings>;
  today?: string;
  url?: string;
  /** Pass those of an earlier render to restart the app on the same storage. */
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  stores: Stores;
  /** The open project as it is now. */
  getProject(): Project;
  getPathname(): string;
  unmount(): void;
}

/** Runs pending promises and the timers due within `milliseconds`. The router's test library fakes the timers. */
export async function advanceTime(milliseconds = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app on fake device services. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { projects = [], settings, today, url = '/', services = createFakeServices() } = options;
  jest.useFakeTimers();
  if (today !== undefined) services.clock.setToday(today);
  projects.forEach(services.storage.putProject);
  const stores = createStores(services);
  // `renderRouter` discards pending timers, and the first refresh waits 1 ms for each project.
  await jest.advanceTimersByTimeAsync(projects.length);
  if (settings !== undefined) stores.settings.getState().update(settings);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        <StoresProvider stores={stores}>{children}</StoresProvider>
      </ServicesProvider>
    );
  }

  const { getPathname, unmount } = renderRouter('./src/app', { wrapper: Providers, initialUrl: url });
  await advanceTime();
  await advanceTime();
  return { services, stores, getProject: () => stores.openProject.getState().project!, getPathname, unmount };
}

/** Starts the app on a screen of `project`. `path` is relative to the project, as in `gantt` or `task/A`. */
export function renderProject(project: Project, path: string, options: RenderOptions = {}): Promise<RenderedApp> {
  return renderApp({ ...options, projects: [project], url: `/project/${project.id}/${path}` });
}
