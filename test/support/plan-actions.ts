import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';
import { typeText } from './user-actions';

/** Returns a task's row in the Gantt. Its accessible name reads the task's dates, progress and float. */
export function getTaskRow(name: string) {
  return screen.getByTestId(`task-row-${name}`);
}

export async function pressTaskRow(name: string): Promise<void> {
  fireEvent.press(getTaskRow(name));
  await advanceTime();
}

/** Types or pastes `text` into the open composer, and presses return. */
export async function submitTaskText(text: string): Promise<void> {
  await typeText('New task', text);
  fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await advanceTime();
}
