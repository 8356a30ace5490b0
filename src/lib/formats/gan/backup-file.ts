import { z } from 'zod';

import { concatenateBytes } from '../../collections';
import type { Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import type { Project } from '../../model/types';
import { parseJsonDocument } from '../shared/json-document';
import { decodeInChunks, encodeInChunks, encodeUtf8 } from '../shared/text-codec';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { parseProject, serializeProject } from './gan-document';

const FORMAT_NAME = 'ganttfold-backup';
const FORMAT_VERSION = 1;
const SIGNATURE = `{"format":"${FORMAT_NAME}"`;
const OMITTED_REASON = 'It could not be opened when the backup was made.';

/** A restored project's ID becomes a file name and a route segment. */
const PROJECT_ID = /^[\w-]{1,100}$/;

const envelopeSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int() });
const headerSchema = envelopeSchema.extend({
  date: z.iso.date(),
  /** Parallel to the lines that follow the header. */
  projects: z.array(z.object({ name: z.string(), isArchived: z.boolean() })),
  omittedNames: z.array(z.string()),
});

type BackupHeader = z.infer<typeof headerSchema>;

export interface BackedUpProject {
  project: Project;
  isArchived: boolean;
}

export interface BackupInput extends Pick<BackupHeader, 'date' | 'omittedNames'> {
  projects: BackedUpProject[];
}

export interface Backup extends Pick<BackupInput, 'date' | 'projects'> {
  /** The projects that the backup names but does not hold in a readable form. */
  failures: { name: string; reason: string }[];
}

interface BackupPart {
  projects: BackedUpProject[];
  lines: Uint8Array[];
  byteCount: number;
}

/** Thrown where one project is expected and the file is a backup. */
export class BackupFileError extends UnreadableFileError {
  constructor() {
    super('It is a backup of all projects. Open it from the project list to restore them.');
  }
}

export function hasBackupSignature(text: string): boolean {
  return text.startsWith(SIGNATURE);
}

function encodeHeader({ date, projects, omittedNames }: BackupInput): Uint8Array {
  const header: BackupHeader = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    date,
    projects: projects.map(({ project, isArchived }) => ({ name: project.name, isArchived })),
    omittedNames,
  };
  return encodeUtf8(`${JSON.stringify(header)}\n`);
}

/**
 * Writes JSON Lines: a header, then one `.gan` document a line, so that a damaged line affects one project only.
 * Returns several complete backups, each of some of the projects, when one file would exceed `LIMITS.fileBytes`.
 */
export function* writeBackup(input: BackupInput): Job<Uint8Array[]> {
  const maxByteCount = LIMITS.fileBytes - encodeHeader(input).length;
  const parts: BackupPart[] = [];
  for (const item of input.projects) {
    yield;
    const line = yield* encodeInChunks(`${serializeProject(item.project)}\n`);
    const part = parts.find(({ byteCount }) => byteCount + line.length <= maxByteCount);
    if (part === undefined) {
      parts.push({ projects: [item], lines: [line], byteCount: line.length });
    } else {
      part.projects.push(item);
      part.lines.push(line);
      part.byteCount += line.length;
    }
  }
  return parts.map(({ projects, lines }) => concatenateBytes([encodeHeader({ ...input, projects }), ...lines]));
}

function parseHeader(line: string): BackupHeader {
  if (parseJsonDocument(line, envelopeSchema).formatVersion > FORMAT_VERSION) {
    throw new UnreadableFileError('It was made by a newer version of Ganttfold. Update the app, then open it again.');
  }
  return parseJsonDocument(line, headerSchema);
}

/** Throws `UnreadableFileError` only when the header is unreadable. */
export function* readBackup(bytes: Uint8Array): Job<Backup> {
  const [headerLine, ...lines] = (yield* decodeInChunks(bytes)).trimStart().split('\n');
  const header = parseHeader(headerLine);
  const projects: Backup['projects'] = [];
  const failures = header.omittedNames.map((name) => ({ name, reason: OMITTED_REASON }));
  for (const [index, { name, isArchived }] of header.projects.entries()) {
    yield index / header.projects.length;
    try {
      const project = parseProject(lines[index] ?? '');
      if (!PROJECT_ID.test(project.id) || projects.some((other) => other.project.id === project.id)) {
        throw new UnreadableFileError('Its ID is not valid.');
      }
      projects.push({ project, isArchived });
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      failures.push({ name, reason: error.reason });
    }
  }
  return { date: header.date, projects, failures };
}
