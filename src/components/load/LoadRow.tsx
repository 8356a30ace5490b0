import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getFirstCountedDay, type ResourceLoad } from '@/lib/analysis/resource-load';
import { formatUnits } from '@/lib/analysis/resource-text';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DeferredContent } from '../common/DeferredContent';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { measureCell } from './cell-load';
import { ColumnTrack } from './ColumnTrack';
import { includesDay, ROW_HEIGHT, type CellAddress, type Column } from './grid-layout';
import { LoadCell } from './LoadCell';

interface LoadRowProps {
  load: ResourceLoad;
  columns: Column[];
  scrollColumn: SharedValue<number>;
  trackWidth: number;
  selectedDay: EpochDay | null;
  onPressCell(cell: CellAddress): void;
  onPressName(resourceId: string): void;
}

export const LoadRow = memo(function LoadRow(props: LoadRowProps): ReactNode {
  const { load, columns, scrollColumn, trackWidth, selectedDay, onPressCell, onPressName } = props;
  const { resource, overloads } = load;
  const project = useProject();
  const format = useDisplayFormat();
  const styles = useStyles();
  // Two lines of larger text do not fit the fixed row height.
  const nameLineCount = useWindowDimensions().fontScale > 1 ? 1 : 2;
  const maxText = resource.managesOwnLabor ? 'own labour' : `max ${formatUnits(resource.maxUnits, format)}`;
  const firstCountedDay = getFirstCountedDay(project, useToday());

  const renderCell = (column: Column): ReactNode => (
    <LoadCell
      key={column.startDay}
      resource={resource}
      startDay={column.startDay}
      finishDay={column.finishDay}
      {...measureCell(project, load, column, firstCountedDay)}
      isSelected={selectedDay !== null && includesDay(column, selectedDay)}
      onPress={onPressCell}
    />
  );

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${resource.name}, ${maxText}${overloads.length > 0 ? ', has overloads' : ''}`}
        onPress={() => onPressName(resource.id)}
        style={({ pressed }) => [styles.name, pressed && styles.pressed]}
      >
        <AppText variant="captionStrong" numberOfLines={nameLineCount} style={styles.nameText} isCompact>
          {resource.name}
        </AppText>
        <View style={styles.caption}>
          <AppText variant="micro" color="textSecondary" numberOfLines={1} isCompact>
            {maxText}
          </AppText>
          {overloads.length > 0 && <Icon name="alert-circle" size={12} color="red" />}
        </View>
      </Pressable>
      {/* The list mounts its rows synchronously, so their cells follow in a render that yields. */}
      <DeferredContent fallback={<View style={{ width: trackWidth }} />}>
        <ColumnTrack columns={columns} scrollColumn={scrollColumn} width={trackWidth} renderCell={renderCell} />
      </DeferredContent>
      <View style={styles.separator} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { height: ROW_HEIGHT, flexDirection: 'row', paddingRight: spacing.sm },
    name: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
    nameText: { lineHeight: 15, fontWeight: '500' },
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    separator: {
      position: 'absolute',
      left: spacing.lg,
      right: 0,
      bottom: 0,
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.separator,
    },
    pressed: { backgroundColor: colors.pressed },
  }),
);
