import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useStores } from '@/state/stores-context';

import { Toast, type ToastContent } from './Toast';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;

interface ToastControls {
  showToast(content: ToastContent): void;
  hideToast(): void;
  setDockHeight(height: number): void;
  setSheetCount(update: (count: number) => number): void;
}

const ToastContext = createContext<ToastControls | null>(null);

function useToastControls(): ToastControls {
  const controls = useContext(ToastContext);
  if (controls === null) throw new Error('Toast hooks must be called under ToastProvider');
  return controls;
}

export function useToast(): (content: ToastContent) => void {
  return useToastControls().showToast;
}

/** Hides the toast of an earlier edit when the calling preview of a new one mounts. */
export function useHideToastOnMount(): void {
  const { hideToast } = useToastControls();
  // A passive effect could run after the new edit has shown its own toast.
  useLayoutEffect(() => hideToast(), [hideToast]);
}

/** Keeps toasts above a card of `height` that is docked over the tab bar, while its screen is focused. */
export function useToastClearance(height: number): void {
  const { setDockHeight } = useToastControls();
  useFocusEffect(
    useCallback(() => {
      setDockHeight(height);
      return () => setDockHeight(0);
    }, [height, setDockHeight]),
  );
}

/** Shows toasts at the top while the calling sheet is mounted, where they cover none of its rows. */
export function useToastAboveSheet(): void {
  const { setSheetCount } = useToastControls();
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { openProject } = useStores();
  const [content, setContent] = useState<ToastContent | null>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const [sheetCount, setSheetCount] = useState(0);
  const [wasKeyboardVisible, setWasKeyboardVisible] = useState(false);
  const showToast = useCallback((newContent: ToastContent) => {
    setWasKeyboardVisible(Keyboard.isVisible());
    setContent(newContent);
  }, []);
  const controls = useMemo(
    () => ({ showToast, hideToast: () => setContent(null), setDockHeight, setSheetCount }),
    [showToast],
  );

  // A toast describes the latest edit, and its Undo must never revert a later one.
  useEffect(
    () =>
      openProject.subscribe((state, previousState) => {
        if (previousState.project !== null && state.project !== previousState.project) setContent(null);
      }),
    [openProject],
  );

  useEffect(() => {
    if (content === null) return undefined;
    AccessibilityInfo.announceForAccessibility([content.message, content.detail].filter(Boolean).join('. '));
    const timer = setTimeout(
      () => setContent(null),
      content.action || content.detail || content.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={controls}>
      {children}
      {content !== null && (
        <Toast
          content={content}
          dockHeight={dockHeight}
          isOverSheet={sheetCount > 0}
          isOverKeyboard={wasKeyboardVisible}
          onDismiss={() => setContent(null)}
        />
      )}
    </ToastContext>
  );
}
