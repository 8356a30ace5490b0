import { clock } from './clock';

const HOUR_MS = 3_600_000;

test.each([0, 23])('today is the local date at hour %i', (hour) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 4, hour, 30) });

  expect(clock.getToday()).toBe('2027-01-04');
});

test('reports each midnight once', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 4, 23, 0) });
  const onMidnight = jest.fn();
  clock.subscribeToMidnight(onMidnight);

  jest.advanceTimersByTime(26 * HOUR_MS);

  expect(onMidnight).toHaveBeenCalledTimes(2);
});
