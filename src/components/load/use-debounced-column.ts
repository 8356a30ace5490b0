import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEBOUNCE_MS = 250;

/** Returns `scrollColumn` rounded and debounced, so that a pan renders nothing until it stops; null until it changes. */
export function useDebouncedColumn(scrollColumn: SharedValue<number>): number | null {
  const [debouncedColumn, setDebouncedColumn] = useState<number | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restartTimer = useCallback((column: number) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setDebouncedColumn(column), DEBOUNCE_MS);
  }, []);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  useAnimatedReaction(
    () => Math.round(scrollColumn.get()),
    (column, previousColumn) => {
      if (previousColumn !== null && column !== previousColumn) scheduleOnRN(restartTimer, column);
    },
  );
  return debouncedColumn;
}
