import { useDeviceServices } from '../context/DeviceServicesContext';
import { showErrorBanner } from '../services/api/errors';

/** Returns the function that opens the share sheet with a message. A failure appears as a banner. */
export function useShareText(): (message: string) => void {
  const { textSharing } = useDeviceServices();
  return (message) => void textSharing.shareText(message).catch(showErrorBanner);
}
