import type { ReactNode } from 'react';

import type { DateMode } from '@/lib/formats/import/import-types';
import type { ReadOptions } from '@/lib/formats/shared/format-types';
import { GUESS_WARNING_CODES } from '@/lib/formats/shared/table/table-guesses';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { RevisionOffers } from '../revision/RevisionOffers';
import { DateReportRow } from './DateReportRow';
import { FileHeading } from './FileHeading';
import { GuessRows } from './GuessRows';
import { ProjectChoiceRow } from './ProjectChoiceRow';
import { ProjectFigures } from './ProjectFigures';
import { ReadOptionRows } from './ReadOptionRows';
import type { ImportAttempt } from './use-file-import';
import { WarningList } from './WarningList';

const DATE_MODES: { mode: DateMode; title: string; description: string }[] = [
  { mode: 'keep', title: 'Keep the file’s dates', description: 'As the sender saw them' },
  { mode: 'recalculate', title: 'Recalculate', description: 'From links and durations' },
];

interface ImportPreviewProps {
  attempt: Extract<ImportAttempt, { kind: 'read' }>;
  dateMode: DateMode;
  hasLocalCopy: boolean;
  onDateModeChange(dateMode: DateMode): void;
  onReadOptionsChange(changes: ReadOptions): void;
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { attempt, dateMode, hasLocalCopy, onDateModeChange, onReadOptionsChange } = props;
  const { source, result, readOptions } = attempt;
  const { project, dateReport, warnings } = result.outcomes[dateMode];
  const { formatDay } = useDisplayFormat();
  const guesses = result.table?.guesses ?? [];
  const guessCodes: string[] = guesses.map(({ name }) => GUESS_WARNING_CODES[name]);
  return (
    <ScreenScrollView>
      <FileHeading title={project.name} caption={`${source.name} · ${result.formatLabel}`} />
      <ProjectFigures project={project} />
      <RevisionOffers fileName={source.name} project={project} />
      <ProjectChoiceRow selection={result.projectSelection} onChange={onReadOptionsChange} />
      {hasLocalCopy ? (
        <Notice
          tone="green"
          icon="git-merge-outline"
          title="This project is already on this phone"
          message="Merge takes the file’s progress, actual costs and notes into yours, after you review them. Keep both adds it as a separate copy."
        />
      ) : (
        <DateReportRow report={dateReport} />
      )}
      <GuessRows guesses={guesses} onChange={onReadOptionsChange} />
      {result.doModesDiffer && (
        <>
          <SectionHeader title="Dates" />
          {DATE_MODES.map(({ mode, title, description }) => (
            <ListRow
              key={mode}
              role="radio"
              isChecked={mode === dateMode}
              title={title}
              subtitle={`${description}\nFinishes ${formatDay(getSchedule(result.outcomes[mode].project).finishDay)}`}
              onPress={() => onDateModeChange(mode)}
            />
          ))}
        </>
      )}
      <WarningList title="Good to know" warnings={warnings.filter(({ code }) => !guessCodes.includes(code))} />
      <ReadOptionRows source={source} result={result} readOptions={readOptions} onChange={onReadOptionsChange} />
    </ScreenScrollView>
  );
}
