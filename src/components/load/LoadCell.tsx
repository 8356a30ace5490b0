import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatLoad } from '@/lib/analysis/resource-load';
import { formatUnits } from '@/lib/analysis/resource-text';
import type { Resource } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { radii, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';
import type { CellLoad } from './cell-load';
import { COLUMN_WIDTH, ROW_HEIGHT, type CellAddress, type DayRange } from './grid-layout';
import { formatColumnDays, formatHours } from './load-text';

const CELL_MARGIN = 2;
const TEXT_COLORS: Record<CellLoad['overload'], ColorName> = { none: 'accent', past: 'red', current: 'onRed' };

/** The values are separate props, so that an unchanged cell is not rendered again. */
interface LoadCellProps extends CellLoad, DayRange {
  resource: Resource;
  isSelected: boolean;
  onPress(cell: CellAddress): void;
}

function formatPeak({ peakUnits, overload, resource }: LoadCellProps, format: DisplayFormat): string {
  const unitsText = formatUnits(peakUnits, format);
  const hidesOverload = overload !== 'none' && unitsText === formatUnits(resource.maxUnits, format);
  return hidesOverload ? formatLoad(peakUnits, resource.maxUnits, format).needed : unitsText;
}

function describeCell(props: LoadCellProps, format: DisplayFormat): string {
  const { resource, startDay, finishDay, peakUnits, workHours, overload, dayOffCount } = props;
  const isWeek = finishDay > startDay;
  const capacityText = resource.managesOwnLabor ? '' : ` of ${formatUnits(resource.maxUnits, format)}`;
  const parts = [resource.name, formatColumnDays(props, format)];
  if (dayOffCount > 0) parts.push(isWeek ? `${formatCount(dayOffCount, 'day')} off` : 'day off');
  if (peakUnits > 0 && isWeek) parts.push(formatHours(workHours, format));
  if (peakUnits > 0) parts.push(`${isWeek ? 'peak ' : ''}${formatPeak(props, format)}${capacityText}`);
  if (overload !== 'none') parts.push('overloaded');
  return parts.join(', ');
}

export const LoadCell = memo(function LoadCell(props: LoadCellProps): ReactNode {
  const { resource, startDay, finishDay, peakUnits, workHours, overload, dayOffCount, isNonWorking } = props;
  const { isSelected, onPress } = props;
  const styles = useStyles();
  const format = useDisplayFormat();
  if (peakUnits === 0 && dayOffCount === 0) {
    return (
      <View style={[styles.empty, isNonWorking && styles.nonWorking]}>
        {!isNonWorking && <View style={styles.dot} />}
      </View>
    );
  }

  const isLoaded = peakUnits > 0;
  const color = isLoaded ? TEXT_COLORS[overload] : 'amber';
  const offText = isNonWorking ? 'Off' : `${format.formatNumber(dayOffCount)} off`;
  const hasDetail = isLoaded && (finishDay > startDay || dayOffCount > 0);
  return (
    <Pressable
      role="button"
      aria-label={describeCell(props, format)}
      aria-selected={isSelected}
      onPress={() => onPress({ resourceId: resource.id, day: startDay })}
      style={({ pressed }) => [
        styles.tile,
        isLoaded ? styles[overload] : styles.dayOff,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
        {isLoaded ? formatPeak(props, format) : offText}
      </AppText>
      {hasDetail && (
        <AppText
          variant={dayOffCount > 0 ? 'microStrong' : 'micro'}
          color={dayOffCount > 0 && overload === 'none' ? 'amber' : color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {dayOffCount > 0 ? offText : formatHours(workHours, format)}
        </AppText>
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    empty: { width: COLUMN_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    nonWorking: { backgroundColor: colors.gridLine },
    dot: { width: 3, height: 3, borderRadius: radii.full, backgroundColor: colors.baseline },
    tile: {
      width: COLUMN_WIDTH - 2 * CELL_MARGIN,
      height: ROW_HEIGHT - 2 * CELL_MARGIN,
      marginHorizontal: CELL_MARGIN,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
    },
    none: { backgroundColor: colors.accentTint },
    past: { backgroundColor: colors.redTint },
    current: { backgroundColor: colors.red },
    dayOff: { backgroundColor: colors.amberTint },
    selected: { borderWidth: 2.5, borderColor: colors.text },
    pressed: { opacity: 0.6 },
  }),
);
