import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCellText, type ColumnKey } from '@/lib/gantt/columns';
import { abbreviateYears, getRowCaption } from '@/lib/gantt/row-text';
import type { Project } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing, typography, type ColorName } from '@/theme';

import { AppText } from '../../common/AppText';
import type { Panes } from '../use-panes';

interface RowDetailsProps {
  project: Project;
  node: ScheduledTask;
  panes: Panes;
  /** The x of the name. */
  left: number;
}

function getCellColor(node: ScheduledTask, key: ColumnKey, text: string): ColorName {
  if (key === 'float' && node.isCritical) return 'red';
  return key === 'variance' && text.startsWith('+') ? 'amber' : 'textSecondary';
}

/** A row's values in the list pane: the chosen columns, or where they have no room a caption under the name. */
export function RowDetails({ project, node, panes, left }: RowDetailsProps): ReactNode {
  const format = useDisplayFormat();
  const { columns, listWidth, fontScale, hasNameTier, textTop, nameLineHeight, centerY } = panes;
  const { fontSize, lineHeight } = typography.micro;
  const centeredTop = centerY - (lineHeight * fontScale) / 2;

  if (columns.length === 0) {
    const maxWidth = listWidth - left;
    const top = hasNameTier ? centeredTop : textTop + nameLineHeight * fontScale;
    return (
      <AppText
        variant="micro"
        color="textSecondary"
        numberOfLines={1}
        style={[styles.caption, { left, top, maxWidth }]}
      >
        {getRowCaption(project, node, format, { fontSize: fontSize * fontScale, maxWidth })}
      </AppText>
    );
  }

  return (
    <View style={[styles.cells, { top: centeredTop, width: listWidth }]}>
      {columns.map(({ key, width, isNumeric }) => {
        const text = getCellText(project, node, key, format);
        return (
          <AppText
            key={key}
            variant="micro"
            color={getCellColor(node, key, text)}
            numberOfLines={1}
            hasTabularDigits
            style={[styles.cell, isNumeric ? styles.number : styles.text, { width }]}
          >
            {key === 'start' || key === 'finish' ? abbreviateYears(text) : text}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute' },
  cells: { position: 'absolute', left: 0, flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { fontSize: 12 },
  number: { paddingRight: spacing.sm, textAlign: 'right' },
  text: { paddingLeft: spacing.sm },
});
