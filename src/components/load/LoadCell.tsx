import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { Resource } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { radii, sizes } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';
import { formatUnits } from '../resources/resource-text';
import { COLUMN_WIDTH, ROW_HEIGHT, type CellAddress } from './grid-layout';

interface LoadCellProps {
  resource: Resource;
  day: EpochDay;
  units: number;
  isOverloaded: boolean;
  isSelected: boolean;
  onPress(cell: CellAddress): void;
}

export const LoadCell = memo(function LoadCell(props: LoadCellProps): ReactNode {
  const { resource, day, units, isOverloaded, isSelected, onPress } = props;
  const styles = useStyles();
  const format = useDisplayFormat();
  if (units === 0) {
    return (
      <View style={styles.cell}>
        <View style={styles.dot} />
      </View>
    );
  }

  const unitsText = formatUnits(units, format);
  const loadText = `${unitsText} of ${formatUnits(resource.maxUnits, format)}${isOverloaded ? ', overloaded' : ''}`;
  return (
    <Pressable
      role="button"
      aria-label={`${resource.name}, ${format.formatDay(day)}, ${loadText}`}
      aria-selected={isSelected}
      onPress={() => onPress({ resourceId: resource.id, day })}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.face, isOverloaded && styles.overloaded, isSelected && styles.selected]}>
        <AppText
          variant="captionStrong"
          color={isOverloaded ? 'onRed' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {unitsText}
        </AppText>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: { width: COLUMN_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    face: {
      width: COLUMN_WIDTH - 4,
      height: sizes.touchTarget - 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.accentTint,
    },
    overloaded: { backgroundColor: colors.red },
    selected: { borderWidth: 2.5, borderColor: colors.text },
    dot: { width: 3, height: 3, borderRadius: radii.full, backgroundColor: colors.baseline },
    pressed: { opacity: 0.6 },
  }),
);
