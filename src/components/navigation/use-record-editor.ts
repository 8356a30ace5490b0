import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FieldErrors } from '@/lib/edits/edit-error';
import type { Edit } from '@/lib/edits/try-edit';
import { useServices } from '@/services/services-context';

import { useToast } from '../feedback/ToastProvider';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { useDiscardGuard } from './use-discard-guard';

interface RecordEditor {
  /** From the last refused edit. */
  fieldErrors: FieldErrors;
  clearErrors(fields: string[]): void;
  /** Applies `edit` and leaves the screen, once; or shows why the edit was refused. */
  applyAndClose(label: string, edit: Edit, successMessage?: string): void;
}

/** The saving side of an editor screen. `onClosing` is called when the screen starts to close. */
export function useRecordEditor(hasChanges: boolean, onClosing: () => void): RecordEditor {
  const { haptics } = useServices();
  const applyEdit = useApplyEdit();
  const showToast = useToast();
  const leaveEditor = useDiscardGuard(hasChanges);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const isClosingRef = useRef(false);

  return {
    fieldErrors,
    clearErrors(fields) {
      setFieldErrors((errors) =>
        Object.fromEntries(Object.entries(errors).filter(([field]) => !fields.includes(field))),
      );
    },
    applyAndClose(label, edit, successMessage) {
      if (isClosingRef.current) return;
      Keyboard.dismiss();
      const result = applyEdit(label, edit, { successMessage, isErrorShownInline: true });
      if (result.ok) {
        isClosingRef.current = true;
        haptics.playSuccess();
        onClosing();
        leaveEditor();
        return;
      }
      const { message, detail, fieldErrors: errors } = result.error;
      setFieldErrors(errors);
      if (Object.keys(errors).length === 0) showToast({ message, detail, isError: true });
    },
  };
}
