import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** True for the content of a `Sheet`. */
export const IsInSheetContext = createContext(false);

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useCoverScreen(): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

/** Wraps a stack screen, and shows its sheets over it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        {/* A sheet's `aria-modal` confines the screen reader on iOS only. */}
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screen}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
