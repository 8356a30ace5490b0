import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

export interface ActionButtonProps {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** An icon over its label. It shares its row's width evenly with the other buttons. */
export function ActionButton({ label, icon, isDestructive, isDisabled, onPress }: ActionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={isDestructive ? 'red' : 'accent'} />
      <AppText variant="micro" numberOfLines={1} adjustsFontSizeToFit isCompact style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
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
