import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

import { addTasks } from '@/lib/edits/add-tasks';
import { memoizeByReference } from '@/lib/memoize';
import { getTask } from '@/lib/model/outline';
import { parseTaskLines, type TaskLine } from '@/lib/text/parse-task-lines';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { useStores } from '@/state/stores-context';

import { useApplyEdit } from '../feedback/use-apply-edit';
import { useComposerPosition, type ComposerPosition } from './use-composer-position';

interface ComposerDraft {
  textByProjectId: Partial<Record<string, string>>;
  isLinkedToPrevious: boolean;
}

interface Composer {
  text: string;
  setText(text: string): void;
  /** The tasks that `submit` would add. */
  lines: TaskLine[];
  /** For a line that gives no duration. */
  defaultDurationDays: number;
  position: ComposerPosition;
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
  const position = useComposerPosition(project, afterTaskId);

  const text = textByProjectId[project.id] ?? '';
  const { decimalSeparator } = locale;
  const lines = useMemo(() => parseTaskLines(text, project, decimalSeparator), [text, project, decimalSeparator]);
  const defaultDurationDays = isMilestone ? 0 : 1;

  function setText(nextText: string): void {
    setError(undefined);
    draftStore.setState((draft) => ({ textByProjectId: { ...draft.textByProjectId, [project.id]: nextText } }));
  }

  function submitText(): void {
    // An autocorrection on return, or a double tap, changes the draft before the next render.
    const draftText = draftStore.getState().textByProjectId[project.id] ?? '';
    const newTasks = parseTaskLines(draftText, project, decimalSeparator).map((line) => ({
      ...line,
      id: createId(),
      durationDays: line.durationDays ?? defaultDurationDays,
    }));
    if (newTasks.length === 0) return;
    const { anchor, isNested } = position;
    const options = { afterTaskId: anchor?.id ?? null, isNested, isLinkedToPrevious, createId };
    const description = newTasks.length === 1 ? newTasks[0].name : formatCount(newTasks.length, 'task');
    const result = applyEdit(`add ${description}`, (currentProject) => addTasks(currentProject, newTasks, options), {
      isErrorShownInline: true,
    });
    if (!result.ok) {
      setError([result.error.message, result.error.detail].filter(Boolean).join(': '));
      return;
    }
    const rootParentId = getTask(result.project, newTasks[0].id).parentId;
    const lastRootId = newTasks.findLast(({ id }) => getTask(result.project, id).parentId === rootParentId)!.id;
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(`Added ${description}`);
    setText('');
    setIsMilestone(false);
    position.setAnchor(lastRootId);
    onAdded(lastRootId);
  }

  return {
    text,
    setText,
    lines,
    defaultDurationDays,
    position,
    isMilestone,
    setIsMilestone,
    isLinkedToPrevious,
    setIsLinkedToPrevious: (isLinked) => draftStore.setState({ isLinkedToPrevious: isLinked }),
    error,
    submit: submitText,
  };
}
