import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { LookAheadHeading } from '@/components/reports/LookAheadHeading';
import { LookAheadList } from '@/components/reports/LookAheadList';
import { ScopeSheet } from '@/components/reports/ScopeSheet';
import { ShareButtons } from '@/components/reports/ShareButtons';
import { useShareLookAhead } from '@/components/reports/use-share-look-ahead';
import { describeNextWork } from '@/lib/reports/look-ahead/describe-look-ahead';
import { buildLookAhead } from '@/lib/reports/look-ahead/look-ahead';
import { ALL_WORK, resolveScope, type Scope } from '@/lib/reports/look-ahead/scopes';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

const TITLE = 'Look-ahead';
const DEFAULT_WEEK_COUNT = 3;

export function LookAheadScreen(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const { resourceId } = useLocalSearchParams<{ resourceId?: string }>();
  const [scope, setScope] = useState<Scope>(resourceId === undefined ? ALL_WORK : { kind: 'resource', resourceId });
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const lookAhead = useMemo(
    () => buildLookAhead(project, resolveScope(project, scope), weekCount, today),
    [project, scope, weekCount, today],
  );
  const { isPreparingPdf, shareAsText, shareAsPdf, shareAsCalendar } = useShareLookAhead(lookAhead);

  function selectScope(selectedScope: Scope): void {
    setIsChoosingScope(false);
    setScope(selectedScope);
  }

  if (project.tasks.length === 0) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <NoTasksState
          icon="calendar-outline"
          message="Once the plan has tasks, this shows the coming weeks, ready to send to whoever does the work."
        />
      </Screen>
    );
  }

  const hasWork = lookAhead.nodes.length > 0;
  const heading = (
    <LookAheadHeading
      lookAhead={lookAhead}
      weekCount={weekCount}
      onChangeWeekCount={setWeekCount}
      onPressScope={() => setIsChoosingScope(true)}
    />
  );
  return (
    <Screen
      header={
        <Header title={TITLE}>
          {hasWork && <Button label="Calendar file" variant="plain" isCompact onPress={shareAsCalendar} />}
        </Header>
      }
      footer={
        hasWork && <ShareButtons isPreparingPdf={isPreparingPdf} onShareText={shareAsText} onSharePdf={shareAsPdf} />
      }
    >
      {hasWork ? (
        <LookAheadList lookAhead={lookAhead} heading={heading} />
      ) : (
        <>
          {heading}
          <EmptyState
            icon="calendar-outline"
            title="No work in these dates"
            message={describeNextWork(lookAhead, format)}
          />
        </>
      )}
      {isChoosingScope && (
        <ScopeSheet
          project={project}
          scope={lookAhead.scope}
          onSelect={selectScope}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </Screen>
  );
}
