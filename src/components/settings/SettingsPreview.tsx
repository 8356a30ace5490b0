import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCosts } from '@/lib/analysis/cost';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { tryEdit } from '@/lib/edits/try-edit';
import { applyProjectSettings, type ProjectSettingsForm } from '@/lib/settings/project-settings-form';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { AppText } from '../common/AppText';
import { ImpactPreview } from '../impact/ImpactPreview';

/**
 * Shows the effect of the unsaved settings on the finish and the cost. It gives dates, as calendars count days
 * differently.
 */
export function SettingsPreview({ form }: { form: ProjectSettingsForm }): ReactNode {
  const project = useProject();
  const { formatDay, formatMoney } = useDisplayFormat();
  const { start, finishBy, calendarId, calendars, options, hoursPerDayText } = form;
  // The name and currency are left out, so that typing a name does not reschedule a large plan.
  const result = useMemo(() => {
    const { name, currency } = project;
    const scheduleForm = { name, currency, start, finishBy, calendarId, calendars, options, hoursPerDayText };
    return tryEdit(project, (current) => applyProjectSettings(current, scheduleForm));
  }, [project, start, finishBy, calendarId, calendars, options, hoursPerDayText]);

  if (project.tasks.length === 0) return null;
  const changedProject = result.ok ? result.project : project;
  const { previousFinishDay, finishDay } = getEditImpact(project, changedProject);
  const [savedCost, cost] = [project, changedProject].map((version) => getCosts(version).projectCost);
  return (
    <>
      <ImpactPreview
        project={project}
        editedProject={changedProject}
        title={
          finishDay === previousFinishDay
            ? `Project finishes ${formatDay(finishDay)}`
            : `Finish moves from ${formatDay(previousFinishDay)} to ${formatDay(finishDay)}`
        }
      />
      {cost !== savedCost && (
        <AppText variant="captionStrong" color={cost > savedCost ? 'amber' : 'green'} isCompact style={styles.text}>
          {`Cost goes from ${formatMoney(savedCost, project.currency)} to ${formatMoney(cost, project.currency)}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In line with the preview's text, after its icon.
  text: { marginLeft: 32 },
});
