import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../common/Button';

/** Below this width, at the default text size, a label fits beside the other button only without its icon. */
const MIN_ICON_WIDTH = 370;

interface ShareButtonsProps {
  isPreparingPdf: boolean;
  isDisabled?: boolean;
  onShareText(): void;
  onSharePdf(): void;
}

export function ShareButtons({ isPreparingPdf, isDisabled, onShareText, onSharePdf }: ShareButtonsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_ICON_WIDTH;
  return (
    <View style={styles.row}>
      <Button
        label="Send as text"
        icon={hasIcons ? 'chatbubble-outline' : undefined}
        variant="secondary"
        isDisabled={isDisabled || isPreparingPdf}
        onPress={onShareText}
        style={styles.button}
      />
      <Button
        label={isPreparingPdf ? 'Preparing…' : 'Share PDF'}
        icon={hasIcons ? 'share-outline' : undefined}
        isDisabled={isDisabled || isPreparingPdf}
        onPress={onSharePdf}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
