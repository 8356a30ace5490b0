import type { ReactNode } from 'react';

import { setLevelingDelays } from '@/lib/edits/leveling';
import type { LevelingResult } from '@/lib/leveling/level-project';
import type { LevelingOptions } from '@/lib/leveling/types';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { useRecordEditor } from '../navigation/use-record-editor';
import { LevelingOptionsFields } from './LevelingOptionsFields';
import { LevelingResultList } from './LevelingResultList';
import { useLevelingPreview, type LevelingPreview } from './use-leveling-preview';

interface LevelingPageProps {
  options: LevelingOptions;
  onChangeOptions(options: LevelingOptions): void;
}

function PreviewBody({ preview, options }: { preview: LevelingPreview; options: LevelingOptions }): ReactNode {
  if (preview.status === 'ready') return <LevelingResultList result={preview.result} options={options} />;
  if (preview.status === 'running') {
    return <LoadingState label="Looking for the best order" progress={preview.progress} onCancel={preview.cancel} />;
  }
  const isFailed = preview.status === 'failed';
  return (
    <EmptyState
      icon={isFailed ? 'alert-circle-outline' : 'pause-circle-outline'}
      tone={isFailed ? 'red' : 'neutral'}
      title={isFailed ? 'This plan could not be leveled' : 'Preview cancelled'}
      message="Your plan has not changed."
    >
      <Button label="Try again" variant="secondary" onPress={preview.retry} />
    </EmptyState>
  );
}

export function LevelingPage({ options, onChangeOptions }: LevelingPageProps): ReactNode {
  const preview = useLevelingPreview(useProject(), options);
  const { applyAndClose } = useRecordEditor(false);

  function applyResult({ project, moves }: LevelingResult): void {
    const delayDays = project.tasks.map(({ levelingDelayDays }) => levelingDelayDays);
    const successMessage = `Leveling moved ${formatCount(moves.length, 'task')}`;
    applyAndClose('level resources', (savedProject) => setLevelingDelays(savedProject, delayDays), successMessage);
  }

  const canApply = preview.status === 'ready' && preview.result.moves.length > 0;
  return (
    <Screen
      header={<Header title="Level resources" leaveButton="close" />}
      footer={
        canApply && <Button label="Apply leveling" icon="checkmark" onPress={() => applyResult(preview.result)} />
      }
    >
      <LevelingOptionsFields options={options} onChange={onChangeOptions} />
      <PreviewBody preview={preview} options={options} />
    </Screen>
  );
}
