import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';

import { saveCustomField } from './custom-fields';

const project = buildProject({ customFields: [{ id: 'area', name: 'Area', externalId: null }] });

test.each([
  [' ', 'Enter a name'],
  ['AREA ', 'Another field has this name'],
])('a field named "%s" is refused', (name, expectedMessage) => {
  const error = getRefusal(project, () => saveCustomField(project, { id: 'new', name, externalId: null }));

  expect(error.fieldErrors).toEqual({ name: expectedMessage });
});
