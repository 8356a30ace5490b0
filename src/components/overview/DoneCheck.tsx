import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme';

import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

interface DoneCheckProps {
  taskName: string;
  isDone: boolean;
  onPress(): void;
}

export function DoneCheck({ taskName, isDone, onPress }: DoneCheckProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={`Mark ${taskName} done`}
      aria-checked={isDone}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.box, isDone && styles.checked]}>
        {isDone && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { width: sizes.touchTarget, height: sizes.row, alignItems: 'center', justifyContent: 'center' },
    box: {
      width: 25,
      height: 25,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      borderWidth: 1.5,
      borderColor: colors.accent,
    },
    checked: { backgroundColor: colors.accent },
    pressed: { opacity: 0.5 },
  }),
);
