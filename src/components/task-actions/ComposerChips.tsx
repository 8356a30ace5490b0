import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { Project } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatDuration } from '@/lib/text/format-duration';
import type { TaskDetail } from '@/lib/text/task-details';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { spacing } from '@/theme';

import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import type { Composer } from './use-composer';

const CHIP_GAP = 6;

function describeDetail(
  detail: TaskDetail,
  project: Project,
  format: DisplayFormat,
): { label: string; icon: IconName } {
  switch (detail.kind) {
    case 'duration':
      if (detail.days === 0) return { label: 'No duration', icon: 'flag-outline' };
      return { label: formatDuration(project, detail.days, detail.isElapsed), icon: 'hourglass-outline' };
    case 'price':
      return { label: format.formatMoney(detail.amount, project.currency), icon: 'pricetag-outline' };
    case 'resource':
      if (detail.isNew) return { label: `${detail.name} (new)`, icon: 'person-add-outline' };
      return { label: detail.name, icon: 'person-outline' };
  }
}

/** A chip for each duration, resource and price in the text. A tap declines one, or accepts it again. */
export function DetailChips({ composer }: { composer: Composer }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const { lines, declinedTexts, toggleDetail } = composer;
  const detailByText = new Map(lines.flatMap(({ details }) => details).map((detail) => [detail.text, detail]));
  if (detailByText.size === 0) return null;

  function renderChip(detail: TaskDetail): ReactNode {
    const { label, icon } = describeDetail(detail, project, format);
    const isDeclined = declinedTexts.includes(detail.text);
    return (
      <Chip
        label={isDeclined ? `“${detail.text}” in the name` : label}
        accessibilityLabel={
          isDeclined ? `Read “${detail.text}” as ${label}` : `${label}. Keep “${detail.text}” in the name instead`
        }
        icon={isDeclined ? 'text-outline' : icon}
        trailingIcon={isDeclined ? undefined : 'close'}
        isSelected={!isDeclined}
        onPress={() => toggleDetail(detail.text)}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={[...detailByText.values()]}
      keyExtractor={({ text }) => text}
      renderItem={({ item }) => <View style={styles.detail}>{renderChip(item)}</View>}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

/** The toggles that decide how the next task is linked, and whether it is a milestone. */
export function OptionChips({ composer }: { composer: Composer }): ReactNode {
  const { isLinkedToPrevious, successorNames, isInsertedBetween, isMilestone } = composer;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.content, styles.options]}
    >
      <Chip
        label="Link to previous"
        icon={isLinkedToPrevious ? 'checkmark' : 'link-outline'}
        isSelected={isLinkedToPrevious}
        onPress={() => composer.setIsLinkedToPrevious(!isLinkedToPrevious)}
      />
      {successorNames.length > 0 && (
        <Chip
          label="Insert between"
          icon={isInsertedBetween ? 'checkmark' : 'git-commit-outline'}
          isSelected={isInsertedBetween}
          onPress={() => composer.setIsInsertedBetween(!isInsertedBetween)}
        />
      )}
      <Chip
        label="Milestone"
        icon={isMilestone ? 'checkmark' : 'flag-outline'}
        isSelected={isMilestone}
        onPress={() => composer.setIsMilestone(!isMilestone)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The rows reach past the composer's right padding, so that a chip is cut at the screen's edge.
  row: { flexGrow: 0, marginRight: -spacing.sm },
  content: { paddingRight: spacing.sm },
  detail: { marginRight: CHIP_GAP },
  options: { gap: CHIP_GAP },
});
