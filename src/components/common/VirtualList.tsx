import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useLayoutEffect, useMemo, useState, type ReactNode, type Ref } from 'react';

import { ProjectContext } from '@/state/project-context';

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A FlashList whose `data` may change in a transition. FlashList stores new `data` while it renders, and throws on its
 * next update if React discards that render. It therefore gets new `data` in a synchronous render after the commit,
 * before the frame is drawn. Until then its rows keep the props and the project that belong to the previous `data`.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const project = useContext(ProjectContext);
  const latest = useMemo(() => ({ props, project }), [props, project]);
  const [committed, setCommitted] = useState(latest);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second, synchronous render is the purpose.
  useLayoutEffect(() => setCommitted(latest), [latest]);

  const shown = props.data === committed.props.data ? latest : committed;
  return (
    <ProjectContext value={shown.project}>
      <FlashList {...shown.props} />
    </ProjectContext>
  );
}
