import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../common/theme-context';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { DockCard, type DockCardProps } from './DockCard';

/** From this width the actions are beside the heading, so that the card covers fewer rows. */
const MIN_WIDE_WINDOW_WIDTH = 640;
const SIDE_ACTIONS_WIDTH = 330;

interface ActionBarProps extends Pick<DockCardProps, 'onDeselect'> {
  actions: ActionButtonProps[];
  /** Shown above or beside the actions. */
  children: ReactNode;
}

/** A docked card with a row of labelled icon buttons. */
export function ActionBar({ actions, onDeselect, children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <DockCard isWide={isWide} onDeselect={onDeselect} style={[styles.card, isWide && styles.wideCard]}>
      <View style={isWide && styles.sideHeading}>{children}</View>
      <View style={[styles.actions, isWide && styles.sideActions]}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </DockCard>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { padding: 0, gap: 0 },
    wideCard: { flexDirection: 'row' },
    sideHeading: { flex: 1, justifyContent: 'center' },
    sideActions: { width: SIDE_ACTIONS_WIDTH, borderTopWidth: 0, borderLeftWidth: StyleSheet.hairlineWidth },
    actions: {
      flexDirection: 'row',
      padding: 2,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
  }),
);
