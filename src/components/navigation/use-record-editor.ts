import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { EditError, FieldErrors } from '@/lib/edits/edit-error';
import type { Edit, EditResult } from '@/lib/edits/try-edit';
import { useServices } from '@/services/services-context';

import { useToast } from '../feedback/ToastProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { useFreezeProjectSnapshot } from './ProjectProvider';
import { goBack } from './routes';
import { useDiscardGuard } from './use-discard-guard';

interface RecordEditor {
  /** From the last refused edit, less those that were cleared. */
  fieldErrors: FieldErrors;
  /** The error of the last refused edit; a new object for each. */
  refusal: EditError | null;
  /** Clears the errors of `fields`; by default, all. */
  clearErrors(fields?: string[]): void;
  /** Applies `edit` and leaves the screen, once; or shows why the edit was refused. */
  applyAndClose(label: string, edit: Edit, successMessage?: string): void;
  /** The same, for a `save` that applies its edit and shows its own toasts. */
  saveAndClose(save: () => EditResult): void;
}

/** The save action and the errors of an editor screen. */
export function useRecordEditor(hasChanges: boolean): RecordEditor {
  const { haptics } = useServices();
  const applyEdit = useApplyEdit();
  const showToast = useToast();
  const leaveEditor = useDiscardGuard(hasChanges);
  const freezeProjectSnapshot = useFreezeProjectSnapshot();
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [refusal, setRefusal] = useState<EditError | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isClosingRef = useRef(false);

  // The navigators render synchronously, so they get a task apart from the edit. A press before that task can close
  // this screen or cover it; a covered one closes when it is focused again.
  useFocusEffect(
    useCallback(() => {
      if (!isSaved) return undefined;
      const timeout = setTimeout(goBack, 0);
      return () => clearTimeout(timeout);
    }, [isSaved]),
  );

  function saveAndClose(save: () => EditResult): void {
    if (isClosingRef.current) return;
    Keyboard.dismiss();
    const result = save();
    if (!result.ok) {
      setFieldErrors(result.error.fieldErrors);
      setRefusal(result.error);
      return;
    }
    isClosingRef.current = true;
    haptics.playSuccess();
    freezeProjectSnapshot();
    leaveEditor(() => setIsSaved(true));
  }

  return {
    fieldErrors,
    refusal,
    saveAndClose,
    clearErrors(fields) {
      setFieldErrors((errors) =>
        Object.fromEntries(Object.entries(errors).filter(([field]) => fields !== undefined && !fields.includes(field))),
      );
    },
    applyAndClose(label, edit, successMessage) {
      saveAndClose(() => {
        const result = applyEdit(label, edit, { successMessage, isErrorShownInline: true });
        if (!result.ok && Object.keys(result.error.fieldErrors).length === 0) {
          showToast({ message: result.error.message, detail: result.error.detail, isError: true });
        }
        return result;
      });
    },
  };
}
