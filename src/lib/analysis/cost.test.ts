import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { getAssignmentCost, getCosts } from './cost';

describe('assignment cost', () => {
  test.each([
    ['work is hours × units × rate plus the cost per use', { stdRate: 5000, costPerUse: 1500 }, { units: 0.5 }, 41_500],
    ['a material is quantity × rate', { type: 'material', stdRate: 1250, costPerUse: 99 }, { quantity: 2.5 }, 3125],
    ['a cost resource is its amount', { type: 'cost', stdRate: 1250 }, { costAmount: 700 }, 700],
    ['a day rate is paid for each working day', { stdRate: 30_000, rateUnit: 'day' }, { units: 0.5 }, 30_000],
    ['entered hours replace units × duration', { stdRate: 100 }, { units: 2, workHours: 5 }, 500],
    ['an exact half rounds up', { type: 'material', stdRate: 100 }, { quantity: 1.005 }, 101],
  ] as const)('%s', (_, resource, assignment, expectedCost) => {
    const project = buildProject({
      tasks: { A: 2 },
      resources: { R: resource },
      assignments: [['A', 'R', assignment]],
    });

    expect(getAssignmentCost(project, project.assignments[0])).toBe(expectedCost);
  });

  test('work on a milestone costs only the cost per use', () => {
    const resources = { R: { stdRate: 5000, costPerUse: 1500 } };
    const project = buildProject({ tasks: { M: 0 }, resources, assignments: [['M', 'R']] });

    expect(getCosts(project).projectCost).toBe(1500);
  });
});

describe('totals', () => {
  const project = buildProject({
    tasks: { Outer: { children: { A: 1, Inner: { children: { B: 2 } } } }, C: 1 },
    resources: { Crew: { stdRate: 100 }, Fees: { type: 'cost' } },
    assignments: [
      ['A', 'Crew'],
      ['B', 'Crew'],
      ['C', 'Fees', { costAmount: 50 }],
    ],
  });

  test('a summary totals its descendants', () => {
    expect(getCosts(project).taskCosts).toEqual([2400, 800, 1600, 1600, 50]);
  });

  test('a resource totals its assignments', () => {
    expect(getCosts(project).resourceCosts.get('Crew')).toBe(2400);
  });

  test('the project counts each assignment once', () => {
    expect(getCosts(project).projectCost).toBe(2450);
  });
});

describe('task kinds', () => {
  function getProjectCost(spec: ProjectSpec): number {
    return getCosts(buildProject({ resources: { R: { stdRate: 100 } }, assignments: [['A', 'R']], ...spec }))
      .projectCost;
  }

  test('the prices of a task and of its summary add to its assignments', () => {
    expect(getProjectCost({ tasks: { S: { fixedCost: 5, children: { A: { fixedCost: 20 } } } } })).toBe(825);
  });

  test('a task under an inactive summary costs nothing', () => {
    expect(getProjectCost({ tasks: { S: { isActive: false, children: { A: { fixedCost: 20 } } } } })).toBe(0);
  });

  test('a spanning task costs the time that it spans', () => {
    expect(getProjectCost({ tasks: { A: { spanKind: 'parent' }, B: 7 } })).toBe(5600);
  });

  test('each calendar day costs one working day', () => {
    expect(getProjectCost({ tasks: { A: { durationDays: 3, isElapsed: true } } })).toBe(2400);
  });

  test('remaining work leaves the cost unchanged', () => {
    const remainingWork = { days: 9, from: '2027-01-05' };

    expect(getProjectCost({ tasks: { A: { durationDays: 2, actualStart: '2027-01-04', remainingWork } } })).toBe(1600);
  });
});
