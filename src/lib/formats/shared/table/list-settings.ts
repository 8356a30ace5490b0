import { toEpochDay } from '../../../calendar/epoch-day';
import { toStoredDate } from '../../../calendar/instant';
import { DEFAULT_SCHEDULE_OPTIONS, getActiveBaseline } from '../../../model/records';
import type { Project, ScheduleOptions } from '../../../model/types';
import { getStatusInstant } from '../../../schedule/reference-date';
import { toDateCell, type OutputCell } from './output-table';
import { DEFAULT_BASELINE_NAME, SETTING_LABELS, type Setting } from './setting-columns';

function toStatusDateCell(project: Project): OutputCell {
  const instant = getStatusInstant(project);
  return instant === null ? null : toDateCell(toStoredDate(instant, toEpochDay(project.statusDate!)));
}

/** Returns all scheduling options, or none when each has its default. */
function listScheduleOptions({ options }: Project): Setting[] {
  const names = Object.keys(options) as (keyof ScheduleOptions)[];
  if (names.every((name) => options[name] === DEFAULT_SCHEDULE_OPTIONS[name])) return [];
  return names.map((name) => {
    const value = options[name];
    return [SETTING_LABELS[name], typeof value === 'string' ? value : value ? 'Yes' : 'No'];
  });
}

/** Returns the settings that most projects do not have, without those that `project` leaves at their defaults. */
export function listOptionalSettings(project: Project): Setting[] {
  const baselineName = getActiveBaseline(project)?.name;
  const settings: Setting[] = [
    [SETTING_LABELS.statusDate, toStatusDateCell(project)],
    [SETTING_LABELS.finishBy, toDateCell(project.finishBy)],
    [SETTING_LABELS.baselineName, baselineName === DEFAULT_BASELINE_NAME ? null : (baselineName ?? null)],
    ...listScheduleOptions(project),
  ];
  return settings.filter(([, value]) => value !== null);
}
