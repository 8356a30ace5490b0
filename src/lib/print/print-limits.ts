import type { PrintLayout } from './print-layout';

/** The phone's web view lays out the whole document at once. */
export const MAX_PDF_PAGE_COUNT = 200;

/** Larger captures come out blank or run out of memory on some phones. */
const MAX_IMAGE_SIDE_PIXELS = 4096;
const MIN_IMAGE_SCALE = 1.5;
const MAX_IMAGE_SCALE = 3;

/** Returns the pixels per point at which to capture `layout`, or null when its text would be too small to read. */
export function getImageScale({ pageWidth, pageHeight }: PrintLayout): number | null {
  const scale = Math.min(MAX_IMAGE_SCALE, MAX_IMAGE_SIDE_PIXELS / Math.max(pageWidth, pageHeight));
  return scale < MIN_IMAGE_SCALE ? null : scale;
}
