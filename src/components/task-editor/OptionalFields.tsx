import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TaskTexts } from '@/lib/edits/task-texts';
import type { Task } from '@/lib/model/types';
import { useProject } from '@/state/project-context';

import { Icon } from '../common/Icon';
import { InputRow } from '../common/InputRow';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { DurationRangeRows } from './DurationRangeRows';
import { PinRow } from './PinRow';
import type { TaskForm } from './use-task-form';
import { WorksOnRow } from './WorksOnRow';

/** A price is negative for a credit, and the decimal pads have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface OptionalFieldsProps {
  savedTask: Task;
  form: TaskForm;
  isExpanded: boolean;
  onExpand(): void;
}

/** The fields that most tasks leave unused. Those in use always show, and "More options" adds the rest. */
export function OptionalFields({ savedTask, form, isExpanded, onExpand }: OptionalFieldsProps): ReactNode {
  const { values, texts, fieldErrors, changeSchedule } = form;
  const { calendars, currency, resources } = useProject();
  // A row that was in use stays after it is switched off, so that the tapped control stays mounted.
  const [openedTask] = useState(savedTask);
  const isInUse = (isSet: (task: Task) => boolean): boolean => [openedTask, values].some(isSet);
  const bindText = (field: keyof TaskTexts) => ({
    value: texts[field],
    error: fieldErrors[field],
    onChangeText: (text: string) => form.changeText({ [field]: text }),
  });

  const isTask = values.type === 'task';
  const hasResourceCalendars = resources.some(({ calendar }) => calendar !== null);
  const hasActualCost = isInUse(({ actualFixedCost }) => actualFixedCost !== null) || texts.actualFixedCost !== '';
  const hasPrice = isInUse(({ fixedCost }) => fixedCost !== 0) || texts.fixedCost !== '' || hasActualCost;

  return (
    <>
      {(isExpanded ||
        (isTask && calendars.length > 1) ||
        isInUse((task) => task.isElapsed || task.calendarId !== null)) && <WorksOnRow form={form} />}
      {isTask && hasResourceCalendars && (isExpanded || isInUse((task) => task.ignoresResourceCalendars)) && (
        <SwitchRow
          title="Ignores days off"
          subtitle="Its resources’ calendars do not move it"
          icon="people-outline"
          isOn={values.ignoresResourceCalendars}
          onChange={(ignoresResourceCalendars) => changeSchedule({ ignoresResourceCalendars })}
        />
      )}
      {(isExpanded || hasPrice) && (
        <InputRow
          label="Price"
          subtitle="A fixed cost"
          icon="pricetag-outline"
          unit={currency}
          placeholder="0"
          keyboardType={SIGNED_KEYBOARD_TYPE}
          {...bindText('fixedCost')}
        />
      )}
      {hasPrice && (
        <InputRow
          label="Actual cost"
          subtitle="Spent so far"
          icon="wallet-outline"
          unit={currency}
          placeholder="Not set"
          keyboardType="decimal-pad"
          {...bindText('actualFixedCost')}
        />
      )}
      {((isExpanded && values.actualStart === null) || isInUse((task) => task.pinnedDates !== null)) && (
        <PinRow savedTask={savedTask} form={form} />
      )}
      {((isExpanded && isTask) || isInUse((task) => task.spanKind !== null)) && (
        <SwitchRow
          title={openedTask.spanKind === 'parent' ? 'Spans its summary' : 'Spans its links'}
          subtitle="Lasts as long as other work, like site hire"
          icon="swap-horizontal-outline"
          isOn={values.spanKind !== null}
          onChange={(isOn) => changeSchedule({ spanKind: isOn ? (openedTask.spanKind ?? 'links') : null })}
        />
      )}
      {(isExpanded || isInUse((task) => !task.isActive)) && (
        <SwitchRow
          title="Inactive"
          subtitle="Kept, but left out of dates and cost"
          icon="eye-off-outline"
          isOn={!values.isActive}
          onChange={(isInactive) => changeSchedule({ isActive: !isInactive })}
        />
      )}
      {isTask && (isExpanded || isInUse((task) => task.durationRange !== null)) && <DurationRangeRows form={form} />}
      {(isExpanded || isInUse((task) => task.code !== null)) && (
        <InputRow
          label="Code"
          icon="barcode-outline"
          placeholder="None"
          autoCapitalize="characters"
          autoCorrect={false}
          {...bindText('code')}
        />
      )}
      {!isExpanded && (
        <ListRow
          title="More options"
          titleColor="textSecondary"
          icon="options-outline"
          accessibilityHint="Shows calendar, price, pin, code and custom fields"
          accessory={<Icon name="chevron-down" size={17} color="textSecondary" />}
          onPress={onExpand}
        />
      )}
    </>
  );
}
