const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Rounds up to whole megabytes, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
