import { useDeferredValue, useMemo, useState } from 'react';

import type { Resource } from '@/lib/model/types';
import { foldText } from '@/lib/text/fold-text';

interface ResourceSearch {
  searchText: string;
  setSearchText(text: string): void;
  matches: Resource[];
}

export function useResourceSearch(resources: Resource[]): ResourceSearch {
  const [searchText, setSearchText] = useState('');
  const foldedText = foldText(useDeferredValue(searchText).trim());
  const matches = useMemo(
    () => (foldedText === '' ? resources : resources.filter(({ name }) => foldText(name).includes(foldedText))),
    [resources, foldedText],
  );
  return { searchText, setSearchText, matches };
}
