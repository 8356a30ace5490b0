import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedDocument } from '@/lib/print/page-scene';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PagePreview } from './PagePreview';

/** One page at a time. `document` must have at least one. */
export function PdfPreview({ document }: { document: PagedDocument }): ReactNode {
  const { pageCount, buildPage } = document;
  const [chosenIndex, setChosenIndex] = useState(0);
  const pageIndex = Math.min(chosenIndex, pageCount - 1);
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  return (
    <>
      <PagePreview label={`Preview of ${pageLabel.toLowerCase()}`} page={buildPage(pageIndex)} minAspectRatio={0} />
      {pageCount === 1 ? (
        <View style={styles.gap} />
      ) : (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
