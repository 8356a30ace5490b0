import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { VirtualList } from '@/components/common/VirtualList';
import { ImpactPreview } from '@/components/impact/ImpactPreview';
import { UpdateDateChip } from '@/components/update/UpdateDateChip';
import { UpdateRow } from '@/components/update/UpdateRow';
import { useSaveUpdate } from '@/components/update/use-save-update';
import { useUpdateDraft } from '@/components/update/use-update-draft';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { tryEdit } from '@/lib/edits/try-edit';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { applyAnswers } from '@/lib/update/apply-answers';
import { resolveAnswers } from '@/lib/update/default-answers';
import { listDueNodes } from '@/lib/update/due-tasks';
import { getDraftCutoff } from '@/lib/update/update-draft';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

export function UpdateScreen(): ReactNode {
  const project = useProject();
  const { formatDay, formatNumber } = useDisplayFormat();
  const [draft, changeDraft] = useUpdateDraft(project);
  const { answers, statusDate, statusTime, isRestAsPlanned } = draft;
  const cutoff = getDraftCutoff(draft);

  const nodes = useMemo(() => listDueNodes(project, cutoff), [project, cutoff]);
  const resolvedAnswers = useMemo(
    () => resolveAnswers(getSchedule(project), answers, cutoff),
    [project, answers, cutoff],
  );
  const preview = useMemo(
    () => tryEdit(project, () => applyAnswers(project, resolvedAnswers, { statusDate, statusTime })),
    [project, resolvedAnswers, statusDate, statusTime],
  );
  const unansweredCount = isRestAsPlanned ? 0 : nodes.filter(({ task }) => !(task.id in answers)).length;
  const saveUpdate = useSaveUpdate(draft, unansweredCount);

  return (
    <Screen
      header={<Header title={`Update to ${formatDay(toEpochDay(statusDate))}`} leaveButton="close" />}
      footer={
        <>
          {preview.ok ? (
            <ImpactPreview project={project} editedProject={preview.project} />
          ) : (
            <FieldError message={preview.error.message} />
          )}
          <Button label="Save update" icon="checkmark" isDisabled={!preview.ok} onPress={saveUpdate} />
        </>
      }
    >
      <View style={styles.toolbar}>
        <UpdateDateChip draft={draft} onChange={changeDraft} />
        {unansweredCount > 0 && (
          <Chip
            label="Rest as planned"
            icon="checkmark-done"
            isSelected
            onPress={() => changeDraft({ isRestAsPlanned: true })}
          />
        )}
      </View>
      {nodes.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          title="Nothing was due"
          message="No unfinished work is planned before this date. Saving moves the status date."
        />
      ) : (
        <VirtualList
          data={nodes}
          keyExtractor={({ task }) => task.id}
          renderItem={({ item }) => (
            <UpdateRow
              node={item}
              resolvedAnswer={resolvedAnswers.get(item.index)!}
              updatedSchedule={preview.ok ? preview.schedule : getSchedule(project)}
              draft={draft}
              onChange={changeDraft}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText variant="caption" color="textSecondary" style={styles.count}>
              {`${formatNumber(nodes.length - unansweredCount)} of ${formatNumber(nodes.length)} answered`}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  count: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
