import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DialogColors } from '@/services/types';

interface BrowserDialogFrameProps {
  title: string;
  colors: DialogColors;
  buttons: { label: string; color: string; onPress(): void }[];
  onDismiss(): void;
  children: ReactNode;
}

export function BrowserDialogFrame({ title, colors, buttons, onDismiss, children }: BrowserDialogFrameProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          {children}
          <View style={[styles.buttons, { backgroundColor: colors.separator }]}>
            {buttons.map(({ label, color, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                style={[styles.button, { backgroundColor: colors.surface }]}
              >
                <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 12 },
  dialog: { width: '100%', maxWidth: 328, borderRadius: 20, overflow: 'hidden' },
  title: { paddingTop: 20, paddingHorizontal: 20, fontSize: 17, fontWeight: '700', textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: 1, paddingTop: 1 },
  button: { flex: 1, minHeight: 48, padding: 8, justifyContent: 'center', outlineWidth: 0 },
  buttonLabel: { fontSize: 16, fontWeight: '600', textAlign: 'center' },
});
