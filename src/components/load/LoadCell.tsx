import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { Resource } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { radii, sizes } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';
import { formatUnits } from '../resources/resource-text';
import { COLUMN_WIDTH, type CellAddress } from './grid-layout';

const CELL_MARGIN = 2;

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
      <View style={styles.empty}>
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
      style={({ pressed }) => [
        styles.loaded,
        isOverloaded && styles.overloaded,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="captionStrong"
        color={isOverloaded ? 'onRed' : 'accent'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
      >
        {unitsText}
      </AppText>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    empty: { width: COLUMN_WIDTH, alignItems: 'center' },
    loaded: {
      width: COLUMN_WIDTH - 2 * CELL_MARGIN,
      marginHorizontal: CELL_MARGIN,
      height: sizes.touchTarget,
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
