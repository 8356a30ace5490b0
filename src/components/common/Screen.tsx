import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { useColors } from './theme-context';
import { InputFocusContext, useRevealInput } from './use-reveal-input';

const SCROLL_EVENT_INTERVAL_MS = 50;

interface ScreenProps {
  header?: ReactNode;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  background?: 'surface' | 'canvas';
  /** Lets charts and grids use the whole width of a tablet. */
  isFullWidth?: boolean;
  /** Leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and the width limit. */
export function Screen({
  header,
  footer,
  background = 'surface',
  isFullWidth,
  isTab,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
    // The keyboard covers the bottom inset, so the offset takes that inset off the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insetStyle.paddingBottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, insetStyle]}>
        {header}
        <View style={[styles.fill, !isFullWidth && styles.column]}>
          <View style={styles.fill}>{children}</View>
          {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** What is pinned under a screen's content, below the hairline at which the content is cut. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return <View style={[styles.footer, { borderTopColor: colors.separator }]}>{children}</View>;
}

/** The scrolling body of a form or page. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ ref, children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { scrollViewProps, onInputFocus } = useRevealInput(scrollViewRef, contentRef);
  useImperativeHandle(ref, () => scrollViewRef.current!, []);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.scrollContainer}
      {...scrollViewProps}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={styles.scrollContent}>
        <InputFocusContext value={onInputFocus}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
});
