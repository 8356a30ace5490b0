import { buildExample } from '@test/builders/example-project';

import { getEarnedValue } from '../analysis/earned-value';
import { getHealth } from '../analysis/health';
import { getResourceLoads } from '../analysis/resource-load';
import { addDays, toEpochDay } from '../calendar/epoch-day';
import { getWorkingDays } from '../calendar/working-days';
import { projectSchema } from '../model/project-schema';
import { getSchedule } from '../schedule/calculate-schedule';

const WEEK = [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays('2027-03-08', offset));

test.each(['GBP', 'JPY', 'KWD'])('is a valid project in %s', (currency) => {
  const project = buildExample(WEEK[0], currency);

  expect(projectSchema.parse(project)).toEqual(project);
});

test('Christmas Day is not a working day', () => {
  const { workingTime } = getSchedule(buildExample('2026-12-14'));
  const christmasDay = toEpochDay('2026-12-25');

  expect(getWorkingDays(workingTime).countDays(christmasDay, christmasDay)).toBe(0);
});

describe.each(WEEK)('on %s', (today) => {
  const project = buildExample(today);

  test('work is in progress', () => {
    const day = toEpochDay(today);
    const activeTasks = getSchedule(project).tasks.filter(
      ({ isSummary, startDay, finishDay }) => !isSummary && startDay <= day && day <= finishDay,
    );

    expect(activeTasks.map(({ task }) => task.name)).toEqual([
      'Extract ductwork',
      'Electrical first fix',
      'Water and waste pipes',
      'Build counter off site',
    ]);
  });

  test('it is slightly behind its baseline', () => {
    expect(getEarnedValue(project, today).project.spi).toBeLessThan(1);
    expect(getHealth(project, today).level).toBe('amber');
  });

  test('only the electricians are overloaded', () => {
    const overloadedLoads = getResourceLoads(project, today).filter(({ overloads }) => overloads.length > 0);

    expect(overloadedLoads.map(({ resource }) => resource.name)).toEqual(['Electricians']);
  });
});
