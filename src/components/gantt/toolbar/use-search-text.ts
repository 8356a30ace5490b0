import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useGanttView } from '@/state/hooks';

const DEBOUNCE_MS = 280;

/**
 * The text of the search field. A change after a pause reaches the query at once, and the next ones when typing pauses.
 * A single character matches nearly every task, so it waits too.
 */
export function useSearchText(): [text: string, changeText: (text: string) => void] {
  const { query, updateQuery } = useGanttView();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout> | null>(null);

  function applyText(searchText: string): void {
    setPendingText(null);
    updateQuery({ searchText });
  }

  function changeText(text: string): void {
    const isDeferred = text.length === 1 || (timeoutRef.current !== null && text !== '');
    if (isDeferred) setPendingText(text);
    else applyText(text);
    if (timeoutRef.current !== null) clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      timeoutRef.current = null;
      if (isDeferred) applyText(text);
    }, DEBOUNCE_MS);
  }

  const flushText = useEffectEvent(() => {
    if (timeoutRef.current !== null) clearTimeout(timeoutRef.current);
    if (pendingText !== null) updateQuery({ searchText: pendingText });
  });
  useEffect(() => () => flushText(), []);

  return [pendingText ?? query.searchText, changeText];
}
