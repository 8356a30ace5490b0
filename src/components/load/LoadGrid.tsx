import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getResourceLoads, type ResourceLoad } from '@/lib/analysis/resource-load';
import { toEpochDay, type EpochDay } from '@/lib/calendar/epoch-day';
import { clamp } from '@/lib/clamp';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { ListRow } from '../common/ListRow';
import { useDayPan } from '../common/use-day-pan';
import { VirtualList } from '../common/VirtualList';
import { openProjectScreen } from '../navigation/routes';
import { hasLoadInRange } from './cell-load';
import type { ColumnScale } from './column-scale';
import { COLUMN_WIDTH, getVisibleColumnCount, ROW_HEIGHT, type CellAddress } from './grid-layout';
import { LoadDateHeader } from './LoadDateHeader';
import { LoadRow } from './LoadRow';
import { useDebouncedColumn } from './use-debounced-column';
import { useLoadColumns } from './use-load-columns';

interface LoadGridProps {
  width: number;
  scale: ColumnScale;
  /** The day to open on; by default, the reference date. */
  initialDay: EpochDay | null;
  hidesIdle: boolean;
  /** Outlined, and scrolled into view whenever it is a new object. */
  selectedCell: CellAddress | null;
  onPressCell(cell: CellAddress): void;
  /** Called after a pan with the `initialDay` that would restore the position. */
  onScrollEnd(day: EpochDay): void;
}

/** Work resources by days or weeks, with fixed names and dates. Only the rows and columns near the view are drawn. */
export function LoadGrid(props: LoadGridProps): ReactNode {
  const { width, scale, initialDay, hidesIdle, selectedCell, onPressCell, onScrollEnd } = props;
  const project = useProject();
  const today = useToday();
  const referenceDay = toEpochDay(getReferenceDate(project, today));
  const visibleCount = getVisibleColumnCount(width - spacing.sm);
  const loadColumns = useLoadColumns(project, scale, selectedCell?.day ?? initialDay ?? referenceDay, visibleCount);
  const { columns, scrollColumn, initialColumn, maxScrollColumn, getColumnRange, getFocusDay } = loadColumns;
  const trackWidth = visibleCount * COLUMN_WIDTH;
  const listRef = useRef<FlashListRef<ResourceLoad>>(null);

  const debouncedColumn = useDebouncedColumn(scrollColumn);
  const reportScrollEnd = useEffectEvent((column: number) => onScrollEnd(getFocusDay(column)));
  useEffect(() => {
    if (debouncedColumn !== null) reportScrollEnd(debouncedColumn);
  }, [debouncedColumn]);

  const firstColumn = Math.min(debouncedColumn ?? initialColumn, maxScrollColumn);
  const { startDay } = getColumnRange(firstColumn);
  const { finishDay } = getColumnRange(firstColumn + visibleCount - 1);
  const selectedId = selectedCell?.resourceId;
  const loads = useMemo(() => {
    const allLoads = getResourceLoads(project, today);
    if (!hidesIdle) return allLoads;
    return allLoads.filter((load) => load.resource.id === selectedId || hasLoadInRange(load, { startDay, finishDay }));
  }, [project, today, hidesIdle, selectedId, startDay, finishDay]);

  const { pan, isDecelerating } = useDayPan({
    scrollDay: scrollColumn,
    minScrollDay: 0,
    maxScrollDay: maxScrollColumn,
    dayWidth: COLUMN_WIDTH,
    testId: 'load-pan',
  });

  function revealSelectedRow(): void {
    const list = listRef.current;
    const rowIndex = loads.findIndex(({ resource }) => resource.id === selectedId);
    if (list === null || rowIndex < 0) return;
    const top = rowIndex * ROW_HEIGHT;
    const offset = clamp(list.getAbsoluteLastScrollOffset(), top + ROW_HEIGHT - list.getWindowSize().height, top);
    list.scrollToOffset({ offset, animated: false });
  }

  const revealCell = useEffectEvent(({ day }: CellAddress) => {
    loadColumns.revealDay(day);
    revealSelectedRow();
  });
  useEffect(() => {
    if (selectedCell !== null) revealCell(selectedCell);
  }, [selectedCell]);

  function pressCell(cell: CellAddress): void {
    if (!isDecelerating()) onPressCell(cell);
  }

  function pressName(resourceId: string): void {
    if (!isDecelerating()) openProjectScreen(project.id, `resource/${resourceId}`);
  }

  const renderRow = ({ item }: { item: ResourceLoad }): ReactElement => (
    <LoadRow
      load={item}
      columns={columns}
      scrollColumn={scrollColumn}
      trackWidth={trackWidth}
      selectedDay={selectedCell?.resourceId === item.resource.id ? selectedCell.day : null}
      onPressCell={pressCell}
      onPressName={pressName}
    />
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[styles.grid, { width }]}>
        <LoadDateHeader loadColumns={loadColumns} trackWidth={trackWidth} referenceDay={referenceDay} />
        <VirtualList
          ref={listRef}
          data={loads}
          renderItem={renderRow}
          keyExtractor={({ resource }) => resource.id}
          drawDistance={2 * ROW_HEIGHT}
          alwaysBounceVertical={false}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <ListRow title="No one works on these dates" subtitle="Swipe to other dates, or turn off Hide idle" />
          }
          onLoad={revealSelectedRow}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
