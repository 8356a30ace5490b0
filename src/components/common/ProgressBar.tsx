import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import { createThemedStyles } from './theme-context';

interface ProgressBarProps {
  label: string;
  percent: number;
  /** Draws a tick there, such as at the planned percent. */
  markerPercent?: number | null;
}

export function ProgressBar({ label, percent, markerPercent = null }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
      {markerPercent !== null && <View style={[styles.marker, { left: `${markerPercent}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radii.full, backgroundColor: colors.separator },
    marker: { position: 'absolute', top: -4, width: 2, height: 14, marginLeft: -1, backgroundColor: colors.text },
    fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  }),
);
