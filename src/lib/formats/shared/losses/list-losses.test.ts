import { buildProject } from '@test/builders/build-project';

import { FEATURE_LOSSES, PROJECT_FEATURES, type ProjectFeature } from './field-features';
import { describeConstraintLoss, listFormatLosses } from './list-losses';

function listFeaturesExcept(...features: ProjectFeature[]) {
  return PROJECT_FEATURES.filter((feature) => !features.includes(feature));
}

test('every check belongs to a model field', () => {
  expect([...PROJECT_FEATURES].sort()).toEqual(Object.keys(FEATURE_LOSSES).sort());
});

test('a plan that uses no feature has no loss in a format that supports none', () => {
  expect(listFormatLosses(buildProject({ tasks: { A: 1 } }), { supportedFeatures: [] })).toEqual([]);
});

test('a feature that the format does not list is a loss, with the tasks that use it', () => {
  const project = buildProject({ tasks: { A: { deadline: '2027-02-01' }, B: { constraintType: 'ALAP' } } });

  expect(listFormatLosses(project, { supportedFeatures: listFeaturesExcept('deadlines') })).toMatchObject([
    { code: 'deadlines', message: 'Leaves out 1 deadline', subjects: ['A'] },
  ]);
});

test('a format’s own check replaces that of a feature', () => {
  const project = buildProject({
    tasks: { A: { constraintType: 'ALAP' }, B: { constraintType: 'SNET', constraintDate: '2027-01-04' } },
  });

  const losses = listFormatLosses(project, {
    supportedFeatures: [],
    otherLosses: { constraints: describeConstraintLoss(['SNET']) },
  });

  expect(losses).toMatchObject([{ code: 'constraints', subjects: ['A'] }]);
});

test('a part of a lost feature is not listed as well', () => {
  const project = buildProject({ statusDate: '2027-01-04', statusTime: 600 });

  expect(listFormatLosses(project, { supportedFeatures: [] })).toMatchObject([{ code: 'status-date' }]);
});
