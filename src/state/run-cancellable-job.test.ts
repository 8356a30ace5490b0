import { CANCELLED, runCancellableJob, runJobInSlices } from './run-cancellable-job';

jest.useFakeTimers();

/** Each of its four steps takes 10 ms. */
function* countSteps(completedSteps = []) {
  for (let step = 1; step <= 4; step++) {
    jest.setSystemTime(Date.now() + 10);
    completedSteps.push(step);
    yield step / 4;
  }
  return 'done';
}

test('reports progress after each slice', async () => {
  const onProgress = jest.fn();

  runCancellableJob(countSteps(), { onProgress });
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('resolves to the result of the job', async () => {
  const { result } = runCancellableJob(countSteps());
  await jest.runAllTimersAsync();

  expect(await result).toBe('done');
});

test('yields to the UI before the first step', () => {
  const completedSteps = [];

  runCancellableJob(countSteps(completedSteps)).cancel();

  expect(completedSteps).toEqual([]);
});

test('a cancel stops the job at the end of the slice', async () => {
  const completedSteps = [];

  const job = runCancellableJob(countSteps(completedSteps), { onProgress: () => job.cancel() });
  await jest.runAllTimersAsync();

  expect(await job.result).toEqual(CANCELLED);
  expect(completedSteps).toEqual([1, 2]);
});

test('rejects with the error that the job throws', async () => {
  function* runFailingJob() {
    yield 0;
    throw new Error('bad input');
  }

  const outcome = runCancellableJob(runFailingJob()).result.catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('bad input');
});

test('runJobInSlices runs only the first slice at once', () => {
  const completedSteps = [];

  void runJobInSlices(countSteps(completedSteps));

  expect(completedSteps).toEqual([1, 2]);
});

test('runJobInSlices resolves to the result of the job', async () => {
  const result = runJobInSlices(countSteps());
  await jest.runAllTimersAsync();

  expect(await result).toBe('done');
});
