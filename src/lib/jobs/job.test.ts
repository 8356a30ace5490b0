import { mapJobs, runJobSync, type Job } from './job';

function* doubleNumber(value: number): Job<number> {
  yield 0.5;
  return value * 2;
}

describe('mapJobs', () => {
  test('returns the results in item order', () => {
    expect(runJobSync(mapJobs([1, 3], doubleNumber))).toEqual([2, 6]);
  });

  test('gives each job an equal progress range by default', () => {
    expect([...mapJobs([1, 3], doubleNumber)]).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('sizes each progress range by getWeight', () => {
    expect([...mapJobs([1, 3], doubleNumber, (value) => value)]).toEqual([0.125, 0.25, 0.625, 1]);
  });

  test('yields 0 when every weight is 0', () => {
    expect([...mapJobs([1], doubleNumber, () => 0)]).toEqual([0, 0]);
  });
});
