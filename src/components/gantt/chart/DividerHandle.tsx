import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/lib/clamp';
import { snapListFraction } from '@/lib/gantt/pane-layout';
import { radii, sizes } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import type { Panes } from '../use-panes';
import { useStableCallback } from '../../common/use-stable-callback';

const GRIP_WIDTH = 4;

interface DividerGestureOptions {
  dividerX: SharedValue<number>;
  width: number;
  onRelease(dividerX: number): void;
  onTap(): void;
}

function createDividerGesture({ dividerX, width, onRelease, onTap }: DividerGestureOptions): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('divider-pan')
    .minDistance(4)
    .onChange(({ changeX }) => {
      'worklet';
      dividerX.set(clamp(dividerX.get() + changeX, 0, width));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onRelease, dividerX.get());
    });
  const tap = Gesture.Tap().onEnd((_event, isCompleted) => {
    'worklet';
    if (isCompleted) scheduleOnRN(onTap);
  });
  return Gesture.Race(pan, tap);
}

function describeSplit({ listWidth, chartWidth }: Panes): string {
  if (listWidth === 0) return 'Chart only';
  return chartWidth === 0 ? 'List only' : 'List and chart';
}

/** Drags the divider between the panes. A tap shows the list alone, or returns to both panes. */
export function DividerHandle({ panes }: { panes: Panes }): ReactNode {
  const styles = useStyles();
  const { dividerX, width, listWidth, chartWidth, setListFraction } = panes;
  const isSplit = listWidth > 0 && chartWidth > 0;

  const onRelease = useStableCallback((x: number) => {
    const listFraction = snapListFraction(x, width);
    dividerX.set(Math.round(listFraction * width));
    setListFraction(listFraction);
  });
  const onTap = useStableCallback(() => setListFraction(isSplit ? 1 : null));
  const gesture = useMemo(
    () => createDividerGesture({ dividerX, width, onRelease, onTap }),
    [dividerX, width, onRelease, onTap],
  );
  const positionStyle = useAnimatedStyle(() => {
    const gripX = clamp(dividerX.get(), GRIP_WIDTH / 2, width - GRIP_WIDTH / 2);
    return { transform: [{ translateX: gripX - sizes.touchTarget / 2 }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label="Divider between the list and the chart"
        aria-valuetext={describeSplit(panes)}
        accessibilityActions={[
          { name: 'increment', label: 'More list' },
          { name: 'decrement', label: 'More chart' },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const endFraction = nativeEvent.actionName === 'increment' ? 1 : 0;
          setListFraction(isSplit || listWidth === endFraction * width ? endFraction : null);
        }}
        style={[styles.target, positionStyle]}
      >
        <View style={styles.grip} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    grip: { width: GRIP_WIDTH, height: 20, borderRadius: radii.full, backgroundColor: colors.baseline },
  }),
);
