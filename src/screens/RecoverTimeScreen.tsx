import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { MilestoneChoiceRow } from '@/components/forecast/MilestoneChoiceRow';
import { NothingToForecast } from '@/components/forecast/NothingToForecast';
import { RecoveryBody } from '@/components/forecast/RecoveryBody';
import { ImpactPreview } from '@/components/impact/ImpactPreview';
import { useRecordEditor } from '@/components/navigation/use-record-editor';
import { applyCuts, type DurationCut } from '@/lib/forecast/duration-cuts';
import { findOpenMilestoneIndex, hasUnfinishedWork } from '@/lib/forecast/target-dates';
import type { Project } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

const NO_CUTS: DurationCut[] = [];

export function RecoverTimeScreen(): ReactNode {
  const project = useProject();
  const today = useToday();
  const [milestoneId, setMilestoneId] = useState<string | null>(null);
  // Cuts belong to the project that they were tried on, so Apply and Undo both clear them.
  const [trial, setTrial] = useState<{ project: Project; cuts: DurationCut[] } | null>(null);
  const cuts = trial?.project === project ? trial.cuts : NO_CUTS;
  const { applyAndClose } = useRecordEditor(cuts.length > 0);
  const milestoneIndex = findOpenMilestoneIndex(project, milestoneId);
  const cutProject = applyCuts(project, cuts, today);

  function saveCuts(): void {
    const successMessage = `Shortened ${formatCount(cuts.length, 'task')}`;
    applyAndClose('recover time', (savedProject) => applyCuts(savedProject, cuts, today), successMessage);
  }

  return (
    <Screen
      header={<Header title="Recover time" leaveButton="close" />}
      footer={
        cuts.length > 0 && (
          <>
            <Card style={styles.preview}>
              <ImpactPreview project={project} editedProject={cutProject} />
            </Card>
            <Button label={`Apply ${formatCount(cuts.length, 'change')}`} icon="checkmark" onPress={saveCuts} />
          </>
        )
      }
    >
      {hasUnfinishedWork(project) ? (
        <RecoveryBody
          // The options refer to tasks by index, so they reset when the indexes may have changed.
          key={`${milestoneIndex} ${project.tasks.length}`}
          milestoneIndex={milestoneIndex}
          cuts={cuts}
          cutProject={cutProject}
          onChangeCuts={(newCuts) => setTrial({ project, cuts: newCuts })}
        >
          <MilestoneChoiceRow milestoneId={milestoneIndex === null ? null : milestoneId} onChange={setMilestoneId} />
        </RecoveryBody>
      ) : (
        <NothingToForecast />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { paddingVertical: spacing.xs } });
