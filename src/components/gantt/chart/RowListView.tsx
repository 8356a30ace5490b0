import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, memo, useCallback, useContext, useEffect, useMemo, type ReactNode, type Ref } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { getRowLinkPath } from '@/lib/gantt/chart-geometry';
import type { GanttRow } from '@/lib/gantt/rows';

import type { RowScroll } from '../use-row-scroll';
import type { Selection } from '../use-selection';
import { useChart, useChartGeometry } from './chart-context';
import { GroupRowView } from './GroupRowView';
import { TaskRowView } from './TaskRowView';

/** Lets the last row scroll clear of the docked card and of a toast above it. */
const FOOTER_HEIGHT = 280;
const NO_CONTENT_ANCHOR = { disabled: true };

const ScrollGestureContext = createContext<ComposedGesture | null>(null);

/** The gestures attach to the scroll view itself, so that its native scroll is one of them. */
function GestureScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const gesture = useContext(ScrollGestureContext)!;
  return (
    <GestureDetector gesture={gesture}>
      <ScrollView scrollEventThrottle={16} {...props} />
    </GestureDetector>
  );
}

const getRowKey = (row: GanttRow): string => row.key;
const getRowKind = (row: GanttRow): string => row.kind;

interface RowListViewProps extends Pick<Selection, 'mode' | 'rowIndex'>, Pick<RowScroll, 'listRef'> {
  gesture: ComposedGesture;
  onLoadedChange(isLoaded: boolean): void;
  /** Called for a tap under the last row. */
  onPressOutside(): void;
}

/** One virtualized list whose rows hold both panes, so that the two cannot drift apart. */
export const RowListView = memo(function RowListView(props: RowListViewProps): ReactNode {
  const { mode, rowIndex, listRef, gesture, onLoadedChange, onPressOutside } = props;
  const geometry = useChartGeometry();
  const { timeWindow } = useChart();
  const checkedTaskIds = mode.kind === 'multiple' ? mode.taskIds : null;
  const selectedRoutes = useMemo(
    () => geometry.routes.filter(({ fromRow, toRow }) => fromRow === rowIndex || toRow === rowIndex),
    [geometry, rowIndex],
  );
  useEffect(() => () => onLoadedChange(false), [onLoadedChange]);

  const renderRow = useCallback(
    ({ item: row, index }: ListRenderItemInfo<GanttRow>) => {
      const linkPath = selectedRoutes.length === 0 ? '' : getRowLinkPath(geometry, selectedRoutes, index, timeWindow);
      if (row.kind === 'group') return <GroupRowView row={row} rowIndex={index} selectedLinkPath={linkPath} />;
      return (
        <TaskRowView
          row={row}
          rowIndex={index}
          isSelected={index === rowIndex}
          isChecked={checkedTaskIds?.includes(row.node.task.id) ?? null}
          selectedLinkPath={linkPath}
        />
      );
    },
    [geometry, timeWindow, selectedRoutes, rowIndex, checkedTaskIds],
  );

  return (
    <ScrollGestureContext value={gesture}>
      <FlashList
        ref={listRef}
        testID="gantt-rows"
        data={geometry.rows}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        renderItem={renderRow}
        onLoad={() => onLoadedChange(true)}
        renderScrollComponent={GestureScrollView}
        maintainVisibleContentPosition={NO_CONTENT_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={mode.kind === 'compose' ? undefined : () => Keyboard.dismiss()}
        ListFooterComponent={
          <Pressable accessible={false} tabIndex={-1} onPress={onPressOutside} style={styles.footer} />
        }
      />
    </ScrollGestureContext>
  );
});

const styles = StyleSheet.create({
  footer: { height: FOOTER_HEIGHT },
});
