import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTaskSpan } from '@/lib/gantt/bar-spans';
import { getRowLinkPath } from '@/lib/gantt/chart-geometry';
import { getX } from '@/lib/gantt/time-scale';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import { createThemedStyles } from '../../common/theme-context';
import { BarLabel } from './BarLabel';
import { useChart, useChartGeometry } from './chart-context';
import { GridLines } from './GridLines';
import { RowDrawing } from './RowDrawing';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

const STATUS_LINE_WIDTH = 1.5;

interface BarLayerProps {
  rowIndexes: readonly number[];
  selectedRowIndex: number;
  highlightedRowIndexes: readonly number[];
  statusLineDay: number;
  /** The debounced day at the chart's left edge. */
  scrollDay: number;
}

/** Under the texts of the rows, back to front: grid lines, links and bars, the status line, and the bars' labels. */
export function BarLayer(props: BarLayerProps): ReactNode {
  const { rowIndexes, selectedRowIndex, highlightedRowIndexes, statusLineDay, scrollDay } = props;
  const styles = useStyles();
  const geometry = useChartGeometry();
  const { timeWindow } = useChart();
  const { project, rows, routes } = geometry;
  const selectedRoutes = useMemo(
    () => routes.filter(({ fromRow, toRow }) => fromRow === selectedRowIndex || toRow === selectedRowIndex),
    [routes, selectedRowIndex],
  );

  function renderLabel(rowIndex: number): ReactNode {
    const row = rows[rowIndex];
    // A bar before the left edge has its date there instead.
    if (row.kind === 'group' || getTaskSpan(getSchedule(project), row.node.index).endDay < scrollDay) return null;
    return (
      <BarLabel
        key={row.key}
        node={row.node}
        rowIndex={rowIndex}
        isSelected={rowIndex === selectedRowIndex}
        isHighlighted={highlightedRowIndexes.includes(rowIndex)}
      />
    );
  }

  return (
    <SplitPanes
      isDecorative
      list={<View style={styles.divider} />}
      chart={
        <TimeLayer>
          <GridLines />
          {rowIndexes.map((rowIndex) => (
            <RowDrawing
              key={rows[rowIndex].key}
              rowIndex={rowIndex}
              selectedLinkPath={getRowLinkPath(geometry, selectedRoutes, rowIndex, timeWindow)}
            />
          ))}
          <View style={[styles.statusLine, { left: getX(timeWindow, statusLineDay) - STATUS_LINE_WIDTH / 2 }]} />
          {rowIndexes.map(renderLabel)}
        </TimeLayer>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    divider: { flex: 1, alignSelf: 'flex-end', width: StyleSheet.hairlineWidth, backgroundColor: colors.gridLine },
    statusLine: { position: 'absolute', top: 0, bottom: 0, width: STATUS_LINE_WIDTH, backgroundColor: colors.accent },
  }),
);
