import { createSaveQueue, SAVE_DELAY_MS } from './save-queue';

jest.useFakeTimers();

function createQueue() {
  const write = jest.fn(async () => {});
  const store = createSaveQueue(write);
  return { write, store, ...store.getState() };
}

test('changes in quick succession become one write of the last', async () => {
  const { write, enqueue } = createQueue();

  enqueue('a', 1);
  enqueue('a', 2);
  await jest.runAllTimersAsync();

  expect(write.mock.calls).toEqual([['a', 2]]);
});

test('continuous changes do not postpone the write', async () => {
  const { write, enqueue } = createQueue();

  enqueue('a', 1);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS - 1);
  enqueue('a', 2);
  await jest.advanceTimersByTimeAsync(1);

  expect(write).toHaveBeenCalledWith('a', 2);
});

test('a change made during a write is written afterwards', async () => {
  const { write, enqueue } = createQueue();
  write.mockImplementationOnce(async () => enqueue('a', 2));

  enqueue('a', 1);
  await jest.runAllTimersAsync();

  expect(write).toHaveBeenLastCalledWith('a', 2);
});

test('a failed write keeps its value and does not block other keys', async () => {
  const { write, store, enqueue, flush, getUnsaved } = createQueue();
  write.mockRejectedValueOnce(new Error('ENOSPC'));

  enqueue('a', 1);
  enqueue('b', 2);
  await flush();

  expect(store.getState().failedKeys).toEqual(['a']);
  expect(getUnsaved('a')).toBe(1);
  expect(getUnsaved('b')).toBeUndefined();
});

test('the next change to any key retries a failed write', async () => {
  const { write, store, enqueue, flush } = createQueue();
  write.mockRejectedValueOnce(new Error('ENOSPC'));
  enqueue('a', 1);
  await flush();

  enqueue('b', 2);
  await jest.runAllTimersAsync();

  expect(store.getState().failedKeys).toEqual([]);
});
