import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from './appServices';

export const deviceLocation: LocationProvider = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: hasServicesEnabledAsync,
  getPosition: async () => {
    const { coords } = await getCurrentPositionAsync({
      // Lower accuracies rely on network positioning, which fails offline.
      accuracy: Accuracy.High,
      // Android's dialog asks for network positioning, and declining it rejects even a GPS fix.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
  },
};
