import { useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { addTasks, findAnchorTask } from '@/lib/edits/add-tasks';
import { memoizeByReference } from '@/lib/memoize';
import { findTaskIndex, getTask } from '@/lib/model/outline';
import type { Task } from '@/lib/model/types';
import { parseTaskLines, type TaskLine } from '@/lib/text/parse-task-lines';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { useStores } from '@/state/stores-context';

import { useApplyEdit } from '../feedback/use-apply-edit';

interface ComposerDraft {
  textByProjectId: Partial<Record<string, string>>;
  isLinkedToPrevious: boolean;
}

interface Composer {
  text: string;
  setText(text: string): void;
  /** The tasks that `submit` would add. */
  lines: TaskLine[];
  /** The task that they would follow. */
  anchor: Task | undefined;
  isMilestone: boolean;
  setIsMilestone(isMilestone: boolean): void;
  isLinkedToPrevious: boolean;
  setIsLinkedToPrevious(isLinkedToPrevious: boolean): void;
  error: string | undefined;
  submit(): void;
}

/** The draft lives as long as the app's stores, so closing the composer in any way keeps what was typed. */
const getDraftStore = memoizeByReference((_stores: object) =>
  createStore<ComposerDraft>(() => ({ textByProjectId: {}, isLinkedToPrevious: true })),
);

export function useComposer(afterTaskId: string | null, onAdded: (taskId: string) => void): Composer {
  const project = useProject();
  const { createId, haptics, locale } = useServices();
  const applyEdit = useApplyEdit();
  const draftStore = getDraftStore(useStores());
  const { textByProjectId, isLinkedToPrevious } = useStore(draftStore);
  const [isMilestone, setIsMilestone] = useState(false);
  const [error, setError] = useState<string>();

  // Earlier anchors are kept, so that the next task still lands in the right row after an undo removes the latest.
  const [anchors, setAnchors] = useState({ afterTaskId, taskIds: [afterTaskId] });
  if (anchors.afterTaskId !== afterTaskId) {
    setAnchors({ afterTaskId, taskIds: afterTaskId === null ? anchors.taskIds : [...anchors.taskIds, afterTaskId] });
  }
  const anchorId = anchors.taskIds.findLast((id) => id !== null && findTaskIndex(project, id) !== undefined) ?? null;

  const text = textByProjectId[project.id] ?? '';
  const { calendar } = project;
  const { decimalSeparator } = locale;
  const lines = useMemo(() => parseTaskLines(text, calendar, decimalSeparator), [text, calendar, decimalSeparator]);

  function setText(nextText: string): void {
    setError(undefined);
    draftStore.setState((draft) => ({ textByProjectId: { ...draft.textByProjectId, [project.id]: nextText } }));
  }

  function submit(): void {
    // The second tap of a double tap arrives before the next render, and finds the draft already cleared.
    if (lines.length === 0 || draftStore.getState().textByProjectId[project.id] !== text) return;
    const defaultDays = isMilestone ? 0 : 1;
    const newTasks = lines.map((line) => ({ ...line, id: createId(), durationDays: line.durationDays ?? defaultDays }));
    const result = applyEdit(
      `add ${lines.length === 1 ? lines[0].name : formatCount(lines.length, 'task')}`,
      (currentProject) => addTasks(currentProject, newTasks, { afterTaskId: anchorId, isLinkedToPrevious, createId }),
      { isErrorShownInline: true },
    );
    if (!result.ok) {
      setError([result.error.message, result.error.detail].filter(Boolean).join(': '));
      return;
    }
    const rootParentId = getTask(result.project, newTasks[0].id).parentId;
    const lastRootId = newTasks.findLast(({ id }) => getTask(result.project, id).parentId === rootParentId)!.id;
    haptics.playSelection();
    setText('');
    setIsMilestone(false);
    setAnchors({ afterTaskId, taskIds: [...anchors.taskIds, lastRootId] });
    onAdded(lastRootId);
  }

  return {
    text,
    setText,
    lines,
    anchor: findAnchorTask(project, anchorId),
    isMilestone,
    setIsMilestone,
    isLinkedToPrevious,
    setIsLinkedToPrevious: (isLinked) => draftStore.setState({ isLinkedToPrevious: isLinked }),
    error,
    submit,
  };
}
