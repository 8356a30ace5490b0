import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getResourceLoads } from '@/lib/analysis/resource-load';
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
const MAX_GRID_SHARE = 0.62;

interface LoadViewProps {
  /** The cell whose sheet is open. */
  openCell: CellAddress | null;
  onOpenCell(cell: CellAddress | null): void;
}

/** The load grid with the list of overloads: under it in portrait, beside it in landscape. */
export function LoadView({ openCell, onOpenCell }: LoadViewProps): ReactNode {
  const project = useProject();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [listedCell, setListedCell] = useState<CellAddress | null>(null);
  const loads = getResourceLoads(project);

  if (loads.length === 0) {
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
  // A row that is cut in half shows that the grid scrolls.
  const maxRowCount = Math.max(1, Math.floor((height * MAX_GRID_SHARE - DATE_HEADER_HEIGHT) / ROW_HEIGHT - 0.5)) + 0.5;
  const stackedHeight = DATE_HEADER_HEIGHT + Math.min(loads.length, maxRowCount) * ROW_HEIGHT;
  const openLoad = loads.find(({ resource }) => resource.id === openCell?.resourceId);

  function pressCell(cell: CellAddress): void {
    setListedCell(null);
    onOpenCell(cell);
  }

  return (
    <View
      style={[styles.fill, isSideBySide && styles.sideBySide]}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
    >
      <LoadGrid
        width={isSideBySide ? width - SIDE_LIST_WIDTH : width}
        height={isSideBySide ? height : stackedHeight}
        selectedCell={openCell ?? listedCell}
        onPressCell={pressCell}
      />
      <View style={[styles.fill, isSideBySide && styles.sideList]}>
        <OverloadList onSelect={setListedCell} />
      </View>
      {openCell !== null && openLoad !== undefined && (
        <LoadDaySheet load={openLoad} day={openCell.day} onClose={() => onOpenCell(null)} />
      )}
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
