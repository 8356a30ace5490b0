import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeCalendar',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const createProps = () => ({
  title: 'Start',
  value: '2027-01-04',
  colors: {},
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const getOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens at local noon of its value', () => {
    render(<AndroidDatePicker {...createProps()} />);

    expect(getOptions().value).toEqual(new Date(2027, 0, 4, 12));
  });

  test('opens once when its callbacks change', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the local date to its latest callback', () => {
    const props = createProps();
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...props} />);

    getOptions().onValueChange({}, new Date(2027, 2, 28, 23, 30));

    expect(props.onSelect).toHaveBeenCalledWith('2027-03-28');
  });

  test('reports a dismissal', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    getOptions().onDismiss();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('reports a failure to open as a dismissal', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    getOptions().onError(new Error('Tried to open a DatePicker dialog while not attached to an Activity'));

    expect(props.onDismiss).toHaveBeenCalled();
  });
});

describe('IosDatePicker', () => {
  function renderAndChange() {
    const props = createProps();
    render(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType('NativeCalendar'), 'valueChange', {}, new Date(2027, 1, 9, 0, 30));
    return props;
  }

  test('Done reports the local date', () => {
    const { onSelect } = renderAndChange();

    fireEvent.press(screen.getByText('Done'));

    expect(onSelect.mock.calls).toEqual([['2027-02-09']]);
  });

  test('Done without a change reports the initial date', () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByText('Done'));

    expect(props.onSelect.mock.calls).toEqual([['2027-01-04']]);
  });

  test('a request to close the modal dismisses', () => {
    const { onDismiss } = renderAndChange();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onDismiss).toHaveBeenCalled();
  });

  test('Cancel discards a change', () => {
    const { onSelect, onDismiss } = renderAndChange();

    fireEvent.press(screen.getByText('Cancel'));

    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalled();
  });
});
