import { registerRootComponent } from 'expo';

import { createRootComponent } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';
import { expoDeviceServices } from './src/services/device/expo';

registerRootComponent(createRootComponent(expoDeviceServices, resolveApiUrl()));
