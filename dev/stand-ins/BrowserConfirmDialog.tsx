import { Pressable, StyleSheet, Text } from 'react-native';

import type { ConfirmDialogProps } from '@/services/types';

import { BrowserDialogFrame } from './BrowserDialogFrame';

export function BrowserConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, colors, onConfirm, onCancel } = props;
  const { detailsLabel, onShowDetails } = props;
  if (!isVisible) return null;
  const buttons = [
    { label: cancelLabel, color: colors.text, onPress: onCancel },
    { label: confirmLabel, color: isDestructive ? colors.red : colors.accent, onPress: onConfirm },
  ];
  return (
    <BrowserDialogFrame title={title} colors={colors} buttons={buttons} onDismiss={onCancel}>
      <Text style={[styles.message, { color: colors.textSecondary }]}>{message}</Text>
      {detailsLabel !== undefined && (
        <Pressable role="button" onPress={onShowDetails} style={styles.details}>
          <Text style={[styles.detailsLabel, { color: colors.accent }]}>{detailsLabel}</Text>
        </Pressable>
      )}
    </BrowserDialogFrame>
  );
}

const styles = StyleSheet.create({
  message: { padding: 20, paddingTop: 8, fontSize: 14, lineHeight: 20, textAlign: 'center' },
  details: { minHeight: 44, justifyContent: 'center', marginTop: -16, marginBottom: 4, outlineWidth: 0 },
  detailsLabel: { fontSize: 16, fontWeight: '600', textAlign: 'center' },
});
