import { isAuthorOfProject, isVersion1Author } from '../model/change-stamps';
import type { Project, VersionVector } from '../model/types';

/** Which copies changed a value since they last had the same one. */
export type Authorship = 'local' | 'returned' | 'both' | 'unknown';

/** Returns the authors of the changes that `project` has and `other` has not seen. */
function listUnseenAuthors(project: Project, other: Project, stampKeys: readonly string[]): string[] {
  return stampKeys.flatMap((key) =>
    Object.entries(project.changeStamps[key] ?? {})
      .filter(([authorId, version]) => version > (other.changeStamps[key]?.[authorId] ?? -Infinity))
      .map(([authorId]) => authorId),
  );
}

/** `stampKeys` identify values that differ between the copies. */
export function findAuthorship(local: Project, returned: Project, stampKeys: readonly string[]): Authorship {
  const localAuthors = listUnseenAuthors(local, returned, stampKeys);
  const returnedAuthors = listUnseenAuthors(returned, local, stampKeys);
  if (localAuthors.length === 0 && returnedAuthors.length === 0) return 'unknown';
  if (returnedAuthors.length === 0) return 'local';
  // Such a change was undone after it was shared, or was made on another phone that restored the same backup.
  if (returnedAuthors.every((authorId) => isAuthorOfProject(authorId, local.id))) return 'both';
  if (localAuthors.length === 0) return 'returned';
  return localAuthors.every(isVersion1Author) ? 'unknown' : 'both';
}

export function joinVectors(first: VersionVector | undefined, second: VersionVector): VersionVector {
  const joined = { ...first };
  for (const [authorId, version] of Object.entries(second)) {
    joined[authorId] = Math.max(version, joined[authorId] ?? version);
  }
  return joined;
}
