import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDueNodes } from '@/lib/update/due-tasks';
import { getDraftCutoff } from '@/lib/update/update-draft';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { openProjectScreen } from '../navigation/routes';
import { useUpdateDraft } from '../update/use-update-draft';

export function WeeklyActions(): ReactNode {
  const project = useProject();
  const { formatNumber } = useDisplayFormat();
  const [draft] = useUpdateDraft(project);
  const cutoff = getDraftCutoff(draft);
  const isUpToDate = cutoff === draft.baseInstant;
  const dueCount = useMemo(
    () => (isUpToDate ? 0 : listDueNodes(project, cutoff).length),
    [isUpToDate, project, cutoff],
  );
  return (
    <View style={styles.actions}>
      <Button
        label={dueCount > 0 ? `Update · ${formatNumber(dueCount)} due` : 'Update'}
        icon="checkmark-done"
        onPress={() => openProjectScreen(project.id, 'update')}
        style={styles.button}
      />
      <Button
        label="Report"
        icon="document-text-outline"
        variant="secondary"
        onPress={() => openProjectScreen(project.id, 'report')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
