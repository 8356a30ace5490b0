import type { Project } from '@/lib/model/types';
import { useProject } from '@/state/project-context';

import { usePanes, type Panes } from './use-panes';
import { useRowScroll, type RowScroll } from './use-row-scroll';
import { useRows, type Rows } from './use-rows';
import { useSelection, type Selection } from './use-selection';
import { useViewport, type ChartViewport } from './use-viewport';

/** The state that the chart, its toolbar and its dock share. */
export interface Gantt {
  project: Project;
  panes: Panes;
  rows: Rows;
  selection: Selection;
  viewport: ChartViewport;
  rowScroll: RowScroll;
}

/** `dockHeight` is that of the card over the bottom of the list. */
export function useGantt(dockHeight: number): Gantt {
  const project = useProject();
  const panes = usePanes(project);
  const rows = useRows(project);
  const selection = useSelection(project, rows);
  const viewport = useViewport(project, panes);
  const rowScroll = useRowScroll(panes.rowHeight, dockHeight);
  return { project, panes, rows, selection, viewport, rowScroll };
}
