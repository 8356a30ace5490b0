import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaneLayout } from '@/lib/gantt/pane-layout';
import { getCellText, getRowCaption } from '@/lib/gantt/row-text';
import type { TaskRow } from '@/lib/gantt/rows';
import type { Project } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

/** In a narrower name column, a WBS code would take one of the name's two lines. */
const MIN_WBS_PREFIX_WIDTH = 160;

interface TaskCellsProps {
  project: Project;
  row: TaskRow;
  layout: PaneLayout;
  /** The space left of the name, which holds the outline's indent and chevron. */
  indent: number;
  /** Null except while several tasks are being selected. */
  isChecked: boolean | null;
}

/** A row's part of the list: the name over a caption, or the name beside columns. */
export const TaskCells = memo(function TaskCells(props: TaskCellsProps): ReactNode {
  const { project, row, layout, indent, isChecked } = props;
  const { columns, nameWidth } = layout;
  const format = useDisplayFormat();
  const { node, isContext } = row;
  const hasColumns = columns.length > 0;
  const hasWbsPrefix = hasColumns && nameWidth >= MIN_WBS_PREFIX_WIDTH && columns.every(({ key }) => key !== 'wbs');
  const isMuted = isContext || (node.percentComplete === 100 && !node.isSummary);

  return (
    <View style={[styles.cells, { paddingLeft: indent }]}>
      {isChecked !== null && (
        <View style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={20}
            color={isChecked ? 'accent' : 'textSecondary'}
          />
        </View>
      )}
      <View style={styles.texts}>
        <AppText
          variant="caption"
          color={isMuted ? 'textSecondary' : 'text'}
          numberOfLines={hasColumns ? 2 : 1}
          style={node.isSummary ? styles.summaryName : styles.name}
        >
          {hasWbsPrefix && (
            <AppText
              variant="micro"
              color="textSecondary"
              style={styles.wbsPrefix}
            >{`${getCellText(project, node, 'wbs', format)} `}</AppText>
          )}
          {node.task.name}
        </AppText>
        {!hasColumns && (
          <AppText variant="micro" color="textSecondary" numberOfLines={1}>
            {getRowCaption(project, node, format)}
          </AppText>
        )}
      </View>
      {columns.map(({ key, width }) => (
        <AppText
          key={key}
          variant="micro"
          color={key === 'float' && node.isCritical ? 'red' : 'textSecondary'}
          numberOfLines={1}
          hasTabularDigits
          style={[styles.cell, { width }]}
        >
          {getCellText(project, node, key, format)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  checkbox: { marginRight: 6 },
  texts: { flex: 1, paddingRight: spacing.xs },
  name: { fontSize: 13.5, lineHeight: 17, fontWeight: '500' },
  summaryName: { fontSize: 13.5, lineHeight: 17, fontWeight: '700' },
  wbsPrefix: { lineHeight: 17 },
  cell: { fontSize: 12, lineHeight: 16, paddingRight: spacing.sm, textAlign: 'right' },
});
