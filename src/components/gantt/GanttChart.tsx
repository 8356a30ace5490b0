import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { buildChartGeometry } from '@/lib/gantt/chart-geometry';
import { getDragImpact } from '@/lib/gantt/drag-impact';
import { isNearbyRoute } from '@/lib/gantt/link-routes';
import { useChartDisplay, useDisplayFormat, useToday } from '@/state/hooks';
import { sizes } from '@/theme';

import { createThemedStyles } from '../common/theme-context';
import { ChartProvider } from './chart/chart-context';
import { ColumnTitles } from './chart/ColumnTitles';
import { DividerHandle } from './chart/DividerHandle';
import { DraggedBar } from './chart/DraggedBar';
import { DraggedLink } from './chart/DraggedLink';
import { DraggedRow, RowDropNotice } from './chart/DraggedRow';
import { NonWorkingDays } from './chart/NonWorkingDays';
import { RowListView } from './chart/RowListView';
import { SplitPanes } from './chart/SplitPanes';
import { StickyHeader } from './chart/StickyHeader';
import { TimelineHeader } from './chart/TimelineHeader';
import { useRowActions } from './chart/use-row-actions';
import { ImpactNotice } from './DockNotice';
import { GanttDock } from './GanttDock';
import { useBarDrag } from './gestures/use-bar-drag';
import { useChartGestures } from './gestures/use-chart-gestures';
import { useLinkDrag } from './gestures/use-link-drag';
import { useRowDrag } from './gestures/use-row-drag';
import type { Gantt } from './use-gantt';
import { useStableCallback } from '../common/use-stable-callback';

/** The sticky header does not fit in a narrower name column. */
const MIN_INLINE_PATH_WIDTH = 180;

interface GanttChartProps {
  gantt: Gantt;
  scrollResetCount: number;
  onDockHeightChange(height: number): void;
}

/** The task list beside its bars, under a fixed date header. */
export function GanttChart({ gantt, scrollResetCount, onDockHeightChange }: GanttChartProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const today = useToday();
  const { project, panes, rows, barColors, selection, viewport, rowScroll } = gantt;
  const { timeWindow, scrollDay, referenceDay, statusLineDay } = viewport;
  const { dayWidth } = timeWindow;
  const { linkMode } = useChartDisplay();
  // The rows follow an edit or a selection in a render that yields to touches, after the card and the toast.
  const { mode, rowIndex } = selection;
  const { rowList } = rows;
  const shown = useDeferredValue(
    useMemo(() => ({ project, rowList, barColors, mode, rowIndex }), [project, rowList, barColors, mode, rowIndex]),
  );
  const geometry = useMemo(
    () =>
      buildChartGeometry(shown.project, shown.rowList, {
        dayWidth,
        rowFrame: panes,
        today,
        barColors: shown.barColors,
        isRouteDrawn: (route) =>
          linkMode === 'nearby' ? isNearbyRoute(route, shown.rowList.rows, panes.chartWidth) : linkMode === 'all',
      }),
    [shown.project, shown.rowList, dayWidth, panes, today, shown.barColors, linkMode],
  );

  const { gesture, pan, isDecelerating } = useChartGestures(viewport, panes.listWidth);
  const { drag, pointer, createDragGesture } = useBarDrag(gantt, pan);
  const { linkGesture, ...linkDrag } = useLinkDrag(gantt);
  const rowActions = useRowActions(gantt, isDecelerating);
  const { rowDrag, translationY, rowGesture } = useRowDrag(gantt, rowActions);
  const contentGesture = useMemo(() => Gesture.Simultaneous(rowGesture, linkGesture), [rowGesture, linkGesture]);
  const scrollByPage = useStableCallback(viewport.scrollByPage);
  const clearSelection = useStableCallback(() => {
    if (selection.mode.kind === 'task' && !isDecelerating()) selection.leaveMode();
  });
  const chart = useMemo(() => ({ timeWindow, scrollDay, panes }), [timeWindow, scrollDay, panes]);

  // Each impact is a reschedule, so a fast drag in a large plan skips the days that it passes.
  const deferredDrag = useDeferredValue(drag);
  const impactDrag = drag && (deferredDrag ?? drag);
  const impact = useMemo(
    () => impactDrag && getDragImpact(shown.project, impactDrag, format),
    [shown.project, impactDrag, format],
  );

  const hasHeadings = rowList.rows.some((row) => row.kind === 'group' || row.depth > 0);
  // In a short window, the sticky header shares the row of the dates.
  const isPathInline = panes.isShort && !panes.hasNameTier && panes.nameWidth >= MIN_INLINE_PATH_WIDTH;

  function renderDock(): ReactNode {
    if (rowDrag) return <RowDropNotice project={project} rowDrag={rowDrag} />;
    return impact ? <ImpactNotice impact={impact} /> : <GanttDock gantt={gantt} />;
  }

  return (
    <ChartProvider chart={chart} geometry={geometry} createDragGesture={createDragGesture}>
      <View style={styles.header}>
        <SplitPanes
          list={
            <ColumnTitles columns={panes.columns}>
              {hasHeadings && isPathInline && (
                <StickyHeader gantt={gantt} width={panes.nameWidth} style={styles.inlinePath} />
              )}
            </ColumnTitles>
          }
          chart={
            <TimelineHeader
              referenceDay={referenceDay}
              statusLineDay={statusLineDay}
              hasStatusDate={project.statusDate !== null}
              onScrollByPage={scrollByPage}
            />
          }
        />
        <DividerHandle panes={panes} />
      </View>
      {hasHeadings && !isPathInline && <StickyHeader gantt={gantt} width={panes.width} style={styles.path} />}
      <View
        testID="gantt-body"
        onLayout={({ nativeEvent }) => rowScroll.setListHeight(nativeEvent.layout.height)}
        style={styles.body}
      >
        <RowListView
          mode={shown.mode}
          rowIndex={shown.rowIndex}
          scrollViewRef={rowScroll.scrollViewRef}
          position={rowScroll.position}
          scrollResetCount={scrollResetCount}
          visibleRowCount={rowScroll.visibleRowCount}
          contentHeight={rowScroll.contentHeight}
          statusLineDay={statusLineDay}
          rowActions={rowActions}
          scrollGesture={gesture}
          contentGesture={contentGesture}
          onPressOutside={clearSelection}
        />
        <NonWorkingDays />
        {drag && impact && <DraggedBar drag={drag} pointer={pointer} impact={impact} />}
        {linkDrag.rowTop !== null && (
          <DraggedLink pointer={linkDrag.pointer} rowTop={linkDrag.rowTop} rowIndex={selection.rowIndex} />
        )}
        <View
          testID="gantt-dock"
          // The toast of a drop appears while the drag's notice is still docked, and must clear the card that follows it.
          onLayout={({ nativeEvent }) => drag === null && onDockHeightChange(nativeEvent.layout.height)}
          style={styles.dock}
        >
          {renderDock()}
        </View>
        {rowDrag && <DraggedRow rowDrag={rowDrag} translationY={translationY} />}
      </View>
    </ChartProvider>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      height: sizes.touchTarget,
      overflow: 'hidden',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    path: {
      height: 28,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
      backgroundColor: colors.canvas,
    },
    inlinePath: { flex: 1, alignSelf: 'stretch' },
    body: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  }),
);
