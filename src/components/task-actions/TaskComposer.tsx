import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskLine } from '@/lib/text/parse-task-lines';
import { formatCount, formatDays } from '@/lib/text/quantities';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Chip } from '../common/Chip';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { createThemedStyles } from '../common/theme-context';
import { useIsPhoneLandscape } from '../navigation/use-is-phone-landscape';
import { ActionButton } from './ActionButton';
import { useComposer } from './use-composer';
import type { ComposerPosition } from './use-composer-position';

interface TaskComposerProps {
  /** Null adds at the end of the plan. Each further task follows the one before it. */
  afterTaskId: string | null;
  onAdded(taskId: string): void;
  onClose(): void;
}

function describeLines(lines: TaskLine[], defaultDurationDays: number): string {
  if (lines.length > 1) return formatCount(lines.length, 'task');
  const durationDays = lines[0]?.durationDays ?? defaultDurationDays;
  if (durationDays === 0) return 'Milestone';
  return lines.length === 0 ? 'New task' : formatDays(durationDays);
}

function describePosition({ anchor, isNested }: ComposerPosition, isLinkedToPrevious: boolean): string {
  if (anchor === undefined) return 'first in the plan';
  if (isNested) return `inside ${anchor.name}`;
  return `${isLinkedToPrevious ? 'starts after' : 'below'} ${anchor.name}`;
}

/** Adds a task for each typed or pasted line. The keyboard stays open for the next one. */
export function TaskComposer({ afterTaskId, onAdded, onClose }: TaskComposerProps): ReactNode {
  const styles = useStyles();
  const isPhoneLandscape = useIsPhoneLandscape();
  const composer = useComposer(afterTaskId, onAdded);
  const { text, lines, defaultDurationDays, position, isMilestone, isLinkedToPrevious, error, submit } = composer;

  function handleChangeText(nextText: string): void {
    // Some keyboards send the return key of a multi-line input as text instead of as a submit event.
    if (nextText === `${text}\n`) submit();
    else composer.setText(nextText);
  }

  const chips = (
    <View style={styles.chips}>
      <Chip
        label="Link to previous"
        icon={isLinkedToPrevious ? 'checkmark' : 'link-outline'}
        isSelected={isLinkedToPrevious}
        onPress={() => composer.setIsLinkedToPrevious(!isLinkedToPrevious)}
      />
      <Chip
        label="Milestone"
        icon={isMilestone ? 'checkmark' : 'flag-outline'}
        isSelected={isMilestone}
        onPress={() => composer.setIsMilestone(!isMilestone)}
      />
    </View>
  );

  return (
    <View style={styles.dock}>
      <View style={styles.column}>
        <View style={styles.heading}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} isCompact style={styles.caption}>
            <AppText variant="captionStrong" color="accent" isCompact>
              {describeLines(lines, defaultDurationDays)}
            </AppText>
            {` · ${describePosition(position, isLinkedToPrevious)}`}
          </AppText>
          {/* Above a landscape keyboard there is room for two rows only. */}
          {isPhoneLandscape && chips}
          <View style={styles.levelButtons}>
            <ActionButton
              label="Outdent"
              icon="chevron-back"
              isDisabled={!position.canOutdent}
              onPress={position.outdent}
            />
            <ActionButton
              label="Indent"
              icon="chevron-forward"
              isDisabled={!position.canIndent}
              onPress={position.indent}
            />
          </View>
          <IconButton icon="close" label="Stop adding" color="textSecondary" onPress={onClose} />
        </View>
        <View style={[styles.row, isPhoneLandscape && styles.lastRow]}>
          {/* Only a multi-line input keeps the line breaks of pasted text. */}
          <AppTextInput
            label="New task"
            placeholder={isMilestone ? 'Milestone name' : 'Task name, or “Pour slab 3d”'}
            value={text}
            onChangeText={handleChangeText}
            onSubmitEditing={submit}
            multiline
            submitBehavior="submit"
            returnKeyType="next"
            autoFocus
            disableFullscreenUI
            style={[styles.input, isPhoneLandscape && styles.shortInput, error !== undefined && styles.invalid]}
          />
          <IconButton icon="arrow-up" label="Add" variant="filled" isDisabled={lines.length === 0} onPress={submit} />
        </View>
        <FieldError message={error} style={styles.error} />
        {!isPhoneLandscape && chips}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    dock: {
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 -2px 16px ${colors.shadow}`,
    },
    column: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      paddingBottom: 2,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
    },
    heading: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1, marginLeft: spacing.xs },
    levelButtons: { width: 108, flexDirection: 'row' },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
    input: {
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: 110,
      paddingHorizontal: spacing.md,
      paddingTop: 11,
      paddingBottom: 11,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surfaceMuted,
    },
    shortInput: { maxHeight: sizes.touchTarget + spacing.md },
    lastRow: { marginBottom: spacing.xs },
    invalid: { borderColor: colors.red },
    error: { marginTop: spacing.xs },
    chips: { flexDirection: 'row', gap: 6 },
  }),
);
