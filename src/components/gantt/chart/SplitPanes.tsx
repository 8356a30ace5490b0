import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from './chart-context';

interface SplitPanesProps {
  list?: ReactNode;
  chart: ReactNode;
  /** Hides the panes from touches and from screen readers. */
  isDecorative?: boolean;
}

/** Fills its parent with the two panes, which meet at the divider and clip their content. */
export function SplitPanes({ list, chart, isDecorative }: SplitPanesProps): ReactNode {
  const { dividerX } = useChart().panes;
  const listStyle = useAnimatedStyle(() => ({ width: dividerX.get() }));
  return (
    <View aria-hidden={isDecorative} style={[styles.panes, isDecorative && styles.decorative]}>
      <Animated.View style={[styles.list, listStyle]}>{list}</Animated.View>
      <View style={styles.chart}>{chart}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { position: 'absolute', inset: 0, flexDirection: 'row' },
  decorative: { pointerEvents: 'none' },
  list: { overflow: 'hidden' },
  chart: { flex: 1, overflow: 'hidden' },
});
