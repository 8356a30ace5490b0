import type { Edit, EditResult } from '@/lib/edits/try-edit';
import type { IdGenerator, Project } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';

import type { EditConfirmation, ShowUndoToast } from '../impact/ImpactSheetProvider';

/** What the task actions need from the app. */
export interface ActionContext {
  /** Returns the project as it is at the time of the call. */
  getProject(): Project;
  /** Shows a refusal, or `successMessage` with an Undo button once the project has changed. */
  applyEdit(label: string, edit: Edit, successMessage?: string): EditResult;
  confirm(confirmation: EditConfirmation): Promise<boolean>;
  showMessage(message: string): void;
  showUndoMessage: ShowUndoToast;
  /** Returns whether the chart's rows are the outline: not sorted, grouped, searched or filtered. */
  isOutlineShown(): boolean;
  createId: IdGenerator;
  format: DisplayFormat;
}
