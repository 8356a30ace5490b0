import { getMinutesPerDay } from '../calendar/durations';
import type { Instant } from '../calendar/instant';
import type { Dependency, Project, Task } from '../model/types';
import { completeSchedule } from './calculate-schedule';
import { runForwardPass, runForwardStep } from './forward-pass';
import { buildGraph, createLink } from './graph';
import { buildNetwork, createTaskSetter } from './network';
import type { Extent, Link, Network, Schedule, Step } from './types';

/** The fields that leave the graph as it is. */
type TaskChanges = Partial<Omit<Task, 'id' | 'parentId' | 'isActive' | 'spanKind'>>;
type LinkChanges = Partial<Pick<Dependency, 'type' | 'lagDays' | 'isElapsed'>>;

/**
 * A private copy of a project's network, for what-if calculations. A change takes effect at the next calculation, and
 * each calculation overwrites the tasks of `network` and of every schedule that this scenario returned.
 */
export interface Scenario {
  readonly network: Network;
  updateTask(taskIndex: number, changes: TaskChanges): void;
  /** `link` must be one of `network.graph.incomingLinks`. */
  updateLink(link: Link, changes: LinkChanges): void;
  /**
   * Sets the work left on a task that has a duration and is unstarted or has stored remaining work. It allocates
   * nothing, and `toProject` does not see it.
   */
  setRemainingMinutes(taskIndex: number, minutes: number): void;
  calculate(): Schedule;
  /** Runs the forward pass alone, so ALAP tasks stay early and float is stale. */
  calculateEarlyDates(): Extent;
  /** Calculates one of `network.graph.steps`, after all those before it. An ALAP task moves to `alapStartInstant`. */
  calculateStep(step: Step, alapStartInstant?: Instant): void;
  /** Calculates `steps`, which must be in dependency order. The other steps keep their last results. */
  calculateSteps(steps: readonly Step[]): void;
  /** Returns the project with the changes of `updateTask` and `updateLink`. */
  toProject(): Project;
}

export function createScenario(project: Project): Scenario {
  const network = buildNetwork(project, buildGraph(project));
  const { tasks, graph } = network;
  const setTask = createTaskSetter(project);
  const changedDependencies = new Map<string, Dependency>();
  const entryStepIndexes = new Array<number>(tasks.length).fill(0);
  graph.steps.forEach(({ kind, taskIndex }, stepIndex) => {
    if (kind !== 'roll-up') entryStepIndexes[taskIndex] = stepIndex;
  });
  // The steps before this one hold the early dates of the current fields, so `calculateEarlyDates` can skip them.
  let firstStaleStep = 0;

  function updateTask(taskIndex: number, changes: TaskChanges): void {
    const node = tasks[taskIndex];
    setTask(node, { ...node.task, ...changes });
    firstStaleStep = Math.min(firstStaleStep, entryStepIndexes[taskIndex]);
  }

  return {
    network,
    updateTask,
    updateLink(link, changes) {
      const dependency = { ...link.dependency, ...changes };
      changedDependencies.set(dependency.id, dependency);
      firstStaleStep = 0;
      Object.assign(
        link,
        createLink(dependency, link.predecessorIndex, link.successorIndex, getMinutesPerDay(project)),
      );
    },
    setRemainingMinutes(taskIndex, minutes) {
      tasks[taskIndex].remainingMinutes = minutes;
      firstStaleStep = 0;
    },
    calculate() {
      // The last calculation replaced their durations with their spans.
      for (const taskIndex of graph.spanningIndexes) updateTask(taskIndex, {});
      firstStaleStep = 0;
      return completeSchedule(network, project);
    },
    calculateEarlyDates() {
      const extent = runForwardPass(network, firstStaleStep);
      firstStaleStep = graph.steps.length;
      return extent;
    },
    calculateStep(step, alapStartInstant) {
      const node = tasks[step.taskIndex];
      firstStaleStep = 0;
      if (alapStartInstant !== undefined) node.alapOffset = node.timing.axis.toOffset(alapStartInstant);
      runForwardStep(network, step);
      node.alapOffset = null;
    },
    calculateSteps(steps) {
      firstStaleStep = 0;
      for (let index = 0, count = steps.length; index < count; index++) runForwardStep(network, steps[index]);
    },
    toProject: () => ({
      ...project,
      tasks: tasks.map(({ task }) => task),
      dependencies: project.dependencies.map((dependency) => changedDependencies.get(dependency.id) ?? dependency),
    }),
  };
}
