import { clearLeveling } from '@/lib/edits/leveling';

import { useApplyEdit } from '../feedback/use-apply-edit';

export function useClearLeveling(): () => void {
  const applyEdit = useApplyEdit();
  return () => applyEdit('clear leveling', clearLeveling, { successMessage: 'Leveling cleared' });
}
