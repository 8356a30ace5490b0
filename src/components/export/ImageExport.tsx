import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';

import { buildPage } from '@/lib/print/build-page';
import { getImageScale } from '@/lib/print/print-limits';
import { useServices } from '@/services/services-context';
import { lightColors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ChartOptionRows } from './ChartOptionRows';
import { ExportFrame } from './ExportFrame';
import { NoRowsNotice } from './NoRowsNotice';
import { PageView } from './PageView';
import { PreviewFrame } from './PreviewFrame';
import { usePrintLayout, type ChartExport } from './use-chart-export';
import { useShareExport } from './use-share-export';

const PREVIEW_HEIGHT = 250;

export function ImageExport({ choices, updateChoices, onChoosePdf }: ChartExport & { onChoosePdf(): void }): ReactNode {
  const { viewCapture } = useServices();
  const { isExporting, shareExport } = useShareExport();
  const layout = usePrintLayout(choices, 'image');
  const imageScale = getImageScale(layout);
  const imageRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  function renderPreview(): ReactNode {
    if (layout.pageCount === 0) return <NoRowsNotice />;
    if (imageScale === null) {
      return (
        <Notice
          tone="amber"
          icon="alert-circle"
          title="This is too large for one image"
          message="Choose fewer dates or rows, or share it as a PDF."
        >
          <Button label="Make a PDF instead" variant="plain" onPress={onChoosePdf} />
        </Notice>
      );
    }
    // The capture has the view's size in physical pixels, so the preview shows it at that size and scrolls.
    return (
      <>
        <PreviewFrame aria-label="Preview of the image" style={styles.frame}>
          <ScrollView nestedScrollEnabled>
            <ScrollView horizontal>
              <View
                ref={imageRef}
                testID="export-image"
                collapsable={false}
                onLayout={() => setIsLaidOut(true)}
                style={styles.image}
              >
                <PageView page={buildPage(layout, 0)} scale={imageScale / PixelRatio.get()} />
              </View>
            </ScrollView>
          </ScrollView>
        </PreviewFrame>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {Math.round(layout.pageWidth * imageScale)} × {Math.round(layout.pageHeight * imageScale)} pixels
        </AppText>
      </>
    );
  }

  return (
    <ExportFrame
      shareLabel="Share image"
      isDisabled={isExporting || !isLaidOut || imageScale === null || layout.pageCount === 0}
      onShare={() =>
        shareExport({ extension: 'png', mimeType: 'image/png', createBytes: () => viewCapture.capturePng(imageRef) })
      }
    >
      {renderPreview()}
      <ChartOptionRows layout={layout} choices={choices} updateChoices={updateChoices} />
    </ExportFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: PREVIEW_HEIGHT, backgroundColor: lightColors.surface },
  image: { backgroundColor: lightColors.surface },
  caption: { paddingVertical: spacing.md, textAlign: 'center' },
});
