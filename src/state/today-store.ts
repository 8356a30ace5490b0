import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '@/lib/model/types';
import type { Services } from '@/services/types';

export interface TodayState {
  today: IsoDate;
}

export function createTodayStore({ clock, foreground }: Services): StoreApi<TodayState> {
  const store = createStore<TodayState>(() => ({ today: clock.getToday() }));

  function refreshToday(): void {
    const today = clock.getToday();
    if (today !== store.getState().today) store.setState({ today });
  }

  clock.subscribeToMidnight(refreshToday);
  foreground.subscribe(refreshToday);
  return store;
}
