import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import { useProjectList } from '@/state/hooks';
import type { ProjectEntry } from '@/state/project-list-store';
import { sizes, spacing } from '@/theme';

import { useBackUp } from '../backup/use-back-up';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ProjectCard } from './ProjectCard';

/** In screens of cards. Each card draws a thumbnail, so the default of 21 would mount all of a long list. */
const LIST_WINDOW_SIZE = 5;
const ARCHIVE_TOGGLE = { kind: 'archive-toggle', id: 'archive-toggle' } as const;

type ListItem = ProjectEntry | typeof ARCHIVE_TOGGLE;

/** The active projects, then the archived ones in a collapsible section. */
export function ProjectCards({ onOpenMenu }: { onOpenMenu(projectId: string): void }): ReactNode {
  const entries = useProjectList((state) => state.entries);
  const archivedIds = useProjectList((state) => state.archivedIds);
  const { label: backUpLabel, backUpProjects } = useBackUp();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);

  const activeEntries = entries.filter(({ id }) => !archivedIds.includes(id));
  const archivedEntries = entries.filter(({ id }) => archivedIds.includes(id));
  const items: ListItem[] =
    archivedEntries.length === 0
      ? activeEntries
      : [...activeEntries, ARCHIVE_TOGGLE, ...(isArchiveExpanded ? archivedEntries : [])];

  const archiveToggle = (
    <Pressable
      role="button"
      aria-label={`Archived, ${archivedEntries.length}`}
      aria-expanded={isArchiveExpanded}
      onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <Icon name="archive-outline" color="textSecondary" />
      <AppText style={styles.toggleTitle}>Archived</AppText>
      <AppText color="textSecondary" hasTabularDigits>
        {archivedEntries.length}
      </AppText>
      <Icon name={isArchiveExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Pressable>
  );

  return (
    <FlatList
      data={items}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) =>
        item.kind === 'archive-toggle' ? archiveToggle : <ProjectCard entry={item} onOpenMenu={onOpenMenu} />
      }
      ListFooterComponent={<Button label={backUpLabel} variant="plain" onPress={backUpProjects} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  toggleTitle: { flex: 1 },
  pressed: { opacity: 0.7 },
});
