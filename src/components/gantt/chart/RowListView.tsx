import { memo, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { clamp } from '@/lib/clamp';
import { getBaseDepth, getIndentLevel } from '@/lib/gantt/row-window';

import { createThemedStyles } from '../../common/theme-context';
import type { RowScroll, ScrollPosition } from '../use-row-scroll';
import type { Selection } from '../use-selection';
import { BarLayer } from './BarLayer';
import { useChart, useChartGeometry } from './chart-context';
import { EdgeDates } from './EdgeDates';
import { GroupRowView } from './GroupRowView';
import { TaskRowView } from './TaskRowView';
import { useDebouncedScrollDay } from './use-debounced-scroll-day';
import type { RowActions } from './use-row-actions';

/** The mounted rows change in steps of this many. */
const BLOCK_ROW_COUNT = 3;
/** The rows mounted beyond each end of the list's frame, so that a scroll reveals finished rows. */
const OVERSCAN_ROW_COUNT = 4;

interface RowListViewProps
  extends
    Pick<Selection, 'mode' | 'rowIndex'>,
    Pick<RowScroll, 'scrollViewRef' | 'position' | 'visibleRowCount' | 'contentHeight'> {
  /** While it exceeds `resetCount` of `position`, the offset is stale and the first rows are mounted. */
  scrollResetCount: number;
  statusLineDay: number;
  rowActions: RowActions;
  /** Attaches to the scroll view itself, so that its native scroll is one of the gestures. */
  scrollGesture: ComposedGesture;
  /** The long presses, which attach to the scrolled content. */
  contentGesture: ComposedGesture;
  /** Called for a tap under the last row. */
  onPressOutside(): void;
}

/**
 * One scroll view holds both panes, so that they share one offset. Rows have a fixed height, so the mounted ones
 * follow from the offset with no measuring, and all their bars share one translated layer under the texts.
 */
export const RowListView = memo(function RowListView(props: RowListViewProps): ReactNode {
  const { mode, rowIndex: selectedRowIndex, scrollViewRef, position, visibleRowCount, contentHeight } = props;
  const { scrollResetCount, statusLineDay, rowActions, scrollGesture, contentGesture, onPressOutside } = props;
  const styles = useStyles();
  const { project, rows } = useChartGeometry();
  const { panes, scrollDay } = useChart();
  const { rowHeight } = panes;
  const { day: debouncedScrollDay, isMoving } = useDebouncedScrollDay(scrollDay);
  const [initialOffset] = useState(() => ({ x: 0, y: position.getState().offset }));

  const maxTopIndex = Math.max(0, rows.length - visibleRowCount);
  const getTopIndex = ({ offset, resetCount }: ScrollPosition): number =>
    resetCount < scrollResetCount ? 0 : offset / rowHeight;
  const blockIndex = useStore(position, (state) =>
    Math.floor(clamp(getTopIndex(state), 0, maxTopIndex) / BLOCK_ROW_COUNT),
  );
  const baseDepth = useStore(position, (state) => getBaseDepth(rows[Math.round(getTopIndex(state))]));
  const startIndex = Math.max(0, blockIndex * BLOCK_ROW_COUNT - OVERSCAN_ROW_COUNT);
  const endIndex = Math.min(rows.length, (blockIndex + 1) * BLOCK_ROW_COUNT + visibleRowCount + 1 + OVERSCAN_ROW_COUNT);
  const rowIndexes = Array.from({ length: endIndex - startIndex }, (_value, index) => startIndex + index);

  function isRowChecked(rowIndex: number): boolean | null {
    const row = rows[rowIndex];
    return mode.kind === 'multiple' && row.kind === 'task' ? mode.taskIds.includes(row.node.task.id) : null;
  }
  const highlightedRowIndexes = rowIndexes.filter((index) => index === selectedRowIndex || isRowChecked(index));

  function renderRow(rowIndex: number): ReactNode {
    const row = rows[rowIndex];
    const rowProps = { panes, rowActions, top: rowIndex * rowHeight };
    if (row.kind === 'group') return <GroupRowView key={row.key} row={row} {...rowProps} />;
    return (
      <TaskRowView
        key={row.key}
        project={project}
        row={row}
        indentLevel={getIndentLevel(row.depth, baseDepth)}
        isSelected={rowIndex === selectedRowIndex}
        isChecked={isRowChecked(rowIndex)}
        {...rowProps}
      />
    );
  }

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView
        ref={scrollViewRef}
        testID="gantt-rows"
        contentOffset={initialOffset}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        // An offset that was set before the scroll view had a size has not taken effect.
        onLayout={() => scrollViewRef.current?.scrollTo({ y: position.getState().offset, animated: false })}
        onScroll={({ nativeEvent }) => position.setState({ offset: Math.max(0, nativeEvent.contentOffset.y) })}
        onScrollBeginDrag={() => {
          position.setState({ isDragging: true });
          if (mode.kind !== 'compose') Keyboard.dismiss();
        }}
        onScrollEndDrag={() => position.setState({ isDragging: false })}
      >
        <GestureDetector gesture={contentGesture}>
          <View collapsable={false} style={{ height: contentHeight }}>
            {highlightedRowIndexes.map((index) => (
              <View key={index} style={[styles.highlight, { top: index * rowHeight, height: rowHeight }]} />
            ))}
            {panes.chartWidth > 0 && (
              <BarLayer
                rowIndexes={rowIndexes}
                selectedRowIndex={selectedRowIndex}
                highlightedRowIndexes={highlightedRowIndexes}
                statusLineDay={statusLineDay}
                scrollDay={debouncedScrollDay}
              />
            )}
            {rowIndexes.map(renderRow)}
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onPressOutside}
              style={[styles.footer, { top: rows.length * rowHeight }]}
            />
            {panes.chartWidth > 0 && (
              <EdgeDates
                rowIndexes={rowIndexes}
                highlightedRowIndexes={highlightedRowIndexes}
                scrollDay={debouncedScrollDay}
                isMoving={isMoving}
                onPress={rowActions.revealSpan}
              />
            )}
          </View>
        </GestureDetector>
      </ScrollView>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    highlight: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.accentTint },
    footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  }),
);
