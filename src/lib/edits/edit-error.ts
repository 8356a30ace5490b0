import type { z } from 'zod';

/** Messages for users, keyed by the name of the record field that each belongs to. */
export type FieldErrors = Partial<Record<string, string>>;

interface EditErrorDetails {
  /** A second line for the user, such as the tasks in a loop. */
  detail?: string;
  fieldErrors?: FieldErrors;
}

/** A refused edit. Its message is written for users. */
export class EditError extends Error {
  readonly detail: string | null;
  readonly fieldErrors: FieldErrors;

  constructor(message: string, { detail, fieldErrors = {} }: EditErrorDetails = {}) {
    super(message);
    this.name = 'EditError';
    this.detail = detail ?? null;
    this.fieldErrors = fieldErrors;
  }
}

/** Returns `record` as `schema` parses it, or throws an `EditError` with the first message of each invalid field. */
export function validateRecord<Output>(schema: z.ZodType<Output>, record: Output): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    const field = path.filter((key) => typeof key === 'string').pop();
    if (field !== undefined) fieldErrors[field] ??= message;
  }
  throw new EditError(result.error.issues[0].message, { fieldErrors });
}
