/** Resolves after the event loop has had a turn to handle touches and paint. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
