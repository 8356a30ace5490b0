import { toDays } from '../../calendar/durations';
import { toEpochDay } from '../../calendar/epoch-day';
import type { Project } from '../../model/types';
import type { Cycle, Link, ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { formatLength } from '../../text/format-duration';
import { CONSTRAINT_LABELS } from '../../text/labels';
import { formatNameList } from '../../text/quantities';
import { formatLoad, type Overload } from '../resource-load';
import type { ConstraintConflict, Diagnostic } from './types';

export interface DiagnosticText {
  title: string;
  detail: string;
}

const MAX_CYCLE_NAME_COUNT = 8;

function describeCycle(project: Project, { taskIndexes, ignoredLink }: Cycle): string {
  const names = formatNameList(
    taskIndexes.map((index) => project.tasks[index].name),
    MAX_CYCLE_NAME_COUNT,
  );
  const predecessor = project.tasks[ignoredLink.predecessorIndex];
  const successor = project.tasks[ignoredLink.successorIndex];
  return `The links of ${names} form a loop, so the one from ${predecessor.name} to ${successor.name} is ignored`;
}

function describeCause(project: Project, { cause, node }: ConstraintConflict, overrun: string): string {
  switch (cause.kind) {
    case 'link':
      return `${project.tasks[cause.predecessorIndex].name} ${cause.isFromFinish ? 'ends' : 'starts'} ${overrun} too late`;
    case 'child':
      return `${cause.child.task.name} ends ${overrun} too late`;
    case 'constraint': {
      const constraint = cause.owner === node ? 'its constraint' : `the constraint on ${cause.owner.task.name}`;
      return `${constraint} makes it ${overrun} late`;
    }
    case 'pinned':
      return `the pin on ${cause.owner === node ? 'it' : cause.owner.task.name} makes it ${overrun} late`;
    case 'remaining-work':
      return `the work left makes it ${overrun} late`;
    case 'span':
      return `the tasks that it spans make it ${overrun} late`;
    case 'project-start':
      return `the project starts ${overrun} too late for it`;
    case 'status-date':
      return `the work left at the status date makes it ${overrun} late`;
    case 'leveling':
      return `its leveling delay makes it ${overrun} late`;
    case 'alap':
      return `starting as late as possible makes it ${overrun} late`;
    case 'actual':
      return `its actual start and duration make it ${overrun} late`;
  }
}

function describeConflict(project: Project, conflict: ConstraintConflict, format: DisplayFormat): string {
  const { limit, node, overrunDays } = conflict;
  const day = format.formatDay(toEpochDay(limit.date));
  const overrun = formatLength(project, Math.max(toDays(project, 1), overrunDays));
  if (limit.type === 'finish-by') return `Finish by ${day}, but ${node.task.name} ends ${overrun} too late`;
  const label = limit.type === 'deadline' ? 'The deadline is' : CONSTRAINT_LABELS[limit.type];
  return `${label} ${day}, but ${describeCause(project, conflict, overrun)}`;
}

function describeBrokenLink({ tasks }: Project, { predecessorIndex, isToFinish }: Link): string {
  return `Pinned to ${isToFinish ? 'end' : 'start'} earlier than its link from ${tasks[predecessorIndex].name} allows`;
}

function describeOverload(overload: Overload, format: DisplayFormat): DiagnosticText {
  const { resource, startDay, finishDay, peakUnits } = overload;
  const { needed, available } = formatLoad(peakUnits, resource.maxUnits, format);
  const units = `${needed} needed, ${available} available`;
  return { title: `${resource.name} overloaded`, detail: `${format.formatDayRange(startDay, finishDay)} · ${units}` };
}

function describeFutureActual(project: Project, { task }: ScheduledTask, format: DisplayFormat): string {
  const day = format.formatDay(toEpochDay(task.actualFinish ?? task.actualStart!));
  const limit = project.statusDate === null ? 'which is in the future' : 'after the status date';
  return `${task.actualFinish === null ? 'Started' : 'Finished'} ${day}, ${limit}`;
}

export function describeDiagnostic(project: Project, diagnostic: Diagnostic, format: DisplayFormat): DiagnosticText {
  if (diagnostic.code === 'resource-overload') return describeOverload(diagnostic.overload, format);
  const isFinishBy = diagnostic.code === 'constraint-conflict' && diagnostic.limit.type === 'finish-by';
  const title = isFinishBy ? 'Project finish' : diagnostic.node.task.name;
  switch (diagnostic.code) {
    case 'dependency-cycle':
      return { title, detail: describeCycle(project, diagnostic.cycle) };
    case 'constraint-conflict':
      return { title, detail: describeConflict(project, diagnostic, format) };
    case 'pin-breaks-link':
      return { title, detail: describeBrokenLink(project, diagnostic.link) };
    case 'no-shared-time':
      return {
        title,
        detail: `Its calendar shares no working time with ${diagnostic.resource.name}, so the task’s calendar is used`,
      };
    case 'actual-after-status-date':
      return { title, detail: describeFutureActual(project, diagnostic.node, format) };
    case 'unlinked-task':
      return { title, detail: 'Not linked to any other task, so a delay here would not show' };
  }
}
