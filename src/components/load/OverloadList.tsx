import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOverloadedDays, getOverloads, getResourceLoads, type Overload } from '@/lib/analysis/resource-load';
import type { IsoDate, Project } from '@/lib/model/types';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { useIsLargeText } from '../common/use-is-large-text';
import { LeveledTasksRow } from '../leveling/LeveledTasksRow';
import { openProjectScreen } from '../navigation/project-routes';
import type { CellAddress } from './grid-layout';
import { describeOverload, getOverloadKey } from './overload-text';

function describeNoOverloads(project: Project, today: IsoDate): string {
  if (project.assignments.length === 0) return 'Open a task and choose Assign a resource to see its load here';
  const hasPastOverloads = getResourceLoads(project, today).some(({ spans }) =>
    spans.some((span) => span.isOverloaded),
  );
  return hasPastOverloads ? 'The shaded days are before the status date' : 'Every resource is within its max units';
}

/** The overloaded days of every resource, with the way into leveling. */
export function OverloadList({ onSelect }: { onSelect(cell: CellAddress): void }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const overloads = getOverloads(project, today);

  const renderRow = ({ item }: { item: Overload }): ReactElement => (
    <ListRow
      title={item.resource.name}
      subtitle={describeOverload(item, format)}
      icon="alert-circle"
      iconColor="red"
      hasChevron
      onPress={() => onSelect({ resourceId: item.resource.id, day: item.startDay })}
    />
  );

  const header = (
    <View style={styles.header}>
      <View style={styles.fill}>
        <SectionHeader title="Overloaded days" detail={format.formatNumber(countOverloadedDays(overloads))} />
      </View>
      {overloads.length > 0 && (
        <Button
          label="Level"
          icon="git-compare-outline"
          variant="secondary"
          onPress={() => openProjectScreen(project.id, 'leveling')}
          style={styles.levelButton}
        />
      )}
    </View>
  );

  // With large text a fixed header would leave no room for the rows.
  return (
    <View style={styles.fill}>
      {!isLargeText && header}
      <FlashList
        ListHeaderComponent={isLargeText ? header : null}
        data={overloads}
        renderItem={renderRow}
        keyExtractor={getOverloadKey}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <ListRow
            title="No one is overbooked"
            subtitle={describeNoOverloads(project, today)}
            icon="checkmark-circle"
            iconColor="green"
          />
        }
        ListFooterComponent={<LeveledTasksRow />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  levelButton: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginRight: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
