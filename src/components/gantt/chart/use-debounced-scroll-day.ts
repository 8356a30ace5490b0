import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../use-stable-callback';

const DEBOUNCE_MS = 90;

/** Returns `scrollDay` debounced: a pan renders the caller once, after it ends. */
export function useDebouncedScrollDay(scrollDay: SharedValue<number>): number {
  const [debouncedDay, setDebouncedDay] = useState(() => scrollDay.get());
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restartTimeout = useStableCallback((day: number) => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setDebouncedDay(day), DEBOUNCE_MS);
  });
  useAnimatedReaction(
    () => scrollDay.get(),
    (day) => scheduleOnRN(restartTimeout, day),
  );
  useEffect(() => () => clearTimeout(timeoutRef.current), []);
  return debouncedDay;
}
