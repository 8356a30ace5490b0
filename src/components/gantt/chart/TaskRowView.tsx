import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTaskSpan } from '@/lib/gantt/bar-spans';
import { describeRow, getRowCaption } from '@/lib/gantt/row-text';
import type { TaskRow } from '@/lib/gantt/rows';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { sizes, typography } from '@/theme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import type { Panes } from '../use-panes';
import { BarHandles } from './BarHandles';
import { RowCells } from './RowCells';
import { RowName } from './RowName';
import { listAccessibilityActions, type RowActions } from './use-row-actions';

const CHEVRON_WIDTH = 24;
const CHEVRON_SIZE = 14;
const CHECKBOX_WIDTH = 26;
const LEVEL_INDENT = 8;

interface TaskRowViewProps {
  project: Project;
  row: TaskRow;
  panes: Panes;
  rowActions: RowActions;
  top: number;
  indentLevel: number;
  isSelected: boolean;
  /** Null except while several tasks are being selected. */
  isChecked: boolean | null;
}

/** A task's touch target and texts. Its bar is in `BarLayer`, so a row has no animated view and no gesture of its own. */
export const TaskRowView = memo(function TaskRowView(props: TaskRowViewProps): ReactNode {
  const { project, row, panes, rowActions, top, indentLevel, isSelected, isChecked } = props;
  const styles = useStyles();
  const format = useDisplayFormat();
  const today = useToday();
  const { listWidth, chartWidth, rowHeight, textTop, nameLineHeight, fontScale } = panes;
  const { node, isExpanded, isContext } = row;
  const span = getTaskSpan(getSchedule(project), node.index);
  const indent = indentLevel * LEVEL_INDENT;
  const left = CHEVRON_WIDTH + indent + (isChecked === null ? 0 : CHECKBOX_WIDTH);
  const isNameCentered = !panes.hasNameTier && panes.columns.length > 0;
  const nameCenterY = isNameCentered ? rowHeight / 2 : textTop + (nameLineHeight * fontScale) / 2;
  const isNameOnBar = listWidth === 0 && !node.isSummary && isChecked === null;
  const captionFit = { fontSize: typography.micro.fontSize * fontScale, maxWidth: listWidth - left };
  const caption = listWidth > 0 && panes.columns.length === 0 ? getRowCaption(project, node, format, captionFit) : null;

  return (
    <>
      <Pressable
        testID={`task-row-${node.task.name}`}
        role={isChecked === null ? 'button' : 'checkbox'}
        aria-label={describeRow(project, node, format, today)}
        aria-selected={isSelected}
        aria-checked={isChecked ?? undefined}
        aria-expanded={isExpanded ?? undefined}
        accessibilityActions={listAccessibilityActions(row)}
        onAccessibilityAction={({ nativeEvent }) => rowActions.runAccessibilityAction(row, nativeEvent.actionName)}
        onPress={() => rowActions.pressRow(row)}
        // A touch that starts a scroll must not flash the row.
        unstable_pressDelay={60}
        style={({ pressed }) => [
          styles.row,
          { top, height: rowHeight },
          pressed && (isSelected ? styles.pressedSelection : styles.pressed),
        ]}
      >
        {isChecked !== null && (
          <View style={[styles.checkbox, { left: left - CHECKBOX_WIDTH }]}>
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={20}
              color={isChecked ? 'accent' : 'textSecondary'}
            />
          </View>
        )}
        <RowName
          name={node.task.name}
          code={caption?.omittedCode ?? ''}
          panes={panes}
          left={left}
          isBold={node.isSummary}
          isStruck={!node.isActive}
          isMuted={isContext || !node.isActive || (node.percentComplete === 100 && !node.isSummary)}
          isHighlighted={isSelected || isChecked === true}
          barStartDay={isNameOnBar ? span.startDay : null}
        />
        {caption !== null && (
          <AppText
            variant="micro"
            color="textSecondary"
            numberOfLines={1}
            style={[styles.caption, { left, top: panes.captionTop, maxWidth: captionFit.maxWidth }]}
          >
            {caption.text}
          </AppText>
        )}
        {panes.columns.length > 0 && <RowCells project={project} node={node} panes={panes} />}
        {isSelected && chartWidth > 0 && <BarHandles taskType={node.task.type} span={span} />}
      </Pressable>
      {isExpanded !== null && (
        <Pressable
          role="button"
          aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${node.task.name}`}
          onPress={() => rowActions.toggleRow(row)}
          style={({ pressed }) => [
            styles.chevron,
            { top, height: rowHeight, paddingLeft: indent + 6, paddingTop: nameCenterY - CHEVRON_SIZE / 2 },
            { width: isChecked === null ? Math.max(sizes.touchTarget, left) : left - CHECKBOX_WIDTH },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={CHEVRON_SIZE} color="textSecondary" />
        </Pressable>
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.gridLine,
    },
    pressed: { opacity: 0.45 },
    // The selected row is pressed for as long as its bar is dragged, and must stay readable.
    pressedSelection: { opacity: 0.85 },
    caption: { position: 'absolute' },
    checkbox: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    chevron: { position: 'absolute', left: 0 },
  }),
);
