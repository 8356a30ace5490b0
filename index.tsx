import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/device/create-device-services';

const services = createDeviceServices();

function App(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(App);
