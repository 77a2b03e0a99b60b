import Constants from 'expo-constants';

import { registerApp } from '@/components/app/register-app';
import { createDeviceServices } from '@/services/device/create-device-services';

registerApp(createDeviceServices(Constants.expoConfig?.extra?.defaultServerUrl ?? null));
