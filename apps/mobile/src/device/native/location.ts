import * as Location from 'expo-location';
import type { LocationService } from '../location';
import { convertPermission } from './permission';

export const locationService: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getCurrentPosition() {
    const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
    // An approximate position is kilometres off, and would report a member at the site as away from it.
    const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    if (!granted || isApproximate || !(await Location.hasServicesEnabledAsync())) return null;

    const { coords, mocked } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return mocked ? null : { lat: coords.latitude, lng: coords.longitude };
  },
};
