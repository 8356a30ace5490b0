import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeUpdate, getUpdateTitle } from '@/lib/merge/describe-update';
import type { Update } from '@/lib/merge/updates';
import type { Project } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { VirtualList } from '../common/VirtualList';

interface Section {
  kind: 'section';
  key: string;
  title: string;
  updates: Update[];
}

interface UpdateListProps {
  project: Project;
  updates: Update[];
  selectedUpdates: ReadonlySet<Update>;
  header: ReactElement;
  footer: ReactElement;
  onSelectionChange(updates: Update[], isSelected: boolean): void;
}

function createSectionItems(title: string, updates: Update[]): (Section | Update)[] {
  return updates.length === 0 ? [] : [{ kind: 'section', key: title, title, updates }, ...updates];
}

/** The updates of a returned copy, with those that both copies changed in a section of their own. */
export function UpdateList(props: UpdateListProps): ReactNode {
  const { project, updates, selectedUpdates, header, footer, onSelectionChange } = props;
  const format = useDisplayFormat();
  const safeUpdates = updates.filter(({ isSafe }) => isSafe);
  const overwritingUpdates = updates.filter(({ isSafe }) => !isSafe);
  const items = [
    ...createSectionItems('New in the file', safeUpdates),
    ...createSectionItems('Changed in both', overwritingUpdates),
  ];

  function renderSection(section: Section): ReactElement {
    const areAllSelected = section.updates.every((update) => selectedUpdates.has(update));
    return (
      <View style={styles.section}>
        <View style={styles.sectionTitle}>
          <SectionHeader title={section.title} detail={format.formatNumber(section.updates.length)} />
        </View>
        {section.updates.length > 1 && (
          <Button
            label={areAllSelected ? 'Untick all' : 'Tick all'}
            variant="plain"
            onPress={() => onSelectionChange(section.updates, !areAllSelected)}
            style={styles.sectionButton}
          />
        )}
      </View>
    );
  }

  function renderUpdate(update: Update): ReactElement {
    const isSelected = selectedUpdates.has(update);
    return (
      <ListRow
        role="checkbox"
        isChecked={isSelected}
        title={getUpdateTitle(project, update)}
        subtitle={describeUpdate(project, update, format).join('\n')}
        onPress={() => onSelectionChange([update], !isSelected)}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      extraData={selectedUpdates}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (item.kind === 'section' ? renderSection(item) : renderUpdate(item))}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <ListRow
          icon="checkmark-circle"
          iconColor="green"
          title="Nothing to merge"
          subtitle="The file has no progress, actual costs, notes or log entries that are new to you"
        />
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'flex-start' },
  sectionTitle: { flex: 1 },
  // Centres the button's label on the title's first line.
  sectionButton: { marginTop: 9, marginRight: spacing.sm },
});
