import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference %s sets the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  appearance.setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
