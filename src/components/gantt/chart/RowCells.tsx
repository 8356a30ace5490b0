import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCellText, type ColumnKey } from '@/lib/gantt/columns';
import { abbreviateYears } from '@/lib/gantt/row-text';
import type { Project } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing, typography, type ColorName } from '@/theme';

import { AppText } from '../../common/AppText';
import type { Panes } from '../use-panes';

interface RowCellsProps {
  project: Project;
  node: ScheduledTask;
  panes: Panes;
}

function getCellColor(node: ScheduledTask, key: ColumnKey, text: string): ColorName {
  if (key === 'float' && node.isCritical) return 'red';
  return key === 'variance' && text.startsWith('+') ? 'amber' : 'textSecondary';
}

/** A row's values in the chosen columns. */
export function RowCells({ project, node, panes }: RowCellsProps): ReactNode {
  const format = useDisplayFormat();
  const { columns, listWidth, fontScale, centerY } = panes;
  const top = centerY - (typography.micro.lineHeight * fontScale) / 2;

  return (
    <View style={[styles.cells, { top, width: listWidth }]}>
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
  cells: { position: 'absolute', left: 0, flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { fontSize: 12 },
  number: { paddingRight: spacing.sm, textAlign: 'right' },
  text: { paddingLeft: spacing.sm },
});
