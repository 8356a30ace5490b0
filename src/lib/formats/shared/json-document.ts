import type { z } from 'zod';

import { UnreadableFileError } from './unreadable-file-error';

/** Returns the first issue of `error` as a sentence, with its path. */
export function describeSchemaIssue({ issues: [{ message, path }] }: z.ZodError): string {
  return path.length > 0 ? `${message} (at ${path.join('.')}).` : `${message}.`;
}

/** Parses JSON `text` and validates it with `schema`. Throws `UnreadableFileError`. */
export function parseJsonDocument<Output>(text: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new UnreadableFileError('It is damaged or incomplete.');
  }
}
