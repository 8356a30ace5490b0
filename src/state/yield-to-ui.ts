/** Resolves in a later event loop iteration, after pending touches and painting. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
