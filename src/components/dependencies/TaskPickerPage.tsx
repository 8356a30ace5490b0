import type { ComponentProps, ReactNode } from 'react';

import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { useBackHandler } from '../common/use-back-handler';
import { TaskPicker } from './TaskPicker';

interface TaskPickerPageProps extends ComponentProps<typeof TaskPicker> {
  /** Returns to the link's form. Without it, leaving the picker leaves the screen. */
  onCancel?(): void;
}

export function TaskPickerPage({ onCancel, ...pickerProps }: TaskPickerPageProps): ReactNode {
  useBackHandler(onCancel);
  return (
    <Screen
      header={
        <Header title={`Choose ${pickerProps.end}`} leaveButton={onCancel ? 'back' : 'close'} onLeave={onCancel} />
      }
    >
      <TaskPicker {...pickerProps} />
    </Screen>
  );
}
