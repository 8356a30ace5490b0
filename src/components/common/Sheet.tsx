import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/services-context';
import { motion, radii, sizes, spacing } from '@/theme';

import { useToastAboveSheet } from '../feedback/ToastProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInSheetContext, useCoverScreen } from './SheetHost';
import { createThemedStyles } from './theme-context';
import { useBackHandler } from './use-back-handler';

const HANDLE_AND_TITLE_HEIGHT = 84;
const FOOTER_HEIGHT = 64;
const MAX_HEIGHT_RATIO = 0.9;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Replaces the close button. */
  accessory?: ReactNode;
  /** The height of `children` at the default text size. Content that does not fit scrolls. */
  contentHeight: number;
  /** One button, pinned under the content. */
  footer?: ReactNode;
  /** Set when `children` is its own bottom-sheet list. */
  hasOwnScroll?: boolean;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle each announce themselves as a slider, which neither is.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A bottom sheet over the whole screen, open while mounted. Its content sees only contexts from above the screen. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, accessory, contentHeight, footer, hasOwnScroll, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: motion.enter, easing: Easing.out(Easing.cubic) });
  const { screenReader } = useServices();
  const titlesRef = useRef<View>(null);
  useBackHandler(onClose);
  useCoverScreen();
  useToastAboveSheet();
  useEffect(() => Keyboard.dismiss(), []);

  const totalHeight = HANDLE_AND_TITLE_HEIGHT + contentHeight + (footer ? FOOTER_HEIGHT : 0);
  const sheetHeight = Math.min(
    totalHeight * fontScale + insets.bottom + spacing.md,
    (height - insets.top) * MAX_HEIGHT_RATIO,
  );
  const sideMargin = Math.max(insets.left, insets.right, (width - sizes.maxContentWidth) / 2);

  return (
    <Portal>
      <Animated.View
        aria-modal
        exiting={FadeOut.duration(motion.exit)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          snapPoints={[sheetHeight]}
          enableDynamicSizing={false}
          enablePanDownToClose
          animationConfigs={animationConfigs}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          onChange={(snapIndex) => snapIndex === 0 && screenReader.focusView(titlesRef)}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: sideMargin }}
        >
          <View style={[styles.body, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <View ref={titlesRef} accessible style={styles.titles}>
                <AppText role="heading" variant="subheading" numberOfLines={2}>
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {accessory ?? <IconButton icon="close" label="Close sheet" color="textSecondary" onPress={onClose} />}
            </View>
            <IsInSheetContext value>
              {hasOwnScroll ? (
                children
              ) : (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
              )}
            </IsInSheetContext>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      backgroundColor: colors.surface,
      pointerEvents: 'none',
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: radii.full,
      backgroundColor: colors.baseline,
    },
    body: { flex: 1 },
    header: {
      minHeight: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingBottom: spacing.xs,
    },
    titles: { flex: 1 },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  }),
);
