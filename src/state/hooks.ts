import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AmountNotation } from '@/lib/edits/amount-fields';
import type { ChartDisplay } from '@/lib/gantt/chart-display';
import { memoizeByValue } from '@/lib/memoize';
import type { Settings } from '@/lib/model/settings';
import type { IsoDate } from '@/lib/model/types';
import { createDisplayFormat, type DisplayFormat } from '@/lib/text/display-format';
import { useServices } from '@/services/services-context';

import type { GanttViewState } from './gantt-view-store';
import type { OpenProjectState } from './open-project-store';
import { useProject } from './project-context';
import type { ProjectListState } from './project-list-store';
import { useStores } from './stores-context';

export function useSettings(): Settings {
  return useStore(useStores().settings, (state) => state.settings);
}

export function useToday(): IsoDate {
  return useStore(useStores().today, (state) => state.today);
}

// Every component shares one format, because its Intl formatters are slow to construct.
const getDisplayFormatsByDate = memoizeByValue((languageTag: string) =>
  memoizeByValue((today: IsoDate) => createDisplayFormat(languageTag, today)),
);

export function useDisplayFormat(): DisplayFormat {
  return getDisplayFormatsByDate(useServices().locale.languageTag)(useToday());
}

export function useOpenProject<Value>(selector: (state: OpenProjectState) => Value): Value {
  return useStore(useStores().openProject, selector);
}

export function useProjectList<Value>(selector: (state: ProjectListState) => Value): Value {
  return useStore(useStores().projectList, selector);
}

export function useGanttView(): GanttViewState {
  return useStore(useStores().ganttView);
}

/** Unlike `useGanttView`, it does not render the caller for each key of a search. */
export function useChartDisplay(): ChartDisplay {
  return useStore(useStores().ganttView, (state) => state.display);
}

export function useAmountNotation(): AmountNotation {
  const { currency } = useProject();
  const { decimalSeparator } = useServices().locale;
  return useMemo(() => ({ currency, decimalSeparator }), [currency, decimalSeparator]);
}
