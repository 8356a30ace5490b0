import { createFilledArray } from './collections';

test.each([0, 1, 2, 3, 8, 9])('createFilledArray repeats a value %i times', (length) => {
  expect(createFilledArray(length, 7)).toEqual(new Array(length).fill(7));
});

test('createFilledArray does not flatten a value that is an array', () => {
  expect(createFilledArray(3, [1])).toEqual([[1], [1], [1]]);
});
