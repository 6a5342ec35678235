import { registerRootComponent } from 'expo';
import { createRootComponent } from 'mobile-app/src/App';

import { browserDeviceServices } from './device';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '8000';

registerRootComponent(
  createRootComponent(browserDeviceServices, `http://${location.hostname}:${Number(apiPort)}`),
);
