import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.matspot.mobile';
const BACKGROUND_COLOR = '#121212';
const PRIMARY_COLOR = '#4facfe';

/** Returns API_BASE_URL. Throws in a release build unless it is an HTTPS URL. */
function getApiBaseUrl(): string | undefined {
  const apiBaseUrl = process.env.API_BASE_URL?.trim().replace(/\/+$/, '');
  const isHttpsUrl = apiBaseUrl?.startsWith('https://') && URL.canParse(apiBaseUrl);
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `API_BASE_URL must be an https:// URL in a release build, got "${apiBaseUrl ?? ''}"`,
    );
  }
  return apiBaseUrl;
}

export default function createConfig(): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Matspot',
    slug: 'matspot',
    version: '1.0.0',
    scheme: 'matspot',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    locales: {
      de: './assets/locales/de.json',
      'pt-BR': './assets/locales/pt-BR.json',
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSLocationDefaultAccuracyReduced: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // AsyncStorage holds cached rosters and unsent attendance marks, which stay on this device.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // Expo's project template and the libraries' manifests declare these; the app uses none.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_CALENDAR',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CALENDAR',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      [
        'expo-calendar',
        {
          calendarPermission: 'Matspot adds the classes and events you choose to your calendar.',
          writeOnlyCalendarPermission:
            'Matspot adds the classes and events you choose to your calendar.',
          remindersPermission: false,
          writeOnlyAccess: true,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Matspot uses the photo you choose for your profile or your gym.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de', 'pt-BR'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Matspot sorts gyms by distance. Your location stays on this phone.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      apiBaseUrl: getApiBaseUrl(),
      hasGoogleMapsApiKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  };
}
