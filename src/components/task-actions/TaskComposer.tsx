import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/lib/model/types';
import { formatDuration } from '@/lib/text/format-duration';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { createThemedStyles } from '../common/theme-context';
import { useIsPhoneLandscape } from '../common/window-hooks';
import { ActionButton } from './ActionButton';
import { DetailChips, OptionChips } from './ComposerChips';
import { useComposer, type Composer } from './use-composer';

interface TaskComposerProps {
  /** Null adds at the end of the plan. Each further task follows the one before it. */
  afterTaskId: string | null;
  onAdded(taskId: string): void;
  onClose(): void;
}

function describeLines(project: Project, { lines, defaultDurationDays }: Composer): string {
  if (lines.length > 1) return formatCount(lines.length, 'task');
  const durationDays = lines[0]?.durationDays ?? defaultDurationDays;
  if (durationDays === 0) return 'Milestone';
  return lines.length === 0 ? 'New task' : formatDuration(project, durationDays, lines[0].isElapsed);
}

function describePosition({ position, isLinkedToPrevious, isInsertedBetween, successorNames }: Composer): string {
  const { anchor, isNested } = position;
  if (anchor === undefined) return 'first in the plan';
  if (isNested) return `inside ${anchor.name}`;
  if (!isInsertedBetween) return `${isLinkedToPrevious ? 'starts after' : 'below'} ${anchor.name}`;
  const successors = successorNames.length === 1 ? successorNames[0] : formatCount(successorNames.length, 'task');
  return `between ${anchor.name} and ${successors}`;
}

/** Adds a task for each typed or pasted line. The keyboard stays open for the next one. */
export function TaskComposer({ afterTaskId, onAdded, onClose }: TaskComposerProps): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const isPhoneLandscape = useIsPhoneLandscape();
  const composer = useComposer(afterTaskId, onAdded);
  const { text, lines, position, isMilestone, error, submit } = composer;

  function handleChangeText(nextText: string): void {
    // Some keyboards send the return key of a multi-line input as text instead of as a submit event.
    if (nextText === `${text}\n`) submit();
    else composer.setText(nextText);
  }

  return (
    <View style={styles.dock}>
      <View style={[styles.column, isPhoneLandscape && styles.wideColumn]}>
        <View style={styles.heading}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} isCompact style={styles.caption}>
            <AppText variant="captionStrong" color="accent" isCompact>
              {describeLines(project, composer)}
            </AppText>
            {` · ${describePosition(composer)}`}
          </AppText>
          {/* Only two rows fit above a landscape keyboard. */}
          {isPhoneLandscape && <OptionChips composer={composer} />}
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
        {!isPhoneLandscape && <DetailChips composer={composer} />}
        <View style={[styles.row, isPhoneLandscape && styles.lastRow]}>
          {/* Only a multi-line input keeps the line breaks of pasted text. */}
          <AppTextInput
            label="New task"
            placeholder={isMilestone ? 'Milestone name' : 'Name, or “Pour slab 3d @Ann”'}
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
          {isPhoneLandscape && (
            <View style={styles.sideDetails}>
              <DetailChips composer={composer} />
            </View>
          )}
          <IconButton icon="arrow-up" label="Add" variant="filled" isDisabled={lines.length === 0} onPress={submit} />
        </View>
        <FieldError message={error} style={styles.error} />
        {!isPhoneLandscape && <OptionChips composer={composer} />}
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
    wideColumn: { maxWidth: '100%' },
    heading: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1, minWidth: 110, marginLeft: spacing.xs },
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
    sideDetails: { maxWidth: '60%' },
  }),
);
