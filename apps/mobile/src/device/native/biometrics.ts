import * as LocalAuthentication from 'expo-local-authentication';
import type { BiometricsService } from '../services';

export const biometricsService: BiometricsService = {
  isAvailable: async () => (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),

  async authenticate({ message, cancelLabel }) {
    // The fallback is the app's PIN, not the phone's passcode.
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
