import type { IdGenerator, Project } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';

import type { Confirmation } from '../feedback/ConfirmProvider';
import type { ApplyEdit } from '../feedback/use-apply-edit';

/** What the task actions need from the app. */
export interface ActionContext {
  /** Returns the project as it is at the time of the call. */
  getProject(): Project;
  applyEdit: ApplyEdit;
  confirm(confirmation: Confirmation): Promise<boolean>;
  showUndoToast(message: string, detail?: string): void;
  createId: IdGenerator;
  format: DisplayFormat;
}
