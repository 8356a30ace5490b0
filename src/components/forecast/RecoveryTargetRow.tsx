import { useState, type ReactNode } from 'react';

import { toEpochDay, toIsoDate, type EpochDay } from '@/lib/calendar/epoch-day';
import type { TargetDate } from '@/lib/forecast/target-dates';
import { useDisplayFormat } from '@/state/hooks';

import { DatePicker } from '../common/DatePicker';
import { ListRow } from '../common/ListRow';
import { MenuSheet } from '../common/MenuSheet';

interface RecoveryTargetRowProps {
  targets: TargetDate[];
  targetDay: EpochDay | null;
  /** The day that the picker opens on while there is no target. */
  finishDay: EpochDay;
  isMilestone: boolean;
  onChange(day: EpochDay): void;
}

export function RecoveryTargetRow(props: RecoveryTargetRowProps): ReactNode {
  const { targets, targetDay, finishDay, isMilestone, onChange } = props;
  const format = useDisplayFormat();
  const [openChooser, setOpenChooser] = useState<'menu' | 'date' | null>(null);
  const labels = { baseline: 'Baseline', due: isMilestone ? 'Deadline' : 'Finish by' };
  const chosenTarget = targets.find(({ day }) => day === targetDay);
  const dayText = targetDay === null ? 'Choose a date' : format.formatDay(targetDay);
  return (
    <>
      <ListRow
        title="Aiming for"
        icon="locate-outline"
        value={chosenTarget === undefined ? dayText : `${labels[chosenTarget.kind]} · ${dayText}`}
        hasChoices
        onPress={() => setOpenChooser(targets.length > 0 ? 'menu' : 'date')}
      />
      {openChooser === 'menu' && (
        <MenuSheet
          title="Aiming for"
          items={[
            ...targets.map((target) => ({
              label: labels[target.kind],
              subtitle: format.formatDay(target.day),
              isChecked: target === chosenTarget,
              onPress: () => onChange(target.day),
            })),
            { label: 'Another date', isChecked: chosenTarget === undefined, onPress: () => setOpenChooser('date') },
          ]}
          onClose={() => setOpenChooser((chooser) => (chooser === 'menu' ? null : chooser))}
        />
      )}
      {openChooser === 'date' && (
        <DatePicker
          title="Aiming for"
          value={toIsoDate(targetDay ?? finishDay)}
          onSelect={(date) => onChange(toEpochDay(date))}
          onClose={() => setOpenChooser(null)}
        />
      )}
    </>
  );
}
