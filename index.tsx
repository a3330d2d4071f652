import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceServices } from './src/device/create-device-services';
import { App } from './src/root/app';

const services = createDeviceServices();

function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
