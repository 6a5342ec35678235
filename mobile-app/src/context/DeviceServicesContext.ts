import { createRequiredContext } from './createRequiredContext';
import type { DeviceServices } from '../services/device';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');
