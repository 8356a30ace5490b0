import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { memoizeByReference } from '@/lib/memoize';
import { ServicesProvider } from '@/services/services-context';
import type { Services } from '@/services/types';
import { createStores } from '@/state/stores';
import { StoresProvider } from '@/state/stores-context';

const routeContext = require.context('./app');

// Android mounts `Root` again in the same runtime for each new activity, and unsaved changes must outlive that.
const getStores = memoizeByReference(createStores);

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <StoresProvider stores={getStores(services)}>
        <ExpoRoot context={routeContext} />
      </StoresProvider>
    </ServicesProvider>
  );
}
