import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { useColors } from './theme-context';

interface LoadingStateProps {
  label: string;
  /** From 0 to 1. Without it, a spinner shows. */
  progress?: number;
  onCancel?(): void;
}

export function LoadingState({ label, progress, onCancel }: LoadingStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={label} percent={progress * 100} />
        </View>
      )}
      <AppText color="textSecondary" numberOfLines={3} style={styles.label}>
        {label}
      </AppText>
      {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  progress: { width: 220 },
  label: { textAlign: 'center' },
});
