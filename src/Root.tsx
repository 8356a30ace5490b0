import { ExpoRoot } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ServicesProvider } from '@/services/services-context';
import type { Services } from '@/services/types';
import { createStores } from '@/state/stores';
import { StoresProvider } from '@/state/stores-context';

const routeContext = require.context('./app');

export function Root({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesProvider services={services}>
      <StoresProvider stores={stores}>
        <ExpoRoot context={routeContext} />
      </StoresProvider>
    </ServicesProvider>
  );
}
