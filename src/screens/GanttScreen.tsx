import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { UndoButtons } from '@/components/common/UndoButtons';
import { ColorLegend } from '@/components/gantt/ColorLegend';
import { useFollowBars, useFollowQuery, useFollowSelection } from '@/components/gantt/follow-hooks';
import { GanttChart } from '@/components/gantt/GanttChart';
import { NoResultsState, EmptyPlanState } from '@/components/gantt/GanttEmptyStates';
import { GanttFocusEffects } from '@/components/gantt/GanttFocusEffects';
import { OverviewStrip } from '@/components/gantt/OverviewStrip';
import { GanttToolbar } from '@/components/gantt/toolbar/GanttToolbar';
import { QueryChips } from '@/components/gantt/toolbar/QueryChips';
import { SearchHeader } from '@/components/gantt/toolbar/SearchHeader';
import { useGantt } from '@/components/gantt/use-gantt';
import { useStableCallback } from '@/components/common/use-stable-callback';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { TaskComposer } from '@/components/task-actions/TaskComposer';
import { spacing } from '@/theme';

/** From this width the toolbar shares the header's row, which leaves more height for tasks. */
const INLINE_TOOLBAR_SCREEN_WIDTH = 640;
const MAX_INLINE_TOOLBAR_WIDTH = 410;
/** The header's own buttons and a short title. */
const MIN_HEADER_WIDTH = 310;

export function GanttScreen(): ReactNode {
  const [dockHeight, setDockHeight] = useState(0);
  const [composerHeight, setComposerHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const gantt = useGantt(dockHeight);
  const { project, panes, rows, barColors, selection } = gantt;
  const { mode } = selection;
  const isComposing = mode.kind === 'compose';
  const leaveMode = useStableCallback(selection.leaveMode);

  useFollowBars(gantt);
  useFollowSelection(gantt);
  const scrollResetCount = useFollowQuery(gantt);

  const hasTasks = project.tasks.length > 0;
  // The keyboard needs the footer's height.
  const hasFooter = rows.rowList.rows.length > 0 && !isComposing && !isSearchOpen;
  const isToolbarInline = panes.width >= INLINE_TOOLBAR_SCREEN_WIDTH;
  const header = isSearchOpen ? (
    <SearchHeader onClose={() => setIsSearchOpen(false)} />
  ) : (
    <ProjectHeader>
      {hasTasks && isToolbarInline && (
        <GanttToolbar gantt={gantt} width={Math.min(MAX_INLINE_TOOLBAR_WIDTH, panes.width - MIN_HEADER_WIDTH)} />
      )}
      <UndoButtons />
      {hasTasks && <IconButton icon="search-outline" label="Search" onPress={() => setIsSearchOpen(true)} />}
    </ProjectHeader>
  );

  function renderBody(): ReactNode {
    if (!hasTasks) {
      const startComposing = (): void => selection.setMode({ kind: 'compose', taskId: null });
      return <EmptyPlanState onAddTask={isComposing ? undefined : startComposing} />;
    }
    if (rows.rowList.rows.length === 0) return <NoResultsState />;
    return <GanttChart gantt={gantt} scrollResetCount={scrollResetCount} onDockHeightChange={setDockHeight} />;
  }

  return (
    <Screen header={header} isTab isFullWidth>
      {hasTasks && !isToolbarInline && (
        <View style={styles.toolbar}>
          <GanttToolbar gantt={gantt} width={panes.width} />
        </View>
      )}
      {hasTasks && <QueryChips project={project} isSearchOpen={isSearchOpen} />}
      <View style={styles.body}>{renderBody()}</View>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {hasFooter && barColors !== null && panes.chartWidth > 0 && <ColorLegend entries={barColors.legend} />}
        {hasFooter && !panes.isShort && <OverviewStrip gantt={gantt} />}
      </View>
      {isComposing && (
        <View onLayout={({ nativeEvent }) => setComposerHeight(nativeEvent.layout.height)}>
          <TaskComposer
            afterTaskId={mode.taskId}
            onAdded={(taskId) => selection.showTask(taskId, 'compose')}
            onClose={leaveMode}
          />
        </View>
      )}
      <GanttFocusEffects gantt={gantt} toastClearance={isComposing ? composerHeight : dockHeight + footerHeight} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
  // With the keyboard open, the whole body shrinks to fit the composer, its date header included.
  body: { flex: 1, overflow: 'hidden' },
});
