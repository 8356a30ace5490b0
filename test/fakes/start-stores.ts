import type { Services } from '@/services/types';
import { createStores, type Stores } from '@/state/stores';

/** Launches the app's state on `services` under fake timers, and waits until the project list has loaded. */
export async function startStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  await jest.runAllTimersAsync();
  return stores;
}
