import { toEpochDay } from '../../calendar/epoch-day';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Cycle, ScheduledTask } from '../../schedule/types';
import type { DisplayFormat } from '../../text/display-format';
import { CONSTRAINT_LABELS } from '../../text/labels';
import { formatDays, formatNameList } from '../../text/quantities';
import type { Overload } from '../resource-load';
import type { ConstraintConflict, Diagnostic } from './types';

export interface DiagnosticText {
  title: string;
  detail: string;
}

const MAX_CYCLE_NAME_COUNT = 8;
const MIN_SHOWN_DAYS = 0.01;

function describeCycle(project: Project, { taskIndexes, ignoredLink }: Cycle): string {
  const names = formatNameList(
    taskIndexes.map((index) => project.tasks[index].name),
    MAX_CYCLE_NAME_COUNT,
  );
  const { predecessor, successor } = ignoredLink;
  return `The links of ${names} form a loop, so the one from ${predecessor.task.name} to ${successor.task.name} is ignored`;
}

function describeCause({ cause, node }: ConstraintConflict, overrun: string): string {
  switch (cause.kind) {
    case 'link':
      return `${cause.predecessor.task.name} ${cause.isFromFinish ? 'ends' : 'starts'} ${overrun} too late`;
    case 'child':
      return `${cause.child.task.name} ends ${overrun} too late`;
    case 'constraint': {
      const constraint = cause.owner === node ? 'its constraint' : `the constraint on ${cause.owner.task.name}`;
      return `${constraint} makes it ${overrun} late`;
    }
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
  const { constraintType, constraintDate, deadline } = conflict.node.task;
  const [label, date] =
    conflict.limit === 'deadline' ? ['The deadline is', deadline] : [CONSTRAINT_LABELS[constraintType], constraintDate];
  const overrunDays = Math.max(MIN_SHOWN_DAYS, getSchedule(project).workingTime.toDays(conflict.overrunMinutes));
  return `${label} ${format.formatDay(toEpochDay(date!))}, but ${describeCause(conflict, formatDays(overrunDays))}`;
}

function describeOverload(overload: Overload, format: DisplayFormat): DiagnosticText {
  const { resource, startDay, finishDay, peakUnits } = overload;
  const units = `${format.formatNumber(peakUnits)} needed, ${format.formatNumber(resource.maxUnits)} available`;
  return { title: `${resource.name} overloaded`, detail: `${format.formatDayRange(startDay, finishDay)} · ${units}` };
}

function describeFutureActual(project: Project, { task }: ScheduledTask, format: DisplayFormat): string {
  const day = format.formatDay(toEpochDay(task.actualFinish ?? task.actualStart!));
  const limit = project.statusDate === null ? 'which is in the future' : 'after the status date';
  return `${task.actualFinish === null ? 'Started' : 'Finished'} ${day}, ${limit}`;
}

export function describeDiagnostic(project: Project, diagnostic: Diagnostic, format: DisplayFormat): DiagnosticText {
  if (diagnostic.code === 'resource-overload') return describeOverload(diagnostic.overload, format);
  const title = diagnostic.node.task.name;
  switch (diagnostic.code) {
    case 'dependency-cycle':
      return { title, detail: describeCycle(project, diagnostic.cycle) };
    case 'constraint-conflict':
      return { title, detail: describeConflict(project, diagnostic, format) };
    case 'actual-after-status-date':
      return { title, detail: describeFutureActual(project, diagnostic.node, format) };
    case 'unlinked-task':
      return { title, detail: 'Not linked to any other task, so a delay here would not show' };
  }
}
