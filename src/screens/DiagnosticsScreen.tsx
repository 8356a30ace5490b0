import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { useIsPhoneLandscape } from '@/components/common/window-hooks';
import { IssueList } from '@/components/diagnostics/IssueList';
import { QualityList } from '@/components/diagnostics/QualityList';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { getDiagnostics } from '@/lib/analysis/diagnostics/diagnostics';
import type { Diagnostic } from '@/lib/analysis/diagnostics/types';
import { getScheduleQuality } from '@/lib/analysis/quality/schedule-quality';
import type { QualityResult } from '@/lib/analysis/quality/types';
import { formatCount } from '@/lib/text/quantities';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

const VIEWS = [
  { value: 'issues', label: 'Issues' },
  { value: 'quality', label: 'Schedule quality' },
] as const;

function summarizeIssues(diagnostics: Diagnostic[]): string {
  if (diagnostics.length === 0) return 'No errors or warnings';
  const errorCount = diagnostics.filter(({ severity }) => severity === 'error').length;
  return `${formatCount(errorCount, 'error')} · ${formatCount(diagnostics.length - errorCount, 'warning')}`;
}

function summarizeQuality(results: QualityResult[]): string {
  const applicableCount = results.filter(({ status }) => status !== 'not-applicable').length;
  const passedCount = results.filter(({ status }) => status === 'passed').length;
  return applicableCount === 0 ? 'Nothing to check' : `${passedCount} of ${applicableCount} checks passed`;
}

function DiagnosticsBody(): ReactNode {
  const project = useProject();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('issues');
  const isPhoneLandscape = useIsPhoneLandscape();
  const diagnostics = getDiagnostics(project, today);
  // The quality checks reschedule a copy of the plan, so they run only while they are shown.
  const results = useDeferredValue(view) === 'quality' ? getScheduleQuality(project, today) : null;
  return (
    <>
      {!isPhoneLandscape && (
        <PageTitle title="Diagnostics" caption={results ? summarizeQuality(results) : summarizeIssues(diagnostics)} />
      )}
      <Segments label="Diagnostics view" options={VIEWS} value={view} onChange={setView} style={styles.segments} />
      {results ? <QualityList results={results} /> : <IssueList diagnostics={diagnostics} />}
    </>
  );
}

export function DiagnosticsScreen(): ReactNode {
  const { tasks } = useProject();
  return (
    <Screen isTab header={<ProjectHeader />}>
      {tasks.length === 0 ? (
        <NoTasksState
          icon="pulse-outline"
          message="Once the plan has tasks, loops, date conflicts and overloads are listed here."
        />
      ) : (
        <DiagnosticsBody />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
