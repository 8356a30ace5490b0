import type { ReactNode } from 'react';

import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';

export function ProjectListScreen(): ReactNode {
  return (
    <Screen background="canvas">
      <PageTitle title="Projects" />
    </Screen>
  );
}
