import type { Project } from '../model/types';

/** The author in the change stamps of the values that come from a revision. */
export const REVISION_AUTHOR = 'revision';

/** Returns false for a value that came with an imported file, and that nobody has changed since. */
export function isEnteredByUser({ changeStamps }: Project, stampKey: string): boolean {
  return Object.keys(changeStamps[stampKey] ?? {}).some((authorId) => authorId !== REVISION_AUTHOR);
}
