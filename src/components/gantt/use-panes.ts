import { useLayoutEffect, useMemo } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toIsoDate } from '@/lib/calendar/epoch-day';
import { selectColumns } from '@/lib/gantt/columns';
import { getPaneLayout, type PaneLayout } from '@/lib/gantt/pane-layout';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useChartDisplay, useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

/** The height of the bars above and below the rows. */
const CHROME_HEIGHTS = { regular: 280, short: 96 };

export interface Panes extends PaneLayout {
  /** Of both panes together. */
  width: number;
  /** `chartWidth`, except that a hidden chart keeps a usable position for when it returns. */
  viewportWidth: number;
  /** An estimate of the height of the rows, used until it is measured. */
  estimatedListHeight: number;
  /** The x of the list's left edge in the window. */
  windowX: number;
  /** The pointer's x while the divider is dragged; otherwise equals `listWidth`. */
  dividerX: SharedValue<number>;
  /** From 0 (chart only) to 1 (list only); null restores the default. */
  setListFraction(listFraction: number | null): void;
}

export function usePanes(project: Project): Panes {
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;
  const height = windowHeight - insets.top - insets.bottom;
  const { ganttView } = useStores();
  const display = useChartDisplay();

  // Portrait and landscape need different list fractions.
  const fractionKey = windowWidth > windowHeight ? 'landscapeListFraction' : 'portraitListFraction';
  const listFraction = display[fractionKey];
  const columns = useMemo(
    () => selectColumns(project.customFields, display.columnKeys),
    [project.customFields, display.columnKeys],
  );

  const { startDay, finishDay } = getSchedule(project);
  const currentYear = useToday().slice(0, 4);
  const hasLongDates = [startDay, finishDay].some((day) => !toIsoDate(day).startsWith(currentYear));
  const layout = useMemo(
    () => getPaneLayout({ width, height, listFraction, fontScale, columns, hasLongDates }),
    [width, height, listFraction, fontScale, columns, hasLongDates],
  );

  const dividerX = useSharedValue(layout.listWidth);
  useLayoutEffect(() => dividerX.set(layout.listWidth), [dividerX, layout]);

  return useMemo(
    () => ({
      ...layout,
      // Rows of a fractional pixel height would differ in size, and show seams in the links that cross them.
      rowHeight: PixelRatio.roundToNearestPixel(layout.rowHeight),
      width,
      viewportWidth: layout.chartWidth === 0 ? width / 2 : layout.chartWidth,
      estimatedListHeight: height - CHROME_HEIGHTS[layout.isShort ? 'short' : 'regular'],
      windowX: insets.left,
      dividerX,
      setListFraction: (fraction) => ganttView.getState().updateDisplay({ [fractionKey]: fraction }),
    }),
    [layout, width, height, insets.left, dividerX, fractionKey, ganttView],
  );
}
