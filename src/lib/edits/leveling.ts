import type { Project } from '../model/types';

/** Sets `levelingDelayDays` of every task from `delayDays`, which is indexed by task index. */
export function setLevelingDelays(project: Project, delayDays: readonly number[]): Project {
  const tasks = project.tasks.map((task, index) =>
    task.levelingDelayDays === delayDays[index] ? task : { ...task, levelingDelayDays: delayDays[index] },
  );
  return tasks.every((task, index) => task === project.tasks[index]) ? project : { ...project, tasks };
}

export function clearLeveling(project: Project): Project {
  return setLevelingDelays(project, new Array<number>(project.tasks.length).fill(0));
}

/** Counts the tasks that a leveling delay affects. The delay of started work has no effect. */
export function countLeveledTasks({ tasks }: Project): number {
  return tasks.filter(({ levelingDelayDays, actualStart }) => levelingDelayDays > 0 && actualStart === null).length;
}
