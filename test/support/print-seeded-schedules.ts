// Prints the dates of seeded plans as JSON. A test runs it under several TZ values, which Jest cannot change in-process.
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { calculateSchedule } from '@/lib/schedule/calculate-schedule';
import { createDisplayFormat } from '@/lib/text/display-format';

import { buildProject } from '../builders/build-project';
import { ALL_FEATURES, buildRandomProject } from '../builders/random-project';

const SEED_COUNT = 100;
const { formatDay } = createDisplayFormat('en-GB', '2027-01-04');
const projects = [
  buildProject({ start: '2027-03-12', tasks: { A: 3 } }),
  buildProject({ tasks: { A: { constraintType: 'SNET', constraintDate: '2027-01-11' } } }),
  ...Array.from({ length: SEED_COUNT }, (_value, seed) => buildRandomProject(seed, ALL_FEATURES)),
];

console.log(
  JSON.stringify(
    projects.map((project) =>
      calculateSchedule(project).tasks.map(({ startDay, finishDay }) => [toIsoDate(startDay), formatDay(finishDay)]),
    ),
  ),
);
