import { estimateProgress, mapJobs, runJobSync, type Job } from './job';

function* countSteps(stepCount: number): Job<number> {
  for (let step = 0; step < stepCount; step++) yield;
  return stepCount;
}

test('mapJobs returns the results in item order', () => {
  expect(runJobSync(mapJobs([1, 3], countSteps))).toEqual([1, 3]);
});

describe('estimateProgress', () => {
  test('returns the result of the job', () => {
    expect(runJobSync(estimateProgress(countSteps(3), 3))).toBe(3);
  });

  test('reaches 0.9 after the expected step count', () => {
    expect([...estimateProgress(countSteps(10), 10)].at(-1)).toBeCloseTo(0.9);
  });

  test('keeps increasing below 1 past the expected step count', () => {
    const [first, second] = [...estimateProgress(countSteps(30), 10)].slice(-2);

    expect(first).toBeLessThan(second!);
    expect(second).toBeLessThan(1);
  });
});
