import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import type { TrendSeries } from '@/lib/analysis/finish-trend';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { LINE_PROPS, LineChartFrame } from '../baseline/LineChartFrame';
import { AppText } from '../common/AppText';
import { useColors } from '../common/theme-context';

const GRID_INTERVAL_COUNT = 4;
/** More markers than this would overlap on a phone. */
const MAX_MARKER_COUNT = 26;

/** The date that each update forecast, against the baseline's. A rising line is a slip. */
export function TrendChart({ series: { points, baselineDay } }: { series: TrendSeries }): ReactNode {
  const colors = useColors();
  const { formatShortDay } = useDisplayFormat();
  const days = points.map(({ forecastDay }) => forecastDay).concat(baselineDay ?? []);
  const minDay = Math.min(...days) - 1;
  const stepDays = Math.ceil((Math.max(...days) - minDay) / GRID_INTERVAL_COUNT);
  const gridDays = Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_item, index) => minDay + index * stepDays);
  const firstDay = points[0].statusDay;
  const lastDay = points.at(-1)!.statusDay;
  const markedPoints = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <View style={styles.chart}>
      <LineChartFrame
        xRange={[firstDay, lastDay]}
        yRange={[minDay, gridDays.at(-1)!]}
        xLabels={[...new Set([firstDay, lastDay])].map(formatShortDay)}
        gridValues={gridDays}
        formatGridValue={formatShortDay}
        renderPlot={({ getX, getY, getPath }) => (
          <>
            {baselineDay !== null && (
              <Path
                d={`M0 ${getY(baselineDay)}H${2 * getX(lastDay)}`}
                stroke={colors.baseline}
                strokeWidth={1.5}
                strokeDasharray="5 4"
              />
            )}
            <Path
              d={getPath(points.map(({ statusDay, forecastDay }) => [statusDay, forecastDay]))}
              stroke={colors.accent}
              {...LINE_PROPS}
            />
            {markedPoints.map(({ statusDay, forecastDay }) => (
              <Circle key={statusDay} cx={getX(statusDay)} cy={getY(forecastDay)} r={4} fill={colors.accent} />
            ))}
          </>
        )}
      />
      <AppText variant="caption" color="textSecondary">
        {`The date forecast at each update.${baselineDay === null ? '' : ' The dashed line is the baseline.'}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
