import { buildProject } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';

const createConstrained = (durationDays, constraintType, constraintDate) => ({
  durationDays,
  constraintType,
  constraintDate,
});

describe('links', () => {
  test.each([
    ['FS', 0, ['2027-01-11', '2027-01-12']],
    ['FS', 2, ['2027-01-13', '2027-01-14']],
    ['FS', -2, ['2027-01-07', '2027-01-08']],
    ['FS', 0.5, ['2027-01-11', '2027-01-13']],
    ['SS', 1, ['2027-01-05', '2027-01-06']],
    ['FF', 1, ['2027-01-08', '2027-01-11']],
    ['SF', 4, ['2027-01-06', '2027-01-07']],
  ])('a 2-day task %s with lag %d after a 5-day task runs %j', (type, lagDays, expectedDates) => {
    const project = buildProject({ tasks: { A: 5, B: 2 }, dependencies: [['A', 'B', type, lagDays]] });

    expect(getDates(project, 'B')).toEqual(expectedDates);
  });

  test.each([
    [1, ['2027-01-08', '2027-01-11']],
    [2, ['2027-01-11', '2027-01-12']],
  ])('a 2-day task with lag %d after a 3-day task runs %j', (lagDays, expectedDates) => {
    const project = buildProject({ tasks: { A: 3, B: 2 }, dependencies: [['A', 'B', 'FS', lagDays]] });

    expect(getDates(project, 'B')).toEqual(expectedDates);
  });

  test('an FF link makes a shorter successor end with its predecessor', () => {
    const project = buildProject({ tasks: { A: 10, B: 8 }, dependencies: [['A', 'B', 'FF']] });

    expect(getDates(project, 'B')).toEqual(['2027-01-06', '2027-01-15']);
  });

  test('a lead does not start a task before the project', () => {
    const project = buildProject({ tasks: { A: 1, B: 1 }, dependencies: [['A', 'B', 'SS', -3]] });

    expect(getDates(project, 'B')).toEqual(['2027-01-04', '2027-01-04']);
  });

  test('two half-day tasks share a day', () => {
    const project = buildProject({ tasks: { A: 0.5, B: 0.5 }, dependencies: [['A', 'B']] });

    expect(getDates(project, 'B')).toEqual(['2027-01-04', '2027-01-04']);
  });

  test('the latest link is the driver', () => {
    const project = buildProject({
      tasks: { A: 1, B: 3, C: 1 },
      dependencies: [
        ['A', 'C'],
        ['B', 'C'],
      ],
    });

    expect(getScheduledTask(project, 'C').driver.dependency.predecessorId).toBe('B');
  });
});

describe('calendars', () => {
  test.each([
    [[], '2027-01-07'],
    [['2027-01-06'], '2027-01-08'],
  ])('with the holidays %j, a lag of 2 after Monday ends on %s', (holidays, expectedStart) => {
    const project = buildProject({
      calendar: { holidays },
      tasks: { A: 1, B: 1 },
      dependencies: [['A', 'B', 'FS', 2]],
    });

    expect(getDates(project, 'B')[0]).toBe(expectedStart);
  });

  test('work that exceeds a short Friday continues on Monday', () => {
    const project = buildProject({ calendar: { weekdayHours: [{ weekday: 5, hours: 4 }] }, tasks: { A: 5 } });

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-11']);
  });

  test('work is scheduled on a working Saturday', () => {
    const project = buildProject({ calendar: { exceptions: [{ date: '2027-01-09', hours: 8 }] }, tasks: { A: 6 } });

    expect(getDates(project, 'A')).toEqual(['2027-01-04', '2027-01-09']);
  });

  test('a project that starts on a Sunday begins work on Monday', () => {
    expect(getDates(buildProject({ start: '2027-01-03', tasks: { A: 1 } }), 'A')).toEqual(['2027-01-04', '2027-01-04']);
  });
});

describe('constraints on a 2-day task that its link allows from Monday 11 January', () => {
  test.each([
    ['SNET', '2027-01-13', '2027-01-13'],
    ['SNET', '2027-01-06', '2027-01-11'],
    ['FNET', '2027-01-15', '2027-01-14'],
    ['FNET', '2027-01-06', '2027-01-11'],
    ['SNLT', '2027-01-06', '2027-01-06'],
    ['SNLT', '2027-01-15', '2027-01-11'],
    ['FNLT', '2027-01-08', '2027-01-07'],
    ['FNLT', '2027-01-15', '2027-01-11'],
    ['MSO', '2027-01-06', '2027-01-06'],
    ['MSO', '2027-01-14', '2027-01-14'],
    ['MFO', '2027-01-06', '2027-01-05'],
    ['MFO', '2027-01-15', '2027-01-14'],
  ])('%s %s starts it on %s', (type, date, expectedStart) => {
    const project = buildProject({ tasks: { A: 5, B: createConstrained(2, type, date) }, dependencies: [['A', 'B']] });

    expect(getDates(project, 'B')[0]).toBe(expectedStart);
  });
});

test('an ALAP task ends just before its successor', () => {
  const project = buildProject({
    tasks: { A: 5, B: createConstrained(2, 'ALAP', null), C: 1 },
    dependencies: [
      ['A', 'C'],
      ['B', 'C'],
    ],
  });

  expect(getDates(project, 'B')).toEqual(['2027-01-07', '2027-01-08']);
});

describe('a leveling delay of 3 days', () => {
  test.each([
    ['ASAP', null, '2027-01-07'],
    ['SNLT', '2027-01-06', '2027-01-06'],
    ['MSO', '2027-01-05', '2027-01-05'],
  ])('with %s %s starts the task on %s', (type, date, expectedStart) => {
    const project = buildProject({ tasks: { A: { ...createConstrained(1, type, date), levelingDelayDays: 3 } } });

    expect(getDates(project, 'A')[0]).toBe(expectedStart);
  });
});

describe('milestones', () => {
  const spec = {
    tasks: { A: 5, M: 0, B: 2 },
    dependencies: [
      ['A', 'M'],
      ['M', 'B'],
    ],
  };

  test('one after a task that ends on Friday is on Friday', () => {
    const project = buildProject({ ...spec, start: '2027-02-01' });

    expect(getDates(project, 'M')).toEqual(['2027-02-05', '2027-02-05']);
  });

  test('the successor of one at the end of Friday starts on Monday', () => {
    const project = buildProject({ ...spec, start: '2027-02-01' });

    expect(getDates(project, 'B')).toEqual(['2027-02-08', '2027-02-09']);
  });

  test('one that follows a milestone at the project start is on that day too', () => {
    const project = buildProject({ tasks: { M: 0, N: 0 }, dependencies: [['M', 'N']] });

    expect(getDates(project, 'N')).toEqual(['2027-01-04', '2027-01-04']);
  });

  test.each(['SNET', 'MSO', 'FNET', 'MFO'])('one with %s is on the constraint date', (type) => {
    const project = buildProject({ ...spec, tasks: { ...spec.tasks, M: createConstrained(0, type, '2027-01-11') } });

    expect(getDates(project, 'M')).toEqual(['2027-01-11', '2027-01-11']);
  });

  test('an ALAP one with no successor is on the last day of the project', () => {
    const project = buildProject({ tasks: { A: 5, M: createConstrained(0, 'ALAP', null) } });

    expect(getDates(project, 'M')).toEqual(['2027-01-08', '2027-01-08']);
  });
});
