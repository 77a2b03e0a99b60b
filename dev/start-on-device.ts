import Constants from 'expo-constants';

import { registerApp } from '@/components/app/register-app';
import { createDeviceServices } from '@/services/device/create-device-services';

import { API_PORT } from './dev-ports';

/** Starts the app on the real services, with the API on the computer that serves the bundle. */
export function startOnDevice(): void {
  const hostName = Constants.expoConfig?.hostUri?.split(':')[0];
  registerApp(createDeviceServices(hostName ? `http://${hostName}:${API_PORT}` : null));
}
