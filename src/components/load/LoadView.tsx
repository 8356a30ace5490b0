import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getOverloads, getResourceLoads } from '@/lib/analysis/resource-load';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import { useSettings, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes } from '@/theme';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { createThemedStyles } from '../common/theme-context';
import { LeveledTasksRow } from '../leveling/LeveledTasksRow';
import { openNewResource } from '../navigation/routes';
import { createDayScale, createWeekScale } from './column-scale';
import { DATE_HEADER_HEIGHT, ROW_HEIGHT, type CellAddress } from './grid-layout';
import { LoadCellSheet } from './LoadCellSheet';
import { LoadGrid } from './LoadGrid';
import { LoadToolbar, type LoadViewOptions } from './LoadToolbar';
import { OverloadList } from './OverloadList';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const SIDE_LIST_WIDTH = 330;
/** The list's header and two of its rows. With less height under the whole grid, the list is collapsible. */
const MIN_LIST_HEIGHT = 178;

interface LoadViewProps {
  options: LoadViewOptions;
  onChangeOptions(options: LoadViewOptions): void;
  /** The cell whose sheet is open. */
  openCell: CellAddress | null;
  onOpenCell(cell: CellAddress | null): void;
}

/** The load grid with the list of overloads: under it in portrait, beside it in landscape. */
export function LoadView({ options, onChangeOptions, openCell, onOpenCell }: LoadViewProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const { weekStart } = useSettings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [isListExpanded, setIsListExpanded] = useState(false);
  const [focusDay, setFocusDay] = useState<EpochDay | null>(null);
  const { unit, hidesIdle } = useDeferredValue(options);
  const loads = getResourceLoads(project, today);
  const scale = useMemo(
    () => (unit === 'day' ? createDayScale(project, loads) : createWeekScale(weekStart)),
    [unit, project, loads, weekStart],
  );

  if (loads.length === 0) {
    return (
      <>
        <EmptyState
          icon="grid-outline"
          title="No load to show yet"
          message="Add a work resource and assign it to tasks to see how busy it is each day."
        >
          <Button label="Add resource" icon="add" onPress={() => openNewResource(project.id)} />
        </EmptyState>
        <LeveledTasksRow />
      </>
    );
  }

  const width = window.width - insets.left - insets.right;
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && window.width > window.height;
  const gridHeight = DATE_HEADER_HEIGHT + loads.length * ROW_HEIGHT;
  const freeHeight = (measuredHeight ?? window.height) - sizes.touchTarget - gridHeight;
  const canFitList = isSideBySide || freeHeight >= MIN_LIST_HEIGHT * window.fontScale;
  const isListOpen = canFitList || (isListExpanded && getOverloads(project, today).length > 0);
  const stackedGridStyle = canFitList ? { height: gridHeight } : styles.fill;
  const toolbar = <LoadToolbar options={options} canHideIdle={loads.length > 1} onChange={onChangeOptions} />;

  return (
    <View
      style={[styles.fill, isSideBySide && styles.sideBySide]}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
    >
      {!isSideBySide && toolbar}
      <View style={!isSideBySide && stackedGridStyle}>
        <LoadGrid
          key={unit}
          width={isSideBySide ? width - SIDE_LIST_WIDTH : width}
          scale={scale}
          initialDay={focusDay}
          hidesIdle={hidesIdle}
          selectedCell={openCell}
          onPressCell={onOpenCell}
          onScrollEnd={setFocusDay}
        />
      </View>
      <View style={[isListOpen && styles.fill, isSideBySide && styles.sideList, !canFitList && styles.dockedList]}>
        {isSideBySide && toolbar}
        <OverloadList
          isOpen={isListOpen}
          onToggle={canFitList ? undefined : () => setIsListExpanded(!isListExpanded)}
          onSelect={onOpenCell}
        />
      </View>
      {openCell !== null && (
        <LoadCellSheet
          cell={openCell}
          week={unit === 'week' ? scale.getRange(scale.getIndex(openCell.day)) : undefined}
          onClose={() => onOpenCell(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    sideBySide: { flexDirection: 'row' },
    sideList: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.separator },
    dockedList: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  }),
);
