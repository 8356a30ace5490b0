import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import type { EditImpact } from '@/lib/analysis/impact/edit-impact';
import { useStores } from '@/state/stores-context';

import { SheetHost } from '../common/SheetHost';
import { useConfirm, type Confirmation } from '../feedback/ConfirmProvider';
import { useToast } from '../feedback/ToastProvider';
import { ImpactSheet } from './ImpactSheet';

const LINK_LABEL = 'See what moves';

/** Opens the sheet, and resolves when it has closed. */
type ShowImpact = (impact: EditImpact) => Promise<void>;

const ShowImpactContext = createContext<ShowImpact | null>(null);

function useShowImpact(): ShowImpact {
  const showImpact = useContext(ShowImpactContext);
  if (showImpact === null) throw new Error('Impact hooks must be called under ImpactSheetProvider');
  return showImpact;
}

export type ShowUndoToast = (message: string, detail: string | null, impact: EditImpact) => void;

/** Returns a function that confirms the latest edit in a toast with Undo. Pressing the toast lists what moved. */
export function useUndoToast(): ShowUndoToast {
  const { openProject } = useStores();
  const showToast = useToast();
  const showImpact = useShowImpact();
  return useCallback(
    (message, detail, impact) => {
      const link = impact.moves.length > 0 ? { label: LINK_LABEL, onPress: () => void showImpact(impact) } : undefined;
      showToast({ message, detail, link, action: { label: 'Undo', onPress: openProject.getState().undo } });
    },
    [openProject, showToast, showImpact],
  );
}

export interface EditConfirmation extends Confirmation {
  /** When it moves tasks, the dialog has a link that lists them. */
  impact?: EditImpact;
}

/** `useConfirm` for a question about an edit. */
export function useConfirmEdit(): (confirmation: EditConfirmation) => Promise<boolean> {
  const confirm = useConfirm();
  const showImpact = useShowImpact();
  return useCallback(
    ({ impact, ...confirmation }) => {
      const hasMoves = impact !== undefined && impact.moves.length > 0;
      const details = hasMoves ? { label: LINK_LABEL, show: () => showImpact(impact) } : undefined;
      return confirm({ ...confirmation, details });
    },
    [confirm, showImpact],
  );
}

/** Shows an edit's impact over the whole stack, because a toast outlives the screen that made the edit. */
export function ImpactSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ impact: EditImpact; resolve(): void } | null>(null);
  const showImpact = useCallback<ShowImpact>((impact) => new Promise((resolve) => setRequest({ impact, resolve })), []);

  function closeSheet(): void {
    setRequest(null);
    request?.resolve();
  }

  return (
    <ShowImpactContext value={showImpact}>
      <SheetHost>
        {children}
        {request !== null && <ImpactSheet impact={request.impact} onClose={closeSheet} />}
      </SheetHost>
    </ShowImpactContext>
  );
}
