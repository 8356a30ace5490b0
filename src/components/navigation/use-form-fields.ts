import { useMemo, useState } from 'react';

import { hasChangedFields } from '@/lib/edits/changed-fields';

export interface FormFields<Fields> {
  /** `savedFields` with `changes` over them. */
  values: Fields;
  /** The fields that the user has edited. Save only these. */
  changes: Partial<Fields>;
  hasChanges: boolean;
  changeFields(changes: Partial<Fields>): void;
  /** Returns `field` to its saved value. */
  resetField(field: keyof Fields): void;
}

/**
 * The unsaved state of an editor. Derive `savedFields` from the open project on each render: an untouched field then
 * follows an undo or an edit made elsewhere, and a save cannot write a stale value back.
 */
export function useFormFields<Fields extends object>(savedFields: Fields): FormFields<Fields> {
  const [changes, setChanges] = useState<Partial<Fields>>({});
  const values = useMemo(() => ({ ...savedFields, ...changes }), [savedFields, changes]);
  return {
    values,
    changes,
    hasChanges: hasChangedFields(savedFields, changes),
    changeFields: (newChanges) => setChanges((currentChanges) => ({ ...currentChanges, ...newChanges })),
    resetField(field) {
      setChanges((currentChanges) => {
        const keptChanges = { ...currentChanges };
        delete keptChanges[field];
        return keptChanges;
      });
    },
  };
}
