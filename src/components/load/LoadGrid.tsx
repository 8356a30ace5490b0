import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getResourceLoads, type ResourceLoad } from '@/lib/analysis/resource-load';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { clamp } from '@/lib/clamp';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { useDayPan } from '../common/use-day-pan';
import { openProjectScreen } from '../navigation/project-routes';
import { COLUMN_WIDTH, DATE_HEADER_HEIGHT, getVisibleColumnCount, ROW_HEIGHT, type CellAddress } from './grid-layout';
import { LoadDateHeader } from './LoadDateHeader';
import { LoadRow } from './LoadRow';
import { useLoadColumns } from './use-load-columns';

interface LoadGridProps {
  width: number;
  height: number;
  /** Outlined, and scrolled into view whenever it is a new object. */
  selectedCell: CellAddress | null;
  onPressCell(cell: CellAddress): void;
}

/** Work resources by working days, with fixed names and dates. Only the rows and columns near the view are drawn. */
export function LoadGrid({ width, height, selectedCell, onPressCell }: LoadGridProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const loads = getResourceLoads(project, today);
  const referenceDay = toEpochDay(getReferenceDate(project, today));
  const visibleCount = getVisibleColumnCount(width - spacing.sm);
  const loadColumns = useLoadColumns(project, selectedCell?.day ?? referenceDay, visibleCount);
  const { columns, scrollColumn, maxScrollColumn } = loadColumns;
  const trackWidth = visibleCount * COLUMN_WIDTH;
  const listRef = useRef<FlashListRef<ResourceLoad>>(null);

  const { pan, isGliding } = useDayPan({
    scrollDay: scrollColumn,
    minScrollDay: 0,
    maxScrollDay: maxScrollColumn,
    dayWidth: COLUMN_WIDTH,
    testId: 'load-pan',
  });

  function revealSelectedRow(): void {
    const list = listRef.current;
    const rowIndex = loads.findIndex(({ resource }) => resource.id === selectedCell?.resourceId);
    if (list === null || rowIndex < 0) return;
    const top = rowIndex * ROW_HEIGHT;
    const offset = clamp(list.getAbsoluteLastScrollOffset(), top + ROW_HEIGHT - (height - DATE_HEADER_HEIGHT), top);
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
    if (!isGliding()) onPressCell(cell);
  }

  function pressName(resourceId: string): void {
    if (!isGliding()) openProjectScreen(project.id, `resource/${resourceId}`);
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
      <View collapsable={false} style={{ width, height }}>
        <LoadDateHeader loadColumns={loadColumns} trackWidth={trackWidth} referenceDay={referenceDay} />
        <FlashList
          ref={listRef}
          data={loads}
          renderItem={renderRow}
          keyExtractor={({ resource }) => resource.id}
          drawDistance={2 * ROW_HEIGHT}
          alwaysBounceVertical={false}
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={revealSelectedRow}
        />
      </View>
    </GestureDetector>
  );
}
