import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import type { Services } from '@/services/types';

// Each set is required on demand, because its modules fail on the other platform as soon as they load.
/* eslint-disable @typescript-eslint/no-require-imports */
const services: Services =
  Platform.OS === 'web'
    ? require('./stand-ins/create-browser-services').createBrowserServices()
    : require('@/services/device/create-device-services').createDeviceServices();
/* eslint-enable @typescript-eslint/no-require-imports */

function App(): ReactNode {
  return <Root services={services} />;
}

registerRootComponent(App);
