import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { DelayExplanation } from '@/lib/update/update-draft';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { ReasonChips } from '../log/ReasonChips';

const NOTE_FIELD_HEIGHT = 100;

interface DelayFieldsProps {
  taskName: string;
  explanation: DelayExplanation;
  onChange(explanation: DelayExplanation): void;
}

/** The reason and note of a delay. The note is typed in a sheet, which stays above the keyboard. */
export function DelayFields({ taskName, explanation, onChange }: DelayFieldsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const { reason, note } = explanation;
  return (
    <>
      <AppText variant="captionStrong" color="textSecondary" style={styles.prompt}>
        Reason for the delay
      </AppText>
      <ReasonChips reason={reason} onChange={(newReason) => onChange({ reason: newReason, note })} />
      <Pressable
        role="button"
        aria-label={note === '' ? `Add a note on ${taskName}` : `Edit the note on ${taskName}, ${note}`}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.note, pressed && styles.pressed]}
      >
        <AppText variant="caption" color={note === '' ? 'textSecondary' : 'text'} numberOfLines={3} style={styles.text}>
          {note || 'Add a note'}
        </AppText>
        <Icon name="create-outline" size={20} color="accent" />
      </Pressable>
      {isSheetOpen && (
        <Sheet
          title="What happened?"
          subtitle={taskName}
          contentHeight={NOTE_FIELD_HEIGHT}
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <TextField
            label="Note"
            defaultValue={note}
            autoFocus
            returnKeyType="done"
            onChangeText={(text) => onChange({ reason, note: text })}
            onSubmitEditing={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  pressed: { opacity: 0.6 },
});
