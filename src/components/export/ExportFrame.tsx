import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { ScreenFooter, ScreenScrollView } from '../common/Screen';

interface ExportFrameProps {
  shareLabel: string;
  isDisabled?: boolean;
  /** From 0 to 1 while the file is being written, else null. */
  progress?: number | null;
  onShare(): void;
  onCancel?(): void;
  children: ReactNode;
}

/** The options of one kind of export, over its share button or its progress. */
export function ExportFrame({
  shareLabel,
  isDisabled,
  progress = null,
  onShare,
  onCancel,
  children,
}: ExportFrameProps): ReactNode {
  return (
    <>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>
        {progress === null ? (
          <Button label={shareLabel} icon="share-outline" isDisabled={isDisabled} onPress={onShare} />
        ) : (
          <View style={styles.progressRow}>
            <View style={styles.progress}>
              <AppText variant="caption" color="textSecondary">
                Writing the file
              </AppText>
              <ProgressBar label="Writing the file" percent={progress * 100} />
            </View>
            {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
          </View>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.xs },
});
