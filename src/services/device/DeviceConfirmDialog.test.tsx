import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet, TouchableWithoutFeedback } from 'react-native';

import { DeviceConfirmDialog } from './DeviceConfirmDialog';

jest.useFakeTimers();

const finishAnimations = () => act(() => jest.advanceTimersByTime(1000));

function renderDialog() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn(), onShowDetails: jest.fn() };
  const text = { title: 'Delete plan?', message: 'It is gone for good.', confirmLabel: 'Delete', cancelLabel: 'Keep' };
  render(
    <DeviceConfirmDialog
      isVisible
      isDestructive
      detailsLabel="Details"
      colors={{ text: '#111111' }}
      {...text}
      {...callbacks}
    />,
  );
  finishAnimations();
  return callbacks;
}

test('the title has an explicit colour', () => {
  renderDialog();

  expect(screen.getByText('Delete plan?')).toHaveStyle({ color: '#111111' });
});

test('the answer arrives only after the dialog has closed', () => {
  const { onConfirm } = renderDialog();

  fireEvent.press(screen.getByText('Delete'));
  expect(onConfirm).not.toHaveBeenCalled();
  finishAnimations();

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('the details link reports after the dialog has closed', () => {
  const { onShowDetails } = renderDialog();

  fireEvent.press(screen.getByText('Details'));
  expect(onShowDetails).not.toHaveBeenCalled();
  finishAnimations();

  expect(onShowDetails).toHaveBeenCalledTimes(1);
});

test('a second tap while it closes does not change the answer', () => {
  const { onConfirm, onCancel } = renderDialog();

  fireEvent.press(screen.getByText('Keep'));
  fireEvent.press(screen.getByText('Delete'));
  finishAnimations();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('Android back cancels', () => {
  const { onCancel } = renderDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  finishAnimations();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a tap on the backdrop cancels', () => {
  const { onCancel } = renderDialog();

  fireEvent.press(screen.UNSAFE_getByType(TouchableWithoutFeedback));
  finishAnimations();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test.each(['Keep', 'Delete'])('at the largest text, the label %s fits its 46-point button', (label) => {
    const LINE_HEIGHT_RATIO = 1.2;
    renderDialog();

    const { style, maxFontSizeMultiplier, numberOfLines } = screen.getByText(label).props;
    const { fontSize, paddingVertical = 0 } = StyleSheet.flatten(style);

    const textHeight = numberOfLines * fontSize * maxFontSizeMultiplier * LINE_HEIGHT_RATIO;
    expect(textHeight + 2 * paddingVertical).toBeLessThanOrEqual(46);
  });
} else {
  test('the buttons wrap when large text makes them too wide for one row', () => {
    renderDialog();

    const wrappingRow = screen.root.find(({ props }) => StyleSheet.flatten(props.style)?.flexWrap === 'wrap');

    expect(within(wrappingRow).getByText('Delete')).toBeOnTheScreen();
  });
}
