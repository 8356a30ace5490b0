import { LONG_PRESS_MS } from '@/components/gantt/gestures/use-link-drag';

/**
 * On a phone, a recognized long press keeps the touch when the finger then moves. A browser cancels the touch to
 * scroll, unless its first move is cancelled, and reports a click on release, unless that is cancelled too.
 */
function captureLongPressTouches(): void {
  let pressStartTime: number | null = null;
  let isHeld = false;
  const options = { capture: true, passive: false };

  document.addEventListener(
    'touchstart',
    ({ target, timeStamp }) => {
      const isOnRows = target instanceof Element && target.closest('[data-testid="gantt-rows"]') !== null;
      pressStartTime = isOnRows ? timeStamp : null;
      isHeld = false;
    },
    options,
  );
  document.addEventListener(
    'touchmove',
    (event) => {
      if (pressStartTime !== null) isHeld = event.timeStamp - pressStartTime >= LONG_PRESS_MS;
      pressStartTime = null;
      if (isHeld && event.cancelable) event.preventDefault();
    },
    options,
  );
  document.addEventListener(
    'touchend',
    (event) => {
      const isLongPress = pressStartTime !== null && event.timeStamp - pressStartTime >= LONG_PRESS_MS;
      if (isLongPress && event.cancelable) event.preventDefault();
    },
    options,
  );
}

const GESTURE_STYLES = [
  // The browser keeps only the vertical scroll of the Gantt rows. It would otherwise cancel each pan and pinch.
  '[data-testid="gantt-rows"], [data-testid="gantt-rows"] * { touch-action: pan-y !important; }',
  // A drag to the right, on a slider or a grid, would otherwise go back in the browser's history.
  'html, body { overscroll-behavior-x: none; }',
  '[role="slider"] { touch-action: none; }',
];

function limitBrowserGestures(): void {
  const style = document.createElement('style');
  style.textContent = GESTURE_STYLES.join('\n');
  document.head.append(style);
}

/** Makes the browser share touches on the chart with its gestures, as a phone does. */
export function setUpChartTouches(): void {
  limitBrowserGestures();
  captureLongPressTouches();
}
