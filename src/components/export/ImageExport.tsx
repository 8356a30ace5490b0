import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { buildPage } from '@/lib/print/build-page';
import { getImageScale } from '@/lib/print/print-layout';
import { useServices } from '@/services/services-context';
import { yieldToUi } from '@/state/yield-to-ui';
import { lightColors, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ChartOptionRows, NoRowsNotice } from './ChartOptionRows';
import { ExportFrame } from './ExportFrame';
import { PagePreview } from './PagePreview';
import { PageView } from './PageView';
import { usePrintLayout, type ChartExport } from './use-chart-export';
import { useShareExport } from './use-share-export';

export function ImageExport({ choices, updateChoices, onChoosePdf }: ChartExport & { onChoosePdf(): void }): ReactNode {
  const { viewCapture } = useServices();
  const { isExporting, shareExport } = useShareExport();
  const layout = usePrintLayout(choices, 'image');
  const imageScale = getImageScale(layout);
  const imageRef = useRef<View>(null);
  const [pendingCapture, setPendingCapture] = useState<{ onLaidOut(): void } | null>(null);

  /** A capture has its view's size in physical pixels, so a full-size view is mounted for as long as it takes. */
  async function captureImage(): Promise<Uint8Array> {
    await new Promise<void>((resolve) => setPendingCapture({ onLaidOut: () => resolve() }));
    await yieldToUi();
    return viewCapture.capturePng(imageRef).finally(() => setPendingCapture(null));
  }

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
    const page = buildPage(layout, 0);
    return (
      <>
        <PagePreview label="Preview of the image" page={page}>
          {pendingCapture !== null && (
            <View
              ref={imageRef}
              testID="export-image"
              collapsable={false}
              onLayout={pendingCapture.onLaidOut}
              style={styles.image}
            >
              <PageView page={page} scale={imageScale / PixelRatio.get()} />
            </View>
          )}
        </PagePreview>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {Math.round(layout.pageWidth * imageScale)} × {Math.round(layout.pageHeight * imageScale)} pixels
        </AppText>
      </>
    );
  }

  return (
    <ExportFrame
      shareLabel={isExporting ? 'Preparing the image' : 'Share image'}
      isDisabled={isExporting || imageScale === null || layout.pageCount === 0}
      onShare={() => shareExport({ extension: 'png', mimeType: 'image/png', createBytes: captureImage })}
    >
      {renderPreview()}
      <ChartOptionRows layout={layout} choices={choices} updateChoices={updateChoices} />
    </ExportFrame>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0, backgroundColor: lightColors.surface },
  caption: { paddingVertical: spacing.md, textAlign: 'center' },
});
