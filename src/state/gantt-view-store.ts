import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_CHART_DISPLAY, type ChartDisplay } from '@/lib/gantt/chart-display';
import { DEFAULT_ROW_QUERY, removeStaleConditions, type RowQuery } from '@/lib/gantt/row-query';

import type { OpenProjectState } from './open-project-store';

/** How the chart and its exports show the open project. It is stored in the project index, and is not undone. */
export interface GanttViewState {
  /** The search text and the chain persist only while the project is open. */
  query: RowQuery;
  display: ChartDisplay;
  updateQuery(changes: Partial<RowQuery>): void;
  updateDisplay(changes: Partial<ChartDisplay>): void;
}

export function createGanttViewStore(openProject: StoreApi<OpenProjectState>): StoreApi<GanttViewState> {
  const store = createStore<GanttViewState>((set, get) => ({
    query: DEFAULT_ROW_QUERY,
    display: DEFAULT_CHART_DISPLAY,
    updateQuery(changes) {
      set({ query: { ...get().query, ...changes } });
      const { searchText, chainTaskId, ...storedQuery } = get().query;
      const { view, updateView } = openProject.getState();
      if (!shallow(storedQuery, view.query)) updateView({ query: storedQuery });
    },
    updateDisplay(changes) {
      set({ display: { ...get().display, ...changes } });
      openProject.getState().updateView({ display: get().display });
    },
  }));

  openProject.subscribe(({ project, view }, previous) => {
    if (project === previous.project) return;
    if (project === null) {
      store.setState({ query: DEFAULT_ROW_QUERY, display: DEFAULT_CHART_DISPLAY });
    } else if (previous.project === null) {
      const query = removeStaleConditions({ ...DEFAULT_ROW_QUERY, ...view.query }, project);
      store.setState({ query, display: view.display ?? DEFAULT_CHART_DISPLAY });
    } else {
      const query = removeStaleConditions(store.getState().query, project);
      // Every `setState` renders the subscribers, those of a hidden chart included.
      if (query !== store.getState().query) store.setState({ query });
    }
  });
  return store;
}
