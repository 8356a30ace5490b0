import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';

import { START_OF_DAY } from '../model/calendars';
import { rescheduleUnfinishedWork, setStatusDate } from './status-date';

const IMPORTED_PROJECT = buildProject({ tasks: { A: 2 }, statusDate: '2027-01-11', isStatusDateApplied: false });

test('a picked status date moves unstarted work past its end', () => {
  expect(getDates(setStatusDate(IMPORTED_PROJECT, '2027-01-12'), 'A')).toEqual(['2027-01-13', '2027-01-14']);
});

test('the start of a status date moves unstarted work to that day', () => {
  expect(getDates(setStatusDate(IMPORTED_PROJECT, '2027-01-12', START_OF_DAY), 'A')).toEqual([
    '2027-01-12',
    '2027-01-13',
  ]);
});

test('rescheduling unfinished work applies an imported status date', () => {
  expect(getDates(rescheduleUnfinishedWork(IMPORTED_PROJECT), 'A')).toEqual(['2027-01-11', '2027-01-12']);
});

test('setting the same applied status date returns the same project', () => {
  const project = buildProject({ statusDate: '2027-01-11' });

  expect(setStatusDate(project, '2027-01-11', START_OF_DAY)).toBe(project);
});

test('a status date outside the supported years is refused', () => {
  expect(() => setStatusDate(IMPORTED_PROJECT, '2200-01-01')).toThrow('Dates must be from 1970 to 2199');
});
