import { LIMITS } from '../model/limits';

/** Returns the first of "Plan copy", "Plan copy 2" and so on that is not in `existingNames`. */
export function getCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    // The replacement drops half of a surrogate pair that the cut would leave behind.
    const copyName = baseName.slice(0, LIMITS.nameLength - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
