import type { Baseline, BaselineTask, Project } from '../model/types';

/** Returns the baselines of `project` with the entries of each replaced by `mapEntries`. */
export function mapBaselineEntries(
  { baselines }: Project,
  mapEntries: (entries: BaselineTask[]) => BaselineTask[],
): Baseline[] {
  return baselines.map((baseline) => ({ ...baseline, tasks: mapEntries(baseline.tasks) }));
}
