import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../common/theme-context';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { DockCard, type DockCardProps } from './DockCard';

interface ActionBarProps extends Pick<DockCardProps, 'onDeselect'> {
  actions: ActionButtonProps[];
  /** Shown above the actions. */
  children: ReactNode;
}

/** A docked card with a row of labelled icon buttons. */
export function ActionBar({ actions, onDeselect, children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  return (
    <DockCard onDeselect={onDeselect} style={styles.card}>
      {children}
      <View style={styles.actions}>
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
    actions: {
      flexDirection: 'row',
      padding: 2,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
  }),
);
