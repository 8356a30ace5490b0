import { useState, type ReactNode } from 'react';

import type { EditResult } from '@/lib/edits/try-edit';
import { LIMITS } from '@/lib/model/limits';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const CONTENT_HEIGHT = 104;

interface BaselineNameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  onSubmit(name: string): EditResult;
  onClose(): void;
}

export function BaselineNameSheet({
  title,
  subtitle,
  initialName,
  onSubmit,
  onClose,
}: BaselineNameSheetProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const result = onSubmit(name);
    if (result.ok) onClose();
    else setError(result.error.message);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      contentHeight={CONTENT_HEIGHT}
      footer={<Button label="Save" onPress={submitName} />}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={name}
        error={error}
        maxLength={LIMITS.nameLength}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
