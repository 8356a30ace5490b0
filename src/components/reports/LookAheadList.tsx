import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LEGEND_ITEMS } from '@/lib/reports/look-ahead/day-cells';
import type { LookAhead } from '@/lib/reports/look-ahead/look-ahead';
import type { ScheduledTask } from '@/lib/schedule/types';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { VirtualList } from '../common/VirtualList';
import { DayCells } from './DayCells';
import { DayHeader } from './DayHeader';
import { LookAheadRow } from './LookAheadRow';

type Item = 'heading' | 'days' | ScheduledTask;

const STICKY_INDEXES = [1];
const LEGEND_CELL_WIDTH = 16;

function Legend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ label, kind, isCritical }) => (
        <View key={label} style={styles.legendItem}>
          <DayCells kinds={[kind]} isCritical={isCritical} cellWidth={LEGEND_CELL_WIDTH} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** `heading` scrolls away, and the days stay over the rows. */
export function LookAheadList({ lookAhead, heading }: { lookAhead: LookAhead; heading: ReactElement }): ReactNode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - insets.left - insets.right, sizes.maxContentWidth) - 2 * spacing.lg;
  const cellWidth = contentWidth / lookAhead.days.length;
  const items = useMemo((): Item[] => ['heading', 'days', ...lookAhead.nodes], [lookAhead]);

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item === 'heading') return heading;
    if (item === 'days') return <DayHeader days={lookAhead.days} cellWidth={cellWidth} />;
    return <LookAheadRow lookAhead={lookAhead} node={item} cellWidth={cellWidth} />;
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : `task ${item.task.id}`)}
      getItemType={(item) => (typeof item === 'string' ? item : 'task')}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDEXES}
      ListFooterComponent={Legend}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs, padding: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
