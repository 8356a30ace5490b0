import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { EarnedValue } from '@/lib/analysis/earned-value';
import { listGridValues } from '@/lib/analysis/grid-values';
import { getPlannedValueCurve } from '@/lib/analysis/planned-value';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import { getFinishDay } from '@/lib/calendar/instant';
import { clamp } from '@/lib/clamp';
import { getCutoffInstant } from '@/lib/schedule/reference-date';
import { formatCompactMoney } from '@/lib/text/compact-money';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { radii, spacing, typography, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { useColors } from '../common/theme-context';

const CHART_HEIGHT = 176;
const CIRCLE_RADIUS = 5;
/** Larger than the circle, so that both show when the two values are equal. */
const SQUARE_SIZE = 14;
/** Keeps a marker at the edge of the plot inside the drawing. */
const PLOT_INSET = 8;

interface LegendEntryProps {
  label: string;
  value: string;
  color: ColorName;
  shape: 'line' | 'circle' | 'square';
}

function LegendEntry({ label, value, color, shape }: LegendEntryProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={styles.fill}>
      <View style={styles.legendLabel}>
        <View style={[styles[shape], { backgroundColor: colors[color] }]} />
        <AppText variant="caption" color="textSecondary" isCompact>
          {label}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
        {value}
      </AppText>
    </View>
  );
}

function AxisLabel({ text, top }: { text: string; top?: number }): ReactNode {
  return (
    <AppText
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      isCompact
      style={top !== undefined && [styles.gridLabel, { top }]}
    >
      {text}
    </AppText>
  );
}

/** The planned-value curve, with the earned value and actual cost at the status date. The baseline must have a cost. */
export function ValueChart({ earnedValue: { bac, pv, ev, ac } }: { earnedValue: EarnedValue }): ReactNode {
  const project = useProject();
  const colors = useColors();
  const format = useDisplayFormat();
  const cutoffDay = getFinishDay(getCutoffInstant(project, useToday()));
  const [width, setWidth] = useState(0);

  const curve = getPlannedValueCurve(project);
  const firstDay = curve[0].day;
  const lastDay = curve[curve.length - 1].day;
  // A credit can bring the budget down from an earlier peak.
  const maxValue = Math.max(bac, ev, ac, ...curve.map(({ plannedValue }) => plannedValue));
  const gridValues = listGridValues(maxValue);
  const formatValue = (value: number): string => formatCompactMoney(value, project.currency, format);
  const getX = (day: EpochDay): number =>
    PLOT_INSET + ((day - firstDay) / (lastDay - firstDay)) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number =>
    PLOT_INSET + (1 - Math.max(0, value) / maxValue) * (CHART_HEIGHT - 2 * PLOT_INSET);

  const linePath = `M${curve.map(({ day, plannedValue }) => `${getX(day)} ${getY(plannedValue)}`).join('L')}`;
  // The curve is flat outside the baseline, so a date there is drawn at the nearer end.
  const markerX = getX(clamp(cutoffDay, firstDay, lastDay));
  const outline = { stroke: colors.surface, strokeWidth: 1.5 };

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.row}>
        <View>
          {/* The labels are positioned absolutely, so these copies give the axis its width. */}
          <View style={styles.axisSpacer}>
            {gridValues.map((value) => (
              <AxisLabel key={value} text={formatValue(value)} />
            ))}
          </View>
          {gridValues.map((value) => (
            <AxisLabel key={value} text={formatValue(value)} top={getY(value) - typography.micro.lineHeight / 2} />
          ))}
        </View>
        <View style={styles.fill}>
          <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {width > 0 && (
              <Svg width={width} height={CHART_HEIGHT}>
                <Path d={`${linePath}V${getY(0)}Z`} fill={colors.accentTint} />
                <Path d={gridValues.map((value) => `M0 ${getY(value)}H${width}`).join('')} stroke={colors.separator} />
                <Path
                  d={linePath}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
                <Line x1={markerX} x2={markerX} y1={0} y2={getY(0)} stroke={colors.accent} strokeDasharray="3 3" />
                <Rect
                  x={markerX - SQUARE_SIZE / 2}
                  y={getY(ac) - SQUARE_SIZE / 2}
                  width={SQUARE_SIZE}
                  height={SQUARE_SIZE}
                  fill={colors.amber}
                  {...outline}
                />
                <Circle cx={markerX} cy={getY(ev)} r={CIRCLE_RADIUS} fill={colors.taskDone} {...outline} />
              </Svg>
            )}
          </View>
          <View style={styles.dates}>
            <AxisLabel text={format.formatShortDay(firstDay + 1)} />
            <AxisLabel text={format.formatShortDay(lastDay)} />
          </View>
        </View>
      </View>
      <View style={styles.legend}>
        <LegendEntry label="Planned" value={formatValue(pv)} color="accent" shape="line" />
        <LegendEntry label="Earned" value={formatValue(ev)} color="taskDone" shape="circle" />
        <LegendEntry label="Spent" value={formatValue(ac)} color="amber" shape="square" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  axisSpacer: { paddingRight: spacing.sm, opacity: 0 },
  gridLabel: { position: 'absolute' },
  plot: { height: CHART_HEIGHT, overflow: 'hidden' },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { width: 12, height: 3, borderRadius: radii.full },
  circle: { width: 9, height: 9, borderRadius: radii.full },
  square: { width: 9, height: 9 },
});
