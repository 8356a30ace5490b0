import { mapInBatches, type Job } from '../../jobs/job';
import type { Dependency, Project, Task } from '../../model/types';
import { buildNetwork } from '../../schedule/network';
import type { Link, Network, ScheduledTask, Step } from '../../schedule/types';

/** Changes a private network, so that later steps are calculated from the changed values. */
export interface NetworkEditor {
  network: Network;
  updateTask(node: ScheduledTask, fields: Partial<Task>): void;
  setLagDays(link: Link, lagDays: number): void;
}

/**
 * Calls `visitStep` for each step of `project` in dependency order, and returns the project with the changes that it
 * made. `visitStep` must end by running the forward pass for its step.
 */
export function* rewriteProject(
  project: Project,
  visitStep: (editor: NetworkEditor, step: Step) => void,
): Job<Project> {
  const network = buildNetwork(project);
  yield 0;
  const changedDependencies = new Map<string, Dependency>();
  const editor: NetworkEditor = {
    network,
    updateTask(node, fields) {
      node.task = { ...node.task, ...fields };
      node.durationMinutes = network.workingTime.toMinutes(node.task.durationDays);
    },
    setLagDays(link, lagDays) {
      link.dependency = { ...link.dependency, lagDays };
      link.lagMinutes = network.workingTime.toMinutes(lagDays);
      changedDependencies.set(link.dependency.id, link.dependency);
    },
  };
  yield* mapInBatches(network.steps, (step) => visitStep(editor, step));
  return {
    ...project,
    tasks: network.tasks.map(({ task }) => task),
    dependencies: project.dependencies.map((dependency) => changedDependencies.get(dependency.id) ?? dependency),
  };
}
