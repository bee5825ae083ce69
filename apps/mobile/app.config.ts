import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Car Wash Staff',
  slug: 'car-wash-staff',
  scheme: 'carwashstaff',
  platforms: ['ios', 'android'],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
