import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

interface DriverStepRowProps {
  name: string;
  sentence: string;
  isCritical: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** One step of a driver chain, on a line that joins it to the steps around it. */
export function DriverStepRow({ name, sentence, isCritical, isFirst, isLast, onPress }: DriverStepRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${name}. ${sentence}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.track}>
        <View style={[styles.lineAbove, !isFirst && styles.line]} />
        <View style={[styles.dot, isCritical && styles.criticalDot]} />
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {sentence}
        </AppText>
      </View>
      {!isFirst && <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
    track: { width: 21, alignSelf: 'stretch', alignItems: 'center' },
    lineAbove: { width: 2, height: 15 },
    lineBelow: { width: 2, flex: 1 },
    line: { backgroundColor: colors.separator },
    dot: { width: 12, height: 12, borderRadius: radii.full, borderWidth: 2, borderColor: colors.taskDone },
    criticalDot: { borderColor: colors.criticalDone, backgroundColor: colors.criticalDone },
    texts: { flex: 1, paddingVertical: 10 },
    pressed: { backgroundColor: colors.pressed },
  }),
);
