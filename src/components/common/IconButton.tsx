import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme-context';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `outlined` is the bordered toolbar button; `filled` is the round accent one. */
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  /** Tints an outlined button whose option is in effect. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isActive,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const stateColor = isActive ? 'accent' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <View style={[styles.face, variant !== 'plain' && styles[variant], isActive && styles.active]}>
        <Icon
          name={icon}
          size={variant === 'outlined' ? 18 : 23}
          color={variant === 'filled' ? 'onAccent' : stateColor}
        />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    face: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    outlined: { width: 38, height: 34, borderRadius: 10, borderWidth: 1, borderColor: colors.separator },
    filled: { backgroundColor: colors.accent },
    active: { backgroundColor: colors.accentTint, borderColor: colors.accent },
    pressed: { opacity: 0.5 },
    disabled: { opacity: 0.3 },
  }),
);
