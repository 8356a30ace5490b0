import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/lib/clamp';

import { useStableCallback } from '../use-stable-callback';
import type { ChartViewport } from '../use-viewport';

/** A vertical scroll drifts sideways by less than this. */
const PAN_ACTIVATION_DISTANCE = 14;
const PINCH_STEP_SCALE = 1.4;
/** Glides about as far as a native scroll view. */
const DECELERATION = 0.999;
const MIN_GLIDE_MS = 60;
const MAX_GLIDE_MS = 500;

interface ChartGestures {
  /** Pan, pinch and the list's own vertical scroll, recognized together so that a diagonal drag moves both axes. */
  gesture: ComposedGesture;
  pan: PanGesture;
  /** True just after a pan, when a touch is meant to stop the chart rather than to select a row. */
  isGliding(): boolean;
}

interface PanOptions extends Pick<ChartViewport, 'scrollDay' | 'minScrollDay' | 'maxScrollDay'> {
  dayWidth: number;
  glideEndTime: SharedValue<number>;
}

function createPan({ scrollDay, minScrollDay, maxScrollDay, dayWidth, glideEndTime }: PanOptions): PanGesture {
  function getBounds(): [number, number] {
    'worklet';
    // A zoom or an edit can leave the position outside the bounds, and a pan must not snap it back.
    return [Math.min(minScrollDay, scrollDay.get()), Math.max(maxScrollDay, scrollDay.get())];
  }

  return Gesture.Pan()
    .withTestId('chart-pan')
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
      glideEndTime.set(Date.now() + clamp(Math.abs(velocityX) / 4, MIN_GLIDE_MS, MAX_GLIDE_MS));
      if (!isCompleted || velocityX === 0) return;
      const config = { velocity: -velocityX, velocityFactor: 1 / dayWidth, deceleration: DECELERATION };
      scrollDay.set(withDecay({ ...config, clamp: getBounds() }));
    });
}

function createPinch(
  stepScale: SharedValue<number>,
  onStep: (direction: 'in' | 'out', focalX: number) => void,
): PinchGesture {
  return Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(() => {
      'worklet';
      stepScale.set(1);
    })
    .onUpdate(({ scale, focalX }) => {
      'worklet';
      const ratio = scale / stepScale.get();
      if (ratio < PINCH_STEP_SCALE && ratio > 1 / PINCH_STEP_SCALE) return;
      stepScale.set(scale);
      scheduleOnRN(onStep, ratio > 1 ? 'in' : 'out', focalX);
    });
}

export function useChartGestures(viewport: ChartViewport, listWidth: number): ChartGestures {
  const { scrollDay, minScrollDay, maxScrollDay } = viewport;
  const { dayWidth } = viewport.timeWindow;
  const glideEndTime = useSharedValue(0);
  const stepScale = useSharedValue(1);
  const stepZoom = useStableCallback((direction: 'in' | 'out', focalX: number) =>
    viewport.stepZoom(direction, focalX - listWidth),
  );

  return useMemo(() => {
    const pan = createPan({ scrollDay, minScrollDay, maxScrollDay, dayWidth, glideEndTime });
    const gesture = Gesture.Simultaneous(pan, createPinch(stepScale, stepZoom), Gesture.Native());
    return { gesture, pan, isGliding: () => Date.now() < glideEndTime.get() };
  }, [scrollDay, minScrollDay, maxScrollDay, dayWidth, glideEndTime, stepScale, stepZoom]);
}
