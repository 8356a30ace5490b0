import { toDays } from '../../calendar/durations';
import { getEarlierDate, getLaterDate, removeTime } from '../../calendar/epoch-day';
import { toFinishInstant } from '../../calendar/instant';
import { mapInBatches, type Job } from '../../jobs/job';
import type { Project, Task } from '../../model/types';
import { createScenario, type Scenario } from '../../schedule/scenario';
import type { ScheduledTask } from '../../schedule/types';
import { toSupportedDate } from './draft-dates';
import { LAG_RANGE } from './normalize-dependencies';
import type { ValueRepairs } from './value-repairs';

function lacksActualDate({ percentComplete, actualStart, actualFinish }: Task): boolean {
  return (percentComplete > 0 && actualStart === null) || (percentComplete === 100 && actualFinish === null);
}

/** Takes the missing actual dates from the dates that the task has with only its known actual start. */
function fillActualDates(scenario: Scenario, node: ScheduledTask): void {
  const { percentComplete, actualFinish } = node.task;
  const { workingTime } = node.timing;
  let actualStart = node.task.actualStart ?? toSupportedDate(node.startDay);
  if (actualFinish !== null && node.task.actualStart === null) {
    const startOffset = workingTime.toOffset(toFinishInstant(actualFinish)) - node.durationMinutes;
    actualStart = getEarlierDate(removeTime(actualFinish), toSupportedDate(workingTime.getStartDay(startOffset)));
  }
  const calculatedFinish = getLaterDate(removeTime(actualStart), toSupportedDate(node.finishDay));
  scenario.updateTask(node.index, {
    actualStart,
    actualFinish: actualFinish ?? (percentComplete === 100 ? calculatedFinish : null),
  });
}

/** Sets the values that need calculated dates: percent lags, and the actual dates of undated progress. */
export function* resolveCalculatedValues(
  project: Project,
  lagPercents: Map<string, number>,
  repairs: ValueRepairs,
): Job<Project> {
  if (lagPercents.size === 0 && !project.tasks.some(lacksActualDate)) return project;
  const scenario = createScenario(project);
  const { tasks, graph } = scenario.network;
  yield* mapInBatches(graph.steps, (step) => {
    const node = tasks[step.taskIndex];
    for (const link of step.kind === 'roll-up' ? [] : node.incomingLinks) {
      const percent = lagPercents.get(link.dependency.id);
      if (percent === undefined) continue;
      const { durationMinutes, task } = tasks[link.predecessorIndex];
      const lagDays = toDays(project, Math.round((durationMinutes * percent) / 100), task.isElapsed);
      scenario.updateLink(link, {
        lagDays: repairs.repairNumber(lagDays, LAG_RANGE, node.task.name),
        isElapsed: task.isElapsed,
      });
    }
    const { percentComplete, actualFinish } = node.task;
    if (!lacksActualDate(node.task)) return scenario.calculateStep(step);
    scenario.updateTask(node.index, { percentComplete: 0, actualFinish: null });
    scenario.calculateStep(step);
    scenario.updateTask(node.index, { percentComplete, actualFinish });
    fillActualDates(scenario, node);
    scenario.calculateStep(step);
  });
  return scenario.toProject();
}
