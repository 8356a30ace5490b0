import { useMemo } from 'react';

import type { AmountNotation } from '@/lib/edits/amount-fields';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

export function useAmountNotation(): AmountNotation {
  const { currency } = useProject();
  const { decimalSeparator } = useServices().locale;
  return useMemo(() => ({ currency, decimalSeparator }), [currency, decimalSeparator]);
}
