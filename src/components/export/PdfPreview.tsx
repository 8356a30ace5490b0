import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPage } from '@/lib/print/build-page';
import type { PrintLayout } from '@/lib/print/print-layout';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PageView } from './PageView';
import { PreviewFrame } from './PreviewFrame';

/** One page at a time. `layout` must have at least one. */
export function PdfPreview({ layout }: { layout: PrintLayout }): ReactNode {
  const { pageCount, pageWidth, pageHeight } = layout;
  const [frameWidth, setFrameWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState(0);
  const pageIndex = Math.min(chosenIndex, pageCount - 1);
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  return (
    <>
      <PreviewFrame
        aria-label={`Preview of ${pageLabel.toLowerCase()}`}
        style={{ aspectRatio: pageWidth / pageHeight }}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      >
        {frameWidth > 0 && <PageView page={buildPage(layout, pageIndex)} scale={frameWidth / pageWidth} />}
      </PreviewFrame>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isDisabled={pageIndex === 0}
          onPress={() => setChosenIndex(pageIndex - 1)}
        />
        <AppText variant="caption" color="textSecondary" hasTabularDigits>
          {pageLabel}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => setChosenIndex(pageIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
