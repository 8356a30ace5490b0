import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { HistogramBin } from '@/lib/forecast/simulation-summary';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';

const PLOT_HEIGHT = 120;
const MIN_BAR_HEIGHT = 2;

interface FinishHistogramProps {
  bins: HistogramBin[];
  /** The bins after this day are drawn lighter. */
  likelyDay: EpochDay;
  /** A day to mark, when it lies within the bins. */
  marker?: { label: string; day: EpochDay };
}

export function FinishHistogram({ bins, likelyDay, marker }: FinishHistogramProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const maxRunCount = Math.max(...bins.map(({ runCount }) => runCount));
  const { firstDay } = bins[0];
  const { lastDay } = bins[bins.length - 1];
  const axisDays = bins.length < 5 ? [firstDay, lastDay] : [firstDay, bins[bins.length >> 1].firstDay, lastDay];
  const markerIndex = marker && marker.day >= firstDay ? bins.findIndex((bin) => marker.day <= bin.lastDay) : -1;
  const markerPercent = (100 * (markerIndex + 0.5)) / bins.length;
  const markerSide = markerPercent < 50 ? { marginLeft: `${markerPercent}%` as const } : undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={`Simulated finishes, from ${format.formatLongDay(firstDay)} to ${format.formatLongDay(lastDay)}`}
      style={styles.chart}
    >
      {marker && markerIndex >= 0 && (
        <AppText
          variant="microStrong"
          color="amber"
          isCompact
          style={markerSide ?? { textAlign: 'right', marginRight: `${100 - markerPercent}%` }}
        >
          {`${marker.label} ${format.formatShortDay(marker.day)}`}
        </AppText>
      )}
      <View style={styles.plot}>
        {bins.map((bin) => (
          <View key={bin.firstDay} style={styles.slot}>
            <View
              style={[
                styles.bar,
                bin.firstDay > likelyDay && styles.lateBar,
                { height: Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * bin.runCount) / maxRunCount) },
              ]}
            />
          </View>
        ))}
        {markerIndex >= 0 && <View style={[styles.marker, { left: `${markerPercent}%` }]} />}
      </View>
      <View style={[styles.axis, firstDay === lastDay && styles.centeredAxis]}>
        {[...new Set(axisDays)].map((day) => (
          <AppText key={day} variant="micro" color="textSecondary" isCompact>
            {format.formatShortDay(day)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chart: { gap: spacing.xs },
    plot: { height: PLOT_HEIGHT + spacing.sm, flexDirection: 'row', alignItems: 'flex-end' },
    slot: { flex: 1, paddingHorizontal: 1.5 },
    bar: { borderRadius: 3, backgroundColor: colors.taskDone },
    lateBar: { backgroundColor: colors.taskRemaining },
    marker: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.amber },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    centeredAxis: { justifyContent: 'center' },
  }),
);
