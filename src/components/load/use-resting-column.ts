import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LoadColumns } from './use-load-columns';

const DEBOUNCE_MS = 250;

/** Returns the column at the left edge, debounced so that a pan renders nothing until it has stopped. */
export function useRestingColumn({ scrollColumn, initialColumn }: LoadColumns): number {
  const [restingColumn, setRestingColumn] = useState(initialColumn);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restartTimer = useCallback((column: number) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setRestingColumn(column), DEBOUNCE_MS);
  }, []);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  useAnimatedReaction(
    () => Math.round(scrollColumn.get()),
    (column, previousColumn) => {
      if (previousColumn !== null && column !== previousColumn) scheduleOnRN(restartTimer, column);
    },
  );
  return restingColumn;
}
