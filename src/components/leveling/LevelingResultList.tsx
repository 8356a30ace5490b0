import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Overload } from '@/lib/analysis/resource-load';
import { toDays } from '@/lib/calendar/durations';
import type { LevelingResult } from '@/lib/leveling/level-project';
import type { TaskMove } from '@/lib/leveling/leveling-goal';
import { describeOverloadCause } from '@/lib/leveling/overload-cause';
import type { LevelingOptions } from '@/lib/leveling/types';
import { formatShortLength } from '@/lib/text/format-duration';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { spacing } from '@/theme';

import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { VirtualList } from '../common/VirtualList';
import { describeOverload, getOverloadKey } from '../load/load-text';
import { openProjectScreen } from '../navigation/routes';
import { LevelingSummary } from './LevelingSummary';

const NO_MOVE_NOTICES = {
  'within-float': { title: 'The float is not enough', message: 'Let the finish date move, or change the assignments.' },
  'finish-may-move': {
    title: 'Moving tasks does not help',
    message: 'Lower the units, raise the max units or give the work to another resource.',
  },
};

interface LevelingResultListProps {
  result: LevelingResult;
  options: LevelingOptions;
}

/** The outcome, the remaining overloads with their causes, and every task that would move. */
export function LevelingResultList({ result, options }: LevelingResultListProps): ReactNode {
  const format = useDisplayFormat();
  const today = useToday();
  const { project, moves, remainingOverloads } = result;
  const getRank = ({ resource }: Overload): number => (resource.id === options.resourceId ? 0 : 1);

  function renderMove({ item: { before, after } }: { item: TaskMove }): ReactElement {
    const shiftDays = toDays(project, after.timing.workingTime.countMinutes(before.startInstant, after.startInstant));
    const isDelayed = after.task.levelingDelayDays > before.task.levelingDelayDays;
    const dates = [before, after].map(({ startDay, finishDay }) => format.formatShortDayRange(startDay, finishDay));
    return (
      <ListRow
        title={after.task.name}
        subtitle={`${dates.join(' → ')}${isDelayed || shiftDays < 0 ? '' : ' · follows a link'}`}
        value={`${shiftDays > 0 ? '+' : ''}${formatShortLength(project, shiftDays)}`}
      />
    );
  }

  const header = (
    <>
      {moves.length > 0 ? (
        <LevelingSummary result={result} />
      ) : (
        <View style={styles.notice}>
          <Notice tone="amber" icon="warning" {...NO_MOVE_NOTICES[options.mode]} />
        </View>
      )}
      {remainingOverloads.length > 0 && (
        <SectionHeader title="Overloads that stay" detail={format.formatNumber(remainingOverloads.length)} />
      )}
      <PagedRows
        items={[...remainingOverloads].sort((first, second) => getRank(first) - getRank(second))}
        renderRow={(overload) => (
          <ListRow
            key={getOverloadKey(overload)}
            title={overload.resource.name}
            subtitle={`${describeOverload(overload, format)}\n${describeOverloadCause(project, today, overload, options)}`}
            icon="alert-circle"
            iconColor="red"
            hasChevron
            onPress={() => openProjectScreen(project.id, `resource/${overload.resource.id}`)}
          />
        )}
      />
      {moves.length > 0 && <SectionHeader title="Tasks that move" detail={format.formatNumber(moves.length)} />}
    </>
  );
  return (
    <VirtualList
      data={moves}
      renderItem={renderMove}
      keyExtractor={({ after }) => after.task.id}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
