import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';

/** A vertical scroll has less horizontal translation than this. */
const PAN_ACTIVATION_DISTANCE = 14;
/** Gives about the deceleration distance of a native scroll view. */
const DECELERATION = 0.999;
const MIN_DECELERATION_MS = 60;
const MAX_DECELERATION_MS = 500;

interface DayPanOptions {
  /** The fractional day at the left edge. */
  scrollDay: SharedValue<number>;
  minScrollDay: number;
  maxScrollDay: number;
  dayWidth: number;
  testId: string;
}

interface DayPan {
  pan: PanGesture;
  /** True just after a pan, when a touch is meant to stop the movement rather than to press what is under it. */
  isDecelerating(): boolean;
}

function createPan(options: DayPanOptions, decelerationEndTime: SharedValue<number>): PanGesture {
  const { scrollDay, minScrollDay, maxScrollDay, dayWidth, testId } = options;
  function getBounds(): [number, number] {
    'worklet';
    // A zoom or an edit can leave the position outside the bounds, and a pan must not snap it back.
    return [Math.min(minScrollDay, scrollDay.get()), Math.max(maxScrollDay, scrollDay.get())];
  }

  return Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onBegin(() => {
      'worklet';
      cancelAnimation(scrollDay);
    })
    .onChange(({ changeX }) => {
      'worklet';
      const bounds = getBounds();
      scrollDay.set(clamp(scrollDay.get() - changeX / dayWidth, bounds[0], bounds[1]));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      'worklet';
      decelerationEndTime.set(Date.now() + clamp(Math.abs(velocityX) / 4, MIN_DECELERATION_MS, MAX_DECELERATION_MS));
      if (!isCompleted || velocityX === 0) return;
      scrollDay.set(
        withDecay({
          velocity: -velocityX,
          velocityFactor: 1 / dayWidth,
          deceleration: DECELERATION,
          clamp: getBounds(),
        }),
      );
    });
}

/** A horizontal pan with momentum over a row of days. It runs on the UI thread and changes only `scrollDay`. */
export function useDayPan({ scrollDay, minScrollDay, maxScrollDay, dayWidth, testId }: DayPanOptions): DayPan {
  const decelerationEndTime = useSharedValue(0);
  return useMemo(
    () => ({
      pan: createPan({ scrollDay, minScrollDay, maxScrollDay, dayWidth, testId }, decelerationEndTime),
      isDecelerating: () => Date.now() < decelerationEndTime.get(),
    }),
    [scrollDay, minScrollDay, maxScrollDay, dayWidth, testId, decelerationEndTime],
  );
}
