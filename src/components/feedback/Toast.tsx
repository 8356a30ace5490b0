import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

/** Above a dock that takes more of the window than this, a toast would cover the few rows that are left. */
const MAX_DOCK_RATIO = 1 / 3;

export interface ToastContent {
  message: string;
  detail?: string | null;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** Runs when the text is pressed. Screen readers read its label as a hint. */
  link?: { label: string; onPress(): void };
}

interface ToastProps {
  content: ToastContent;
  dockHeight: number;
  isOverSheet: boolean;
  isOverKeyboard: boolean;
  onDismiss(): void;
}

export function Toast({ content, dockHeight, isOverSheet, isOverKeyboard, onDismiss }: ToastProps): ReactNode {
  const { message, detail, isError, action, link } = content;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  function getPosition(): ViewStyle {
    // A tall sheet has its title just below the screen's header.
    if (isOverSheet) return { top: insets.top + spacing.xs };
    if (isOverKeyboard || dockHeight > height * MAX_DOCK_RATIO) return { top: insets.top + sizes.header };
    return { bottom: insets.bottom + sizes.tabBar + dockHeight + (dockHeight > 0 ? spacing.xs : spacing.lg) };
  }

  return (
    <View testID="toast" style={[styles.layer, getPosition()]}>
      <Animated.View
        entering={FadeIn.duration(motion.enter)}
        exiting={FadeOut.duration(motion.exit)}
        style={styles.toast}
      >
        <Pressable
          role="alert"
          accessibilityHint={link?.label}
          onPress={() => {
            onDismiss();
            link?.onPress();
          }}
          style={[styles.body, action && styles.beforeAction]}
        >
          {isError && <Icon name="alert-circle" size={20} color="onInverse" />}
          <View style={styles.texts}>
            <View style={styles.message}>
              <AppText variant="label" color="onInverse" numberOfLines={3} isCompact style={styles.messageText}>
                {message}
              </AppText>
              {link && <Icon name="chevron-forward" size={15} color="onInverse" />}
            </View>
            {!!detail && (
              <AppText variant="caption" color="onInverse" numberOfLines={4} isCompact>
                {detail}
              </AppText>
            )}
          </View>
        </Pressable>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="bodyStrong" color="inverseAccent" isCompact>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    layer: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      width: '100%',
      maxWidth: 480,
      flexDirection: 'row',
      borderRadius: radii.md,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    beforeAction: { paddingRight: 0 },
    texts: { flex: 1 },
    message: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    messageText: { flexShrink: 1 },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
    pressed: { opacity: 0.6 },
  }),
);
