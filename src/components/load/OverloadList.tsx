import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { countOverloadedDays, getOverloads, getResourceLoads, type Overload } from '@/lib/analysis/resource-load';
import type { IsoDate, Project } from '@/lib/model/types';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { useIsLargeText } from '../common/window-hooks';
import { VirtualList } from '../common/VirtualList';
import { LeveledTasksRow } from '../leveling/LeveledTasksRow';
import { openProjectScreen } from '../navigation/routes';
import type { CellAddress } from './grid-layout';
import { describeOverload, describePastPeriod, getOverloadKey } from './load-text';

/** The maximum height of the rows for a plan with no overload. */
const MAX_DOCKED_HEIGHT = 150;

interface OverloadListProps {
  /** When false, only the header shows. */
  isOpen: boolean;
  /** Makes the header a button that opens and closes the list. */
  onToggle?(): void;
  onSelect(cell: CellAddress): void;
}

function describeNoOverloads(project: Project, today: IsoDate): string {
  if (project.assignments.length === 0) return 'Open a task and choose Assign a resource to see its load here';
  const hasPastOverloads = getResourceLoads(project, today).some(({ spans }) =>
    spans.some((span) => span.isOverloaded),
  );
  return hasPastOverloads
    ? `The shaded days are ${describePastPeriod(project)}`
    : 'Every resource is within its max units';
}

function OverloadHeader({ isOpen, onToggle }: Omit<OverloadListProps, 'onSelect'>): ReactNode {
  const project = useProject();
  const countText = useDisplayFormat().formatNumber(countOverloadedDays(getOverloads(project, useToday())));
  const title = (
    <AppText role={onToggle ? undefined : 'heading'} variant="bodyStrong" style={styles.titleText} isCompact>
      Overloaded days{'  '}
      <AppText color="textSecondary" isCompact>
        {countText}
      </AppText>
    </AppText>
  );
  return (
    <View style={styles.header}>
      {onToggle ? (
        <Pressable
          role="button"
          aria-label={`Overloaded days, ${countText}`}
          aria-expanded={isOpen}
          onPress={() => onToggle()}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
        >
          {title}
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={17} color="textSecondary" />
        </Pressable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <Button
        label="Level"
        icon="git-compare-outline"
        variant="secondary"
        isCompact
        onPress={() => openProjectScreen(project.id, 'leveling')}
        style={styles.levelButton}
      />
    </View>
  );
}

/** The overloaded days of every resource, with the button that opens leveling. */
export function OverloadList({ isOpen, onToggle, onSelect }: OverloadListProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const overloads = getOverloads(project, today);
  if (overloads.length === 0) {
    return (
      <ScrollView style={!isOpen && styles.docked} alwaysBounceVertical={false}>
        <ListRow
          title="No one is overbooked"
          subtitle={describeNoOverloads(project, today)}
          icon="checkmark-circle"
          iconColor="green"
        />
        <LeveledTasksRow />
      </ScrollView>
    );
  }

  const header = <OverloadHeader isOpen={isOpen} onToggle={onToggle} />;
  if (!isOpen) return header;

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
  // With large text a fixed header would leave no height for the rows.
  return (
    <View style={styles.fill}>
      {!isLargeText && header}
      <VirtualList
        ListHeaderComponent={isLargeText ? header : null}
        data={overloads}
        renderItem={renderRow}
        keyExtractor={getOverloadKey}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<LeveledTasksRow />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  docked: { flexGrow: 0, maxHeight: MAX_DOCKED_HEIGHT },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titleText: { flexShrink: 1 },
  levelButton: { minHeight: sizes.touchTarget, marginRight: spacing.lg, paddingHorizontal: spacing.md },
  pressed: { opacity: 0.6 },
});
