import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { describeProject, reimportProject } from '@test/builders/file-exchange';

import { getCosts } from '../../analysis/cost';
import { runJobSync } from '../../jobs/job';
import { createDerivedRules } from '../../model/calendars';
import { parseNestedDocument } from '../shared/xml/nested-tasks';
import { plannerWriter } from './write-planner';

function exportSpec(spec: ProjectSpec) {
  const project = buildProject(spec);
  const bytes = runJobSync(plannerWriter.write(project));
  const { root, tasks } = runJobSync(
    parseNestedDocument(bytes, { linkName: 'predecessor', recordNames: ['resource'] }),
  );
  return {
    root,
    tasks: tasks.map(({ element }) => element),
    lossCodes: plannerWriter.listLosses(project).map(({ code }) => code),
  };
}

test('a plan with every feature that Planner holds round-trips without loss', () => {
  const project = buildProject({
    name: 'Hall <east> & "west"',
    calendar: {
      hoursPerDay: 7.5,
      weekdayHours: [{ weekday: 5, hours: 4 }],
      holidays: ['2027-01-18'],
      exceptions: [{ date: '2027-01-23', hours: 3 }],
    },
    customFields: [{ id: 'zone', name: 'Zone & level', externalId: null }],
    tasks: {
      S: { children: { T: { children: { A: 2.5 } }, B: { durationDays: 3, notes: ' "基础"\n\t<b> ' } } },
      C: { durationDays: 2, constraintType: 'SNET', constraintDate: '2027-01-20', customValues: { zone: 'North' } },
      M: 0,
    },
    dependencies: [
      ['A', 'B', 'FS', 0.5, { isElapsed: true }],
      ['S', 'C', 'SS', 4, { isElapsed: true }],
      ['C', 'M', 'FF', -1, { isElapsed: true }],
    ],
    resources: {
      Ann: {
        calendar: createDerivedRules({
          exceptions: [{ name: '', start: '2027-02-01', finish: '2027-02-05', intervals: [] }],
        }),
      },
      Bob: {},
      Sand: { type: 'material' },
    },
    assignments: [
      ['A', 'Ann', { units: 0.35 }],
      ['A', 'Bob'],
      ['B', 'Sand', { quantity: 12.5 }],
    ],
  });

  expect(describeProject(reimportProject(project, plannerWriter).project)).toEqual(describeProject(project));
  expect(plannerWriter.listLosses(project)).toEqual([]);
});

test('a lag across a weekend is written as the calendar time that it spans', () => {
  const { tasks } = exportSpec({ tasks: { A: 5, B: 1 }, dependencies: [['A', 'B', 'FS', 2]] });

  expect(tasks[1]).toMatchObject({ predecessors: { predecessor: { '@lag': String(4 * 86_400) } } });
});

test.each<[string, ProjectSpec, string]>([
  ['the status date delays', { statusDate: '2027-01-13', tasks: { A: 5, B: 1 } }, 'start-no-earlier-than'],
  [
    'started before its link allows',
    { tasks: { A: 10, B: { actualStart: '2027-01-13' } }, dependencies: [['A', 'B']] },
    'must-start-on',
  ],
])('a task that %s is constrained to its date', (_name, spec, type) => {
  const { tasks, lossCodes } = exportSpec(spec);

  expect(tasks[1].constraint).toEqual({ '@type': type, '@time': '20270113T080000Z' });
  expect(lossCodes).toContain('added-constraints');
});

test('a task driven by an FF link that Planner drops is constrained to its date', () => {
  const { tasks, lossCodes } = exportSpec({
    tasks: { A: 8, B: 1, C: 1 },
    dependencies: [
      ['A', 'C', 'FF'],
      ['B', 'C'],
    ],
  });

  expect(tasks[2].constraint).toMatchObject({ '@time': '20270113T080000Z' });
  expect(lossCodes).toEqual(['added-constraints', 'ignored-links']);
});

describe('a plan with a rate', () => {
  const staffing: ProjectSpec = { resources: { Crew: { stdRate: 1250 } }, assignments: [['Dig', 'Crew']] };

  test('keeps its duration and cost across a holiday', () => {
    const project = buildProject({ ...staffing, calendar: { holidays: ['2027-01-06'] }, tasks: { Dig: 10 } });

    const imported = reimportProject(project, plannerWriter).project;

    expect(imported.tasks[0].durationDays).toBe(10);
    expect(getCosts(imported).projectCost).toBe(100_000);
  });

  test('keeps its cost when the status date extends started work', () => {
    const project = buildProject({
      ...staffing,
      statusDate: '2027-01-14',
      tasks: { Dig: { durationDays: 10, percentComplete: 50, actualStart: '2027-01-04' } },
    });

    expect(getCosts(reimportProject(project, plannerWriter).project).projectCost).toBe(100_000);
  });

  test('lists a duration that the status date extends as a loss', () => {
    const project = buildProject({
      ...staffing,
      statusDate: '2027-01-14',
      tasks: { Dig: { durationDays: 10, percentComplete: 50, actualStart: '2027-01-04' } },
    });

    expect(plannerWriter.listLosses(project)).toContainEqual(
      expect.objectContaining({ code: 'changed-durations', subjects: ['Dig'] }),
    );
  });
});

test('the project starts no later than its first task', () => {
  const { root, lossCodes } = exportSpec({ tasks: { A: { actualStart: '2026-12-30' } } });

  expect(root['@project-start']).toBe('20261230T080000Z');
  expect(lossCodes).toContain('project-start');
});
