import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listTaskEntries } from '@/lib/analysis/delay-log';
import type { ComparisonRow } from '@/lib/compare/comparison-sections';
import { getTaskIndex } from '@/lib/model/outline';
import type { Project, Task } from '@/lib/model/types';
import type { Revision } from '@/lib/revision/revision';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ChangeRow } from '../compare/ChangeRow';
import { ComparisonList } from '../compare/ComparisonList';
import { ShareComparisonButton } from '../compare/ShareComparisonButton';
import type { MatchSubject } from './MatchPages';

interface RevisionPageProps {
  fileName: string;
  file: Project;
  revision: Revision;
  matchCount: number;
  isCalculating: boolean;
  onOpenPage(page: 'matches' | 'conflicts'): void;
  onChooseMatch(subject: MatchSubject): void;
  onUse(): void;
}

const MATCH_HINT = 'Choose which task this is';

export function RevisionPage(props: RevisionPageProps): ReactNode {
  const { fileName, file, revision, matchCount, isCalculating, onOpenPage, onChooseMatch, onUse } = props;
  const { comparison, conflicts, keptTasks } = revision;
  const { before: local, after: revised } = comparison;
  const { formatNumber } = useDisplayFormat();
  const takenCount = conflicts.filter(({ usesFile }) => usesFile).length;
  const hasOtherCurrency =
    file.currency !== local.currency &&
    (file.resources.some(({ stdRate }) => stdRate > 0) || file.tasks.some(({ fixedCost }) => fixedCost !== 0));

  function describeKeptRecords({ id }: Task): string | null {
    if (keptTasks.some((task) => task.id === id)) return 'Stays as an inactive task, with its records';
    const entryCount = listTaskEntries(local, id).length;
    return entryCount === 0 ? null : `Your ${formatCount(entryCount, 'log entry is', 'log entries are')} kept`;
  }

  function renderRow(row: ComparisonRow): ReactElement {
    const { change } = row;
    if (change?.kind === 'removed') {
      const detail = describeKeptRecords(change.before) ?? row.detail;
      return (
        <ChangeRow
          row={{ ...row, detail }}
          accessibilityHint={MATCH_HINT}
          onPress={() => onChooseMatch({ side: 'local', task: change.before })}
        />
      );
    }
    if (change?.kind !== 'added' && change?.kind !== 'renamed') return <ChangeRow row={row} />;
    // The revised plan has the file's tasks in the file's order.
    const task = file.tasks[getTaskIndex(revised, change.after.id)];
    return <ChangeRow row={row} accessibilityHint={MATCH_HINT} onPress={() => onChooseMatch({ side: 'file', task })} />;
  }

  const header = (
    <Header title="New revision" leaveButton="close">
      <ShareComparisonButton comparison={comparison} caption={`Changes in ${fileName}`} />
    </Header>
  );
  const footer = (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.note} isCompact>
        {takenCount === 0 ? 'Your progress, log and baselines are kept' : 'Your log and baselines are kept'}
      </AppText>
      <Button label="Use this revision" icon="checkmark" isDisabled={isCalculating} onPress={onUse} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ComparisonList
        comparison={comparison}
        caption={`${fileName} · ${formatNumber(matchCount)} of ${formatCount(file.tasks.length, 'task')} matched`}
        footer={
          <ListRow
            title="Check the matches"
            titleColor="accent"
            icon="swap-horizontal"
            hasChevron
            onPress={() => onOpenPage('matches')}
          />
        }
        renderRow={renderRow}
      >
        {conflicts.length > 0 && (
          <ListRow
            title={`${formatCount(conflicts.length, 'task has', 'tasks have')} progress in both`}
            subtitle={
              takenCount === 0
                ? 'Your progress is kept'
                : `The file’s progress is used for ${formatCount(takenCount, 'task')}`
            }
            icon="help-circle"
            iconColor="amber"
            hasChevron
            onPress={() => onOpenPage('conflicts')}
          />
        )}
        {hasOtherCurrency && (
          <Notice
            tone="amber"
            icon="alert-circle"
            title={`The file is in ${file.currency}`}
            message={`Its amounts keep their figures and become ${local.currency}. No exchange rate is applied.`}
          />
        )}
      </ComparisonList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
