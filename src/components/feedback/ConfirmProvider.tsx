import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { useServices } from '@/services/services-context';

import { useColors } from '../common/theme-context';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A link under the message. The dialog is hidden until `show` resolves. */
  details?: { label: string; show(): Promise<void> };
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user in a dialog, and resolves to whether they confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm must be called under ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { ConfirmDialog } = useServices();
  const colors = useColors();
  // The text stays after the answer, so that the dialog is not empty during its exit animation.
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback<Confirm>(
    (request) =>
      new Promise((resolve) => {
        setConfirmation({ ...request, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setIsVisible(false);
    confirmation?.resolve(isConfirmed);
  }

  async function showDetails(): Promise<void> {
    setIsVisible(false);
    await confirmation?.details?.show();
    setIsVisible(true);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {confirmation !== null && (
        <ConfirmDialog
          isVisible={isVisible}
          title={confirmation.title}
          message={confirmation.message}
          confirmLabel={confirmation.confirmLabel}
          cancelLabel={confirmation.cancelLabel ?? 'Cancel'}
          isDestructive={confirmation.isDestructive ?? false}
          detailsLabel={confirmation.details?.label}
          colors={{ ...colors, surface: colors.surfaceRaised }}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
          onShowDetails={showDetails}
        />
      )}
    </ConfirmContext>
  );
}
