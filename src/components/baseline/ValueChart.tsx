import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import type { EarnedValue } from '@/lib/analysis/earned-value';
import { listGridValues } from '@/lib/analysis/grid-values';
import { getPlannedValueCurve } from '@/lib/analysis/planned-value';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getFinishDay } from '@/lib/calendar/instant';
import { clamp } from '@/lib/clamp';
import { getCutoffInstant, getReferenceDate } from '@/lib/schedule/reference-date';
import { formatCompactMoney } from '@/lib/text/compact-money';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { radii, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { useColors } from '../common/theme-context';
import { LINE_PROPS, LineChartFrame, type ChartScale } from './LineChartFrame';

const CIRCLE_RADIUS = 5;
/** Larger than the circle, so that both show when the two values are equal. */
const SQUARE_SIZE = 14;
/** Grid values are round, so "2k" loses nothing. */
const MIN_SCALED_GRID_AMOUNT = 1000;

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

/** The planned-value curve, and the earned value and actual cost of each update. The baseline must have a cost. */
export function ValueChart({ earnedValue: { bac, pv, ev, ac } }: { earnedValue: EarnedValue }): ReactNode {
  const project = useProject();
  const colors = useColors();
  const format = useDisplayFormat();
  const today = useToday();
  const cutoffDay = getFinishDay(getCutoffInstant(project, today));

  const curve = getPlannedValueCurve(project);
  const firstDay = curve[0].day;
  // An update on a day with no baseline value yet, as before the baseline was saved, has nothing to draw.
  const records = project.history.filter(
    (record) => record.statusDate < getReferenceDate(project, today) && record.pv > 0,
  );
  const lastDay = Math.max(curve[curve.length - 1].day, records.length > 0 ? cutoffDay : -Infinity);
  // With a negative cost, the maximum can precede the last value.
  const maxValue = Math.max(
    bac,
    ev,
    ac,
    ...curve.map(({ plannedValue }) => plannedValue),
    ...records.map((record) => Math.max(record.ev, record.ac)),
  );
  const formatValue = (value: number): string => formatCompactMoney(value, project.currency, format);
  // The curve is flat outside the baseline, so a date there is drawn at the nearer end.
  const toPoint = (day: number, value: number): [number, number] => [clamp(day, firstDay, lastDay), Math.max(0, value)];

  function renderPlot({ getX, getY, getPath }: ChartScale): ReactNode {
    const plannedPath = getPath([
      ...curve.map(({ day, plannedValue }) => toPoint(day, plannedValue)),
      toPoint(lastDay, bac),
    ]);
    const getHistoryPath = (field: 'ev' | 'ac', currentValue: number): string =>
      getPath([
        ...records.map((record) => toPoint(toEpochDay(record.statusDate), record[field])),
        toPoint(cutoffDay, currentValue),
      ]);
    const markerX = getX(clamp(cutoffDay, firstDay, lastDay));
    const outline = { stroke: colors.surface, strokeWidth: 1.5 };
    return (
      <>
        <Path d={`${plannedPath}V${getY(0)}Z`} fill={colors.accent} fillOpacity={0.1} />
        <Path d={plannedPath} stroke={colors.accent} {...LINE_PROPS} />
        <Line x1={markerX} x2={markerX} y1={0} y2={getY(0)} stroke={colors.accent} strokeDasharray="3 3" />
        <Path d={getHistoryPath('ev', ev)} stroke={colors.taskDone} {...LINE_PROPS} />
        <Path d={getHistoryPath('ac', ac)} stroke={colors.amber} {...LINE_PROPS} strokeDasharray="2 6" />
        <Rect
          x={markerX - SQUARE_SIZE / 2}
          y={getY(Math.max(0, ac)) - SQUARE_SIZE / 2}
          width={SQUARE_SIZE}
          height={SQUARE_SIZE}
          fill={colors.amber}
          {...outline}
        />
        <Circle cx={markerX} cy={getY(Math.max(0, ev))} r={CIRCLE_RADIUS} fill={colors.taskDone} {...outline} />
      </>
    );
  }

  return (
    <View style={styles.chart}>
      <LineChartFrame
        xRange={[firstDay, lastDay]}
        yRange={[0, maxValue]}
        xLabels={[firstDay + 1, lastDay].map(format.formatShortDay)}
        gridValues={listGridValues(maxValue)}
        formatGridValue={(value) => formatCompactMoney(value, project.currency, format, MIN_SCALED_GRID_AMOUNT)}
        renderPlot={renderPlot}
      />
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
  fill: { flex: 1 },
  legend: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { width: 12, height: 3, borderRadius: radii.full },
  circle: { width: 9, height: 9, borderRadius: radii.full },
  square: { width: 9, height: 9 },
});
