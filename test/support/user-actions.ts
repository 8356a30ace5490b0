import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from './render-app';

type Name = string | RegExp;

/** Presses the control with this accessibility label; of several, the last, which is the one on top. */
export async function pressControl(label: Name): Promise<void> {
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
  await advanceTime();
}

export async function pressText(text: Name): Promise<void> {
  fireEvent.press(screen.getAllByText(text).at(-1)!);
  await advanceTime();
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date row whose label matches `rowLabel` and picks `date`. */
export async function pickDate(rowLabel: Name, date: string): Promise<void> {
  await pressControl(rowLabel);
  await typeText('Date picker', date);
}

export async function answerDialog(buttonLabel: string): Promise<void> {
  fireEvent.press(within(screen.getByTestId('confirm-dialog')).getByLabelText(buttonLabel));
  await advanceTime();
}

/** `controlLabel` is the `label` of a `Segments`, which is native on iOS and a row of buttons on Android. */
export async function selectSegment(
  controlLabel: string,
  segmentLabel: string,
  containerTestId?: string,
): Promise<void> {
  const container = containerTestId === undefined ? screen : within(screen.getByTestId(containerTestId));
  if (Platform.OS === 'android') {
    fireEvent.press(container.getByTestId(segmentLabel));
  } else {
    const control = screen.getByTestId(controlLabel);
    const nativeEvent = { selectedSegmentIndex: control.props.values.indexOf(segmentLabel), value: segmentLabel };
    fireEvent(control, 'change', { nativeEvent });
  }
  await advanceTime();
}
