import type { ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';
import privacyManifest from './privacy-manifest.json';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;
type CollectedData = NonNullable<PrivacyManifest['NSPrivacyCollectedDataTypes']>[number];

const BRAND_COLOR = '#0B2350';
const PERMISSION_TEXTS = englishLocale.ios;
const LINKED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'Health',
  'UserID',
  'DeviceID',
];

// The dependencies request these by default. The system camera records a video's sound under its own permission.
const BLOCKED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
];

function getApiUrl(): URL {
  const apiUrl = process.env.API_URL;
  if (!apiUrl) throw new Error('API_URL is not set. It is the origin of the server, such as https://staff.example.com');
  if (process.env.APP_VARIANT !== 'development' && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL=${apiUrl} must use https unless APP_VARIANT=development`);
  }
  return new URL(apiUrl);
}

function describeCollectedData(dataType: string, isLinked: boolean): CollectedData {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const apiUrl = getApiUrl();
const applicationId = process.env.APPLICATION_ID ?? 'com.example.carwashstaff';

const config: ExpoConfig = {
  name: 'Car Wash Staff',
  slug: 'car-wash-staff',
  version: '0.1.0',
  scheme: 'carwashstaff',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  experiments: { typedRoutes: true },
  extra: { apiUrl: apiUrl.origin, eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    associatedDomains: [`applinks:${apiUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      ...privacyManifest,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA_TYPES.map((dataType) => describeCollectedData(dataType, true)),
        describeCollectedData('CrashData', false),
      ],
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: apiUrl.hostname, path: '/invite' }],
      },
    ],
  },
  plugins: [
    'expo-router',
    'expo-image',
    'expo-video',
    '@react-native-community/datetimepicker',
    './plugins/with-private-recents',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A5CE0' }],
    [
      'expo-secure-store',
      { faceIDPermission: PERMISSION_TEXTS.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: PERMISSION_TEXTS.NSMicrophoneUsageDescription,
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: PERMISSION_TEXTS.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
      },
    ],
    // Firebase's pods need static frameworks, which its Swift packages do not support.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
  ],
};

export default config;
