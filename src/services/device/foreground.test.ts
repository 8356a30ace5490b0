import { AppState } from 'react-native';

import { foreground } from './foreground';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s reports isForeground %s', (status, isForeground) => {
  const onChange = jest.fn();
  foreground.subscribe(onChange);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(onChange).toHaveBeenCalledWith(isForeground);
});
