import { buildProject } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';

import { calculateSchedule } from './calculate-schedule';
import { listDependentSteps } from './dependent-steps';
import { createScenario } from './scenario';

function listEarlyDates({ network }) {
  return network.tasks.map((node) => [node.startInstant, node.finishInstant, node.resumeInstant, node.finishDay]);
}

test('predecessors and parallel tasks do not depend on a task', () => {
  const project = buildProject({
    tasks: { A: 1, B: 1, C: 1, D: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'D'],
      ['C', 'D'],
    ],
  });

  const steps = listDependentSteps(calculateSchedule(project), [1]);

  expect(steps.map(({ taskIndex }) => project.tasks[taskIndex].id)).toEqual(['B', 'D']);
});

test('calculating only the dependent steps of a changed task gives the dates of a full pass', () => {
  fc.assert(
    fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), fc.nat(), (project, taskNumber) => {
      const leaves = calculateSchedule(project).tasks.filter(({ isSummary }) => !isSummary);
      fc.pre(leaves.length > 0);
      const { index, remainingMinutes } = leaves[taskNumber % leaves.length];
      const [partialScenario, fullScenario] = [createScenario(project), createScenario(project)];
      partialScenario.calculateEarlyDates();
      partialScenario.setRemainingMinutes(index, remainingMinutes + 3000);
      fullScenario.setRemainingMinutes(index, remainingMinutes + 3000);

      partialScenario.calculateSteps(listDependentSteps(partialScenario.network, [index]));
      fullScenario.calculateEarlyDates();

      expect(listEarlyDates(partialScenario)).toEqual(listEarlyDates(fullScenario));
    }),
    { seed: 20270111, numRuns: 500 },
  );
});
