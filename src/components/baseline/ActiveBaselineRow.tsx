import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getNewBaselineName } from '@/lib/edits/baseline';
import { LIMITS } from '@/lib/model/limits';
import type { Baseline } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { MenuSheet } from '../common/MenuSheet';
import { Sheet } from '../common/Sheet';
import { BaselineNameSheet } from './BaselineNameSheet';
import { useBaselineActions } from './use-baseline-actions';

const ROW_HEIGHT = 63;

type Overlay = { kind: 'list' | 'new' } | { kind: 'menu' | 'rename'; baseline: Baseline };

/** The active baseline, which opens the list of all baselines with their actions. */
export function ActiveBaselineRow({ baseline: activeBaseline }: { baseline: Baseline }): ReactNode {
  const project = useProject();
  const { formatShortDay, formatMoney } = useDisplayFormat();
  const { saveBaseline, renameBaseline, activateBaseline, overwriteBaseline, deleteBaseline } = useBaselineActions();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { baselines } = project;
  const isFull = baselines.length >= LIMITS.baselineCount;

  function describeBaseline({ savedAt, tasks }: Baseline): string {
    const savedText = `Saved ${formatShortDay(toEpochDay(dayjs(savedAt).format('YYYY-MM-DD')))}`;
    const budget = tasks.reduce((total, { cost }) => total + cost, 0);
    return budget === 0 ? savedText : `${savedText} · budget ${formatMoney(budget, project.currency)}`;
  }

  return (
    <>
      <ListRow
        title={activeBaseline.name}
        subtitle={describeBaseline(activeBaseline)}
        icon="bookmark-outline"
        hasChevron
        accessibilityLabel={`Baselines: ${activeBaseline.name}, ${describeBaseline(activeBaseline)}`}
        onPress={() => setOverlay({ kind: 'list' })}
      />
      {overlay?.kind === 'list' && (
        <Sheet
          title="Baselines"
          subtitle={isFull ? `A project can have up to ${LIMITS.baselineCount}` : 'Tap one to measure against it'}
          contentHeight={baselines.length * ROW_HEIGHT}
          footer={
            <Button label="New baseline" icon="add" isDisabled={isFull} onPress={() => setOverlay({ kind: 'new' })} />
          }
          onClose={closeOverlay}
        >
          {baselines.map((baseline) => (
            <ListRow
              key={baseline.id}
              title={baseline.name}
              subtitle={describeBaseline(baseline)}
              role="radio"
              isChecked={baseline === activeBaseline}
              onPress={() => {
                closeOverlay();
                activateBaseline(baseline);
              }}
              trailingControl={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Actions for ${baseline.name}`}
                  color="textSecondary"
                  onPress={() => setOverlay({ kind: 'menu', baseline })}
                />
              }
            />
          ))}
        </Sheet>
      )}
      {overlay?.kind === 'menu' && (
        <MenuSheet
          title={overlay.baseline.name}
          subtitle={describeBaseline(overlay.baseline)}
          items={[
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setOverlay({ ...overlay, kind: 'rename' }) },
            {
              label: 'Overwrite',
              subtitle: 'With the current dates and costs',
              icon: 'refresh-outline',
              onPress: () => overwriteBaseline(overlay.baseline),
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteBaseline(overlay.baseline),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'new' && (
        <BaselineNameSheet
          title="New baseline"
          subtitle="Keeps the dates and costs as they are now"
          initialName={getNewBaselineName(project)}
          onSubmit={saveBaseline}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'rename' && (
        <BaselineNameSheet
          title="Rename baseline"
          initialName={overlay.baseline.name}
          onSubmit={(name) => renameBaseline(overlay.baseline, name)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
