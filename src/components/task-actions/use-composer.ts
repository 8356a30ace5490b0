import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { toggleItem } from '@/lib/collections';
import { addTasks, listChainLinks } from '@/lib/edits/add-tasks';
import { getTask } from '@/lib/model/outline';
import { parseTaskLines, type TaskLine } from '@/lib/text/parse-task-lines';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { EMPTY_DRAFT } from '@/state/composer-store';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { useStores } from '@/state/stores-context';

import { useApplyEdit } from '../feedback/use-apply-edit';
import { useComposerPosition, type ComposerPosition } from './use-composer-position';

export interface Composer {
  text: string;
  setText(text: string): void;
  /** The tasks that `submit` would add. */
  lines: TaskLine[];
  /** The `text` of each detail in `lines` that stays in its task's name. */
  declinedTexts: readonly string[];
  toggleDetail(detailText: string): void;
  /** For a line that gives no duration. */
  defaultDurationDays: number;
  position: ComposerPosition;
  isMilestone: boolean;
  setIsMilestone(isMilestone: boolean): void;
  isLinkedToPrevious: boolean;
  setIsLinkedToPrevious(isLinkedToPrevious: boolean): void;
  /** The tasks that Insert between would put after the new ones; empty when it does not apply. */
  successorNames: string[];
  isInsertedBetween: boolean;
  setIsInsertedBetween(isInsertedBetween: boolean): void;
  error: string | undefined;
  submit(): void;
}

const DIGITS_AND_SPACES = /[\d\s]/g;

export function useComposer(afterTaskId: string | null, onAdded: (taskId: string) => void): Composer {
  const project = useProject();
  const format = useDisplayFormat();
  const { createId, haptics, locale } = useServices();
  const applyEdit = useApplyEdit();
  const composerStore = useStores().composer;
  const { draftByProjectId, isLinkedToPrevious, setDraft, setIsLinkedToPrevious } = useStore(composerStore);
  const [isMilestone, setIsMilestone] = useState(false);
  const [isInsertChosen, setIsInsertChosen] = useState(false);
  const [error, setError] = useState<string>();
  const position = useComposerPosition(project, afterTaskId);

  const { text, declinedTexts } = draftByProjectId[project.id] ?? EMPTY_DRAFT;
  const parseText = useCallback(
    (draftText: string) =>
      parseTaskLines(draftText, project, {
        decimalSeparator: locale.decimalSeparator,
        currencySymbol: format.formatMoney(0, project.currency).replace(DIGITS_AND_SPACES, ''),
        declinedTexts,
      }),
    [project, locale, format, declinedTexts],
  );
  const lines = useMemo(() => parseText(text), [parseText, text]);
  const defaultDurationDays = isMilestone ? 0 : 1;
  const { anchor, isNested } = position;
  const chainLinks = anchor !== undefined && isLinkedToPrevious && !isNested ? listChainLinks(project, anchor) : [];
  const isInsertedBetween = isInsertChosen && chainLinks.length > 0;

  function setText(nextText: string): void {
    setError(undefined);
    setDraft(project.id, nextText === '' ? EMPTY_DRAFT : { text: nextText, declinedTexts });
  }

  function toggleDetail(detailText: string): void {
    setError(undefined);
    setDraft(project.id, { text, declinedTexts: toggleItem(declinedTexts, detailText) });
  }

  function submitText(): void {
    // An autocorrection on return, or a double tap, changes the draft before the next render.
    const latestDraft = composerStore.getState().draftByProjectId[project.id] ?? EMPTY_DRAFT;
    const newTasks = parseText(latestDraft.text).map((line) => ({
      ...line,
      id: createId(),
      durationDays: line.durationDays ?? defaultDurationDays,
    }));
    if (newTasks.length === 0) return;
    const options = { afterTaskId: anchor?.id ?? null, isNested, isLinkedToPrevious, isInsertedBetween, createId };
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
    declinedTexts,
    toggleDetail,
    defaultDurationDays,
    position,
    isMilestone,
    setIsMilestone,
    isLinkedToPrevious,
    setIsLinkedToPrevious,
    successorNames: chainLinks.map(({ successorId }) => getTask(project, successorId).name),
    isInsertedBetween,
    setIsInsertedBetween: setIsInsertChosen,
    error,
    submit: submitText,
  };
}
