import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildChartGeometry } from '@/lib/gantt/chart-geometry';
import { getDragImpact } from '@/lib/gantt/drag-impact';
import { useDisplayFormat } from '@/state/hooks';
import { sizes } from '@/theme';

import { createThemedStyles } from '../common/theme-context';
import { ChartProvider } from './chart/chart-context';
import { ChartBackdrop } from './chart/ChartBackdrop';
import { ChartLines } from './chart/ChartLines';
import { ColumnTitles } from './chart/ColumnTitles';
import { DividerHandle } from './chart/DividerHandle';
import { DraggedBar } from './chart/DraggedBar';
import { DraggedLink } from './chart/DraggedLink';
import { RowListView } from './chart/RowListView';
import { SplitPanes } from './chart/SplitPanes';
import { TimelineHeader } from './chart/TimelineHeader';
import { useRowActions } from './chart/use-row-actions';
import { GanttDock } from './GanttDock';
import { useBarDrag } from './gestures/use-bar-drag';
import { useChartGestures } from './gestures/use-chart-gestures';
import { useLinkDrag } from './gestures/use-link-drag';
import { ImpactNotice } from './ImpactNotice';
import type { Gantt } from './use-gantt';
import { useStableCallback } from './use-stable-callback';

interface GanttChartProps {
  gantt: Gantt;
  onDockHeightChange(height: number): void;
}

/** The task list beside its bars, under a fixed date header. */
export function GanttChart({ gantt, onDockHeightChange }: GanttChartProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { project, panes, rows, selection, viewport, rowScroll } = gantt;
  const { timeWindow, scrollDay, referenceDay } = viewport;
  const { dayWidth } = timeWindow;
  const { rowHeight } = panes;
  const geometry = useMemo(
    () => buildChartGeometry(project, rows.rowList, { dayWidth, rowHeight }),
    [project, rows.rowList, dayWidth, rowHeight],
  );

  const { gesture, pan, isGliding } = useChartGestures(viewport, panes.listWidth);
  const { drag, pointer, createDragGesture } = useBarDrag(gantt, pan);
  const { createLinkGesture, ...linkDrag } = useLinkDrag(gantt);
  const rowActions = useRowActions(gantt, isGliding);
  const scrollByPage = useStableCallback(viewport.scrollByPage);
  const clearSelection = useStableCallback(() => {
    if (selection.mode.kind === 'task' && !isGliding()) selection.leaveMode();
  });
  const chart = useMemo(
    () => ({ timeWindow, scrollDay, panes, rowActions, createLinkGesture }),
    [timeWindow, scrollDay, panes, rowActions, createLinkGesture],
  );

  // Each impact is a reschedule, so a fast drag in a large plan skips the days that it passes.
  const deferredDrag = useDeferredValue(drag);
  const impactDrag = drag && (deferredDrag ?? drag);
  const impact = useMemo(() => impactDrag && getDragImpact(project, impactDrag, format), [project, impactDrag, format]);
  // The status line runs over the bars, except where it would strike through their names.
  const hasBarNames = panes.listWidth === 0;

  return (
    <ChartProvider chart={chart} geometry={geometry} createDragGesture={createDragGesture}>
      <View style={styles.header}>
        <SplitPanes
          list={<ColumnTitles columns={panes.columns} />}
          chart={<TimelineHeader referenceDay={referenceDay} onScrollByPage={scrollByPage} />}
        />
        <DividerHandle panes={panes} />
      </View>
      <View
        testID="gantt-body"
        onLayout={({ nativeEvent }) => rowScroll.setListHeight(nativeEvent.layout.height)}
        style={styles.body}
      >
        <ChartBackdrop />
        {hasBarNames && <ChartLines referenceDay={referenceDay} />}
        <RowListView
          mode={selection.mode}
          rowIndex={selection.rowIndex}
          listRef={rowScroll.listRef}
          gesture={gesture}
          onLoadedChange={rowScroll.setIsListLoaded}
          onPressOutside={clearSelection}
        />
        {!hasBarNames && <ChartLines referenceDay={referenceDay} />}
        {drag && impact && <DraggedBar drag={drag} pointer={pointer} impact={impact} />}
        {linkDrag.rowTop !== null && (
          <DraggedLink pointer={linkDrag.pointer} rowTop={linkDrag.rowTop} rowIndex={selection.rowIndex} />
        )}
        <View onLayout={({ nativeEvent }) => onDockHeightChange(nativeEvent.layout.height)} style={styles.dock}>
          {impact ? <ImpactNotice impact={impact} /> : <GanttDock gantt={gantt} />}
        </View>
      </View>
    </ChartProvider>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      height: sizes.touchTarget,
      overflow: 'hidden',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    body: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  }),
);
