import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion, radii, sizes, spacing } from '@/theme';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

export interface DockCardProps {
  /** Adds a close button on the card's corner. */
  onDeselect?(): void;
  isWide?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that floats over the bottom of the chart. */
export function DockCard({ onDeselect, isWide, style, children }: DockCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeIn.duration(motion.enter)}
      style={[styles.frame, isWide && styles.wideFrame, onDeselect && styles.frameWithButton]}
    >
      <Card variant="floating" style={style}>
        {children}
      </Card>
      {onDeselect && (
        <Pressable
          role="button"
          aria-label="Deselect"
          onPress={() => onDeselect()}
          style={({ pressed }) => [styles.deselectButton, pressed && styles.pressed]}
        >
          <View style={styles.deselectFace}>
            <Icon name="close" size={15} color="textSecondary" />
          </View>
        </Pressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: 10, pointerEvents: 'box-none' },
    wideFrame: { maxWidth: 820 },
    // The button's whole target stays inside the frame.
    frameWithButton: { paddingTop: spacing.xl },
    deselectButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    deselectFace: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surfaceRaised,
    },
    pressed: { opacity: 0.7 },
  }),
);
