import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChart } from './chart-context';

interface SplitPanesProps {
  list?: ReactNode;
  chart: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent with the two panes, which meet at the divider and clip their content. */
export function SplitPanes({ list, chart, style }: SplitPanesProps): ReactNode {
  const { dividerX } = useChart().panes;
  const listStyle = useAnimatedStyle(() => ({ width: dividerX.get() }));
  return (
    <View style={[styles.panes, style]}>
      <Animated.View style={[styles.list, listStyle]}>{list}</Animated.View>
      <View style={styles.chart}>{chart}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { position: 'absolute', inset: 0, flexDirection: 'row' },
  list: { overflow: 'hidden' },
  chart: { flex: 1, overflow: 'hidden' },
});
