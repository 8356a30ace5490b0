import { useMemo, useState } from 'react';

import type { DayRange } from '@/lib/gantt/date-window';
import { buildPrintLayout, getDefaultPaper, type PaperName, type PrintLayout } from '@/lib/print/print-layout';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useGanttView, useOpenProject, useSettings, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

export interface ChartExportChoices {
  paper: PaperName;
  isFitted: boolean;
  range: DayRange;
  isLimitedToRange: boolean;
}

export interface ChartExport {
  choices: ChartExportChoices;
  updateChoices(changes: Partial<ChartExportChoices>): void;
}

/** The choices that the PDF and the image share. */
export function useChartExport(): ChartExport {
  const { startDay, finishDay } = getSchedule(useProject());
  const { locale } = useServices();
  const [choices, setChoices] = useState<ChartExportChoices>({
    paper: getDefaultPaper(locale.languageTag),
    isFitted: true,
    range: { firstDay: startDay, lastDay: finishDay },
    isLimitedToRange: true,
  });
  return { choices, updateChoices: (changes) => setChoices({ ...choices, ...changes }) };
}

/** Lays out the current Gantt view, with its filter, grouping, collapsed rows, colours and zoom. */
export function usePrintLayout(
  { isFitted, range, isLimitedToRange }: ChartExportChoices,
  paper: PaperName | 'image',
): PrintLayout {
  const project = useProject();
  const { query, display } = useGanttView();
  const { zoom, collapsedTaskIds } = useOpenProject((state) => state.view);
  const { weekStart } = useSettings();
  const today = useToday();
  const format = useDisplayFormat();
  return useMemo(
    () =>
      buildPrintLayout(project, {
        paper,
        zoom: isFitted ? 'fit' : zoom,
        range,
        isLimitedToRange,
        query,
        collapsedTaskIds,
        today,
        weekStart,
        colorMode: display.colorMode,
        columnKeys: display.printColumnKeys,
        format,
      }),
    [
      project,
      paper,
      isFitted,
      zoom,
      range,
      isLimitedToRange,
      query,
      display,
      collapsedTaskIds,
      today,
      weekStart,
      format,
    ],
  );
}
