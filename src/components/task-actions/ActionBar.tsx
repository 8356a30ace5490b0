import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion, radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

interface BarAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface ActionBarProps {
  actions: BarAction[];
  /** Shown above the actions. */
  children: ReactNode;
}

/** A card that floats over the chart, with a row of labelled icon buttons. */
export function ActionBar({ actions, children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(motion.enter)} style={styles.frame}>
      <Card variant="floating" style={styles.card}>
        {children}
        <View style={styles.actions}>
          {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              disabled={isDisabled}
              onPress={() => onPress()}
              style={({ pressed }) => [styles.action, pressed && styles.pressed, isDisabled && styles.disabled]}
            >
              <Icon name={icon} size={20} color={isDestructive ? 'red' : 'accent'} />
              <AppText variant="micro" numberOfLines={1} adjustsFontSizeToFit isCompact style={styles.label}>
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: 10, pointerEvents: 'box-none' },
    card: { padding: 0, gap: 0 },
    actions: {
      flexDirection: 'row',
      padding: 2,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    action: {
      flex: 1,
      minHeight: sizes.touchTarget + spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      borderRadius: radii.md,
    },
    label: { fontWeight: '500' },
    pressed: { backgroundColor: colors.pressed },
    disabled: { opacity: 0.35 },
  }),
);
