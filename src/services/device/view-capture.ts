import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types';
import { readAndDeleteFile } from './temporary-files';

export const viewCapture: ViewCapture = {
  async capturePng(viewRef) {
    // Without `useRenderInContext`, iOS can return a blank image of a large view.
    const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile', useRenderInContext: true });
    // iOS returns a bare path.
    return readAndDeleteFile(location.startsWith('file://') ? location : `file://${location}`);
  },
};
