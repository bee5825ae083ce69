import { runExpo } from './expo-cli';

// The app configuration requires an address. The route types do not depend on it.
runExpo('apps/mobile', ['customize', 'tsconfig.json'], { API_URL: 'https://staff.example.com' });
