import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import Dialog from 'react-native-dialog';

import type { ConfirmDialogProps } from '../types';

/** iOS buttons are 46 points high and 135 wide whatever their text, so a label stays on one line and shrinks to fit. */
const IOS_LABEL_PROPS = { maxFontSizeMultiplier: 1.5, numberOfLines: 1, adjustsFontSizeToFit: true };

/** Reports the answer only after the dialog has closed, because iOS can present nothing else until then. */
export function DeviceConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, colors, onConfirm, onCancel } = props;
  const { detailsLabel, onShowDetails } = props;
  const [answer, setAnswer] = useState<'confirm' | 'cancel' | 'details' | null>(null);
  const confirmDialog = (): void => setAnswer(answer ?? 'confirm');
  const cancelDialog = (): void => setAnswer(answer ?? 'cancel');

  function reportAnswer(): void {
    setAnswer(null);
    if (answer === 'confirm') onConfirm();
    if (answer === 'cancel') onCancel();
    if (answer === 'details') onShowDetails();
  }

  // The container passes these on to its modal, although its type does not list them.
  const modalProps = { onHide: reportAnswer, supportedOrientations: ['portrait', 'landscape'] };

  const labelProps =
    Platform.OS === 'ios' ? { ...IOS_LABEL_PROPS, style: styles.iosLabel } : { style: styles.androidLabel };

  // Every colour is set, because Android's default title colour is invisible. The container finds its parts by
  // display name, so they must be its direct children.
  return (
    <Dialog.Container
      {...modalProps}
      visible={isVisible && answer === null}
      onRequestClose={cancelDialog}
      onBackdropPress={cancelDialog}
      contentStyle={[styles.content, { backgroundColor: colors.surface }]}
      footerStyle={Platform.OS === 'android' && styles.androidFooter}
      blurStyle={{ backgroundColor: colors.surface }}
      buttonSeparatorStyle={{ backgroundColor: colors.separator }}
    >
      <Dialog.Title style={{ color: colors.text }}>{title}</Dialog.Title>
      <Dialog.Description style={{ color: colors.textSecondary }}>{message}</Dialog.Description>
      {detailsLabel !== undefined && (
        <Pressable role="button" onPress={() => setAnswer(answer ?? 'details')} style={styles.details}>
          <Text style={[styles.detailsLabel, { color: colors.accent }]}>{detailsLabel}</Text>
        </Pressable>
      )}
      <Dialog.Button {...labelProps} label={cancelLabel} color={colors.text} onPress={cancelDialog} />
      <Dialog.Button
        {...labelProps}
        bold
        label={confirmLabel}
        color={isDestructive ? colors.red : colors.accent}
        onPress={confirmDialog}
      />
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 420, borderRadius: 20 },
  details: { minHeight: 44, justifyContent: 'center', marginTop: -12, paddingHorizontal: 12 },
  detailsLabel: { fontSize: 16, fontWeight: '600', textAlign: Platform.OS === 'ios' ? 'center' : 'left' },
  iosLabel: { paddingHorizontal: 12, fontSize: 16 },
  // Android's buttons grow with their text, and stack when they no longer fit side by side.
  androidFooter: { flexWrap: 'wrap' },
  androidLabel: { paddingVertical: 12, paddingHorizontal: 12, fontSize: 16, textTransform: 'none' },
});
