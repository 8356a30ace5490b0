import { LIMITS } from '../model/limits';
import { truncateText } from './text-window';

/** Returns the first of "Plan copy", "Plan copy 2" and so on that is not in `existingNames`. */
export function getCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateText(baseName, LIMITS.nameLength - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
