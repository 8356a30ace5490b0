import { useMemo } from 'react';

import { getBarColors, type BarColors } from '@/lib/gantt/bar-colors';
import type { Project } from '@/lib/model/types';
import { useChartDisplay, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { useOpeningPosition } from './use-opening-position';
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
  barColors: BarColors | null;
  selection: Selection;
  viewport: ChartViewport;
  rowScroll: RowScroll;
}

/** `dockHeight` is that of the card over the bottom of the list. */
export function useGantt(dockHeight: number): Gantt {
  const project = useProject();
  const today = useToday();
  const { colorMode } = useChartDisplay();
  const panes = usePanes(project);
  const rows = useRows(project);
  const barColors = useMemo(() => getBarColors(project, colorMode, today), [project, colorMode, today]);
  const selection = useSelection(project, rows);
  const { scrollDay, topRowIndex } = useOpeningPosition(project, rows.rowList, panes);
  const viewport = useViewport(project, panes, scrollDay);
  const rowCount = rows.rowList.rows.length;
  const rowScroll = useRowScroll({ panes, rowCount, dockHeight, initialTopRowIndex: topRowIndex });
  return { project, panes, rows, barColors, selection, viewport, rowScroll };
}
