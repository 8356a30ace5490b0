import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDayPan } from '../../common/use-day-pan';
import { useStableCallback } from '../../common/use-stable-callback';
import type { ChartViewport } from '../use-viewport';

const PINCH_STEP_SCALE = 1.4;

interface ChartGestures {
  /** Pan, pinch and the list's own vertical scroll, recognized together so that a diagonal drag moves both axes. */
  gesture: ComposedGesture;
  pan: PanGesture;
  /** True just after a pan, when a touch is meant to stop the chart rather than to select a row. */
  isDecelerating(): boolean;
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
  const { pan, isDecelerating } = useDayPan({ scrollDay, minScrollDay, maxScrollDay, dayWidth, testId: 'chart-pan' });
  const stepScale = useSharedValue(1);
  const stepZoom = useStableCallback((direction: 'in' | 'out', focalX: number) =>
    viewport.stepZoom(direction, focalX - listWidth),
  );

  const gesture = useMemo(
    () => Gesture.Simultaneous(pan, createPinch(stepScale, stepZoom), Gesture.Native()),
    [pan, stepScale, stepZoom],
  );
  return { gesture, pan, isDecelerating };
}
