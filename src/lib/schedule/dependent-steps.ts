import type { Network, Step } from './types';

/** Returns the steps whose early dates can depend on the tasks at `taskIndexes`, in dependency order. */
export function listDependentSteps({ tasks, graph }: Network, taskIndexes: readonly number[]): Step[] {
  const dependentTaskIndexes = new Set(taskIndexes);
  const dependentBoundIndexes = new Set<number>();
  return graph.steps.filter(({ kind, taskIndex }) => {
    const { parent, children } = tasks[taskIndex];
    const isDependent =
      kind === 'roll-up'
        ? children.some(({ index }) => dependentTaskIndexes.has(index))
        : dependentTaskIndexes.has(taskIndex) ||
          (parent !== null && dependentBoundIndexes.has(parent.index)) ||
          graph.drivingLinks[taskIndex].some(({ predecessorIndex }) => dependentTaskIndexes.has(predecessorIndex));
    if (isDependent) (kind === 'bound' ? dependentBoundIndexes : dependentTaskIndexes).add(taskIndex);
    return isDependent;
  });
}
