import type { ReactNode } from 'react';

import { useOpenProject } from '@/state/hooks';

import { useUndoActions } from '../feedback/use-undo-actions';
import { IconButton } from './IconButton';

/** Undo, and Redo while there is something to redo. */
export function UndoButtons(): ReactNode {
  const undoLabel = useOpenProject((state) => state.undoLabel);
  const redoLabel = useOpenProject((state) => state.redoLabel);
  const { undo, redo } = useUndoActions();
  return (
    <>
      {redoLabel !== null && <IconButton icon="arrow-redo-outline" label={`Redo ${redoLabel}`} onPress={redo} />}
      <IconButton
        icon="arrow-undo-outline"
        label={undoLabel === null ? 'Undo' : `Undo ${undoLabel}`}
        isDisabled={undoLabel === null}
        onPress={undo}
      />
    </>
  );
}
