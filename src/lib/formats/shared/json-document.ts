import type { z } from 'zod';

import { UnreadableFileError } from './unreadable-file-error';

/** Parses JSON `text` and validates it with `schema`. Throws `UnreadableFileError`. */
export function parseJsonDocument<Output>(text: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new UnreadableFileError('It is damaged or incomplete.');
  }
}
