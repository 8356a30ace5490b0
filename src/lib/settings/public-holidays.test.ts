import { listPublicHolidays } from './public-holidays';

const listRanges = (region) => listPublicHolidays(region, 2027).map(({ start, finish }) => `${start} ${finish}`);

test('England has its summer bank holiday', () => {
  expect(listRanges({ countryCode: 'GB', stateCode: 'ENG' })).toContain('2027-08-30 2027-08-30');
});

test('a holiday on a weekend adds its substitute day', () => {
  expect(listRanges({ countryCode: 'GB' })).toContain('2027-12-27 2027-12-27');
});

test('a holiday of several days that begins in the evening covers its whole days', () => {
  expect(listRanges({ countryCode: 'AE' })).toContain('2027-03-09 2027-03-11');
});
