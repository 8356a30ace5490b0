import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../common/use-stable-callback';

const DEBOUNCE_MS = 90;

interface DebouncedScrollDay {
  /** The value of `scrollDay` when it last stopped changing. */
  day: number;
  isMoving: boolean;
}

/** Follows `scrollDay` in React's state. A pan renders the caller when it starts and when it ends. */
export function useDebouncedScrollDay(scrollDay: SharedValue<number>): DebouncedScrollDay {
  const [state, setState] = useState(() => ({ day: scrollDay.get(), isMoving: false }));
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restartTimeout = useStableCallback((day: number) => {
    if (!state.isMoving && day === state.day) return;
    if (!state.isMoving) setState({ day: state.day, isMoving: true });
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setState({ day, isMoving: false }), DEBOUNCE_MS);
  });
  useAnimatedReaction(
    () => scrollDay.get(),
    (day) => scheduleOnRN(restartTimeout, day),
  );
  useEffect(() => () => clearTimeout(timeoutRef.current), []);
  return state;
}
