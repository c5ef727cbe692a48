import { execSync } from 'node:child_process';

import { MOBILE_DIRECTORY } from '../../../dev/paths';
import createConfig from '../../app.config';

interface ManifestElement {
  $: Record<string, string>;
}

/** Returns the Android manifest and the Info.plist that the config plugins generate. */
function introspectConfig() {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    },
  });
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

describe('the native projects', () => {
  let config: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    config = introspectConfig();
  });

  test('request only the Android permissions in use', () => {
    const permissions: ManifestElement[] = config.manifest['uses-permission'];

    const requestedNames = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(requestedNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('request only the iOS permissions in use', () => {
    const usageKeys = Object.keys(config.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('take the Google Maps keys from the environment', () => {
    expect(config.infoPlist.GMSApiKey).toBe('ios-key');
    expect(config.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

describe('API_BASE_URL', () => {
  function createConfigWithEnvironment(variables: Partial<NodeJS.ProcessEnv>) {
    const environment = jest.replaceProperty(process, 'env', { ...process.env, ...variables });
    try {
      return createConfig();
    } finally {
      environment.restore();
    }
  }

  test.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
    'is refused in a release build when it is %p',
    (API_BASE_URL) => {
      expect(() => createConfigWithEnvironment({ NODE_ENV: 'production', API_BASE_URL })).toThrow(
        'API_BASE_URL must be an https:// URL',
      );
    },
  );

  test('loses its trailing slash', () => {
    const { extra } = createConfigWithEnvironment({
      NODE_ENV: 'production',
      API_BASE_URL: 'https://api.example.com/',
    });

    expect(extra?.apiBaseUrl).toBe('https://api.example.com');
  });

  test('may use HTTP in development', () => {
    const { extra } = createConfigWithEnvironment({
      NODE_ENV: 'development',
      API_BASE_URL: 'http://localhost:8080',
    });

    expect(extra?.apiBaseUrl).toBe('http://localhost:8080');
  });
});
