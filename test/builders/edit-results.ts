import type { EditError } from '@/lib/edits/edit-error';
import { tryEdit, type Edit } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';

/** Returns the error with which `edit` is refused. */
export function getRefusal(project: Project, edit: Edit): EditError {
  const result = tryEdit(project, edit);
  if (result.ok) throw new Error('Expected the edit to be refused');
  return result.error;
}
