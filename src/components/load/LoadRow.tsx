import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ResourceLoad } from '@/lib/analysis/resource-load';
import { findLoadSpan } from '@/lib/analysis/resource-load-spans';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { formatUnits } from '../resources/resource-text';
import { ColumnTrack } from './ColumnTrack';
import { ROW_HEIGHT, type CellAddress, type Column } from './grid-layout';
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
  const { resource, spans, overloads } = load;
  const styles = useStyles();
  // Two lines of larger text do not fit the fixed row height.
  const nameLineCount = useWindowDimensions().fontScale > 1 ? 1 : 2;
  const maxText = `max ${formatUnits(resource.maxUnits, useDisplayFormat())}`;

  function renderCell({ day }: Column): ReactNode {
    const span = findLoadSpan(spans, day);
    return (
      <LoadCell
        key={day}
        resource={resource}
        day={day}
        units={span?.units ?? 0}
        isOverloaded={span?.isOverloaded ?? false}
        isSelected={day === selectedDay}
        onPress={onPressCell}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${resource.name}, ${maxText}${overloads.length > 0 ? ', has overloads' : ''}`}
        onPress={() => onPressName(resource.id)}
        style={({ pressed }) => [styles.name, pressed && styles.pressed]}
      >
        <AppText variant="label" numberOfLines={nameLineCount} style={styles.nameText} isCompact>
          {resource.name}
        </AppText>
        <View style={styles.caption}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
            {maxText}
          </AppText>
          {overloads.length > 0 && <Icon name="alert-circle" size={14} color="red" />}
        </View>
      </Pressable>
      <ColumnTrack columns={columns} scrollColumn={scrollColumn} width={trackWidth} renderCell={renderCell} />
      <View style={styles.separator} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { height: ROW_HEIGHT, flexDirection: 'row', paddingRight: spacing.sm },
    name: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
    nameText: { fontSize: 15, lineHeight: 17 },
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
