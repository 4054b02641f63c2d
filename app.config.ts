import type { ConfigContext, ExpoConfig } from 'expo/config';
import * as z from 'zod/mini';

const SKY_COLOR = '#8FD8FF';

/** Identifies a build without the owner's values. Google Play refuses the `com.example` prefix. */
const DEVELOPMENT_APP_ID = 'com.example.kidsearlyliteracy';

const appIdSchema = z
  .string('must be a reverse-DNS identifier outside com.example')
  .check(z.regex(/^(?!com\.example\.)[a-z][\w-]*(\.[\w-]+)+$/i));

const ownerValuesSchema = z.object({
  'ios.bundleIdentifier': appIdSchema,
  'android.package': appIdSchema,
  'extra.privacyPolicyUrl': z.url({ protocol: /^https$/, error: 'must be an https URL' }),
});

/**
 * Throws unless app.json holds all of the owner's values. Only a development build may hold none,
 * so a build that an app store would accept always has a privacy policy.
 */
function validateOwnerValues(config: ConfigContext['config']): void {
  const ownerValues: Record<string, unknown> = {
    'ios.bundleIdentifier': config.ios?.bundleIdentifier,
    'android.package': config.android?.package,
    'extra.privacyPolicyUrl': config.extra?.privacyPolicyUrl,
  };
  const hasOwnerValue = Object.values(ownerValues).some((value) => value !== undefined);
  if (!hasOwnerValue && process.env.APP_VARIANT !== 'production') return;

  const { error } = ownerValuesSchema.safeParse(ownerValues);
  if (error === undefined) return;
  const problems = error.issues.map(({ path, message }) => `expo.${path.join('.')} ${message}`);
  throw new Error(`Invalid app.json (see docs/release.md): ${problems.join('; ')}`);
}

/** The reasons that React Native and the Expo modules declare in their own privacy manifests. */
const reasonsByApiCategory = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
};

const iosConfig: ExpoConfig['ios'] = {
  bundleIdentifier: DEVELOPMENT_APP_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  // Applies to iPhones. `supportsTablet` adds a separate key with all four orientations for iPads.
  infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(reasonsByApiCategory).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const androidConfig: ExpoConfig['android'] = {
  package: DEVELOPMENT_APP_ID,
  adaptiveIcon: {
    foregroundImage: './assets/app/adaptive-foreground.png',
    backgroundImage: './assets/app/adaptive-background.png',
    monochromeImage: './assets/app/adaptive-monochrome.png',
  },
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.gms.permission.AD_ID',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['expo-audio', { enableBackgroundPlayback: false }],
  'expo-iap',
  [
    'expo-speech-recognition',
    {
      microphonePermission:
        'The microphone lets your child practice saying words. Nothing is saved or sent anywhere.',
      speechRecognitionPermission:
        'Your child’s words are recognized on this device. Nothing is saved or sent anywhere.',
    },
  ],
  [
    'expo-splash-screen',
    // Android crops the image to a circle of 192 dp.
    { image: './assets/app/splash.png', imageWidth: 192, backgroundColor: SKY_COLOR },
  ],
  './plugins/withAndroidBackupRules',
  './plugins/withAndroidPhonePortraitLock',
  './plugins/withIosSourceMap',
  './plugins/withoutMlKitMetrics',
];

/** `config` is the content of the owner's app.json, which a fresh clone does not have. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  validateOwnerValues(config);
  return {
    ...config,
    name: 'Hear Say Write',
    slug: 'kids-early-literacy',
    platforms: ['ios', 'android'],
    icon: './assets/app/icon.png',
    backgroundColor: SKY_COLOR,
    userInterfaceStyle: 'light',
    updates: { enabled: false },
    ios: { ...iosConfig, ...config.ios },
    android: { ...androidConfig, ...config.android },
    plugins,
  };
}
