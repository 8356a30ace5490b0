import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countOverloadedDays, getResourceLoads } from '@/lib/analysis/resource-load';
import type { LevelingMode, LevelingOptions } from '@/lib/leveling/types';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import { Segments } from '../common/Segments';

const MODE_OPTIONS: { value: LevelingMode; label: string }[] = [
  { value: 'within-float', label: 'Within float only' },
  { value: 'finish-may-move', label: 'Finish date may move' },
];
/** The sheet is not virtualized. Any other resource can be leveled from one of its cells in Load. */
const MAX_CHOICE_COUNT = 100;

interface LevelingOptionsFieldsProps {
  options: LevelingOptions;
  onChange(options: LevelingOptions): void;
}

export function LevelingOptionsFields({ options, onChange }: LevelingOptionsFieldsProps): ReactNode {
  const resourceChoices = getResourceLoads(useProject(), useToday())
    .filter(({ overloads }) => overloads.length > 0)
    .filter(({ resource }, index) => index < MAX_CHOICE_COUNT || resource.id === options.resourceId)
    .map(({ resource, overloads }) => ({
      value: resource.id,
      label: resource.name,
      subtitle: formatCount(countOverloadedDays(overloads), 'overloaded day'),
    }));
  const choices: Choice<string | null>[] = [{ value: null, label: 'All resources' }, ...resourceChoices];

  return (
    <>
      <Segments
        label="How far tasks may move"
        options={MODE_OPTIONS}
        value={options.mode}
        onChange={(mode) => onChange({ ...options, mode })}
        style={styles.modes}
      />
      <ChoiceRow
        title="Resource"
        icon="people-outline"
        choices={choices}
        value={options.resourceId}
        onChange={(resourceId) => onChange({ ...options, resourceId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
