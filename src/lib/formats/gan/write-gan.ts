import type { ProjectWriter } from '../shared/project-writer';
import { encodeInChunks } from '../shared/text-codec';
import { serializeProject } from './gan-document';

export const ganWriter: ProjectWriter = {
  listLosses: () => [],
  *write(project) {
    return yield* encodeInChunks(serializeProject(project));
  },
};
