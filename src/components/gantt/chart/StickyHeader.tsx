import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { fitText, shortenMiddle } from '@/lib/gantt/fit-text';
import { hasConditions } from '@/lib/gantt/row-query';
import { getRowName, listAncestorRowIndexes } from '@/lib/gantt/rows';
import { BOLD_WIDTH_SCALE, estimateTextWidth } from '@/lib/gantt/text-width';
import { useGanttView } from '@/state/hooks';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { MenuSheet, type MenuItem } from '../../common/MenuSheet';
import { showRowsFrom } from '../chart-navigation';
import type { Gantt } from '../use-gantt';
import { useTopRowIndex } from '../use-row-scroll';

const FONT_SIZE = 12;
const SEPARATOR = ' › ';
/** The fraction of the width that the innermost summary may take when there are others. */
const MAX_LAST_NAME_FRACTION = 0.68;

interface StickyHeaderProps {
  gantt: Gantt;
  width: number;
  style: StyleProp<ViewStyle>;
}

/** Names the summaries, or the group, above the first visible row. A tap offers to go to one of them. */
export function StickyHeader({ gantt, width, style }: StickyHeaderProps): ReactNode {
  const { panes, rowScroll } = gantt;
  const { rows } = gantt.rows.rowList;
  const { query } = gantt.rows;
  const { updateQuery } = useGanttView();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const topRowIndex = useTopRowIndex(rowScroll.position, panes.rowHeight, rows.length);
  const ancestorIndexes = listAncestorRowIndexes(rows, topRowIndex);
  // A heading at the top names the rows under it.
  const isHeadingAtTop = listAncestorRowIndexes(rows, topRowIndex + 1).includes(topRowIndex);
  const pathIndexes = isHeadingAtTop && topRowIndex > 0 ? [...ancestorIndexes, topRowIndex] : ancestorIndexes;
  const names = pathIndexes.map((rowIndex) => getRowName(rows[rowIndex]));

  const fontSize = FONT_SIZE * Math.min(panes.fontScale, MAX_COMPACT_FONT_SCALE);
  const textWidth = width - 2 * spacing.md;
  const outerPath = names.slice(0, -1).join(SEPARATOR);
  const topTitle = hasConditions(query) || query.focusTaskId !== null ? 'Matching tasks' : 'All tasks';
  const lastName = shortenMiddle(
    names.at(-1) ?? topTitle,
    fontSize * BOLD_WIDTH_SCALE,
    outerPath === '' ? textWidth : textWidth * MAX_LAST_NAME_FRACTION,
  );
  const outerWidth = textWidth - estimateTextWidth(SEPARATOR + lastName, fontSize * BOLD_WIDTH_SCALE);
  const shortenOuterPath = names.length > 2 ? shortenMiddle : fitText;

  function listMenuItems(): MenuItem[] {
    const items = pathIndexes.map((rowIndex, index): MenuItem => ({
      label: names[index],
      icon: index === 0 ? 'arrow-up-outline' : 'return-down-forward-outline',
      onPress: () => showRowsFrom(gantt, rowIndex),
    }));
    const lastRow = rows[pathIndexes[pathIndexes.length - 1]];
    if (lastRow?.kind !== 'task' || lastRow.key === query.focusTaskId) return items;
    const focusOnPhase = (): void => updateQuery({ focusTaskId: lastRow.node.task.id });
    return [...items, { label: `Show only ${getRowName(lastRow)}`, icon: 'scan-outline', onPress: focusOnPhase }];
  }

  return (
    <>
      <Pressable
        testID="sticky-header"
        role="button"
        aria-label={names.length === 0 ? topTitle : `In ${names.join(', ')}`}
        accessibilityHint="Goes to a summary above these rows"
        disabled={names.length === 0}
        hitSlop={{ top: spacing.md, bottom: spacing.xs }}
        onPress={() => setIsMenuOpen(true)}
        style={({ pressed }) => [styles.header, style, pressed && styles.pressed]}
      >
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact style={styles.text}>
          {outerPath !== '' && shortenOuterPath(outerPath, fontSize, outerWidth) + SEPARATOR}
          <AppText
            variant="captionStrong"
            color={names.length === 0 ? 'textSecondary' : 'text'}
            isCompact
            style={styles.text}
          >
            {lastName}
          </AppText>
        </AppText>
      </Pressable>
      {isMenuOpen && <MenuSheet title="Go to" items={listMenuItems()} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', paddingHorizontal: spacing.md },
  text: { fontSize: FONT_SIZE },
  pressed: { opacity: 0.6 },
});
