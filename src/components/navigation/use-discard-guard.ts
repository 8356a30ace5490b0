import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useStores } from '@/state/stores-context';

import { useConfirm } from '../feedback/ConfirmProvider';
import { goBack } from './routes';

/**
 * Asks before an editor with unsaved changes is left in any way. Returns the function that leaves it without asking,
 * after a save or a delete; it acts once, however often it is called.
 */
export function useDiscardGuard(hasChanges: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { unsavedEditors } = useStores();
  const isClosingRef = useRef(false);

  useEffect(() => (hasChanges ? unsavedEditors.getState().addEditor() : undefined), [hasChanges, unsavedEditors]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isClosingRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (leave = goBack) => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    leave();
  };
}
