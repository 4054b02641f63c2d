import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/backupRules'),
        path.join(platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return modConfig;
  });

/**
 * Limits Android's backup to the MMKV directory, and its cloud backup to end-to-end encryption.
 * The 20 MB handwriting model stays out, because Android stops backing up an app above 25 MB.
 */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleAttributes(withRuleFiles(config));

export default withAndroidBackupRules;
