import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getOverloads, getResourceLoads } from '@/lib/analysis/resource-load';
import { countLeveledTasks } from '@/lib/edits/leveling';
import type { IsoDate, Project } from '@/lib/model/types';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { createThemedStyles } from '../common/theme-context';
import { openNewResource } from '../resources/resource-routes';
import { DATE_HEADER_HEIGHT, ROW_HEIGHT, type CellAddress } from './grid-layout';
import { LoadDaySheet } from './LoadDaySheet';
import { LoadGrid } from './LoadGrid';
import { OverloadList } from './OverloadList';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const SIDE_LIST_WIDTH = 330;
/** Of the height, when the list is under the grid. */
const MAX_LIST_SHARE = 0.38;
const LIST_HEADER_HEIGHT = 64;
const LIST_ROW_HEIGHT = 61;

/** Returns the height of a grid above the list: the space that the list does not need, or all of its rows. */
function getStackedGridHeight(project: Project, today: IsoDate, viewHeight: number, fontScale: number): number {
  const listRowCount = Math.max(1, getOverloads(project, today).length) + (countLeveledTasks(project) > 0 ? 1 : 0);
  const listHeight = Math.min(
    (LIST_HEADER_HEIGHT + listRowCount * LIST_ROW_HEIGHT) * fontScale,
    viewHeight * MAX_LIST_SHARE,
  );
  const fittingRowCount = (viewHeight - listHeight - DATE_HEADER_HEIGHT) / ROW_HEIGHT;
  const rowCount = getResourceLoads(project, today).length;
  // A row that is cut in half shows that the grid scrolls.
  const visibleRowCount = rowCount <= fittingRowCount ? rowCount : Math.max(1, Math.floor(fittingRowCount - 0.5)) + 0.5;
  return DATE_HEADER_HEIGHT + Math.min(rowCount, visibleRowCount) * ROW_HEIGHT;
}

interface LoadViewProps {
  /** The cell whose sheet is open. */
  openCell: CellAddress | null;
  onOpenCell(cell: CellAddress | null): void;
}

/** The load grid with the list of overloads: under it in portrait, beside it in landscape. */
export function LoadView({ openCell, onOpenCell }: LoadViewProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);

  if (getResourceLoads(project, today).length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No load to show yet"
        message="Add a work resource and assign it to tasks to see how busy it is each day."
      >
        <Button label="Add resource" icon="add" onPress={() => openNewResource(project.id)} />
      </EmptyState>
    );
  }

  const width = window.width - insets.left - insets.right;
  const height = measuredHeight ?? window.height;
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && window.width > window.height;

  return (
    <View
      style={[styles.fill, isSideBySide && styles.sideBySide]}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
    >
      <LoadGrid
        width={isSideBySide ? width - SIDE_LIST_WIDTH : width}
        height={isSideBySide ? height : getStackedGridHeight(project, today, height, window.fontScale)}
        selectedCell={openCell}
        onPressCell={onOpenCell}
      />
      <View style={[styles.fill, isSideBySide && styles.sideList]}>
        <OverloadList onSelect={onOpenCell} />
      </View>
      {openCell !== null && <LoadDaySheet cell={openCell} onClose={() => onOpenCell(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    sideBySide: { flexDirection: 'row' },
    sideList: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.separator },
  }),
);
