import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { COLUMN_WIDTH, type Column } from './grid-layout';

interface ColumnTrackProps {
  columns: Column[];
  scrollColumn: SharedValue<number>;
  width: number;
  renderCell(column: Column, index: number): ReactNode;
}

/** The part of a grid row that pans. */
export function ColumnTrack({ columns, scrollColumn, width, renderCell }: ColumnTrackProps): ReactNode {
  const panStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollColumn.get() * COLUMN_WIDTH }] }));
  // The track's frame covers its cells, because a view takes no touches outside its parent's frame on Android.
  const frame = { left: columns[0].x, width: columns.length * COLUMN_WIDTH };
  return (
    <View style={[styles.viewport, { width }]}>
      <Animated.View style={[styles.track, frame, panStyle]}>{columns.map(renderCell)}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'stretch', overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
});
