import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';

import type { ConfirmDialogProps } from '../types';

/** Reports the answer only after the dialog has closed, because iOS can present nothing else until then. */
export function DeviceConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { isVisible, title, message, confirmLabel, cancelLabel, isDestructive, colors, onConfirm, onCancel } = props;
  const [answer, setAnswer] = useState<'confirm' | 'cancel' | null>(null);
  const confirmDialog = (): void => setAnswer(answer ?? 'confirm');
  const cancelDialog = (): void => setAnswer(answer ?? 'cancel');

  function reportAnswer(): void {
    setAnswer(null);
    if (answer === 'confirm') onConfirm();
    if (answer === 'cancel') onCancel();
  }

  // The container passes these on to its modal, although its type does not list them.
  const modalProps = { onHide: reportAnswer, supportedOrientations: ['portrait', 'landscape'] };

  // Every colour is set, because Android's default title colour is invisible. The container finds its parts by
  // display name, so they must be its direct children.
  return (
    <Dialog.Container
      {...modalProps}
      visible={isVisible && answer === null}
      onRequestClose={cancelDialog}
      onBackdropPress={cancelDialog}
      contentStyle={[styles.content, { backgroundColor: colors.surface }]}
      blurStyle={{ backgroundColor: colors.surface }}
      buttonSeparatorStyle={{ backgroundColor: colors.separator }}
    >
      <Dialog.Title style={{ color: colors.text }}>{title}</Dialog.Title>
      <Dialog.Description style={{ color: colors.textSecondary }}>{message}</Dialog.Description>
      <Dialog.Button label={cancelLabel} color={colors.text} style={styles.buttonLabel} onPress={cancelDialog} />
      <Dialog.Button
        bold
        label={confirmLabel}
        color={isDestructive ? colors.red : colors.accent}
        style={styles.buttonLabel}
        onPress={confirmDialog}
      />
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 420, borderRadius: 20 },
  buttonLabel: { paddingVertical: 12, paddingHorizontal: 12, fontSize: 16, textTransform: 'none' },
});
