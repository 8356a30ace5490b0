import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, typography } from '@/theme';

import { AppText } from '../common/AppText';
import { useColors } from '../common/theme-context';

const CHART_HEIGHT = 176;
/** Keeps a marker at the edge of the plot inside the drawing. */
const PLOT_INSET = 8;

export const LINE_PROPS = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

type Range = [min: number, max: number];

export interface ChartScale {
  getX(value: number): number;
  getY(value: number): number;
  /** Returns the SVG path through `points`. */
  getPath(points: [x: number, y: number][]): string;
}

interface LineChartFrameProps {
  xRange: Range;
  yRange: Range;
  xLabels: string[];
  gridValues: number[];
  formatGridValue(value: number): string;
  /** Returns SVG elements. */
  renderPlot(scale: ChartScale): ReactNode;
}

/** The middle for a range of one value. */
function getFraction(value: number, [min, max]: Range): number {
  return max === min ? 0.5 : (value - min) / (max - min);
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

/** The axes and grid of a line chart. Screen readers skip it, so give its figures as text too. */
export function LineChartFrame(props: LineChartFrameProps): ReactNode {
  const { xRange, yRange, xLabels, gridValues, formatGridValue, renderPlot } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const getX = (value: number): number => PLOT_INSET + getFraction(value, xRange) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number =>
    PLOT_INSET + (1 - getFraction(value, yRange)) * (CHART_HEIGHT - 2 * PLOT_INSET);
  const getPath: ChartScale['getPath'] = (points) => `M${points.map(([x, y]) => `${getX(x)} ${getY(y)}`).join('L')}`;

  return (
    <View aria-hidden style={styles.row}>
      <View>
        {/* The labels are positioned absolutely, so these copies give the axis its width. */}
        <View style={styles.axisSpacer}>
          {gridValues.map((value) => (
            <AxisLabel key={value} text={formatGridValue(value)} />
          ))}
        </View>
        {gridValues.map((value) => (
          <AxisLabel key={value} text={formatGridValue(value)} top={getY(value) - typography.micro.lineHeight / 2} />
        ))}
      </View>
      <View style={styles.fill}>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              <Path d={gridValues.map((value) => `M0 ${getY(value)}H${width}`).join('')} stroke={colors.separator} />
              {renderPlot({ getX, getY, getPath })}
            </Svg>
          )}
        </View>
        <View style={[styles.xLabels, xLabels.length === 1 && styles.centered]}>
          {xLabels.map((text, index) => (
            <AxisLabel key={index} text={text} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  axisSpacer: { paddingRight: spacing.sm, opacity: 0 },
  gridLabel: { position: 'absolute' },
  plot: { height: CHART_HEIGHT, overflow: 'hidden' },
  xLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
