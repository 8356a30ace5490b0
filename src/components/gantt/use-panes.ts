import { useLayoutEffect, useMemo, useState } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toIsoDate } from '@/lib/calendar/epoch-day';
import { getPaneLayout, type PaneLayout } from '@/lib/gantt/pane-layout';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useToday } from '@/state/hooks';

export interface Panes extends PaneLayout {
  /** Of both panes together. */
  width: number;
  /** The x of the list's left edge in the window. */
  windowX: number;
  /** Follows the finger while the divider is dragged; otherwise equals `listWidth`. */
  dividerX: SharedValue<number>;
  /** From 0 (chart only) to 1 (list only); null restores the default. */
  setListFraction(listFraction: number | null): void;
}

export function usePanes(project: Project): Panes {
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;

  // A split that suits portrait rarely suits landscape.
  const orientation = windowWidth > windowHeight ? 'landscape' : 'portrait';
  const [listFractions, setListFractions] = useState<{ portrait?: number | null; landscape?: number | null }>({});
  const listFraction = listFractions[orientation] ?? null;

  const { startDay, finishDay } = getSchedule(project);
  const currentYear = useToday().slice(0, 4);
  const hasLongDates = [startDay, finishDay].some((day) => !toIsoDate(day).startsWith(currentYear));
  const layout = useMemo(
    () => getPaneLayout({ width, listFraction, fontScale, hasLongDates }),
    [width, listFraction, fontScale, hasLongDates],
  );

  const dividerX = useSharedValue(layout.listWidth);
  useLayoutEffect(() => dividerX.set(layout.listWidth), [dividerX, layout]);

  return useMemo(
    () => ({
      ...layout,
      // Rows of a fractional pixel height would differ in size, and show seams in the links that cross them.
      rowHeight: PixelRatio.roundToNearestPixel(layout.rowHeight),
      width,
      windowX: insets.left,
      dividerX,
      setListFraction: (fraction) => setListFractions((fractions) => ({ ...fractions, [orientation]: fraction })),
    }),
    [layout, width, insets.left, dividerX, orientation],
  );
}
