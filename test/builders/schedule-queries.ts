import { toDays } from '@/lib/calendar/durations';
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { getTaskIndex } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { getFreeFloatMinutes, getSchedule } from '@/lib/schedule/calculate-schedule';
import type { ScheduledTask } from '@/lib/schedule/types';

export function getScheduledTask(project: Project, taskId: string): ScheduledTask {
  return getSchedule(project).tasks[getTaskIndex(project, taskId)];
}

export function getDates(project: Project, taskId: string): [start: string, finish: string] {
  const { startDay, finishDay } = getScheduledTask(project, taskId);
  return [toIsoDate(startDay), toIsoDate(finishDay)];
}

export function getFloatDays(project: Project, taskId: string): { total: number | null; free: number | null } {
  const { totalFloatMinutes, index } = getScheduledTask(project, taskId);
  const freeFloatMinutes = getFreeFloatMinutes(project)[index];
  const convertToDays = (minutes: number | null) => (minutes === null ? null : toDays(project, minutes));
  return { total: convertToDays(totalFloatMinutes), free: convertToDays(freeFloatMinutes) };
}
