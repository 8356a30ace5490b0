import type { ProjectWriter } from '../shared/project-writer';
import { encodeUtf8 } from '../shared/text-codec';
import { serializeProject } from './gan-document';

export const ganWriter: ProjectWriter = {
  listLosses: () => [],
  *write(project) {
    const text = serializeProject(project);
    yield;
    return encodeUtf8(text);
  },
};
