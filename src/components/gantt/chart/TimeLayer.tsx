import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getWindowWidth } from '@/lib/gantt/time-scale';

import { useChart } from './chart-context';

interface TimeLayerProps {
  /** Positioned in the coordinates of the time window. */
  children: ReactNode;
}

function TranslatedLayer({ children }: TimeLayerProps): ReactNode {
  const { timeWindow, scrollDay } = useChart();
  const { startDay, dayWidth } = timeWindow;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollDay.get() * dayWidth }] }));
  // The window's offset is layout and not animation, so that it changes in the same frame as the content.
  const windowStyle = { left: startDay * dayWidth, width: getWindowWidth(timeWindow) };
  return (
    <Animated.View testID="time-layer" style={[styles.layer, windowStyle, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

/** Translates its content with the chart, on the UI thread. */
export function TimeLayer({ children }: TimeLayerProps): ReactNode {
  // An animated style takes a new day width a frame late, which would show an empty frame. A remounted layer has it in
  // its first frame.
  return <TranslatedLayer key={useChart().timeWindow.dayWidth}>{children}</TranslatedLayer>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0 },
});
