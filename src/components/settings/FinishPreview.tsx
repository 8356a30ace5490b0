import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tryEdit } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { applyProjectSettings, type ProjectSettingsForm } from '@/lib/settings/project-settings-form';
import { useDisplayFormat } from '@/state/hooks';

import { AppText } from '../common/AppText';

/** Says where the unsaved settings would put the project finish. It gives dates, as the two calendars count days differently. */
export function FinishPreview({ project, form }: { project: Project; form: ProjectSettingsForm }): ReactNode {
  const { formatDay } = useDisplayFormat();
  const { start, workingDays, hoursPerDayText, weekdayHoursTexts, specialDays } = form;
  // The name and currency are left out, so that typing a name does not reschedule a large plan.
  const result = useMemo(() => {
    const { name, currency } = project;
    const scheduleForm = { name, currency, start, workingDays, hoursPerDayText, weekdayHoursTexts, specialDays };
    return tryEdit(project, (current) => applyProjectSettings(current, scheduleForm));
  }, [project, start, workingDays, hoursPerDayText, weekdayHoursTexts, specialDays]);

  if (project.tasks.length === 0) return null;
  const savedDay = getSchedule(project).finishDay;
  const finishDay = result.ok ? result.schedule.finishDay : savedDay;
  if (finishDay === savedDay) {
    return (
      <AppText variant="caption" color="textSecondary" isCompact style={styles.text}>
        {`Project finishes ${formatDay(savedDay)}`}
      </AppText>
    );
  }
  return (
    <AppText variant="captionStrong" color={finishDay > savedDay ? 'amber' : 'green'} isCompact style={styles.text}>
      {`Finish moves from ${formatDay(savedDay)} to ${formatDay(finishDay)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
