import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runJsonCommand } from './runJsonCommand';

const config = runJsonCommand('expo config --type introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const expoModules = runJsonCommand('expo-modules-autolinking resolve --platform android').modules;

function getKeptNames(elements) {
  return elements.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
}

function getRemovedNames(elements) {
  return elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
}

/** Returns the permissions in the release manifests of the autolinked npm packages. */
function getLibraryPermissions() {
  const { dependencies } = runJsonCommand(
    'expo-modules-autolinking react-native-config --platform android',
  );
  const projects = [
    ...expoModules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

describe('Android', () => {
  test('the app manifest requests exactly the expected permissions', () => {
    expect(getKeptNames(manifest['uses-permission']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('the advertising id, Wi-Fi, storage and overlay permissions are blocked', () => {
    expect(getRemovedNames(manifest['uses-permission']).sort()).toEqual([
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ]);
  });

  test('the libraries merge in only the network state permission', () => {
    const appPermissions = manifest['uses-permission'].map(({ $ }) => $['android:name']);

    const addedPermissions = getLibraryPermissions().filter(
      (permission) => !appPermissions.includes(permission),
    );

    expect(new Set(addedPermissions)).toEqual(new Set(['android.permission.ACCESS_NETWORK_STATE']));
  });

  test('the components that upload ML Kit metrics are removed', () => {
    expect(getRemovedNames([...application.service, ...application.receiver])).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('the app manifest declares no background service', () => {
    expect(getKeptNames(application.service)).toEqual([]);
  });

  test('backups follow the rules in plugins/backupRules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });
});

describe('iOS', () => {
  test('Info.plist describes exactly the expected permissions', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      // A build phase of expo-dev-launcher deletes this key from every build except Debug.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test('Info.plist declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('the app has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test('expo-updates is not linked', () => {
  expect(expoModules.map(({ packageName }) => packageName)).not.toContain('expo-updates');
});
