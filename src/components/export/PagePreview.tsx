import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageScene } from '@/lib/print/page-scene';
import { lightColors, radii, spacing } from '@/theme';

import { createThemedStyles } from '../common/theme-context';
import { PageView } from './PageView';

const MIN_ASPECT_RATIO = 1.2;

interface PagePreviewProps {
  label: string;
  page: PageScene;
  /** The frame is at least this many times as wide as it is high, and a taller page is scaled down to it. */
  minAspectRatio?: number;
  /** Shown over the page, cut to the frame. */
  children?: ReactNode;
}

/** A whole page, scaled to fit the width of the screen. */
export function PagePreview({ label, page, minAspectRatio = MIN_ASPECT_RATIO, children }: PagePreviewProps): ReactNode {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const aspectRatio = Math.max(minAspectRatio, page.width / page.height);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, { aspectRatio }]}
    >
      {frameWidth > 0 && <PageView page={page} scale={frameWidth / aspectRatio / page.height} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginTop: spacing.xs,
      overflow: 'hidden',
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: lightColors.surface,
    },
  }),
);
