import { useState } from 'react';

import { findAnchorTask } from '@/lib/edits/add-tasks';
import { findTaskIndex } from '@/lib/model/outline';
import type { Project, Task } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';

import { useConfirm } from '../feedback/ConfirmProvider';
import { findNestingConfirmation } from './outline-confirmations';

/** Where in the outline the composer adds its next task. */
export interface ComposerPosition {
  /** The task that the next one follows; undefined in an empty project. */
  anchor: Task | undefined;
  /** True when the next task goes under `anchor` instead of after it. */
  isNested: boolean;
  canIndent: boolean;
  canOutdent: boolean;
  /** Asks first when `anchor` would lose an entered value by becoming a summary. */
  indent(): Promise<void>;
  outdent(): void;
  setAnchor(taskId: string): void;
}

/** `selectedTaskId` becomes the anchor whenever it changes. Null starts at the end of the plan. */
export function useComposerPosition(project: Project, selectedTaskId: string | null): ComposerPosition {
  const confirm = useConfirm();
  const format = useDisplayFormat();
  // Earlier anchors are kept, so that the next task is inserted at the right row after an undo removes the latest.
  const [anchorIds, setAnchorIds] = useState(selectedTaskId === null ? [] : [selectedTaskId]);
  const [nestingTaskId, setNestingTaskId] = useState<string | null>(null);
  const [previousSelectedTaskId, setPreviousSelectedTaskId] = useState(selectedTaskId);

  function setAnchor(taskId: string): void {
    setAnchorIds([...anchorIds, taskId]);
    setNestingTaskId(null);
  }

  if (selectedTaskId !== previousSelectedTaskId) {
    setPreviousSelectedTaskId(selectedTaskId);
    if (selectedTaskId !== null) setAnchor(selectedTaskId);
  }

  const anchor = findAnchorTask(project, anchorIds.findLast((id) => findTaskIndex(project, id) !== undefined) ?? null);
  const parentId = anchor?.parentId ?? null;
  const isNested = anchor?.id === nestingTaskId;

  return {
    anchor,
    isNested,
    canIndent: anchor !== undefined && !isNested,
    canOutdent: isNested || parentId !== null,
    setAnchor,
    async indent() {
      if (anchor === undefined) return;
      const lastChild = project.tasks.findLast((task) => task.parentId === anchor.id);
      if (lastChild !== undefined) return setAnchor(lastChild.id);
      const confirmation = findNestingConfirmation(project, anchor, format);
      if (confirmation === null || (await confirm(confirmation))) setNestingTaskId(anchor.id);
    },
    outdent() {
      if (isNested) setNestingTaskId(null);
      else if (parentId !== null) setAnchor(parentId);
    },
  };
}
