import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_ROW_QUERY, removeStaleConditions, type RowQuery } from '@/lib/gantt/row-query';

import type { OpenProjectState } from './open-project-store';

export interface GanttViewState {
  /** Applies to the open project, and is not saved. The chart and its exports show the rows that it selects. */
  query: RowQuery;
  updateQuery(changes: Partial<RowQuery>): void;
}

export function createGanttViewStore(openProject: StoreApi<OpenProjectState>): StoreApi<GanttViewState> {
  const store = createStore<GanttViewState>((set) => ({
    query: DEFAULT_ROW_QUERY,
    updateQuery: (changes) => set(({ query }) => ({ query: { ...query, ...changes } })),
  }));

  openProject.subscribe(({ projectId, project }, previous) => {
    if (projectId !== previous.projectId) store.setState({ query: DEFAULT_ROW_QUERY });
    else if (project !== null) store.setState(({ query }) => ({ query: removeStaleConditions(query, project) }));
  });
  return store;
}
